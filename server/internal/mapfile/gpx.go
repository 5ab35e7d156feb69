package mapfile

import (
	"encoding/xml"

	"github.com/paulmach/orb"
)

// The field order of these types is the element order that the GPX 1.1 schema requires.
type gpxRoot struct {
	XMLName   xml.Name   `xml:"http://www.topografix.com/GPX/1/1 gpx"`
	Version   string     `xml:"version,attr"`
	Creator   string     `xml:"creator,attr"`
	Title     string     `xml:"metadata>name"`
	Waypoints []gpxPoint `xml:"wpt"`
	Tracks    []gpxTrack `xml:"trk"`
}

type gpxPoint struct {
	Lat  string `xml:"lat,attr"`
	Lon  string `xml:"lon,attr"`
	Name string `xml:"name,omitempty"`
	Type string `xml:"type,omitempty"`
}

type gpxTrack struct {
	Name     string       `xml:"name"`
	Segments []gpxSegment `xml:"trkseg"`
}

type gpxSegment struct {
	Points []gpxPoint `xml:"trkpt"`
}

// EncodeGPX renders each cell as a waypoint at its centre and, since GPX has no polygons, as a closed segment in its
// layer's track. No point has a time, so the file cannot be mistaken for a ride.
func EncodeGPX(document Document) (File, error) {
	root := gpxRoot{Version: "1.1", Creator: "Spokeland", Title: document.Title}
	for _, layer := range document.listFilledLayers() {
		track := gpxTrack{Name: layer.Name}
		for _, cellID := range layer.CellIDs {
			lat, lon := cellID.Center()
			waypoint := gpxPoint{Lat: formatDegrees(lat), Lon: formatDegrees(lon), Name: layer.formatCellName(cellID), Type: layer.Name}
			root.Waypoints = append(root.Waypoints, waypoint)
			for _, polygon := range cellID.Outline() {
				track.Segments = append(track.Segments, buildGPXSegment(polygon[0]))
			}
		}
		root.Tracks = append(root.Tracks, track)
	}
	return encodeFile(document.BaseFileName+".gpx", "application/gpx+xml", root)
}

func buildGPXSegment(ring orb.Ring) gpxSegment {
	points := make([]gpxPoint, len(ring))
	for index, corner := range ring {
		points[index] = gpxPoint{Lat: formatDegrees(corner.Lat()), Lon: formatDegrees(corner.Lon())}
	}
	return gpxSegment{Points: points}
}
