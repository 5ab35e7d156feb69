// Package fake holds the stand-ins that the dev entry point and the tests hand to the server.
package fake

import (
	"sync/atomic"
	"time"
)

// Clock runs at normal speed from a settable time. Its zero value shows the real time.
type Clock struct {
	offsetNs atomic.Int64
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offsetNs.Load()))
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.offsetNs.Store(int64(time.Until(now)))
}

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) {
	c.offsetNs.Add(int64(duration))
}
