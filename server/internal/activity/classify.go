package activity

import (
	"regexp"
	"strings"

	"github.com/muktihari/fit/profile/typedef"
)

// Sport labels are free text, so these patterns match word stems.
var (
	motorSportPattern = regexp.MustCompile(`(?i)motor|horse`)
	cyclingPattern    = regexp.MustCompile(`(?i)cycl|bik|ride|mtb|gravel|velo`)
	// The numbers are Strava's codes for a hike, a run, a walk and a swim.
	otherSportPattern = regexp.MustCompile(`(?i)^(4|9|10|16)$|run|jog|walk|hik|trek|swim|ski|skat|snow|rowing|paddl|` +
		`kayak|canoe|sail|surf|boat|climb|mountaineer|golf|driv|flying|glid|transition|yoga|strength|elliptical`)
	// 17 is Strava's code for a virtual ride.
	indoorPattern = regexp.MustCompile(`(?i)^17$|virtual|indoor|trainer|spinning|stationary`)

	trainerAppPattern = regexp.MustCompile(`(?i)zwift|trainer.?(road|day)|whoosh|rouvy|virtual.?training|` +
		`training.?peaks.?virtual|indievelo|sufferfest|\bsystm\b|\brgt\b|bkool|fulgaz|kinomap|tacx|peloton|wattbike`)
)

// ClassifySportLabel classifies the type of a GPX track or the sport of a TCX activity. An unknown label
// is cycling.
func ClassifySportLabel(label string) Kind {
	label = NormalizeName(label)
	switch {
	case motorSportPattern.MatchString(label), otherSportPattern.MatchString(label) && !cyclingPattern.MatchString(label):
		return KindNotCycling
	case indoorPattern.MatchString(label):
		return KindIndoor
	default:
		return KindCycling
	}
}

func classifyCreator(creator string) Kind {
	if trainerAppPattern.MatchString(NormalizeName(creator)) {
		return KindIndoor
	}
	return KindCycling
}

// classifyTitle recognizes the title that Zwift gives a ride, which survives an export by another app.
func classifyTitle(title string) Kind {
	if strings.Contains(title, "Zwift - ") {
		return KindIndoor
	}
	return KindCycling
}

func classifyFITSport(sport typedef.Sport, subSport typedef.SubSport) Kind {
	isIndoorCycling := subSport == typedef.SubSportIndoorCycling || subSport == typedef.SubSportSpin ||
		subSport == typedef.SubSportIndoorHandCycling
	isUndeclared := sport == typedef.SportGeneric || sport == typedef.SportAll || sport == typedef.SportInvalid
	switch {
	case isIndoorCycling:
		return KindIndoor
	case sport != typedef.SportCycling && sport != typedef.SportEBiking && !isUndeclared:
		return KindNotCycling
	case subSport == typedef.SubSportVirtualActivity:
		return KindIndoor
	default:
		return KindCycling
	}
}
