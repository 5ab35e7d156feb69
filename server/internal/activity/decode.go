package activity

import (
	"bufio"
	"bytes"
	"compress/gzip"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode"

	"spokeland/internal/scoring"
)

const maxNameLength = 200

var gzipMagic = []byte{0x1f, 0x8b}

// Decode reads a FIT, GPX or TCX file, plain or gzipped, and returns at least one activity. A file that
// was truncated yields its whole points. The error wraps ErrInvalidFormat, ErrLimitExceeded or the error
// of r. The file is streamed, so memory is proportional to its points.
func Decode(r io.Reader) ([]Activity, error) {
	file := &limitedReader{reader: r, quantity: "bytes", limit: MaxFileBytes}
	activities, err := decodeFile(file)
	if file.err != nil {
		return nil, fmt.Errorf("read activity file: %w", file.err)
	}
	if err != nil {
		return nil, fmt.Errorf("decode activity file: %w", err)
	}
	for i := range activities {
		activity := &activities[i]
		activity.Title, activity.DeviceName = NormalizeName(activity.Title), NormalizeName(activity.DeviceName)
		if first := slices.IndexFunc(activity.Points, scoring.Point.HasTime); first >= 0 {
			activity.StartedAt = activity.Points[first].Time()
		}
	}
	return activities, nil
}

func decodeFile(file *limitedReader) ([]Activity, error) {
	buffered := bufio.NewReader(file)
	if magic, _ := buffered.Peek(len(gzipMagic)); !bytes.Equal(magic, gzipMagic) {
		return decodeContent(buffered)
	}
	archive, err := gzip.NewReader(buffered)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrInvalidFormat, err)
	}
	content := &limitedReader{reader: &gzipContent{file: file, archive: archive}, quantity: "decompressed bytes", limit: MaxFileBytes}
	activities, err := decodeContent(bufio.NewReader(content))
	if err == nil {
		// The checksum follows the content, and only reading to the end verifies it.
		_, err = io.Copy(io.Discard, content)
	}
	if content.err != nil {
		return nil, content.err
	}
	return activities, err
}

// gzipContent reads a gzip stream. One that was truncated just ends; a corrupt one is ErrInvalidFormat.
type gzipContent struct {
	file      *limitedReader
	archive   *gzip.Reader
	byteCount int
}

func (c *gzipContent) Read(buffer []byte) (int, error) {
	count, err := c.archive.Read(buffer)
	c.byteCount += count
	switch {
	case (c.byteCount-compressionGraceBytes)/maxCompressionRatio > c.file.byteCount:
		return 0, newLimitError("decompressed bytes for each compressed byte", maxCompressionRatio)
	case err == nil:
		return count, nil
	// ErrHeader after the first header means padding behind a complete stream.
	case errors.Is(err, io.EOF), errors.Is(err, io.ErrUnexpectedEOF), errors.Is(err, gzip.ErrHeader):
		return count, io.EOF
	default:
		return count, fmt.Errorf("%w: %w", ErrInvalidFormat, err)
	}
}

func decodeContent(content *bufio.Reader) ([]Activity, error) {
	if header, _ := content.Peek(fitHeaderBytes); isFITHeader(header) {
		return decodeFIT(content)
	}
	return decodeXML(content)
}

// NormalizeName returns text as one line of valid UTF-8 with at most maxNameLength characters.
func NormalizeName(text string) string {
	words := strings.FieldsFunc(text, func(r rune) bool { return unicode.IsSpace(r) || unicode.IsControl(r) })
	characters := []rune(strings.Join(words, " "))
	return string(characters[:min(len(characters), maxNameLength)])
}
