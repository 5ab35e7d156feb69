package activity

import (
	"errors"
	"fmt"
	"io"
)

// A 1,200 km brevet recorded every second for 90 hours has 324,000 points. That is about 15 MB of FIT,
// 130 MB of GPX or 230 MB of TCX.
const (
	// MaxFileBytes limits a file, both before and after decompression.
	MaxFileBytes = 256 << 20
	// MaxPointCount limits the points of one file, and of one activity from any reader.
	MaxPointCount = 1_000_000

	maxDistanceM     = 5_000_000
	maxActivityCount = 1_000

	// Ride files compress by less than 100 to 1. The ratio refuses a decompression bomb long before
	// MaxFileBytes does, and applies beyond the first compressionGraceBytes.
	maxCompressionRatio   = 200
	compressionGraceBytes = 2 << 20

	maxFITBytes        = 64 << 20
	maxFITMessageCount = 5_000_000
	// The FIT decoder keeps every developer field description, and searches them for each field.
	maxFITFieldDescriptionCount = 256

	maxXMLDepth        = 32
	maxXMLElementCount = 10_000_000
	// The XML decoder buffers a whole tag, comment or run of text.
	maxXMLTokenBytes = 1 << 20
)

func newLimitError(quantity string, limit int) error {
	return fmt.Errorf("%w: more than %d %s", ErrLimitExceeded, limit, quantity)
}

// limitedReader fails once more than limit bytes were read. It keeps its error, because the decoders
// cannot tell a failed read from a file that was truncated.
type limitedReader struct {
	reader    io.Reader
	quantity  string
	limit     int
	byteCount int
	// isDrained is set once the consumer has asked for bytes beyond the end of reader.
	isDrained bool
	err       error
}

func (r *limitedReader) Read(buffer []byte) (int, error) {
	if r.err != nil {
		return 0, r.err
	}
	count, err := r.reader.Read(buffer)
	r.byteCount += count
	switch {
	case r.byteCount > r.limit:
		r.err = newLimitError(r.quantity, r.limit)
		return 0, r.err
	case errors.Is(err, io.EOF) && count > 0:
		// A buffered consumer would keep the EOF, and never ask again.
		return count, nil
	case errors.Is(err, io.EOF):
		r.isDrained = true
	default:
		r.err = err
	}
	return count, err
}
