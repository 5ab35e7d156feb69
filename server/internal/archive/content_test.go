package archive_test

import (
	"bytes"
	"math"
	"testing"

	"github.com/muktihari/fit/profile/mesgdef"
	"github.com/muktihari/fit/profile/typedef"
	"github.com/muktihari/fit/proto"

	"spokeland/internal/activity"
	"spokeland/internal/activity/activitytest"
	"spokeland/internal/apitest"
	"spokeland/internal/scoring"
)

const stravaIndex = "\uFEFFActivity ID,Activity Date,Activity Name,Activity Type,Activity Description,Filename\r\n" +
	`1,"May 5, 2025","Rain, wind & ""cake""",Ride,"Two` + "\nlines\",activities/1.fit.gz\r\n" +
	`2,"May 5, 2025",Lunch run,Run,,activities/2.fit` + "\r\n" +
	`3,"May 5, 2025",Watopia,Virtual Ride,,activities/3.fit` + "\r\n" +
	`4,"May 5, 2025",Entered by hand,Ride,,` + "\r\n"

func TestStravaIndexSuppliesTitlesAndTypesAndExcludesRoutes(t *testing.T) {
	t.Parallel()
	for name, root := range map[string]string{"as exported": "", "compressed again": "export_123/"} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)

			actual := f.importArchive(
				compressFile(buildRideFile(root+"activities/1.fit", 1)),
				buildRideFile(root+"activities/2.fit", 2),
				buildRideFile(root+"activities/3.fit", 3),
				buildRideFile(root+"routes/4.fit", 4),
				apitest.File{Name: root + "activities.csv", Content: []byte(stravaIndex)},
			)

			apitest.AssertEqual(t, buildCompletedReport(3, resultCounts{"imported": 1, "not_cycling": 1, "indoor": 1}), actual)
			apitest.AssertEqual(t, `Rain, wind & "cake"`, f.user.ListRides()[0].Title)
		})
	}
}

func TestOnlyActivityFilesAreCounted(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	actual := f.importArchive(
		buildPhoto("media/1.jpg", 100),
		apitest.File{Name: "profile.json", Content: []byte("{}")},
		apitest.File{Name: "old.gpx/"},
		buildPhoto("__MACOSX/routes/._RIDE.FIT", 100),
		buildPhoto("__MACOSX/._part.zip", 100),
		buildRideFile("routes/RIDE.FIT", 0),
	)

	apitest.AssertEqual(t, buildCompletedReport(1, resultCounts{"imported": 1}), actual)
}

func TestOneLevelOfNestedZipsIsImported(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	rides := buildRideFiles(5)

	actual := f.importArchive(
		rides[0],
		f.BuildZip("DI_CONNECT/UploadedFiles_0-_Part1.zip", rides[1], f.BuildZip("deeper.zip", rides[2])),
		f.BuildZip("DI_CONNECT/UploadedFiles_0-_Part2.zip", compressFile(rides[3])),
		rides[4],
	)

	apitest.AssertEqual(t, buildCompletedReport(4, resultCounts{"imported": 4}), actual)
}

func TestFITFileThatIsNoActivityGetsNoResult(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	monitoring := activitytest.EncodeFITMessages([]proto.Message{mesgdef.NewFileId(nil).SetType(typedef.FileMonitoringB).ToMesg(nil)})
	withoutRoute := activitytest.EncodeFIT(activity.Activity{StartedAt: monday})

	actual := f.importArchive(
		apitest.File{Name: "monday.fit", Content: monitoring},
		apitest.File{Name: "activity.fit", Content: withoutRoute},
		apitest.File{Name: "tuesday.fit", Content: monitoring},
	)

	apitest.AssertEqual(t, buildCompletedReport(3, resultCounts{"missing_track": 1}), actual)
	apitest.AssertEqual(t, 1, len(f.user.ListSkippedActivities()))
}

func TestCorruptEntriesDoNotAffectTheOthers(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	archiveFile := f.BuildZip("export.zip",
		buildRideFile("corrupt.fit", 0), buildPhoto("photo.gpx", 100), buildPhoto("photo.zip", 100),
		apitest.File{Name: "activities.csv", Content: []byte(stravaIndex)}, buildRideFile("whole.fit", 1))
	for _, name := range []string{"corrupt.fit", "activities.csv"} {
		archiveFile.Content[bytes.Index(archiveFile.Content, []byte(name))+100] ^= 0xff
	}

	f.user.UploadFiles(archiveFile).RequireSuccess()

	apitest.AssertEqual(t, buildCompletedReport(4, resultCounts{"imported": 1, "invalid_format": 3}), f.waitForReport(f.user))
}

func TestEntriesAreReadAcrossChunkBoundaries(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	rides := buildRideFiles(2)

	actual := f.importArchive(buildPhoto("1.jpg", 1<<19), f.BuildZip("part.zip", buildPhoto("2.jpg", 2<<20), rides[0]), rides[1])

	apitest.AssertEqual(t, buildCompletedReport(2, resultCounts{"imported": 2}), actual)
}

func TestEmptyArchiveCompletes(t *testing.T) {
	t.Parallel()

	apitest.AssertEqual(t, buildCompletedReport(0, nil), createFixture(t).importArchive())
}

func TestSecondUploadOfAnArchiveHasOnlyDuplicates(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.importArchive(buildRideFiles(3)...)

	apitest.AssertEqual(t, buildCompletedReport(3, resultCounts{"duplicate": 3}), f.importArchive(buildRideFiles(3)...))
}

func TestFITCourseWithoutTimesGetsItsResult(t *testing.T) {
	t.Parallel()
	course := activity.Activity{Kind: activity.KindCourse, Points: []scoring.Point{{Lat: 52.5, Lon: 13.4, UnixS: math.NaN()}}}

	actual := createFixture(t).importArchive(apitest.File{Name: "course.fit", Content: activitytest.EncodeFIT(course)})

	apitest.AssertEqual(t, buildCompletedReport(1, resultCounts{"course_file": 1}), actual)
}
