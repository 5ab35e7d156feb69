// Command score prints one JSON line for each activity in the given FIT, GPX and TCX files.
package main

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"math"
	"os"
	"time"

	"spokeland/dev/shellpath"
	"spokeland/internal/activity"
	"spokeland/internal/grid"
)

// report is one line of output. A rejected activity has only File and Result.
type report struct {
	File         string              `json:"file"`
	Result       activity.Result     `json:"result"`
	DistanceM    int                 `json:"distanceM,omitzero"`
	Traversals   map[grid.CellID]int `json:"traversals,omitzero"`
	RingCells    []grid.CellID       `json:"ringCells,omitzero"`
	RingAreasKm2 []float64           `json:"ringAreasKm2,omitzero"`
}

func main() {
	if len(os.Args) < 2 {
		fmt.Fprintln(os.Stderr, "usage: go -C server run ./dev/score FILE...")
		os.Exit(2)
	}
	var failures error
	for _, path := range os.Args[1:] {
		failures = errors.Join(failures, scoreFile(os.Stdout, path, time.Now()))
	}
	if failures != nil {
		fmt.Fprintln(os.Stderr, failures)
		os.Exit(1)
	}
}

// scoreFile writes the reports of one file. A rejection is a report; only failed input or output is an error.
func scoreFile(output io.Writer, path string, now time.Time) error {
	file, err := os.Open(shellpath.Resolve(path))
	if err != nil {
		return err
	}
	defer file.Close()

	encoder := json.NewEncoder(output)
	activities, err := activity.Decode(file)
	if result, isRejected := activity.ClassifyError(err); isRejected {
		return encoder.Encode(report{File: path, Result: result})
	}
	if err != nil {
		return err
	}
	for _, decoded := range activities {
		if err := encoder.Encode(buildReport(path, activity.Evaluate(decoded, now))); err != nil {
			return err
		}
	}
	return nil
}

func buildReport(path string, evaluation activity.Evaluation) report {
	line := report{File: path, Result: evaluation.Result}
	if evaluation.Result != activity.ResultImported {
		return line
	}
	line.DistanceM = int(math.Round(evaluation.DistanceM))
	line.Traversals, line.RingCells, line.RingAreasKm2 = map[grid.CellID]int{}, []grid.CellID{}, []float64{}
	for _, visit := range evaluation.Visits {
		if visit.ViaRing {
			line.RingCells = append(line.RingCells, visit.CellID)
		} else {
			line.Traversals[visit.CellID] = visit.TraversalCount
		}
	}
	for _, areaKm2 := range evaluation.RingAreasKm2 {
		line.RingAreasKm2 = append(line.RingAreasKm2, math.Round(areaKm2*100)/100)
	}
	return line
}
