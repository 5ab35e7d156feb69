package archive

import (
	"archive/zip"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"

	"spokeland/internal/activity"
	"spokeland/internal/tempfile"
)

const (
	// maxDirectoryBytes allows about 150,000 entries in one zip. Its directory is the only part that is held in memory.
	maxDirectoryBytes = 16 << 20
	// These two limit the sizes that entries state; archive/zip fails a read past such a size.
	maxNestedZipBytes = 2 << 30
	maxContentBytes   = 64 << 30
)

// directoryLimiter fails once maxDirectoryBytes were read, unless isDirectoryRead is set.
type directoryLimiter struct {
	content         io.ReaderAt
	byteCount       int
	isDirectoryRead bool
}

func (l *directoryLimiter) ReadAt(buffer []byte, offset int64) (int, error) {
	if !l.isDirectoryRead {
		if l.byteCount += len(buffer); l.byteCount > maxDirectoryBytes {
			return 0, fmt.Errorf("%w: more than %d bytes of zip directory", activity.ErrLimitExceeded, maxDirectoryBytes)
		}
	}
	return l.content.ReadAt(buffer, offset)
}

// directory is the entries of one zip, with Strava's index of them if it has one.
type directory struct {
	entries []*zip.File
	index   stravaIndex
}

func openZip(content *io.SectionReader) (directory, error) {
	limiter := &directoryLimiter{content: content}
	reader, err := zip.NewReader(limiter, content.Size())
	if err != nil {
		return directory{}, classifyZipError(err)
	}
	limiter.isDirectoryRead = true
	if err := checkContentSize(reader.File); err != nil {
		return directory{}, err
	}
	index, err := readStravaIndex(reader.File)
	// The rides can do without a corrupt index.
	if err != nil && !errors.Is(classifyZipError(err), activity.ErrInvalidFormat) {
		return directory{}, err
	}
	return directory{entries: reader.File, index: index}, nil
}

func checkContentSize(entries []*zip.File) error {
	remainingBytes := uint64(maxContentBytes)
	for _, entry := range entries {
		if entry.UncompressedSize64 > remainingBytes {
			return fmt.Errorf("%w: more than %d decompressed bytes", activity.ErrLimitExceeded, maxContentBytes)
		}
		remainingBytes -= entry.UncompressedSize64
	}
	return nil
}

// extractZip opens a zip that is an entry of another. A deflated entry cannot be read at random, so it is copied to disk.
func extractZip(entry *zip.File) (directory, io.Closer, error) {
	if entry.UncompressedSize64 > maxNestedZipBytes {
		return directory{}, nil, fmt.Errorf("%w: a nested zip of more than %d bytes", activity.ErrLimitExceeded, maxNestedZipBytes)
	}
	content, err := entry.Open()
	if err != nil {
		return directory{}, nil, classifyZipError(err)
	}
	defer content.Close()
	extracted, err := tempfile.CreateFrom(content)
	if err != nil {
		return directory{}, nil, classifyZipError(err)
	}
	nested, err := openZip(extracted.SectionReader)
	if err != nil {
		return directory{}, nil, errors.Join(err, extracted.Close())
	}
	return nested, extracted, nil
}

// classifyZipError makes an error from reading a zip an activity.ErrInvalidFormat, unless the fault lies with this server,
// where another attempt can succeed.
func classifyZipError(err error) error {
	_, isClassified := activity.ClassifyError(err)
	_, isDiskError := errors.AsType[*fs.PathError](err)
	isCancelled := errors.Is(err, context.Canceled) || errors.Is(err, context.DeadlineExceeded)
	if err == nil || isClassified || isDiskError || isCancelled || errors.Is(err, errChunkUnavailable) {
		return err
	}
	return fmt.Errorf("%w: %w", activity.ErrInvalidFormat, err)
}
