package name_test

import (
	"strings"
	"testing"

	"spokeland/internal/apperror"
	"spokeland/internal/name"
)

func TestNormalizeCleansTypedNames(t *testing.T) {
	for text, expected := range map[string]string{
		"  Night \t owl\n":      "Night owl",
		"Zoe\u0308":             "Zoë",
		"\u202eOwl":             "Owl",
		strings.Repeat("🚲", 24): strings.Repeat("🚲", 24),
		"<b>'; DROP TABLE":      "<b>'; DROP TABLE",
	} {
		if actual, err := name.Normalize("name", text, 24); actual != expected {
			t.Errorf("Normalize(%q): expected %q, actual %q, error %v", text, expected, actual, err)
		}
	}
}

func TestNormalizeRefusesInvalidNames(t *testing.T) {
	for _, text := range []string{"", " ab ", strings.Repeat("a", 25), "ab\x00c", "Zo\xeb", "Zo\ufffd", "\u200b\u200b\u200b", "\u3164\u3164\u3164"} {
		if _, err := name.Normalize("name", text, 24); !apperror.HasCode(err, apperror.InvalidName) {
			t.Errorf("Normalize(%q): expected %s, actual %v", text, apperror.InvalidName, err)
		}
	}
}

func TestEquivalentNamesShareAKey(t *testing.T) {
	for first, second := range map[string]string{
		"Straße":         "STRASSE",
		"Zoë":            "ZOE\u0308",
		"Ｏｗｌ":            "owl",
		"Night\u200bowl": "nightowl",
	} {
		if name.BuildKey(first) != name.BuildKey(second) {
			t.Errorf("expected equal keys, actual %q and %q", name.BuildKey(first), name.BuildKey(second))
		}
	}
}
