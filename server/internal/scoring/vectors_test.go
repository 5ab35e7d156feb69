package scoring_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"

	"spokeland/internal/grid"
	"spokeland/internal/scoring"
)

type summary struct {
	Traversals   map[grid.CellID]int
	RingCells    []grid.CellID
	RingAreasKm2 []float64
}

func summarizeScore(score scoring.Score) summary {
	result := summary{Traversals: map[grid.CellID]int{}, RingAreasKm2: score.RingAreasKm2}
	for _, visit := range score.Visits {
		if visit.ViaRing {
			result.RingCells = append(result.RingCells, visit.CellID)
		} else {
			result.Traversals[visit.CellID] = visit.TraversalCount
		}
	}
	return result
}

func scorePoints(t *testing.T, points []scoring.Point) scoring.Score {
	t.Helper()
	score, err := scoring.ScoreTrack(scoring.CleanTrack(points))
	if err != nil {
		t.Fatal(err)
	}
	return score
}

// The expected values come from an independent implementation on PROJ and GEOS.
func TestScoreTrackMatchesVectors(t *testing.T) {
	content, err := os.ReadFile("testdata/tracks.json")
	if err != nil {
		t.Fatal(err)
	}
	var vectors []struct {
		Name     string
		Points   [][3]float64
		Expected summary
	}
	if err := json.Unmarshal(content, &vectors); err != nil {
		t.Fatal(err)
	}
	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) {
			var points []scoring.Point
			for _, point := range vector.Points {
				points = append(points, scoring.Point{Lat: point[0], Lon: point[1], UnixS: point[2]})
			}
			actual := summarizeScore(scorePoints(t, points))
			sortCells := cmpopts.SortSlices(func(a, b grid.CellID) bool { return a < b })
			if diff := cmp.Diff(vector.Expected, actual, cmpopts.EquateEmpty(), cmpopts.EquateApprox(0, 0.05), sortCells); diff != "" {
				t.Errorf("score (-expected +actual):\n%s", diff)
			}
		})
	}
}
