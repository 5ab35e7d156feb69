package realtime

import (
	"sync"
	"time"
)

const (
	// userEventInterval spaces the events of one topic that concern the user personally.
	userEventInterval = 250 * time.Millisecond
	// sharedEventInterval spaces all others. In a busy city, every open app refetches at this rate.
	sharedEventInterval = 3 * time.Second
)

// subscriptions routes messages to the authenticated sockets. None of its methods waits for a socket.
type subscriptions struct {
	mutex             sync.Mutex
	socketsByAudience map[audience]map[*socket]struct{}
	audiencesBySocket map[*socket][]audience
	isListening       bool
}

func newSubscriptions() *subscriptions {
	return &subscriptions{socketsByAudience: map[audience]map[*socket]struct{}{}, audiencesBySocket: map[*socket][]audience{}}
}

// setAudiences replaces the audiences of subscriber. Passing none removes it.
func (s *subscriptions) setAudiences(subscriber *socket, audiences []audience) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, previous := range s.audiencesBySocket[subscriber] {
		delete(s.socketsByAudience[previous], subscriber)
		if len(s.socketsByAudience[previous]) == 0 {
			delete(s.socketsByAudience, previous)
		}
	}
	delete(s.audiencesBySocket, subscriber)

	for _, next := range audiences {
		if s.socketsByAudience[next] == nil {
			s.socketsByAudience[next] = map[*socket]struct{}{}
		}
		s.socketsByAudience[next][subscriber] = struct{}{}
		s.audiencesBySocket[subscriber] = append(s.audiencesBySocket[subscriber], next)
	}
}

func (s *subscriptions) countSockets(target audience) int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return len(s.socketsByAudience[target])
}

func (s *subscriptions) dispatchMessage(received message) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, target := range received.Audiences {
		interval := sharedEventInterval
		if target.isUser() {
			interval = userEventInterval
		}
		for subscriber := range s.socketsByAudience[target] {
			subscriber.enqueueTopics(interval, received.Topics...)
		}
	}
}

// sendReady tells a new subscriber that events now reach it. While they do not, setListening does so later.
func (s *subscriptions) sendReady(subscriber *socket) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.isListening {
		subscriber.enqueueTopics(0, topicReady)
	}
}

// setListening records whether the instance receives messages. Those sent while it did not are lost, so every app refetches.
func (s *subscriptions) setListening(isListening bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isListening = isListening
	if isListening {
		for subscriber := range s.audiencesBySocket {
			subscriber.enqueueTopics(0, topicReady)
		}
	}
}
