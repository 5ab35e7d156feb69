package activity

import (
	"cmp"
	"encoding/xml"
	"math"
	"slices"

	"spokeland/internal/scoring"
)

// gpxFormat reads a GPX file as one activity.
type gpxFormat struct {
	creator string
	title   string
	// tracks holds each trk and rte element.
	tracks activityList
	// hasTrackType limits the costly classification to one type element for each track.
	hasTrackType bool
	point        scoring.Point
}

func (f *gpxFormat) startElement(parent string, element xml.StartElement) error {
	switch name := element.Name.Local; {
	case name == "trkpt" || name == "rtept":
		f.point = scoring.Point{
			Lat:   parseDegrees(findAttribute(element, "lat")),
			Lon:   parseDegrees(findAttribute(element, "lon")),
			UnixS: math.NaN(),
		}
	case parent == "gpx" && name == "trk":
		f.hasTrackType = false
		return f.tracks.startActivity(KindCycling)
	case parent == "gpx" && name == "rte":
		f.hasTrackType = false
		return f.tracks.startActivity(KindCourse)
	}
	return nil
}

func (f *gpxFormat) endElement(parent, name string, text []byte) error {
	isTrackChild := parent == "trk" || parent == "rte"
	switch {
	case name == "trkpt" || name == "rtept":
		return f.tracks.appendPoint(f.point)
	case name == "time" && parent == "trkpt":
		f.point.UnixS = parseUnixSeconds(string(text))
	case name == "name" && isTrackChild:
		f.tracks.getLastActivity().Title = NormalizeName(string(text))
	case name == "name" && (parent == "metadata" || parent == "gpx"):
		f.title = string(text)
	case name == "type" && isTrackChild && !f.hasTrackType:
		track := f.tracks.getLastActivity()
		track.Kind, f.hasTrackType = max(track.Kind, ClassifySportLabel(string(text))), true
	}
	return nil
}

// listActivities joins the tracks that come closest to being a ride, which leaves out the other legs of a
// multi-sport file, and a planned route that is stored beside its recording.
func (f *gpxFormat) listActivities() []Activity {
	tracks := f.tracks.listActivities()
	if slices.ContainsFunc(tracks, func(track Activity) bool { return len(track.Points) > 0 }) {
		tracks = slices.DeleteFunc(tracks, func(track Activity) bool { return len(track.Points) == 0 })
	}
	if slices.ContainsFunc(tracks, isRecorded) {
		tracks = slices.DeleteFunc(tracks, func(track Activity) bool { return !isRecorded(track) })
	}
	kind := slices.MinFunc(tracks, func(a, b Activity) int { return cmp.Compare(a.Kind, b.Kind) }).Kind

	joined := Activity{DeviceName: formatCreator(f.creator)}
	for _, track := range tracks {
		if track.Kind == kind {
			joined.Title = cmp.Or(joined.Title, track.Title)
			joined.Points = append(joined.Points, track.Points...)
		}
	}
	joined.Title = cmp.Or(joined.Title, f.title)
	joined.Kind = max(kind, classifyCreator(f.creator), classifyTitle(joined.Title))
	return []Activity{joined}
}

func isRecorded(track Activity) bool {
	return slices.ContainsFunc(track.Points, isTimedPosition)
}
