package activity_test

import (
	"fmt"
	"strings"
	"testing"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"spokeland/internal/activity"
	"spokeland/internal/activity/activitytest"
)

const gpxSegment = `<trkseg><trkpt lat="52.5" lon="13.4"><time>2025-05-10T08:00:00Z</time></trkpt></trkseg>`

func TestEncodingDoesNotChangeTheActivity(t *testing.T) {
	for name, testCase := range map[string]struct {
		declared string
		encoding encoding.Encoding
	}{
		"UTF-8 with BOM":           {"UTF-8", unicode.UTF8BOM},
		"UTF-16LE":                 {"UTF-16", unicode.UTF16(unicode.LittleEndian, unicode.UseBOM)},
		"UTF-16BE":                 {"utf-16", unicode.UTF16(unicode.BigEndian, unicode.UseBOM)},
		"UTF-16 declared as UTF-8": {"UTF-8", unicode.UTF16(unicode.LittleEndian, unicode.UseBOM)},
		"UTF-8 declared as UTF-16": {"utf-16", unicode.UTF8},
		"Latin-1":                  {"ISO-8859-1", charmap.ISO8859_1},
		"Windows-1252":             {"windows-1252", charmap.Windows1252},
	} {
		for format, file := range buildXMLFiles() {
			t.Run(format+" in "+name, func(t *testing.T) {
				encoded, err := testCase.encoding.NewEncoder().String(strings.Replace(string(file), "UTF-8", testCase.declared, 1))
				if err != nil {
					t.Fatal(err)
				}
				assertSameActivities(t, file, []byte(encoded))
			})
		}
	}
}

func TestWhiteSpaceDoesNotChangeTheActivity(t *testing.T) {
	for format, file := range buildXMLFiles() {
		for name, variant := range map[string]string{
			"CRLF":                strings.ReplaceAll(string(file), "\n", "\r\n"),
			"leading white space": "\n \t" + string(file),
			"padded values":       strings.NewReplacer(">", ">\n  ", "</", "\n</").Replace(string(file)),
			"trailing NUL bytes":  string(file) + "\x00\x00",
		} {
			t.Run(format+" with "+name, func(t *testing.T) { assertSameActivities(t, file, []byte(variant)) })
		}
	}
}

func TestXMLFileSuppliesTitleAndDeviceName(t *testing.T) {
	for _, file := range buildXMLFiles() {
		actual := decodeOne(t, file)
		assertEqual(t, "Müggelsee loop", actual.Title)
		assertEqual(t, "Komoot", actual.DeviceName)
	}
}

func TestTitleKeepsAnUnescapedAmpersand(t *testing.T) {
	assertEqual(t, "Out & back", decodeOne(t, []byte("<gpx><trk><name>Out & back</name></trk></gpx>")).Title)
}

func TestCreatorIsShortenedToItsName(t *testing.T) {
	for creator, expected := range map[string]string{
		"StravaGPX Android":                    "Strava Android",
		"Runkeeper - http://www.runkeeper.com": "Runkeeper",
		"https://www.komoot.de":                "komoot.de",
	} {
		assertEqual(t, expected, decodeOne(t, activitytest.EncodeGPX(activity.Activity{DeviceName: creator})).DeviceName)
	}
}

func TestTimestampFormsGiveTheSameTime(t *testing.T) {
	for _, timestamp := range []string{
		"2025-05-10T08:00:00.000Z", "2025-05-10T10:00:00+02:00", "2025-05-10T10:00:00+0200", "2025-05-10T10:00:00+02",
		"2025-05-10T08:00:00", "2025-05-10 08:00:00",
	} {
		segment := strings.Replace(gpxSegment, "2025-05-10T08:00:00Z", timestamp, 1)
		t.Run(timestamp, func(t *testing.T) {
			assertEqual(t, startTime, decodeOne(t, []byte("<gpx><trk>"+segment+"</trk></gpx>")).StartedAt)
		})
	}
}

func TestGPXTrackTypeGivesTheKind(t *testing.T) {
	for expected, labels := range map[activity.Kind][]string{
		activity.KindCycling:    {"", "cycling", "Biking", "road_biking", "1", "EBikeRide", "Trekking bike", "Other"},
		activity.KindNotCycling: {"running", "Trail Run", "9", "16", "hiking", "motorcycling", "horseback_riding"},
		activity.KindIndoor:     {"VirtualRide", "indoor_cycling", "17"},
	} {
		for _, label := range labels {
			t.Run(label, func(t *testing.T) {
				assertEqual(t, expected, decodeOne(t, fmt.Appendf(nil, "<gpx><trk><type>%s</type>%s</trk></gpx>", label, gpxSegment)).Kind)
			})
		}
	}
}

func TestTruncatedGPXKeepsItsKind(t *testing.T) {
	assertEqual(t, activity.KindNotCycling, decodeOne(t, []byte("<gpx><trk><type>running</type>"+gpxSegment)).Kind)
}

func TestFileOfATrainerAppIsIndoor(t *testing.T) {
	for _, source := range []activity.Activity{{DeviceName: "Zwift"}, {DeviceName: "ROUVY"}, {Title: "Zwift - Watopia"}} {
		assertEqual(t, activity.KindIndoor, decodeOne(t, activitytest.EncodeGPX(source)).Kind)
	}
}

func TestGPXJoinsOnlyItsCyclingTracks(t *testing.T) {
	file := fmt.Appendf(nil, "<gpx><trk>%[1]s</trk><trk><type>running</type>%[1]s</trk><trk>%[1]s</trk></gpx>", gpxSegment)
	assertLegs(t, []legSummary{{activity.KindCycling, 2}}, file)
}

func TestGPXRouteIsACourse(t *testing.T) {
	assertLegs(t, []legSummary{{activity.KindCourse, 1}}, []byte(`<gpx><rte><rtept lat="52.5" lon="13.4"/></rte></gpx>`))
}

func TestGPXWaypointsAndRoutesAreNotPartOfARecording(t *testing.T) {
	file := `<gpx><wpt lat="1" lon="1"><type>Boat ramp</type></wpt><rte><rtept lat="1" lon="1"/></rte><trk>` + gpxSegment + "</trk></gpx>"
	assertLegs(t, []legSummary{{activity.KindCycling, 1}}, []byte(file))
}

func TestEachTCXActivityIsOneActivity(t *testing.T) {
	content := `<Activities><Activity Sport="Running">TRACK</Activity><Activity Sport="Biking">TRACK TRACK</Activity></Activities>`
	assertLegs(t, []legSummary{{activity.KindNotCycling, 3}, {activity.KindCycling, 6}}, encodeTCX(content, buildRide().Points[:3]))
}

func TestTCXCourseIsACourse(t *testing.T) {
	assertLegs(t, []legSummary{{activity.KindCourse, 3}}, encodeTCX("<Courses><Course>TRACK</Course></Courses>", buildRide().Points[:3]))
}
