package apitest

import (
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/gorilla/websocket"

	"spokeland/internal/httpapi/api"
	"spokeland/internal/realtime"
)

// barrierTopic is published by tests only. Its arrival shows that every earlier event has reached the socket's instance.
// It sorts after the real topics, so it is also the last of those sent together.
const barrierTopic realtime.Topic = "~barrier"

// Socket is a connection to /live. It closes when the test ends.
type Socket struct {
	*websocket.Conn
	client Client
}

// DialSocket connects from another origin, as the browser preview does, and sends nothing.
func (c Client) DialSocket() Socket {
	t := c.server.t
	t.Helper()
	url := strings.Replace(c.server.URL, "http", "ws", 1) + "/live"
	connection, response, err := new(websocket.Dialer).DialContext(t.Context(), url, http.Header{"Origin": {"http://localhost:8081"}})
	RequireNoError(t, err)
	RequireNoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	return Socket{Conn: connection, client: c}
}

// OpenSocket returns an authenticated socket that receives exactly the events published from now on.
func (c Client) OpenSocket() Socket {
	c.server.t.Helper()
	probe := c.openReadySocket()
	defer probe.Close()
	probe.DrainTopics()
	return c.openReadySocket()
}

func (c Client) openReadySocket() Socket {
	c.server.t.Helper()
	socket := c.DialSocket()
	socket.Authenticate()
	socket.WaitForTopics("ready")
	return socket
}

// Authenticate sends the client's token.
func (s Socket) Authenticate() {
	RequireNoError(s.client.server.t, s.WriteJSON(api.LiveCommand{Type: api.LiveCommandTypeAuthenticate, Token: &s.client.Token}))
}

// WatchPosition sends a watch command and waits until it has taken effect.
func (s Socket) WatchPosition(lat, lon float64) {
	t := s.client.server.t
	RequireNoError(t, s.WriteJSON(api.LiveCommand{Type: api.LiveCommandTypeWatch, Lat: &lat, Lon: &lon}))
	// The server reads the ping after the command.
	s.SetPongHandler(func(string) error {
		s.publishBarrier()
		return nil
	})
	RequireNoError(t, s.WriteMessage(websocket.PingMessage, nil))
	s.WaitForTopics(barrierTopic)
}

// WaitForTopics reads events until each of expected has arrived, and returns the other topics that it read.
func (s Socket) WaitForTopics(expected ...realtime.Topic) (others []realtime.Topic) {
	t := s.client.server.t
	t.Helper()
	for missing := slices.Clone(expected); len(missing) > 0; {
		topic, err := s.readTopic()
		if err != nil {
			t.Fatalf("wait for topics %v: %v", missing, err)
		}
		if index := slices.Index(missing, topic); index >= 0 {
			missing = slices.Delete(missing, index, index+1)
		} else {
			others = append(others, topic)
		}
	}
	return others
}

// DrainTopics returns the unread topics of the events published so far, except those that the server is delaying.
func (s Socket) DrainTopics() []realtime.Topic {
	s.client.server.t.Helper()
	s.publishBarrier()
	return s.WaitForTopics(barrierTopic)
}

// RequireClose reads until the connection ends, and ends the test unless the server closed it with expectedCode.
func (s Socket) RequireClose(expectedCode int) {
	t := s.client.server.t
	t.Helper()
	var err error
	for err == nil {
		_, err = s.readTopic()
	}
	if !websocket.IsCloseError(err, expectedCode) {
		t.Fatalf("expected close code %d, actual error: %v", expectedCode, err)
	}
}

func (s Socket) publishBarrier() {
	s.client.server.Events.PublishToUser(s.client.server.t.Context(), s.client.ID, barrierTopic)
}

func (s Socket) readTopic() (realtime.Topic, error) {
	if err := s.SetReadDeadline(time.Now().Add(waitTimeout)); err != nil {
		return "", err
	}
	var event api.LiveEvent
	err := s.ReadJSON(&event)
	return realtime.Topic(event.Topic), err
}
