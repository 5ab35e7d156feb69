// Package mapfile renders sets of cells as GPX and KML files for route planners.
package mapfile

import (
	"encoding/xml"
	"fmt"
	"image/color"
	"slices"
	"strconv"

	"spokeland/internal/grid"
)

// Document is the content of a file in either format.
type Document struct {
	Title string
	// BaseFileName has no extension.
	BaseFileName string
	Layers       []Layer
}

// Layer is a named set of cells. The alpha of Color is ignored.
type Layer struct {
	Name    string
	Color   color.RGBA
	CellIDs []grid.CellID
}

// File is a rendered Document.
type File struct {
	Name     string
	MimeType string
	Content  string
}

// listFilledLayers leaves out empty layers, which a planner would list as tracks without points.
func (d Document) listFilledLayers() []Layer {
	return slices.DeleteFunc(slices.Clone(d.Layers), func(layer Layer) bool { return len(layer.CellIDs) == 0 })
}

func (l Layer) formatCellName(cellID grid.CellID) string {
	return l.Name + " " + cellID.String()
}

// formatDegrees is accurate to 0.1 m and never uses an exponent, which neither format allows.
func formatDegrees(degrees float64) string {
	return strconv.FormatFloat(degrees, 'f', 6, 64)
}

func encodeFile(name, mimeType string, root any) (File, error) {
	content, err := xml.Marshal(root)
	if err != nil {
		return File{}, fmt.Errorf("encode %s: %w", name, err)
	}
	return File{Name: name, MimeType: mimeType, Content: xml.Header + string(content) + "\n"}, nil
}
