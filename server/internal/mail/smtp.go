package mail

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const sendTimeout = 10 * time.Second

// SMTPConfig holds the settings of the SMTP server.
type SMTPConfig struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	// TLS is starttls, implicit or none.
	TLS  string `env:"SMTP_TLS" envDefault:"starttls"`
	From string `env:"SMTP_FROM,notEmpty"`
}

// SMTPMailer delivers each message over a connection of its own.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

var tlsOptions = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"implicit": gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// NewSMTPMailer validates config without connecting.
func NewSMTPMailer(config SMTPConfig) (*SMTPMailer, error) {
	tlsOption, ok := tlsOptions[config.TLS]
	if !ok {
		return nil, fmt.Errorf("SMTP_TLS is %q: expected starttls, implicit or none", config.TLS)
	}
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("SMTP_FROM: %w", err)
	}

	options := []gomail.Option{tlsOption, gomail.WithPort(config.Port), gomail.WithTimeout(sendTimeout)}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &SMTPMailer{client: client, from: config.From}, nil
}

// Send implements Mailer. Its error never holds the recipient's address, so it may be logged.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	if err := m.deliverMessage(ctx, message); err != nil {
		return errors.New(strings.ReplaceAll(err.Error(), message.To, "[recipient]"))
	}
	return nil
}

func (m *SMTPMailer) deliverMessage(ctx context.Context, message Message) error {
	envelope := gomail.NewMsg()
	if err := errors.Join(envelope.From(m.from), envelope.To(message.To)); err != nil {
		return err
	}
	envelope.Subject(message.Subject)
	envelope.SetBodyString(gomail.TypeTextPlain, message.Body)
	return m.client.DialAndSendWithContext(ctx, envelope)
}
