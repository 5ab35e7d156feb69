package httpapi

import (
	"net/http"
	"net/netip"
	"strings"
)

// ipv6SubscriberBits is the length of the prefix that one subscriber controls.
const ipv6SubscriberBits = 64

// findClientAddress returns the address that rate limits apply to. Of a list in proxyHeader it takes the last entry,
// which the trusted proxy appended; the client can forge the others.
func findClientAddress(r *http.Request, proxyHeader string) string {
	entries := strings.Split(strings.Join(r.Header.Values(proxyHeader), ","), ",")
	address, err := netip.ParseAddr(strings.TrimSpace(entries[len(entries)-1]))
	if err != nil {
		peer, _ := netip.ParseAddrPort(r.RemoteAddr)
		address = peer.Addr()
	}
	if address = address.Unmap(); address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return address.String()
}
