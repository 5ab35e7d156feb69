package city_test

import (
	"slices"
	"testing"

	"spokeland/internal/city"
)

func TestSearchFindsACityAsPeopleTypeIt(t *testing.T) {
	for query, expected := range map[string]string{
		"Ber":                   "Berlin, Germany",
		"  BERLIN ":             "Berlin, Germany",
		"münchen":               "Munich, Germany",
		"Muenchen":              "Munich, Germany",
		"sao paulo":             "São Paulo, Brazil",
		"lodz":                  "Łódź, Poland",
		"Москва":                "Moscow, Russia",
		"Brooklyn":              "New York City, United States",
		"st louis":              "St. Louis, United States",
		"London":                "London, United Kingdom",
		"London, Ontario":       "London, Canada",
		"Cambridge, United Sta": "Cambridge, United States",
	} {
		t.Run(query, func(t *testing.T) {
			results := city.Search(query)
			if len(results) == 0 {
				t.Fatalf("expected %s, found no city", expected)
			}
			if actual := results[0].Name + ", " + results[0].CountryName; actual != expected {
				t.Errorf("expected %s, actual %s", expected, actual)
			}
		})
	}
}

func TestSearchListsASmallExactMatchAfterLargerCities(t *testing.T) {
	index := slices.IndexFunc(city.Search("Hof"), func(result *city.City) bool { return result.Name == "Hof" })

	if index < 1 {
		t.Errorf("expected Hof after the first result, actual index %d", index)
	}
}

func TestSearchReturnsAtMostTenCities(t *testing.T) {
	if actual := len(city.Search("s")); actual != 10 {
		t.Errorf("expected 10 results, actual %d", actual)
	}
}

func TestSearchWithoutLettersFindsNothing(t *testing.T) {
	if actual := city.Search(" %_' "); len(actual) != 0 {
		t.Errorf("expected no results, actual %d", len(actual))
	}
}
