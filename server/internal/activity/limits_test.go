package activity_test

import (
	"bytes"
	"compress/gzip"
	"errors"
	"io"
	"slices"
	"strings"
	"testing"

	"github.com/muktihari/fit/profile/mesgdef"
	"github.com/muktihari/fit/profile/typedef"
	"github.com/muktihari/fit/proto"

	"spokeland/internal/activity"
	"spokeland/internal/activity/activitytest"
)

// assertLimitError decodes partCount copies of part. Both gzip and FIT allow a file to be a concatenation of files.
func assertLimitError(t *testing.T, expected string, part []byte, partCount int) {
	t.Helper()
	parts := make([]io.Reader, partCount)
	for i := range parts {
		parts[i] = bytes.NewReader(part)
	}
	_, actual := activity.Decode(io.MultiReader(parts...))
	if !errors.Is(actual, activity.ErrLimitExceeded) || !strings.HasSuffix(actual.Error(), expected) {
		t.Errorf("expected the limit error %q, actual %v", expected, actual)
	}
}

func encodeRepeatedMessage(message proto.Message, messageCount int) []byte {
	return activitytest.EncodeFITMessages(slices.Repeat([]proto.Message{message}, messageCount))
}

func TestDecodeRefusesAFilePastTheSizeLimit(t *testing.T) {
	// A gzip header with padding and no content counts against no other limit.
	var part bytes.Buffer
	writer := gzip.NewWriter(&part)
	writer.Extra = make([]byte, 60_000)
	if err := writer.Close(); err != nil {
		t.Fatal(err)
	}
	assertLimitError(t, "more than 268435456 bytes", part.Bytes(), 4500)
}

func TestDecodeRefusesFITPastItsSizeLimit(t *testing.T) {
	course := mesgdef.NewCourse(nil).SetName(strings.Repeat("a", 250)).ToMesg(nil)
	assertLimitError(t, "more than 67108864 bytes of FIT", encodeRepeatedMessage(course, 1000), 270)
}

func TestDecodeRefusesTooManyFITMessages(t *testing.T) {
	event := mesgdef.NewEvent(nil).SetEvent(typedef.EventTimer).ToMesg(nil)
	assertLimitError(t, "more than 5000000 FIT messages", encodeRepeatedMessage(event, 1000), 5001)
}
