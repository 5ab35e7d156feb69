package httpapi

import (
	"net/http"
	"testing"
)

func TestClientAddressIsThePeersUnlessAProxyHeaderIsConfigured(t *testing.T) {
	for _, test := range []struct{ name, peer, forwardedFor, proxyHeader, expected string }{
		{"ignores the header unless configured", "192.0.2.1:5000", "198.51.100.7", "", "192.0.2.1"},
		{"takes the proxy's own entry", "192.0.2.1:5000", "203.0.113.9, 198.51.100.7", "X-Forwarded-For", "198.51.100.7"},
		{"uses the peer when the header is empty", "192.0.2.1:5000", "", "X-Forwarded-For", "192.0.2.1"},
		{"reduces IPv6 to its prefix", "[2001:db8:1:2:3:4:5:6]:5000", "", "", "2001:db8:1:2::/64"},
	} {
		t.Run(test.name, func(t *testing.T) {
			request := &http.Request{RemoteAddr: test.peer, Header: http.Header{"X-Forwarded-For": {test.forwardedFor}}}

			if actual := findClientAddress(request, test.proxyHeader); actual != test.expected {
				t.Errorf("expected %s, actual %s", test.expected, actual)
			}
		})
	}
}
