package realtime

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/gorilla/websocket"
)

const (
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	pingInterval          = 25 * time.Second
	pongTimeout           = 60 * time.Second
	maxCommandBytes       = 2 << 10

	closeCodeUnauthenticated = 4401
)

// The reasons for which the server closes a socket.
var (
	errUnauthenticated = &websocket.CloseError{Code: closeCodeUnauthenticated, Text: "the session is invalid, expired or revoked"}
	// A timeout must not have code 4401, which signs the user out.
	errAuthenticationTimeout = &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: "timeout waiting for authenticate"}
	errInvalidCommand        = &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: "expected authenticate, then watch with lat and lon"}
	errTooManySockets        = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: "the user has too many open sockets"}
	errUnavailable           = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: "the service is temporarily unavailable"}
	errShutdown              = &websocket.CloseError{Code: websocket.CloseGoingAway, Text: "the server is shutting down"}
)

var errDisconnected = errors.New("the connection has ended")

// socket is one app's connection. Other goroutines call only enqueueTopics.
type socket struct {
	hub        *Hub
	connection *websocket.Conn
	commands   chan []byte
	throttle   *throttle
	// topicAdded signals that throttle has changed.
	topicAdded chan struct{}

	token            string
	accountAudiences []audience
	watchedAreas     []audience
}

func newSocket(hub *Hub, connection *websocket.Conn) *socket {
	return &socket{
		hub:        hub,
		connection: connection,
		commands:   make(chan []byte),
		throttle:   newThrottle(),
		topicAdded: make(chan struct{}, 1),
	}
}

func (s *socket) enqueueTopics(interval time.Duration, topics ...Topic) {
	for _, topic := range topics {
		s.throttle.addTopic(topic, interval)
	}
	select {
	case s.topicAdded <- struct{}{}:
	default:
	}
}

func (s *socket) serve(ctx context.Context) {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	defer s.connection.Close()
	defer s.hub.subscriptions.setAudiences(s, nil)
	go s.readCommands(ctx)

	if reason, ok := errors.AsType[*websocket.CloseError](s.runEventLoop(ctx)); ok {
		// A failed write means that the app has disconnected.
		_ = s.writeControl(websocket.CloseMessage, websocket.FormatCloseMessage(reason.Code, reason.Text))
	}
}

// readCommands closes s.commands when the connection ends, stays silent after pings, or exceeds maxCommandBytes.
func (s *socket) readCommands(ctx context.Context) {
	defer close(s.commands)
	extendDeadline := func() error { return s.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.connection.SetPongHandler(func(string) error { return extendDeadline() })
	s.connection.SetReadLimit(maxCommandBytes)

	for extendDeadline() == nil {
		_, encoded, err := s.connection.ReadMessage()
		if err != nil {
			return
		}
		select {
		case s.commands <- encoded:
		case <-ctx.Done():
			return
		}
	}
}

func (s *socket) runEventLoop(ctx context.Context) (err error) {
	authenticationDeadline := time.After(authenticationTimeout)
	pingTicks := time.Tick(pingInterval)
	dueTimer := time.NewTimer(0)

	for err == nil {
		select {
		case <-s.hub.stopping:
			return errShutdown
		case <-authenticationDeadline:
			if s.token == "" {
				return errAuthenticationTimeout
			}
		case encoded, isOpen := <-s.commands:
			if !isOpen {
				return errDisconnected
			}
			err = s.handleCommand(ctx, encoded)
		case <-pingTicks:
			err = s.writeControl(websocket.PingMessage, nil)
		case <-s.topicAdded:
			err = s.sendDueEvents(ctx, dueTimer)
		case <-dueTimer.C:
			err = s.sendDueEvents(ctx, dueTimer)
		}
	}
	return err
}

func (s *socket) sendDueEvents(ctx context.Context, dueTimer *time.Timer) error {
	topics, nextDueAt := s.throttle.takeDueTopics(time.Now())
	if !nextDueAt.IsZero() {
		dueTimer.Reset(time.Until(nextDueAt))
	}
	// The audiences change before the app refetches, so no event falls between the two.
	if slices.Contains(topics, topicReady) || slices.Contains(topics, TopicProfile) {
		if err := s.reloadAccount(ctx); err != nil {
			return s.convertToCloseError(err)
		}
	}
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	for _, topic := range topics {
		if err := s.connection.WriteJSON(map[string]Topic{"topic": topic}); err != nil {
			return err
		}
	}
	return nil
}

func (s *socket) writeControl(messageType int, data []byte) error {
	return s.connection.WriteControl(messageType, data, time.Now().Add(writeTimeout))
}
