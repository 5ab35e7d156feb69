package pack

import (
	"regexp"
	"testing"
)

func TestInviteCodeHasEightCharactersWithoutLookAlikes(t *testing.T) {
	expected := regexp.MustCompile(`^[2-9A-HJKMNP-Z]{8}$`)
	for range 1000 {
		if actual := generateInviteCode(); !expected.MatchString(actual) {
			t.Fatalf("expected a code that matches %s, actual %q", expected, actual)
		}
	}
}

func TestInviteIsParsedAsTypedOrPasted(t *testing.T) {
	const expected = "K7MQ2XWD"
	for _, text := range []string{
		"K7MQ2XWD",
		"k7mq2xwd",
		" K7MQ 2XWD\n",
		"k7mq-2xwd",
		"K7MQ\u20132XWD",
		"\u200eK7MQ\u00a02XWD",
		"Ｋ７ＭＱ２ＸＷＤ",
		"spokeland://join/K7MQ2XWD",
		"spokeland://join/k7mq-2xwd/?source=chat",
		"Ride with us/join/now on Spokeland:\nspokeland://join/K7MQ2XWD. See you there",
	} {
		if actual := parseInvite(text); actual != expected {
			t.Errorf("parseInvite(%q): expected %q, actual %q", text, expected, actual)
		}
	}
}
