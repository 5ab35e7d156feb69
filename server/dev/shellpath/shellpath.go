// Package shellpath resolves command-line paths for commands that are started with `go -C server run`.
package shellpath

import (
	"os"
	"path/filepath"
)

// Resolve interprets a relative path from the shell's directory, if it exists there. `go -C` changes the
// working directory of the command, but leaves the shell's in $PWD.
func Resolve(path string) string {
	resolved := filepath.Join(os.Getenv("PWD"), path)
	if _, err := os.Stat(resolved); err != nil || filepath.IsAbs(path) {
		return path
	}
	return resolved
}
