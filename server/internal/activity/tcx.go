package activity

import (
	"cmp"
	"encoding/xml"
	"math"

	"spokeland/internal/scoring"
)

// tcxFormat reads each Activity and Course element of a TCX file as one activity.
type tcxFormat struct {
	author     string
	activities activityList
	point      scoring.Point
}

func (f *tcxFormat) startElement(parent string, element xml.StartElement) error {
	switch name := element.Name.Local; {
	case name == "Trackpoint":
		f.point = scoring.Point{Lat: math.NaN(), Lon: math.NaN(), UnixS: math.NaN()}
	case name == "Activity":
		return f.activities.startActivity(ClassifySportLabel(findAttribute(element, "Sport")))
	case name == "Course":
		return f.activities.startActivity(KindCourse)
	case name == "Transition" && parent == "NextSport":
		return f.activities.startActivity(KindNotCycling)
	}
	return nil
}

func (f *tcxFormat) endElement(parent, name string, text []byte) error {
	switch {
	case name == "Trackpoint":
		return f.activities.appendPoint(f.point)
	case name == "Time" && parent == "Trackpoint":
		f.point.UnixS = parseUnixSeconds(string(text))
	case name == "LatitudeDegrees":
		f.point.Lat = parseDegrees(string(text))
	case name == "LongitudeDegrees":
		f.point.Lon = parseDegrees(string(text))
	case name == "Notes" && parent == "Activity", name == "Name" && parent == "Course":
		f.activities.getLastActivity().Title = NormalizeName(string(text))
	case name == "Name" && parent == "Creator":
		f.activities.getLastActivity().DeviceName = NormalizeName(string(text))
	case name == "Name" && parent == "Author":
		f.author = NormalizeName(string(text))
	}
	return nil
}

func (f *tcxFormat) listActivities() []Activity {
	activities := f.activities.listActivities()
	for i := range activities {
		activity := &activities[i]
		activity.Kind = max(activity.Kind, classifyCreator(activity.DeviceName), classifyCreator(f.author), classifyTitle(activity.Title))
		activity.DeviceName = formatCreator(cmp.Or(activity.DeviceName, f.author))
	}
	return activities
}
