package city

import (
	"cmp"
	"maps"
	"slices"
	"strings"
	"sync"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const maxResultCount = 10

// relevance grades how a query matches a city; higher is better.
type relevance int

const (
	// Large cities have so many alternate names that nearly every short query starts one of them.
	alternatePrefixMatch relevance = iota + 1
	// A prefix of the name, or a whole alternate name.
	strongMatch
	exactNameMatch
)

type indexEntry struct {
	key         string
	isAlternate bool
	city        *City
}

// Search returns the cities with a name that starts with query, ignoring letter case, accents and punctuation.
// The name may be followed by its region or country. Larger cities come first, and weak matches last.
func Search(query string) []*City {
	relevances := findMatches(foldText(query))
	cities := slices.SortedFunc(maps.Keys(relevances), func(a, b *City) int {
		return cmp.Or(cmp.Compare(relevances[b], relevances[a]), compareSizes(a, b))
	})
	cities = cities[:min(len(cities), maxResultCount)]

	// An exact name guarantees a small town a row, but not a row above larger cities.
	slices.SortFunc(cities, func(a, b *City) int {
		return cmp.Or(cmp.Compare(min(relevances[b], strongMatch), min(relevances[a], strongMatch)), compareSizes(a, b))
	})
	return cities
}

func compareSizes(a, b *City) int {
	return cmp.Or(cmp.Compare(b.population, a.population), cmp.Compare(a.ID, b.ID))
}

func findMatches(prefix string) map[*City]relevance {
	relevances := map[*City]relevance{}
	if prefix == "" {
		return relevances
	}
	index := loadSearchIndex()
	start, _ := slices.BinarySearchFunc(index, prefix, func(entry indexEntry, key string) int {
		return strings.Compare(entry.key, key)
	})
	for _, entry := range index[start:] {
		if !strings.HasPrefix(entry.key, prefix) {
			break
		}
		relevances[entry.city] = max(relevances[entry.city], entry.gradeMatch(prefix))
	}
	return relevances
}

func (e indexEntry) gradeMatch(prefix string) relevance {
	isExact := e.key == prefix
	switch {
	case isExact && !e.isAlternate:
		return exactNameMatch
	case isExact || !e.isAlternate:
		return strongMatch
	default:
		return alternatePrefixMatch
	}
}

var loadSearchIndex = sync.OnceValue(func() []indexEntry {
	var index []indexEntry
	for _, city := range loadCities() {
		index = append(index, indexEntry{key: foldText(city.Name), city: city})
		qualifiedNames := []string{city.Name + " " + city.Region + " " + city.CountryName, city.Name + " " + city.CountryName}
		for _, name := range slices.Concat(city.alternateNames, qualifiedNames) {
			index = append(index, indexEntry{key: foldText(name), isAlternate: true, city: city})
		}
	}
	slices.SortFunc(index, func(a, b indexEntry) int { return strings.Compare(a.key, b.key) })
	return index
})

// letterReplacer handles the letters that Unicode does not decompose into a base letter and an accent.
var letterReplacer = strings.NewReplacer("ß", "ss", "ø", "o", "ł", "l", "đ", "d", "ı", "i", "æ", "ae", "œ", "oe", "ς", "σ")

// foldText reduces text to its lower-case letters and digits, without accents.
func foldText(text string) string {
	return letterReplacer.Replace(strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFKD.String(text)))
}
