package activity_test

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"testing"
	"testing/iotest"
	"time"
	"unicode/utf8"

	"github.com/google/go-cmp/cmp"

	"spokeland/internal/activity"
	"spokeland/internal/activity/activitytest"
	"spokeland/internal/scoring"
)

func decodeAll(t *testing.T, file []byte) []activity.Activity {
	t.Helper()
	activities, err := activity.Decode(bytes.NewReader(file))
	if err != nil {
		t.Fatal(err)
	}
	return activities
}

func decodeOne(t *testing.T, file []byte) activity.Activity {
	t.Helper()
	activities := decodeAll(t, file)
	if len(activities) != 1 {
		t.Fatalf("expected 1 activity, actual %d", len(activities))
	}
	return activities[0]
}

func assertSameActivities(t *testing.T, expectedFile, actualFile []byte) {
	t.Helper()
	if diff := cmp.Diff(decodeAll(t, expectedFile), decodeAll(t, actualFile)); diff != "" {
		t.Errorf("activities (-expected +actual):\n%s", diff)
	}
}

func assertRejection(t *testing.T, expected activity.Result, file []byte) {
	t.Helper()
	_, err := activity.Decode(bytes.NewReader(file))
	if actual, _ := activity.ClassifyError(err); actual != expected {
		t.Errorf("expected %s, actual error %v", expected, err)
	}
}

// legSummary is what distinguishes the activities of one file.
type legSummary struct {
	kind       activity.Kind
	pointCount int
}

func assertLegs(t *testing.T, expected []legSummary, file []byte) {
	t.Helper()
	var actual []legSummary
	for _, decoded := range decodeAll(t, file) {
		actual = append(actual, legSummary{decoded.Kind, len(decoded.Points)})
	}
	if !slices.Equal(expected, actual) {
		t.Errorf("expected %+v, actual %+v", expected, actual)
	}
}

// encodeTCX returns a TCX file of content, in which TRACK stands for a Track element with points.
func encodeTCX(content string, points []scoring.Point) []byte {
	track := []byte("<Track>\n")
	for _, point := range points {
		track = fmt.Appendf(track, "<Trackpoint><Time>%s</Time><Position><LatitudeDegrees>%.7f</LatitudeDegrees>"+
			"<LongitudeDegrees>%.7f</LongitudeDegrees></Position></Trackpoint>\n", point.Time().Format(time.RFC3339), point.Lat, point.Lon)
	}
	return []byte(`<?xml version="1.0" encoding="UTF-8"?><TrainingCenterDatabase>` +
		strings.ReplaceAll(content, "TRACK", string(track)+"</Track>") + "</TrainingCenterDatabase>")
}

func buildXMLFiles() map[string][]byte {
	return map[string][]byte{
		"GPX": activitytest.EncodeGPX(buildRide()),
		"TCX": encodeTCX(`<Activities><Activity Sport="Biking"><Lap>TRACK</Lap><Notes>Müggelsee loop</Notes>`+
			`<Creator><Name>Komoot</Name></Creator></Activity></Activities>`, buildRide().Points),
	}
}

func buildFiles() map[string][]byte {
	files := buildXMLFiles()
	files["FIT"] = activitytest.EncodeFIT(buildRide())
	for _, format := range []string{"GPX", "TCX", "FIT"} {
		files["gzipped "+format] = activitytest.CompressFile(files[format])
	}
	return files
}

// isTrackPrefix allows for the precision of the file formats.
func isTrackPrefix(prefix, points []scoring.Point) bool {
	return len(prefix) <= len(points) && slices.EqualFunc(prefix, points[:len(prefix)], func(a, b scoring.Point) bool {
		return scoring.MeasureDistance(a, b) < 0.05 && a.Time().Sub(b.Time()).Abs() < time.Second
	})
}

func TestDecodeReturnsThePointsOfEveryFormat(t *testing.T) {
	expected := buildRide().Points
	for format, file := range buildFiles() {
		if actual := decodeOne(t, file).Points; len(actual) != len(expected) || !isTrackPrefix(actual, expected) {
			t.Errorf("%s: expected %v, actual %v", format, expected, actual)
		}
	}
}

