package realtime_test

import (
	"net"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/gorilla/websocket"

	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/realtime"
)

const closeCodeUnauthenticated = 4401

func TestRequestWithoutUpgradeIsRefused(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).NewAnonymousClient().Get("/live").RequireError(apperror.InvalidRequest)
}

func TestInvalidFirstMessageClosesTheSocket(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient()
	for text, expectedCode := range map[string]int{
		`{"type": "authenticate", "token": "invalid"}`: closeCodeUnauthenticated,
		`{"type": "authenticate"}`:                     closeCodeUnauthenticated,
		`{"type": "watch", "lat": 52.5, "lon": 13.4}`:  websocket.ClosePolicyViolation,
		"not JSON":                websocket.ClosePolicyViolation,
		strings.Repeat("x", 3000): websocket.CloseMessageTooBig,
	} {
		socket := client.DialSocket()
		apitest.RequireNoError(t, socket.WriteMessage(websocket.TextMessage, []byte(text)))
		socket.RequireClose(expectedCode)
	}
}

func TestSocketThatNeverAuthenticatesIsClosed(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).NewAnonymousClient().DialSocket().RequireClose(websocket.ClosePolicyViolation)
}

func TestSignOutClosesOnlyTheSocketOfThatSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	peer := server.NewPeer()
	phone := server.CreateUser("Ada")
	phoneSocket := phone.WithServer(peer).OpenSocket()
	tabletSocket := peer.SignIn(phone.Email).OpenSocket()

	phone.Delete("/auth/session").RequireSuccess()

	phoneSocket.RequireClose(closeCodeUnauthenticated)
	tabletSocket.WaitForTopics(realtime.TopicProfile)
}

func TestOpenSocketsOfOneUserAreLimited(t *testing.T) {
	t.Parallel()
	ada := apitest.NewServer(t).CreateUser("Ada")
	for range 20 {
		socket := ada.DialSocket()
		socket.Authenticate()
		socket.WaitForTopics("ready")
	}

	socket := ada.DialSocket()
	socket.Authenticate()

	socket.RequireClose(websocket.CloseTryAgainLater)
}

func TestShutdownClosesSockets(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := server.CreateUser("Ada").OpenSocket()

	server.Stop()

	socket.RequireClose(websocket.CloseGoingAway)
}

func TestListenerReconnectsAndSendsReady(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada := server.CreateUser("Ada")
	socket := ada.OpenSocket()

	terminatedCount := server.CountRows(`SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
		WHERE datname = current_database() AND query = 'LISTEN live_events'`)

	apitest.AssertEqual(t, 1, terminatedCount)
	socket.WaitForTopics("ready")
	server.Events.PublishToUser(t.Context(), ada.ID, realtime.TopicRides)
	socket.WaitForTopics(realtime.TopicRides)
}

func TestBlockedSocketDelaysNoOtherSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada := server.CreateUser("Ada")
	listener, slowServer := serveWithBlockableWrites(t, server)
	slowSocket := ada.WithServer(slowServer).OpenSocket()
	otherSocket := ada.OpenSocket()

	listener.writeLock.Lock()
	for range 3 {
		server.Events.PublishToUser(t.Context(), ada.ID, realtime.TopicRides)
		otherSocket.WaitForTopics(realtime.TopicRides)
	}
	listener.writeLock.Unlock()

	slowSocket.WaitForTopics(realtime.TopicRides)
}

// blockableListener accepts connections whose writes block while writeLock is held, as with a full TCP buffer.
type blockableListener struct {
	net.Listener
	writeLock sync.Mutex
}

type blockableConnection struct {
	net.Conn
	writeLock *sync.Mutex
}

// serveWithBlockableWrites serves the same instance at a second address.
func serveWithBlockableWrites(t *testing.T, server *apitest.Server) (*blockableListener, *apitest.Server) {
	httpServer := httptest.NewUnstartedServer(server.Handler)
	listener := &blockableListener{Listener: httpServer.Listener}
	httpServer.Listener = listener
	httpServer.Start()
	t.Cleanup(httpServer.Close)

	alias := *server
	alias.URL = httpServer.URL
	return listener, &alias
}

func (l *blockableListener) Accept() (net.Conn, error) {
	connection, err := l.Listener.Accept()
	return blockableConnection{Conn: connection, writeLock: &l.writeLock}, err
}

func (c blockableConnection) Write(data []byte) (int, error) {
	c.writeLock.Lock()
	defer c.writeLock.Unlock()
	return c.Conn.Write(data)
}
