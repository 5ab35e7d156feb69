package pack

import (
	"crypto/rand"
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"
)

const inviteCodeLength = 8

var (
	// The leading .* selects the last link, since shared text begins with the pack's name.
	inviteLinkPattern = regexp.MustCompile(`(?s).*/JOIN/([0-9A-Z-]+)`)
	separatorPattern  = regexp.MustCompile(`[^\pL\pN]`)
	// rand.Text uses the base32 alphabet, which has no 0 or 1.
	lookAlikeRemover = strings.NewReplacer("O", "", "I", "", "L", "")
)

// generateInviteCode returns one of 5e11 codes. A collision violates the unique index, and the app retries the request.
func generateInviteCode() string {
	var code string
	for len(code) < inviteCodeLength {
		code += lookAlikeRemover.Replace(rand.Text())
	}
	return code[:inviteCodeLength]
}

// parseInvite returns the code in text, which is a code as typed or a message that holds an invite link.
func parseInvite(text string) string {
	text = strings.ToUpper(norm.NFKC.String(text))
	if match := inviteLinkPattern.FindStringSubmatch(text); match != nil {
		text = match[1]
	}
	return separatorPattern.ReplaceAllString(text, "")
}