func TestFileTruncatedAtAnyByteKeepsOnlyWholePoints(t *testing.T) {
	points := buildRide().Points
	for format, file := range buildFiles() {
		for length := len(file) / 2; length < len(file)/2+200; length++ {
			if actual := decodeOne(t, file[:length]).Points; len(actual) < len(points)/4 || !isTrackPrefix(actual, points) {
				t.Fatalf("%s truncated to %d bytes: expected the start of the track, actual %v", format, length, actual)
			}
		}
	}
}

func TestReadErrorIsNotMistakenForATruncatedFile(t *testing.T) {
	for format, file := range buildFiles() {
		_, actual := activity.Decode(io.MultiReader(bytes.NewReader(file[:len(file)/2]), iotest.ErrReader(io.ErrUnexpectedEOF)))
		if _, isRejection := activity.ClassifyError(actual); isRejection || !errors.Is(actual, io.ErrUnexpectedEOF) {
			t.Errorf("%s: expected the read error, actual %v", format, actual)
		}
	}
}

func TestDecodeRefusesOtherFormats(t *testing.T) {
	wrongChecksum := buildFiles()["gzipped GPX"]
	wrongChecksum[len(wrongChecksum)-5] ^= 1
	for name, file := range map[string][]byte{
		"empty":                      nil,
		"CSV of 2 MB":                bytes.Repeat([]byte("52.5,13.4\n"), 200_000),
		"KML":                        []byte(`<?xml version="1.0"?><kml></kml>`),
		"JPEG":                       []byte("\xff\xd8\xff\xe0\x00\x10JFIF\x00"),
		"FIT header alone":           activitytest.EncodeFIT(buildRide())[:14],
		"gzipped text":               activitytest.CompressFile([]byte("text")),
		"gzip with a wrong checksum": wrongChecksum,
		"GPX corrupt in the middle":  bytes.Replace(buildXMLFiles()["GPX"], []byte("</trkpt>"), []byte("<<"), 1),
	} {
		t.Run(name, func(t *testing.T) { assertRejection(t, activity.ResultInvalidFormat, file) })
	}
}

func TestDecodeRefusesXMLPastALimit(t *testing.T) {
	for name, content := range map[string]string{
		"nesting":        strings.Repeat("<a>", 100),
		"tracks":         strings.Repeat("<trk/>", 1001),
		"points":         strings.Repeat("<trkpt/>", activity.MaxPointCount+1),
		"attribute size": `<a b="` + strings.Repeat("c", 2<<20) + `"/>`,
		"text size":      strings.Repeat("<![CDATA[0123456789]]>", 200_000),
	} {
		t.Run(name, func(t *testing.T) { assertRejection(t, activity.ResultLimitExceeded, []byte("<gpx>"+content+"</gpx>")) })
	}
}

func TestDecodeRefusesADecompressionBomb(t *testing.T) {
	assertRejection(t, activity.ResultLimitExceeded, activitytest.CompressFile([]byte("<gpx>"+strings.Repeat("<!-- -->", 1<<20))))
}

func FuzzDecode(f *testing.F) {
	ride := activity.Activity{Title: "Loop", Points: activitytest.ResampleTrack(buildRide().Points, 200)}
	f.Add(activitytest.EncodeFIT(ride))
	f.Add(activitytest.EncodeGPX(ride))
	f.Add(activitytest.CompressFile(activitytest.EncodeGPX(ride)))
	f.Add(encodeTCX(`<Activities><Activity Sport="Biking">TRACK</Activity></Activities>`, ride.Points))
	f.Add(activitytest.EncodeFITMessages(buildDuathlon()))
	f.Fuzz(func(t *testing.T, file []byte) {
		activities, err := activity.Decode(bytes.NewReader(file))
		if _, isRejection := activity.ClassifyError(err); isRejection == (len(activities) > 0) {
			t.Fatalf("expected either activities or a rejection, actual %d activities and error %v", len(activities), err)
		}
		for _, decoded := range activities {
			if text := decoded.Title + decoded.DeviceName; !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
				t.Errorf("expected text that PostgreSQL can store, actual %q", text)
			}
			if actual := activity.Evaluate(decoded, now); (actual.Result == activity.ResultImported) != (len(actual.Visits) > 0) {
				t.Errorf("expected visits exactly for a ride, actual %s with %d", actual.Result, len(actual.Visits))
			}
		}
	})
}
