package httpapi

import (
	"context"

	"spokeland/internal/city"
	"spokeland/internal/httpapi/api"
)

func (h *handler) SearchCities(_ context.Context, request api.SearchCitiesRequestObject) (api.SearchCitiesResponseObject, error) {
	return api.SearchCities200JSONResponse(mapSlice(city.Search(request.Params.Q), convertCity)), nil
}

func convertCity(source *city.City) api.City {
	return api.City{
		ID:          source.ID,
		Name:        source.Name,
		Region:      source.Region,
		CountryCode: source.CountryCode,
		CountryName: source.CountryName,
		Lat:         source.Lat,
		Lon:         source.Lon,
		TimeZone:    source.Location.String(),
	}
}
