package activity

import (
	"errors"
	"strings"
	"testing"
)

// The limit is lowered here, because decoding maxXMLElementCount elements takes seconds.
func TestXMLReaderLimitsTheElementCount(t *testing.T) {
	const maxElementCount = 100
	for elementCount, expected := range map[int]error{maxElementCount: nil, maxElementCount + 1: ErrLimitExceeded} {
		reader := newXMLReader(strings.NewReader("<gpx>" + strings.Repeat("<a/>", elementCount) + "</gpx>"))
		reader.maxElementCount = maxElementCount
		root, err := reader.readRoot()
		if err != nil {
			t.Fatal(err)
		}
		if actual := reader.readElements(root, &gpxFormat{}); !errors.Is(actual, expected) {
			t.Errorf("%d elements: expected error %v, actual %v", elementCount, expected, actual)
		}
	}
}
