package archive

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"sync"

	"spokeland/internal/db"
)

const (
	chunkBytes = 1 << 20
	// cachedChunkCount leaves room for each file of a group that is being decoded.
	cachedChunkCount = 2 * groupFileCount
)

// errChunkUnavailable marks a failure of the database, as opposed to damage in the archive.
var errChunkUnavailable = errors.New("archive chunk is unavailable")

// writeChunks commits each chunk by itself, so that a slow upload holds no connection.
func (s *Service) writeChunks(ctx context.Context, importID db.ID, content io.Reader) error {
	var buffer bytes.Buffer
	for chunkIndex := 0; ; chunkIndex++ {
		buffer.Reset()
		if byteCount, err := buffer.ReadFrom(io.LimitReader(content, chunkBytes)); err != nil || byteCount == 0 {
			return err
		}
		chunk := db.CreateArchiveChunkParams{ArchiveImportID: importID, ChunkIndex: chunkIndex, Content: buffer.Bytes()}
		if err := s.Database.CreateArchiveChunk(ctx, chunk); err != nil {
			return fmt.Errorf("write chunk %d: %w", chunkIndex, err)
		}
	}
}

// openStoredZip returns a directory whose entries load their chunks on demand, until ctx is done.
func (s *Service) openStoredZip(ctx context.Context, importID db.ID) (directory, error) {
	last, err := s.Database.FindLastArchiveChunk(ctx, importID)
	if err != nil {
		return directory{}, fmt.Errorf("find last chunk: %w", err)
	}
	reader := &chunkReader{loadChunk: func(chunkIndex int) ([]byte, error) {
		return s.Database.FindArchiveChunk(ctx, db.FindArchiveChunkParams{ArchiveImportID: importID, ChunkIndex: chunkIndex})
	}}
	return openZip(io.NewSectionReader(reader, 0, int64(last.ChunkIndex)*chunkBytes+int64(last.ByteCount)))
}

type cachedChunk struct {
	index   int
	content []byte
}

// chunkReader is an io.ReaderAt for offsets within the stored content. It keeps the chunks that it loaded last.
type chunkReader struct {
	loadChunk func(chunkIndex int) ([]byte, error)
	mutex     sync.Mutex
	cache     []cachedChunk
}

func (r *chunkReader) ReadAt(buffer []byte, offset int64) (int, error) {
	byteCount := 0
	for byteCount < len(buffer) {
		position := offset + int64(byteCount)
		content, err := r.getChunk(int(position / chunkBytes))
		if err != nil {
			return byteCount, err
		}
		byteCount += copy(buffer[byteCount:], content[position%chunkBytes:])
	}
	return byteCount, nil
}

func (r *chunkReader) getChunk(chunkIndex int) ([]byte, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, chunk := range r.cache {
		if chunk.index == chunkIndex {
			return chunk.content, nil
		}
	}
	content, err := r.loadChunk(chunkIndex)
	if err != nil {
		// The cause is not wrapped: a dropped connection is an io.ErrUnexpectedEOF, which decoders take for a file's end.
		return nil, fmt.Errorf("%w: index %d: %s", errChunkUnavailable, chunkIndex, err.Error())
	}
	r.cache = slices.Insert(r.cache[:min(len(r.cache), cachedChunkCount-1)], 0, cachedChunk{chunkIndex, content})
	return content, nil
}
