package week_test

import (
	"testing"
	"time"
	_ "time/tzdata"

	"github.com/google/go-cmp/cmp"

	"spokeland/internal/week"
)

func loadLocation(t *testing.T, name string) *time.Location {
	t.Helper()
	location, err := time.LoadLocation(name)
	if err != nil {
		t.Fatal(err)
	}
	return location
}

func parseTime(t *testing.T, text string) time.Time {
	t.Helper()
	instant, err := time.Parse(time.RFC3339, text)
	if err != nil {
		t.Fatal(err)
	}
	return instant
}

func TestFindUsesTheCityTimeZone(t *testing.T) {
	for _, test := range []struct {
		instant, timeZone string
		expected          week.Key
	}{
		{"2025-05-11T21:59:59Z", "Europe/Berlin", "2025-W19"},
		{"2025-05-11T22:00:00Z", "Europe/Berlin", "2025-W20"},
		{"2025-05-12T06:59:59Z", "America/Los_Angeles", "2025-W19"},
		{"2025-05-11T14:00:00Z", "Australia/Sydney", "2025-W20"},
		{"2027-01-01T12:00:00Z", "Europe/Berlin", "2026-W53"},
		{"2024-12-30T12:00:00Z", "Europe/Berlin", "2025-W01"},
	} {
		if actual := week.Find(parseTime(t, test.instant), loadLocation(t, test.timeZone)).Key; actual != test.expected {
			t.Errorf("%s in %s: expected %s, actual %s", test.instant, test.timeZone, test.expected, actual)
		}
	}
}

func TestWeekWithDaylightSavingChangeIsAnHourShorter(t *testing.T) {
	springWeek := week.Key("2025-W13").In(loadLocation(t, "Europe/Berlin"))

	if actual := springWeek.EndsAt.Sub(springWeek.StartsAt); actual != 167*time.Hour {
		t.Errorf("expected 167h, actual %s", actual)
	}
}

func TestAddCrossesAYearWith53Weeks(t *testing.T) {
	if actual := week.Key("2027-W01").Add(-2); actual != "2026-W52" {
		t.Errorf("expected 2026-W52, actual %s", actual)
	}
}

func TestParseKeyRefusesNonexistentWeeks(t *testing.T) {
	for _, text := range []string{"", "all", "2025-W00", "2025-W53", "2025-W1", "2025-19", "2025-W19x", "-001-W01", "9999-W52"} {
		if key, err := week.ParseKey(text); err == nil {
			t.Errorf("ParseKey(%q): expected an error, actual %s", text, key)
		}
	}
}

func TestReminderTimesSkipASundayEveningThatHasPassed(t *testing.T) {
	actual := week.ListReminderTimes(parseTime(t, "2025-03-16T18:00:01+01:00"), loadLocation(t, "Europe/Berlin"), 2)

	expected := []time.Time{parseTime(t, "2025-03-23T18:00:00+01:00"), parseTime(t, "2025-03-30T18:00:00+02:00")}
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("mismatch (-expected +actual):\n%s", diff)
	}
}
