package realtime

import (
	"slices"
	"sync"
	"time"
)

// throttle coalesces one socket's events. A topic is due at once unless it was sent within the event's interval.
// It holds at most one pending event a topic, so a socket that stops reading takes no more memory.
type throttle struct {
	mutex  sync.Mutex
	sentAt map[Topic]time.Time
	dueAt  map[Topic]time.Time
}

func newThrottle() *throttle {
	return &throttle{sentAt: map[Topic]time.Time{}, dueAt: map[Topic]time.Time{}}
}

func (t *throttle) addTopic(topic Topic, interval time.Duration) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	dueAt := t.sentAt[topic].Add(interval)
	if pendingDueAt, isPending := t.dueAt[topic]; !isPending || dueAt.Before(pendingDueAt) {
		t.dueAt[topic] = dueAt
	}
}

// takeDueTopics marks the topics due at now as sent. nextDueAt is zero if no topic remains pending.
func (t *throttle) takeDueTopics(now time.Time) (topics []Topic, nextDueAt time.Time) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	for topic, dueAt := range t.dueAt {
		if !dueAt.After(now) {
			topics = append(topics, topic)
			t.sentAt[topic] = now
			delete(t.dueAt, topic)
		} else if nextDueAt.IsZero() || dueAt.Before(nextDueAt) {
			nextDueAt = dueAt
		}
	}
	slices.Sort(topics)
	return topics, nextDueAt
}
