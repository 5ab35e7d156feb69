package grid

import (
	"math"

	"github.com/paulmach/orb"
)

// The latitude range that UTM covers, in degrees.
const (
	MinLatitude = -80.0
	MaxLatitude = 84.0
)

const (
	zoneCount    = 60
	zoneWidthDeg = 6
)

// Zone is a UTM zone number, from 1 to 60.
type Zone int

// irregularExtents holds the zones that the Norway and Svalbard exceptions widen or narrow.
var irregularExtents = map[Zone][]orb.Bound{
	31: {newBound(0, -80, 6, 56), newBound(0, 56, 3, 64), newBound(0, 64, 6, 72), newBound(0, 72, 9, 84)},
	32: {newBound(6, -80, 12, 56), newBound(3, 56, 12, 64), newBound(6, 64, 12, 72)},
	33: {newBound(12, -80, 18, 72), newBound(9, 72, 21, 84)},
	34: {newBound(18, -80, 24, 72)},
	35: {newBound(24, -80, 30, 72), newBound(21, 72, 33, 84)},
	36: {newBound(30, -80, 36, 72)},
	37: {newBound(36, -80, 42, 72), newBound(33, 72, 42, 84)},
}

// FindZone returns the zone of a position whose lon is in [-180, 180].
func FindZone(lat, lon float64) Zone {
	switch {
	case lat >= 56 && lat < 64 && lon >= 3 && lon < 12:
		return 32
	case lat >= 72 && lon >= 0 && lon < 42:
		return 31 + 2*Zone((lon+3)/12)
	default:
		return min(Zone(math.Floor(lon/zoneWidthDeg))+31, zoneCount)
	}
}

// WrapLongitude maps a longitude, or a difference of two, from [-540, 540] to [-180, 180].
func WrapLongitude(lon float64) float64 {
	switch {
	case lon > 180:
		return lon - 360
	case lon < -180:
		return lon + 360
	default:
		return lon
	}
}

// MeasureMeridianOffset returns how many degrees lon is east of the zone's central meridian.
func (z Zone) MeasureMeridianOffset(lon float64) float64 {
	return WrapLongitude(lon - z.centralMeridian())
}

func (z Zone) centralMeridian() float64 {
	return float64(z*zoneWidthDeg - 183)
}

// listExtents returns the lon/lat boxes whose union is the zone.
func (z Zone) listExtents() []orb.Bound {
	if extents, ok := irregularExtents[z]; ok {
		return extents
	}
	west := z.centralMeridian() - zoneWidthDeg/2
	return []orb.Bound{newBound(west, MinLatitude, west+zoneWidthDeg, MaxLatitude)}
}

func newBound(west, south, east, north float64) orb.Bound {
	return orb.Bound{Min: orb.Point{west, south}, Max: orb.Point{east, north}}
}
