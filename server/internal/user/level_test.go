package user_test

import (
	"testing"

	"spokeland/internal/user"
)

func TestLevelRisesAtFiveTimesEachSquareNumber(t *testing.T) {
	for cellCount, expected := range map[int]user.Level{
		0:   {Number: 1, Threshold: 0, NextThreshold: 5},
		4:   {Number: 1, Threshold: 0, NextThreshold: 5},
		5:   {Number: 2, Threshold: 5, NextThreshold: 20},
		179: {Number: 6, Threshold: 125, NextThreshold: 180},
		180: {Number: 7, Threshold: 180, NextThreshold: 245},
	} {
		if actual := user.ComputeLevel(cellCount); actual != expected {
			t.Errorf("ComputeLevel(%d): expected %+v, actual %+v", cellCount, expected, actual)
		}
	}
}
