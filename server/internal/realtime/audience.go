package realtime

import (
	"fmt"
	"math"
	"strings"

	"spokeland/internal/db"
)

const userAudiencePrefix = "user:"

// audience names a set of sockets: those of a user, of a pack's members, of a home city, or around an area.
type audience string

func buildUserAudience(userID db.ID) audience { return audience(userAudiencePrefix + userID.String()) }
func buildPackAudience(packID db.ID) audience { return audience("pack:" + packID.String()) }
func buildCityAudience(cityID db.ID) audience { return audience("city:" + cityID.String()) }

// buildAreaAudience keeps only whole degrees. With finer areas, the arrival of an event would locate a private user.
func buildAreaAudience(lat, lon float64) audience {
	return audience(fmt.Sprintf("area:%d,%d", int(math.Floor(lat)), (int(math.Floor(lon))+360)%360))
}

// listSurroundingAreas returns the area of a position and its eight neighbours.
func listSurroundingAreas(lat, lon float64) []audience {
	offsets := []float64{-1, 0, 1}
	var areas []audience
	for _, latOffset := range offsets {
		for _, lonOffset := range offsets {
			areas = append(areas, buildAreaAudience(lat+latOffset, lon+lonOffset))
		}
	}
	return areas
}

func buildAudiences(ids []db.ID, buildAudience func(db.ID) audience) []audience {
	audiences := make([]audience, len(ids))
	for index, id := range ids {
		audiences[index] = buildAudience(id)
	}
	return audiences
}

func (a audience) isUser() bool {
	return strings.HasPrefix(string(a), userAudiencePrefix)
}
