package mapfile_test

import (
	"encoding/xml"
	"image/color"
	"strings"
	"testing"

	"spokeland/internal/activity"
	"spokeland/internal/apitest"
	"spokeland/internal/grid"
	"spokeland/internal/mapfile"
)

var document = mapfile.Document{
	Title: "Tom & <Jo>",
	Layers: []mapfile.Layer{
		{Name: "Empty"},
		{Name: "At risk", Color: color.RGBA{R: 0x11, G: 0x22, B: 0x33}, CellIDs: []grid.CellID{apitest.BerlinCell}},
	},
}

// assertContent ignores the line breaks and indentation of expected.
func assertContent(t *testing.T, expected string, encode func(mapfile.Document) (mapfile.File, error)) {
	t.Helper()
	actual, err := encode(document)
	apitest.RequireNoError(t, err)
	apitest.AssertEqual(t, xml.Header+strings.NewReplacer("\n", "", "\t", "").Replace(expected)+"\n", actual.Content)
}

func TestGPXHasAWaypointAndAClosedSegmentForEachCell(t *testing.T) {
	t.Parallel()
	assertContent(t, `
		<gpx xmlns="http://www.topografix.com/GPX/1/1" version="1.1" creator="Spokeland">
			<metadata><name>Tom &amp; &lt;Jo&gt;</name></metadata>
			<wpt lat="52.514401" lon="13.371612"><name>At risk 33U-389-5819</name><type>At risk</type></wpt>
			<trk><name>At risk</name><trkseg>
				<trkpt lat="52.509806" lon="13.364414"></trkpt>
				<trkpt lat="52.510009" lon="13.379143"></trkpt>
				<trkpt lat="52.518995" lon="13.378812"></trkpt>
				<trkpt lat="52.518793" lon="13.364080"></trkpt>
				<trkpt lat="52.509806" lon="13.364414"></trkpt>
			</trkseg></trk>
		</gpx>`, mapfile.EncodeGPX)
}

func TestKMLHasAStyledAnticlockwisePolygonForEachCell(t *testing.T) {
	t.Parallel()
	assertContent(t, `
		<kml xmlns="http://www.opengis.net/kml/2.2"><Document>
			<name>Tom &amp; &lt;Jo&gt;</name>
			<Style id="layer0">
				<LineStyle><color>ff332211</color><width>2</width></LineStyle>
				<PolyStyle><color>40332211</color></PolyStyle>
			</Style>
			<Folder><name>At risk</name><Placemark>
				<name>At risk 33U-389-5819</name><styleUrl>#layer0</styleUrl>
				<Polygon><outerBoundaryIs><LinearRing><coordinates>
					13.364414,52.509806 13.379143,52.510009 13.378812,52.518995 13.364080,52.518793 13.364414,52.509806
				</coordinates></LinearRing></outerBoundaryIs></Polygon>
			</Placemark></Folder>
		</Document></kml>`, mapfile.EncodeKML)
}

func TestExportedGPXCannotBeImportedAsARide(t *testing.T) {
	t.Parallel()
	file, err := mapfile.EncodeGPX(document)
	apitest.RequireNoError(t, err)

	activities, err := activity.Decode(strings.NewReader(file.Content))

	apitest.RequireNoError(t, err)
	apitest.AssertEqual(t, activity.ResultCourseFile, activity.Evaluate(activities[0], apitest.StartTime).Result)
}
