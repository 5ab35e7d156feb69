package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5"

	"spokeland/internal/db"
	"spokeland/internal/user"
)

const reconnectDelay = time.Second

// Authenticator returns the user of a session token, or fails with apperror.Unauthenticated.
type Authenticator func(ctx context.Context, token string) (user.User, error)

// Hub passes the events of every instance's Publisher to this instance's WebSockets.
type Hub struct {
	database      *db.Database
	authenticate  Authenticator
	logger        *slog.Logger
	subscriptions *subscriptions
	// stopping is closed at shutdown.
	stopping chan struct{}
	// openSockets is read-locked by each open socket, so that shutdown can wait for all of them by locking it.
	openSockets sync.RWMutex
}

// NewHub returns a Hub that receives no events until Run.
func NewHub(database *db.Database, authenticate Authenticator, logger *slog.Logger) *Hub {
	return &Hub{
		database:      database,
		authenticate:  authenticate,
		logger:        logger,
		subscriptions: newSubscriptions(),
		stopping:      make(chan struct{}),
	}
}

// ServeSocket exchanges LiveCommand and LiveEvent messages over connection until it ends, and closes it.
func (h *Hub) ServeSocket(ctx context.Context, connection *websocket.Conn) {
	h.openSockets.RLock()
	defer h.openSockets.RUnlock()
	newSocket(h, connection).serve(ctx)
}

// Run receives events, reconnecting as needed. When ctx is cancelled, it closes every socket and returns.
func (h *Hub) Run(ctx context.Context) {
	defer h.closeSockets()
	for {
		err := h.receiveMessages(ctx)
		if ctx.Err() != nil {
			return
		}
		h.logger.Warn("cannot listen for live events", "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

// receiveMessages listens until its connection fails. The connection is outside the pool, since it is never released.
func (h *Hub) receiveMessages(ctx context.Context) error {
	connection, err := pgx.ConnectConfig(ctx, h.database.Pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer connection.Close(context.WithoutCancel(ctx))
	if _, err := connection.Exec(ctx, "LISTEN "+channelName); err != nil {
		return err
	}
	h.subscriptions.setListening(true)
	defer h.subscriptions.setListening(false)

	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		var received message
		if err := json.Unmarshal([]byte(notification.Payload), &received); err != nil {
			return err
		}
		h.subscriptions.dispatchMessage(received)
	}
}

func (h *Hub) closeSockets() {
	close(h.stopping)
	h.openSockets.Lock()
	defer h.openSockets.Unlock()
}
