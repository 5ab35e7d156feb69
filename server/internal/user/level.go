package user

import "math"

const cellsPerLevelUnit = 5

// Level is a user's level with the explored cell counts at which it and the next one begin.
type Level struct {
	Number        int
	Threshold     int
	NextThreshold int
}

// ComputeLevel returns the level floor(sqrt(exploredCellCount / 5)) + 1.
func ComputeLevel(exploredCellCount int) Level {
	number := int(math.Sqrt(float64(exploredCellCount)/cellsPerLevelUnit)) + 1
	return Level{
		Number:        number,
		Threshold:     cellsPerLevelUnit * (number - 1) * (number - 1),
		NextThreshold: cellsPerLevelUnit * number * number,
	}
}
