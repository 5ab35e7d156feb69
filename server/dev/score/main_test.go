package main

import (
	"errors"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"spokeland/internal/activity"
	"spokeland/internal/activity/activitytest"
	"spokeland/internal/grid"
)

var now = time.Date(2025, time.May, 10, 8, 0, 0, 0, time.UTC)

// assertOutput scores content as a file in the shell's directory, which is not the working directory.
func assertOutput(t *testing.T, expected string, content []byte) {
	t.Helper()
	directory := t.TempDir()
	t.Setenv("PWD", directory)
	if err := os.WriteFile(filepath.Join(directory, "RIDE.GPX"), content, 0o600); err != nil {
		t.Fatal(err)
	}
	var actual strings.Builder
	if err := scoreFile(&actual, "RIDE.GPX", now); err != nil {
		t.Fatal(err)
	}
	if actual.String() != expected+"\n" {
		t.Errorf("expected %s, actual %s", expected, actual.String())
	}
}

func TestRideIsPrintedWithItsCells(t *testing.T) {
	origin := grid.FindCell(52.5125, 13.372)
	ride := activity.Activity{Points: activitytest.BuildCellTrack(now, 25, origin, origin.Offset(1, 0))}
	assertOutput(t, `{"file":"RIDE.GPX","result":"imported","distanceM":1000,`+
		`"traversals":{"33U-389-5819":1,"33U-390-5819":1},"ringCells":[],"ringAreasKm2":[]}`, activitytest.EncodeGPX(ride))
}

func TestRejectionIsPrintedWithItsResultOnly(t *testing.T) {
	assertOutput(t, `{"file":"RIDE.GPX","result":"invalid_format"}`, []byte("text"))
}

func TestMissingFileIsAnError(t *testing.T) {
	if actual := scoreFile(io.Discard, "missing.fit", now); !errors.Is(actual, fs.ErrNotExist) {
		t.Errorf("expected fs.ErrNotExist, actual %v", actual)
	}
}
