// Package city holds the bundled city table: capitals and cities of 15,000 or more, from GeoNames (CC BY 4.0).
package city

import (
	"bytes"
	"compress/gzip"
	_ "embed"
	"encoding/csv"
	"errors"
	"fmt"
	"strconv"
	"strings"
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's time zone files.

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"spokeland/internal/db"
)

//go:embed cities.tsv.gz
var compressedTable []byte

// City is one row of the table. ID is its GeoNames ID.
type City struct {
	ID          db.ID
	Name        string
	Region      string
	CountryCode string
	CountryName string
	Lat, Lon    float64
	Location    *time.Location

	alternateNames []string
	population     int
}

// Find returns the city with the given ID. The result is shared and must not be modified.
func Find(id db.ID) (*City, bool) {
	found, ok := loadCities()[id]
	return found, ok
}

// Preload parses and indexes the table, which otherwise happens on first use.
func Preload() {
	loadSearchIndex()
}

var loadCities = sync.OnceValue(func() map[db.ID]*City {
	cities, err := parseTable()
	if err != nil {
		panic(fmt.Sprintf("parse embedded city table: %v", err))
	}
	return cities
})

func parseTable() (map[db.ID]*City, error) {
	text, err := gzip.NewReader(bytes.NewReader(compressedTable))
	if err != nil {
		return nil, err
	}
	reader := csv.NewReader(text)
	reader.Comma, reader.LazyQuotes = '\t', true
	rows, err := reader.ReadAll()
	if err != nil {
		return nil, err
	}

	cities := make(map[db.ID]*City, len(rows))
	locations := map[string]*time.Location{}
	for _, row := range rows[1:] {
		parsed, err := parseRow(row, locations)
		if err != nil {
			return nil, fmt.Errorf("city %s: %w", row[0], err)
		}
		cities[parsed.ID] = parsed
	}
	return cities, nil
}

// parseRow reads the columns id, name, alternate_names, country_code, region, lat, lon, population and time_zone.
// locations caches the time zones loaded so far.
func parseRow(row []string, locations map[string]*time.Location) (*City, error) {
	id, idErr := db.ParseID(row[0])
	country, countryErr := language.ParseRegion(row[3])
	lat, latErr := strconv.ParseFloat(row[5], 64)
	lon, lonErr := strconv.ParseFloat(row[6], 64)
	population, populationErr := strconv.Atoi(row[7])
	var locationErr error
	if locations[row[8]] == nil {
		locations[row[8]], locationErr = time.LoadLocation(row[8])
	}
	return &City{
		ID:             id,
		Name:           row[1],
		Region:         row[4],
		CountryCode:    row[3],
		CountryName:    display.English.Regions().Name(country),
		Lat:            lat,
		Lon:            lon,
		Location:       locations[row[8]],
		alternateNames: strings.Split(row[2], "|"),
		population:     population,
	}, errors.Join(idErr, countryErr, latErr, lonErr, populationErr, locationErr)
}
