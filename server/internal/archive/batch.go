package archive

import (
	"context"
	"slices"
	"time"

	"spokeland/internal/activity"
	"spokeland/internal/db"
	"spokeland/internal/ride"
)

const (
	maxRideCount = 20_000
	// maxFileCount is far above maxRideCount, because a Garmin export has several health files for each day.
	maxFileCount = 500_000
)

// batch is one run of an import's job. An import passes over the archive's sections twice: first to count their files,
// then to import them.
type batch struct {
	*Service
	deadline time.Time
	// state is always the stored one.
	state     db.ArchiveImport
	rideCount int
}

func (b *batch) processSections(ctx context.Context) error {
	root, err := b.openStoredZip(ctx, b.state.ID)
	if err != nil {
		return err
	}
	if b.rideCount, err = b.Database.CountArchiveRides(ctx, b.state.ID); err != nil {
		return err
	}
	for {
		if err := b.processSection(ctx, root); err != nil || b.shouldStop() {
			return err
		}
	}
}

func (b *batch) shouldStop() bool {
	return isFinished(b.state) || !time.Now().Before(b.deadline)
}

func (b *batch) processSection(ctx context.Context, root directory) error {
	if b.state.FileCount > maxFileCount {
		return b.refuseRemainingFiles(ctx, b.state)
	}
	if b.state.EntryIndex == len(root.entries) {
		return b.finishPass(ctx)
	}
	current, err := root.openSection(getPosition(b.state))
	if err != nil {
		return err
	}
	defer current.Close()

	if b.state.Status == db.ArchiveStatusImporting {
		return b.importSection(ctx, current)
	}
	next := setPosition(b.state, current.end)
	next.FileCount += len(current.files)
	return b.saveProgress(ctx, &b.state, next)
}

func (b *batch) finishPass(ctx context.Context) error {
	next := setPosition(b.state, position{})
	next.Status = db.ArchiveStatusCompleted
	if b.state.Status == db.ArchiveStatusCounting {
		next.Status = db.ArchiveStatusImporting
	}
	return b.saveProgress(ctx, &b.state, next)
}

func (b *batch) importSection(ctx context.Context, current section) error {
	for files := range slices.Chunk(current.files, groupFileCount) {
		if err := b.importGroup(ctx, files); err != nil || b.shouldStop() {
			return err
		}
	}
	return b.saveProgress(ctx, &b.state, setPosition(b.state, current.end))
}

// importGroup decodes files concurrently and stores them in order, each in a transaction of its own.
func (b *batch) importGroup(ctx context.Context, files []activityFile) error {
	candidatesByFile, err := b.evaluateFiles(ctx, files)
	if err != nil {
		return err
	}
	next := b.state
	for index, candidates := range candidatesByFile {
		if len(candidates) > 0 && b.rideCount >= maxRideCount {
			return b.refuseRemainingFiles(ctx, next)
		}
		next = setPosition(next, files[index].next)
		next.ProcessedFileCount++
		// A file without activities needs no transaction: the next one saves its progress too.
		if len(candidates) == 0 && index < len(files)-1 {
			continue
		}
		err := b.saveProgress(ctx, &b.state, next, func(ctx context.Context) error { return b.importCandidates(ctx, candidates) })
		if err != nil {
			return err
		}
	}
	return nil
}

func (b *batch) importCandidates(ctx context.Context, candidates []ride.Candidate) error {
	origin := ride.Origin{UserID: b.state.UserID, Source: db.SourceFile, ReceivedAt: b.state.CreatedAt}
	for _, candidate := range candidates {
		outcome, err := b.Rides.ImportCandidate(ctx, origin, candidate)
		if err != nil {
			return err
		}
		if outcome.Result == activity.ResultImported {
			b.rideCount++
		}
		if err := b.countResult(ctx, b.state.ID, outcome.Result, 1); err != nil {
			return err
		}
	}
	return nil
}

// refuseRemainingFiles ends an import that is past a limit. The rides that it has imported stay.
func (b *batch) refuseRemainingFiles(ctx context.Context, next db.ArchiveImport) error {
	next.Status = db.ArchiveStatusFailed
	return b.saveProgress(ctx, &b.state, next, func(ctx context.Context) error {
		return b.countResult(ctx, next.ID, activity.ResultLimitExceeded, next.FileCount-next.ProcessedFileCount)
	})
}
