package httpapi

import (
	"context"

	"spokeland/internal/city"
	"spokeland/internal/httpapi/api"
)

func (h *handler) SearchCities(_ context.Context, request api.SearchCitiesRequestObject) (api.SearchCitiesResponseObject, error) {
	return api.SearchCities200JSONResponse(mapSlice(city.Search(request.Params.Q), convertCity)), nil
}

func convertCity(found *city.City) api.City {
	return api.City{
		ID:          found.ID,
		Name:        found.Name,
		Region:      found.Region,
		CountryCode: found.CountryCode,
		CountryName: found.CountryName,
		Lat:         found.Lat,
		Lon:         found.Lon,
		TimeZone:    found.Location.String(),
	}
}
