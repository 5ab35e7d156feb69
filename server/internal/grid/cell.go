// Package grid defines the game's cells: the 1 km squares of UTM, each clipped to its own zone.
package grid

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/paulmach/orb/planar"
)

// CellSizeM is the side of a cell.
const CellSizeM = 1000.0

// CellID identifies a cell. From the most significant bit it packs the zone (6 bits), a flag for the
// southern hemisphere (1), the easting in km (10) and the northing in km (14), so the cells of one column
// are a contiguous range. The zero value is no cell.
type CellID int32

const (
	eastingShift = 14
	zoneShift    = 25
	southFlag    = 1 << 24
	eastingMask  = 1<<10 - 1
	northingMask = 1<<eastingShift - 1

	// hemisphereRowCount is also the false northing of the southern hemisphere, in km.
	hemisphereRowCount = 10_000
)

// newCellID packs a cell whose row is its northing in km from the equator, negative in the south.
func newCellID(zone Zone, column, row int) CellID {
	id := CellID(zone)<<zoneShift | CellID(column)<<eastingShift
	if row < 0 {
		return id | southFlag | CellID(row+hemisphereRowCount)
	}
	return id | CellID(row)
}

// FindCell returns the cell of a position with lat in [MinLatitude, MaxLatitude] and lon in [-180, 180].
func FindCell(lat, lon float64) CellID {
	zone := FindZone(lat, lon)
	return zone.FindCell(zone.Project(lat, lon))
}

// FindCell returns the cell of a projected position that lies in the zone.
func (z Zone) FindCell(projected orb.Point) CellID {
	return newCellID(z, floorToKm(projected.X()), floorToKm(projected.Y()))
}

func floorToKm(metres float64) int {
	return int(math.Floor(metres / CellSizeM))
}

// Zone returns the cell's UTM zone.
func (id CellID) Zone() Zone {
	return Zone(id >> zoneShift)
}

func (id CellID) column() int {
	return int(id >> eastingShift & eastingMask)
}

func (id CellID) row() int {
	if id&southFlag != 0 {
		return int(id&northingMask) - hemisphereRowCount
	}
	return int(id & northingMask)
}

// Offset returns the ID that is eastKm and northKm away in the same zone and hemisphere. Past the edge of
// either, that is the ID of no existing cell.
func (id CellID) Offset(eastKm, northKm int) CellID {
	return id + CellID(eastKm<<eastingShift+northKm)
}

// Outline returns the cell in lon/lat, clipped to its zone. It is empty if the cell does not exist, and has
// two polygons if the cell spans a latitude at which its zone changes width.
func (id CellID) Outline() orb.MultiPolygon {
	zone := id.Zone()
	square := orb.Ring{{0, 0}, {1, 0}, {1, 1}, {0, 1}}
	for i, corner := range square {
		lat, lon := id.findPosition(corner.X(), corner.Y())
		square[i] = orb.Point{zone.centralMeridian() + zone.MeasureMeridianOffset(lon), lat}
	}
	square = append(square, square[0])

	var outline orb.MultiPolygon
	for _, extent := range zone.listExtents() {
		if part := clip.Ring(extent, square.Clone()); planar.Area(part) > 0 {
			outline = append(outline, orb.Polygon{part})
		}
	}
	return outline
}

// Center returns the centroid of the cell's outline.
func (id CellID) Center() (lat, lon float64) {
	// A square reaches less than this from its centre, even in longitude at MaxLatitude.
	const maxRadiusDeg = 0.1
	lat, lon = id.findPosition(0.5, 0.5)
	for _, extent := range id.Zone().listExtents() {
		if isUnclipped := extent.Pad(-maxRadiusDeg).Contains(orb.Point{lon, lat}); isUnclipped {
			return lat, lon
		}
	}
	centroid, _ := planar.CentroidArea(id.Outline())
	return centroid.Lat(), centroid.Lon()
}

// findPosition returns the position at an offset from the south-west corner of the unclipped square.
func (id CellID) findPosition(eastKm, northKm float64) (lat, lon float64) {
	return id.Zone().Unproject(orb.Point{
		(float64(id.column()) + eastKm) * CellSizeM,
		(float64(id.row()) + northKm) * CellSizeM,
	})
}
