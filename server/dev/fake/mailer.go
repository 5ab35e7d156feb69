package fake

import (
	"context"
	"fmt"
	"io"
	"strings"
	"sync"

	"spokeland/internal/mail"
)

// Mailer records messages instead of sending them.
type Mailer struct {
	// Output, if set, receives one line for each message.
	Output io.Writer

	mutex    sync.Mutex
	messages []mail.Message
}

// Send implements mail.Mailer.
func (m *Mailer) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	if m.Output == nil {
		return nil
	}
	_, err := fmt.Fprintf(m.Output, "Mail to %s: %s\n", message.To, message.Subject)
	return err
}

// ListMessages returns the messages to recipient, or all messages if it is empty, oldest first.
func (m *Mailer) ListMessages(recipient string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	matches := []mail.Message{}
	for _, message := range m.messages {
		if recipient == "" || strings.EqualFold(message.To, strings.TrimSpace(recipient)) {
			matches = append(matches, message)
		}
	}
	return matches
}
