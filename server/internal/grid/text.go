package grid

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
)

const (
	bandLetters       = "CDEFGHJKLMNPQRSTUVWX"
	firstNorthernBand = "N"
	bandHeightDeg     = 8
	maxTextLength     = len("33U-389-5819")

	// No cell lies outside these rows and columns. Unproject is undefined near the poles.
	minRow, maxRow       = -8900, 9350
	minColumn, maxColumn = 100, 900
)

var cellIDPattern = regexp.MustCompile(`^(\d{1,2})([A-Za-z])-(\d{3})-(\d{1,4})$`)

// ParseCellID parses an ID such as "33U-389-5819", in any letter case. It refuses a cell that does not exist.
func ParseCellID(text string) (CellID, error) {
	fields := cellIDPattern.FindStringSubmatch(text)
	if fields == nil {
		return 0, fmt.Errorf("parse cell ID %.40q: expected the form 33U-389-5819", text)
	}
	// The pattern admits only short runs of digits, so the conversions cannot fail.
	zone, _ := strconv.Atoi(fields[1])
	column, _ := strconv.Atoi(fields[3])
	row, _ := strconv.Atoi(fields[4])
	if strings.ToUpper(fields[2]) < firstNorthernBand {
		row -= hemisphereRowCount
	}
	if zone < 1 || zone > zoneCount {
		return 0, fmt.Errorf("parse cell ID %q: zone %d is outside 1 to %d", text, zone, zoneCount)
	}
	id := newCellID(Zone(zone), column, row)
	if row < minRow || row > maxRow || column < minColumn || column > maxColumn || len(id.Outline()) == 0 {
		return 0, fmt.Errorf("parse cell ID %q: the cell lies outside zone %d", text, zone)
	}
	if !strings.EqualFold(text, id.String()) {
		return 0, fmt.Errorf("parse cell ID %q: expected %s for that easting and northing", text, id)
	}
	return id, nil
}

// String returns the ID in the form "33U-389-5819".
func (id CellID) String() string {
	return string(id.appendText(make([]byte, 0, maxTextLength)))
}

// MarshalText implements encoding.TextMarshaler.
func (id CellID) MarshalText() ([]byte, error) {
	return id.appendText(make([]byte, 0, maxTextLength)), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (id *CellID) UnmarshalText(text []byte) error {
	parsed, err := ParseCellID(string(text))
	if err != nil {
		return err
	}
	*id = parsed
	return nil
}

func (id CellID) appendText(text []byte) []byte {
	text = strconv.AppendInt(text, int64(id.Zone()), 10)
	text = append(text, id.findBand(), '-')
	text = strconv.AppendInt(text, int64(id.column()), 10)
	text = append(text, '-')
	return strconv.AppendInt(text, int64(id&northingMask), 10)
}

// findBand returns the band letter of the square's centre. The row alone gives the latitude to within
// maxErrorDeg, so only the cells near a band boundary need the inverse projection.
func (id CellID) findBand() byte {
	const (
		kmPerDegree = 110.9
		maxErrorDeg = 0.25
	)
	estimate := (float64(id.row()) + 0.5) / kmPerDegree
	if band := findBandLetter(estimate - maxErrorDeg); band == findBandLetter(estimate+maxErrorDeg) {
		return band
	}
	lat, _ := id.findPosition(0.5, 0.5)
	return findBandLetter(lat)
}

func findBandLetter(lat float64) byte {
	index := int((lat - MinLatitude) / bandHeightDeg)
	return bandLetters[min(max(index, 0), len(bandLetters)-1)]
}
