// Package tempfile buffers a stream on disk, for content that is too large for memory.
package tempfile

import (
	"errors"
	"fmt"
	"io"
	"os"
)

// File is a read-only temporary file. Closing it frees its space.
type File struct {
	*io.SectionReader
	io.Closer
}

// CreateFrom copies content to a new temporary file. The caller limits the size.
func CreateFrom(content io.Reader) (*File, error) {
	file, err := os.CreateTemp("", "spokeland-")
	if err != nil {
		return nil, fmt.Errorf("create temporary file: %w", err)
	}
	// An unlinked file stays usable while it is open, and cannot outlive a killed process.
	if err := os.Remove(file.Name()); err != nil {
		return nil, errors.Join(fmt.Errorf("unlink temporary file: %w", err), file.Close())
	}
	byteCount, err := io.Copy(file, content)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("copy to temporary file: %w", err), file.Close())
	}
	return &File{SectionReader: io.NewSectionReader(file, 0, byteCount), Closer: file}, nil
}
