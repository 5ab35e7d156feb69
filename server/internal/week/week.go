// Package week computes game weeks, which run from Monday 00:00 in a city's time zone.
package week

import (
	"fmt"
	"time"
)

const (
	daysPerWeek  = 7
	reminderHour = 18
)

// Key is an ISO week such as "2025-W19". Keys sort chronologically.
type Key string

// A week outside this range can start or end in a year that RFC 3339 cannot represent.
const (
	minKey Key = "0001-W01"
	maxKey Key = "9998-W52"
)

// Week is a Key in one time zone. EndsAt is exclusive: it is the next week's StartsAt.
type Week struct {
	Key      Key
	StartsAt time.Time
	EndsAt   time.Time
}

// Find returns the week that contains instant in location.
func Find(instant time.Time, location *time.Location) Week {
	return formatKey(instant.In(location)).In(location)
}

// ParseKey returns text as a Key if it names an existing ISO week.
func ParseKey(text string) (Key, error) {
	key := Key(text)
	monday, err := parseMonday(text)
	if err != nil || formatKey(monday) != key || key < minKey || key > maxKey {
		return "", fmt.Errorf("parse week key %q: expected an ISO week such as 2025-W19", text)
	}
	return key, nil
}

// UnmarshalText validates a Key that arrives in JSON.
func (k *Key) UnmarshalText(text []byte) (err error) {
	*k, err = ParseKey(string(text))
	return err
}

// Add returns the key weekCount weeks later, or earlier if weekCount is negative.
func (k Key) Add(weekCount int) Key {
	return formatKey(k.getMonday().AddDate(0, 0, weekCount*daysPerWeek))
}

// In returns the week with this key in location.
func (k Key) In(location *time.Location) Week {
	year, month, day := k.getMonday().Date()
	return Week{
		Key:      k,
		StartsAt: time.Date(year, month, day, 0, 0, 0, 0, location),
		EndsAt:   time.Date(year, month, day+daysPerWeek, 0, 0, 0, 0, location),
	}
}

// ListReminderTimes returns the next count Sundays at 18:00 in location.
func ListReminderTimes(now time.Time, location *time.Location, count int) []time.Time {
	var reminderTimes []time.Time
	for key := Find(now, location).Key; len(reminderTimes) < count; key = key.Add(1) {
		year, month, day := key.getMonday().Date()
		sundayEvening := time.Date(year, month, day+daysPerWeek-1, reminderHour, 0, 0, 0, location)
		if sundayEvening.After(now) {
			reminderTimes = append(reminderTimes, sundayEvening)
		}
	}
	return reminderTimes
}

func (k Key) getMonday() time.Time {
	monday, err := parseMonday(string(k))
	if err != nil {
		panic(fmt.Sprintf("week key %q was not obtained from Find or ParseKey", k))
	}
	return monday
}

// parseMonday returns the date of the week's Monday, in UTC. January 4 always lies in week 1.
func parseMonday(text string) (time.Time, error) {
	var year, number int
	if _, err := fmt.Sscanf(text, "%4d-W%2d", &year, &number); err != nil {
		return time.Time{}, err
	}
	january4 := time.Date(year, time.January, 4, 0, 0, 0, 0, time.UTC)
	daysSinceMonday := (int(january4.Weekday()) + daysPerWeek - 1) % daysPerWeek
	return january4.AddDate(0, 0, (number-1)*daysPerWeek-daysSinceMonday), nil
}

func formatKey(date time.Time) Key {
	year, number := date.ISOWeek()
	return Key(fmt.Sprintf("%04d-W%02d", year, number))
}
