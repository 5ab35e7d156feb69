package archive

import (
	"archive/zip"
	"encoding/csv"
	"errors"
	"io"
	"path"
	"slices"
	"strings"

	"spokeland/internal/activity"
)

const (
	stravaIndexName     = "activities.csv"
	maxStravaIndexBytes = 32 << 20

	// The header is in the account's language, so columns are found by position.
	titleColumn = 2
	sportColumn = 3
)

// description is what an index says about an activity. A FIT file has no title, and a device may record a run as a ride.
type description struct {
	title string
	kind  activity.Kind
}

// stravaIndex is the activities.csv of a Strava export. The zero value stands for any other archive.
type stravaIndex struct {
	// rootDirectory is empty, or ends with a slash if the export was unpacked and compressed again.
	rootDirectory string
	// descriptions are keyed by entry name.
	descriptions map[string]description
}

// isRoute reports whether an entry is one of the routes that the user planned on Strava.
func (i stravaIndex) isRoute(entryName string) bool {
	return i.descriptions != nil && strings.HasPrefix(entryName, i.rootDirectory+"routes/")
}

func readStravaIndex(entries []*zip.File) (stravaIndex, error) {
	entryIndex := slices.IndexFunc(entries, func(entry *zip.File) bool { return path.Base(entry.Name) == stravaIndexName })
	if entryIndex < 0 {
		return stravaIndex{}, nil
	}
	content, err := entries[entryIndex].Open()
	if err != nil {
		return stravaIndex{}, err
	}
	defer content.Close()

	index := stravaIndex{
		rootDirectory: strings.TrimSuffix(entries[entryIndex].Name, stravaIndexName),
		descriptions:  map[string]description{},
	}
	table := csv.NewReader(io.LimitReader(content, maxStravaIndexBytes))
	table.FieldsPerRecord, table.LazyQuotes = -1, true
	for {
		row, err := table.Read()
		if errors.Is(err, io.EOF) {
			return index, nil
		}
		if err != nil {
			return stravaIndex{}, err
		}
		index.addRow(row)
	}
}

// addRow ignores the header and manual entries, which name no file. The file's column has moved over the years.
func (i stravaIndex) addRow(row []string) {
	fileColumn := slices.IndexFunc(row, func(field string) bool {
		return strings.HasPrefix(field, "activities/") && activityNamePattern.MatchString(field)
	})
	if fileColumn > sportColumn {
		i.descriptions[i.rootDirectory+row[fileColumn]] = description{
			title: activity.NormalizeName(row[titleColumn]),
			kind:  activity.ClassifySportLabel(row[sportColumn]),
		}
	}
}
