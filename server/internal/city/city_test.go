package city

import "testing"

func TestEveryRowOfTheTableIsLoaded(t *testing.T) {
	if actual := len(loadCities()); actual != 23970 {
		t.Errorf("expected 23970 cities, actual %d", actual)
	}
}

func TestEveryCityHasACountryName(t *testing.T) {
	for _, city := range loadCities() {
		if city.CountryName == "" {
			t.Fatalf("country code %q of city %d has no name", city.CountryCode, city.ID)
		}
	}
}
