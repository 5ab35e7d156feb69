// Package name normalizes the names that users type for themselves and their packs.
package name

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"

	"spokeland/internal/apperror"
)

const minLength = 3

// Normalize trims text, collapses its white space and composes its accents. It fails with apperror.InvalidName
// on field unless the result has 3 to maxLength characters, is visible, valid UTF-8 and holds no control character.
func Normalize(field, text string, maxLength int) (string, error) {
	normalized := norm.NFC.String(collapseSpaces(removeRunes(text, unicode.Bidi_Control)))
	if length := utf8.RuneCountInString(normalized); length < minLength || length > maxLength {
		return "", apperror.New(apperror.InvalidName, "%s must have %d to %d characters, found %d",
			field, minLength, maxLength, length).WithField(field)
	}
	if strings.ContainsFunc(normalized, unicode.IsControl) || BuildKey(normalized) == "" {
		return "", apperror.New(apperror.InvalidName, "%s must consist of visible characters", field).WithField(field)
	}
	if strings.ContainsRune(normalized, utf8.RuneError) {
		return "", apperror.New(apperror.InvalidName, "%s must be valid UTF-8", field).WithField(field)
	}
	return normalized, nil
}

// BuildKey returns the form in which names are compared: it ignores letter case, Unicode form and invisible characters.
func BuildKey(text string) string {
	visible := removeRunes(text, unicode.Cf, unicode.Variation_Selector, unicode.Other_Default_Ignorable_Code_Point)
	return collapseSpaces(norm.NFKC.String(cases.Fold().String(norm.NFKD.String(visible))))
}

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

func removeRunes(text string, tables ...*unicode.RangeTable) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, tables...) {
			return -1
		}
		return character
	}, text)
}
