package archive

import (
	"archive/zip"
	"io"
	"path"
	"regexp"

	"spokeland/internal/activity"
)

var (
	activityNamePattern = regexp.MustCompile(`(?i)\.(fit|gpx|tcx)(\.gz)?$`)
	zipNamePattern      = regexp.MustCompile(`(?i)\.zip$`)
	// macOS adds a resource fork with the same extension for each file that it compresses.
	resourceForkPattern = regexp.MustCompile(`(^|/)(__MACOSX/|\._)`)
)

// position is an entry of an archive and, if that is a zip, an entry of that.
type position struct {
	entryIndex       int
	nestedEntryIndex int
}

// activityFile is an entry that may hold rides.
type activityFile struct {
	entry       *zip.File
	description description
	// openErr is set for a nested zip that cannot be opened, which counts as one file.
	openErr error
	// next is where an import resumes after this file.
	next position
}

func (f activityFile) getName() string {
	return path.Base(f.entry.Name)
}

// section is a run of activity files: those of one nested zip, or those of the archive itself up to its next nested zip.
type section struct {
	files []activityFile
	// end is where the next section starts.
	end position
	// extracted is the temporary file of a nested zip.
	extracted io.Closer
}

func (s section) Close() error {
	if s.extracted == nil {
		return nil
	}
	return s.extracted.Close()
}

func isNestedZip(entry *zip.File) bool {
	return zipNamePattern.MatchString(entry.Name) && !resourceForkPattern.MatchString(entry.Name)
}

// appendFile appends an entry to files unless it is a photo, a planned route or the like.
func (d directory) appendFile(files []activityFile, entry *zip.File, next position) []activityFile {
	if !activityNamePattern.MatchString(entry.Name) || resourceForkPattern.MatchString(entry.Name) || d.index.isRoute(entry.Name) {
		return files
	}
	return append(files, activityFile{entry: entry, description: d.index.descriptions[entry.Name], next: next})
}

// openSection returns the rest of the section at start, which must be an entry of the directory.
func (d directory) openSection(start position) (section, error) {
	if entry := d.entries[start.entryIndex]; isNestedZip(entry) {
		return openNestedSection(entry, start)
	}
	result := section{end: start}
	for _, entry := range d.entries[start.entryIndex:] {
		if isNestedZip(entry) {
			break
		}
		result.end.entryIndex++
		result.files = d.appendFile(result.files, entry, result.end)
	}
	return result, nil
}

func openNestedSection(zipEntry *zip.File, start position) (section, error) {
	result := section{end: position{entryIndex: start.entryIndex + 1}}
	nested, extracted, err := extractZip(zipEntry)
	if _, isRejected := activity.ClassifyError(err); isRejected {
		result.files = []activityFile{{entry: zipEntry, openErr: err, next: result.end}}
		return result, nil
	}
	if err != nil {
		return section{}, err
	}
	result.extracted = extracted
	for index := start.nestedEntryIndex; index < len(nested.entries); index++ {
		result.files = nested.appendFile(result.files, nested.entries[index], position{start.entryIndex, index + 1})
	}
	return result, nil
}
