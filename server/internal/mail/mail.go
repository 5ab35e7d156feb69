// Package mail sends plain-text e-mail.
package mail

import "context"

// Message is one e-mail to one address.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Mailer delivers messages.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}
