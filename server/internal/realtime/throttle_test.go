package realtime

import (
	"slices"
	"testing"
	"time"
)

var firstSentAt = time.Date(2025, time.May, 7, 10, 0, 0, 0, time.UTC)

func assertDueTopics(t *testing.T, subject *throttle, elapsed time.Duration, expected ...Topic) {
	t.Helper()
	if actual, _ := subject.takeDueTopics(firstSentAt.Add(elapsed)); !slices.Equal(expected, actual) {
		t.Errorf("after %s: expected topics %v, actual %v", elapsed, expected, actual)
	}
}

// createUsedThrottle returns a throttle that sent TopicTerritory at firstSentAt.
func createUsedThrottle() *throttle {
	subject := newThrottle()
	subject.addTopic(TopicTerritory, sharedEventInterval)
	subject.takeDueTopics(firstSentAt)
	return subject
}

func TestFirstEventIsDueAtOnce(t *testing.T) {
	subject := newThrottle()
	subject.addTopic(TopicTerritory, sharedEventInterval)
	assertDueTopics(t, subject, 0, TopicTerritory)
}

func TestBurstBecomesOneEventAfterTheInterval(t *testing.T) {
	subject := createUsedThrottle()
	for range 100 {
		subject.addTopic(TopicTerritory, sharedEventInterval)
	}
	assertDueTopics(t, subject, sharedEventInterval-time.Millisecond)
	assertDueTopics(t, subject, sharedEventInterval, TopicTerritory)
	assertDueTopics(t, subject, time.Hour)
}

func TestShortestIntervalOfPendingEventsApplies(t *testing.T) {
	subject := createUsedThrottle()
	subject.addTopic(TopicTerritory, sharedEventInterval)
	subject.addTopic(TopicTerritory, userEventInterval)
	subject.addTopic(TopicTerritory, sharedEventInterval)
	assertDueTopics(t, subject, userEventInterval, TopicTerritory)
}

func TestOneTopicDoesNotDelayAnother(t *testing.T) {
	subject := createUsedThrottle()
	subject.addTopic(TopicTerritory, sharedEventInterval)
	subject.addTopic(TopicPacks, sharedEventInterval)
	assertDueTopics(t, subject, 0, TopicPacks)
}
