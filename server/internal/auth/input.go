package auth

import (
	"net/mail"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"spokeland/internal/apperror"
)

// normalizeEmail trims an address and lowers its case.
func normalizeEmail(text string) (string, error) {
	email := strings.ToLower(strings.TrimFunc(text, isInvisible))
	parsed, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || parsed.Address != email || !strings.Contains(domain, ".") || strings.ContainsRune(email, utf8.RuneError) {
		return "", apperror.New(apperror.InvalidEmail, "email must have the form name@example.com").WithField("email")
	}
	return email, nil
}

// normalizeCode removes the separators that people type or paste with a code and converts full-width digits.
func normalizeCode(text string) string {
	isSeparator := func(character rune) bool { return isInvisible(character) || unicode.Is(unicode.Dash, character) }
	return strings.Join(strings.FieldsFunc(norm.NFKC.String(text), isSeparator), "")
}

func isInvisible(character rune) bool {
	return unicode.In(character, unicode.White_Space, unicode.Cf)
}
