// Package shellpath resolves command-line paths for commands that are started with `go -C server run`.
package shellpath

import (
	"os"
	"path/filepath"
)

// Resolve interprets a relative path from the shell's directory. `go -C` changes the working directory of
// the command, but leaves the shell's in $PWD.
func Resolve(path string) string {
	if filepath.IsAbs(path) {
		return path
	}
	return filepath.Join(os.Getenv("PWD"), path)
}
