package main

import (
	"context"
	"io"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-smtp"

	"spokeland/dev/fake"
	"spokeland/internal/apitest"
	"spokeland/internal/mail"
)

// smtpServer accepts mail on a loopback port and records it in mailer.
type smtpServer struct {
	port   int
	mailer *fake.Mailer
}

// rejectedRecipient is an address that the server refuses, naming it in the reply as real servers do.
const rejectedRecipient = "rejected@example.com"

func startSMTPServer(t *testing.T) *smtpServer {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	apitest.RequireNoError(t, err)
	mailer := &fake.Mailer{}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{mailer: mailer}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })
	return &smtpServer{port: listener.Addr().(*net.TCPAddr).Port, mailer: mailer}
}

type smtpSession struct {
	mailer    *fake.Mailer
	recipient string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == rejectedRecipient {
		return &smtp.SMTPError{Code: 451, Message: "temporary failure for " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(content io.Reader) error {
	message, err := netmail.ReadMessage(content)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(message.Body)
	if err != nil {
		return err
	}
	return s.mailer.Send(context.Background(), mail.Message{To: s.recipient, Body: string(body)})
}
