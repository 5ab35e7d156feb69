package mapfile

import (
	"encoding/xml"
	"fmt"
	"image/color"
	"strings"

	"github.com/paulmach/orb"
)

const (
	kmlLineAlpha = 0xff
	kmlFillAlpha = 0x40
	kmlLineWidth = 2
)

// The field order of these types is the element order that the KML 2.2 schema requires.
type kmlRoot struct {
	XMLName xml.Name    `xml:"http://www.opengis.net/kml/2.2 kml"`
	Title   string      `xml:"Document>name"`
	Styles  []kmlStyle  `xml:"Document>Style"`
	Folders []kmlFolder `xml:"Document>Folder"`
}

type kmlStyle struct {
	ID        string `xml:"id,attr"`
	LineColor string `xml:"LineStyle>color"`
	LineWidth int    `xml:"LineStyle>width"`
	FillColor string `xml:"PolyStyle>color"`
}

type kmlFolder struct {
	Name       string         `xml:"name"`
	Placemarks []kmlPlacemark `xml:"Placemark"`
}

type kmlPlacemark struct {
	Name        string `xml:"name"`
	StyleURL    string `xml:"styleUrl"`
	Coordinates string `xml:"Polygon>outerBoundaryIs>LinearRing>coordinates"`
}

// EncodeKML renders each layer as a folder of translucent polygons.
func EncodeKML(document Document) (File, error) {
	root := kmlRoot{Title: document.Title}
	for index, layer := range document.listFilledLayers() {
		style := kmlStyle{
			ID:        fmt.Sprintf("layer%d", index),
			LineColor: formatKMLColor(layer.Color, kmlLineAlpha),
			LineWidth: kmlLineWidth,
			FillColor: formatKMLColor(layer.Color, kmlFillAlpha),
		}
		folder := kmlFolder{Name: layer.Name}
		for _, cellID := range layer.CellIDs {
			for _, polygon := range cellID.Outline() {
				folder.Placemarks = append(folder.Placemarks, kmlPlacemark{
					Name: layer.formatCellName(cellID), StyleURL: "#" + style.ID, Coordinates: formatKMLRing(polygon[0]),
				})
			}
		}
		root.Styles, root.Folders = append(root.Styles, style), append(root.Folders, folder)
	}
	return encodeFile(document.BaseFileName+".kml", "application/vnd.google-earth.kml+xml", root)
}

// formatKMLColor returns KML's aabbggrr form.
func formatKMLColor(rgb color.RGBA, alpha uint8) string {
	return fmt.Sprintf("%02x%02x%02x%02x", alpha, rgb.B, rgb.G, rgb.R)
}

func formatKMLRing(ring orb.Ring) string {
	positions := make([]string, len(ring))
	for index, corner := range ring {
		positions[index] = formatDegrees(corner.Lon()) + "," + formatDegrees(corner.Lat())
	}
	return strings.Join(positions, " ")
}
