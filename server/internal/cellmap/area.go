package cellmap

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"spokeland/internal/apperror"
	"spokeland/internal/city"
	"spokeland/internal/grid"
)

const (
	cityRadiusM     = 50_000
	maxBoxSideKm    = 500
	kmPerDegree     = 111.2
	radiansInDegree = math.Pi / 180
)

// Area is the part of the grid that a map covers.
type Area struct {
	// ranges are ascending and disjoint.
	ranges []grid.Range
	// includesOwnCells extends the area to wherever the view's owner rode.
	includesOwnCells bool
}

// NewCityArea returns the 50 km around a city, plus all of the view's own cells.
func NewCityArea(center *city.City) Area {
	bounds := geo.NewBoundAroundPoint(orb.Point{center.Lon, center.Lat}, cityRadiusM)
	return Area{ranges: grid.ListRanges(bounds), includesOwnCells: true}
}

// NewBoxArea returns the cells that meet a box in degrees. West exceeds east across the antimeridian.
func NewBoxArea(west, south, east, north float64) (Area, error) {
	if isValid := math.Abs(west) <= 180 && math.Abs(east) <= 180 && -90 <= south && south <= north && north <= 90; !isValid {
		return Area{}, apperror.New(apperror.InvalidRequest, "bbox must be west,south,east,north in degrees").WithField("bbox")
	}
	widthDeg := east - west
	if widthDeg < 0 {
		widthDeg += 360
	}
	sideKm := kmPerDegree * max(north-south, widthDeg*math.Cos((south+north)/2*radiansInDegree))
	if sideKm > maxBoxSideKm {
		return Area{}, apperror.New(apperror.LimitExceeded, "bbox has a side of %.0f km, the limit is %d km", sideKm, maxBoxSideKm).WithField("bbox")
	}
	return Area{ranges: grid.ListRanges(orb.Bound{Min: orb.Point{west, south}, Max: orb.Point{east, north}})}, nil
}

func (a Area) isInRanges(cellID grid.CellID) bool {
	index, _ := slices.BinarySearchFunc(a.ranges, cellID, func(cells grid.Range, id grid.CellID) int { return cmp.Compare(cells.Last, id) })
	return index < len(a.ranges) && a.ranges[index].First <= cellID
}

// clipOwnCells returns those of the view's own cells that the map covers, in ascending order. It reuses cellIDs.
func (a Area) clipOwnCells(cellIDs []grid.CellID) []grid.CellID {
	if !a.includesOwnCells {
		cellIDs = slices.DeleteFunc(cellIDs, func(cellID grid.CellID) bool { return !a.isInRanges(cellID) })
	}
	slices.Sort(cellIDs)
	return cellIDs
}

// listRangesWith returns disjoint ranges that cover the area and cellIDs, as parallel arrays.
func (a Area) listRangesWith(cellIDs []grid.CellID) (firstIDs, lastIDs []grid.CellID) {
	for _, cells := range a.ranges {
		firstIDs, lastIDs = append(firstIDs, cells.First), append(lastIDs, cells.Last)
	}
	for _, cellID := range cellIDs {
		if !a.isInRanges(cellID) {
			firstIDs, lastIDs = append(firstIDs, cellID), append(lastIDs, cellID)
		}
	}
	return firstIDs, lastIDs
}
