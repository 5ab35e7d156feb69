package activity_test

import (
	"slices"
	"testing"
	"time"

	"github.com/muktihari/fit/profile/mesgdef"
	"github.com/muktihari/fit/profile/typedef"
	"github.com/muktihari/fit/proto"

	"spokeland/internal/activity"
	"spokeland/internal/activity/activitytest"
)

// encodeRecordsWith returns a FIT file of ten records followed by messages.
func encodeRecordsWith(messages ...proto.Message) []byte {
	return activitytest.EncodeFITMessages(append(activitytest.BuildFITRecords(buildRide().Points[:10]), messages...))
}

// buildDuathlon returns the messages of a run of 4 records, then a ride of 6.
func buildDuathlon() []proto.Message {
	var messages []proto.Message
	points := buildRide().Points
	appendLeg := func(sport typedef.Sport, start, end int) {
		messages = append(messages, mesgdef.NewSport(nil).SetSport(sport).ToMesg(nil))
		messages = append(messages, activitytest.BuildFITRecords(points[start:end])...)
		messages = append(messages, mesgdef.NewSession(nil).SetSport(sport).SetStartTime(points[start].Time()).ToMesg(nil))
	}
	appendLeg(typedef.SportRunning, 0, 4)
	appendLeg(typedef.SportCycling, 4, 10)
	return messages
}

var duathlonLegs = []legSummary{{activity.KindNotCycling, 4}, {activity.KindCycling, 6}}

func TestEachFITSessionIsOneActivity(t *testing.T) {
	assertLegs(t, duathlonLegs, activitytest.EncodeFITMessages(buildDuathlon()))
}

func TestChainedFITFilesAreAllRead(t *testing.T) {
	messages := buildDuathlon()
	assertLegs(t, duathlonLegs, slices.Concat(activitytest.EncodeFITMessages(messages[:6]), activitytest.EncodeFITMessages(messages[6:])))
}

func TestFITFileWithoutItsLastSessionIsSplitAtItsSportMessages(t *testing.T) {
	file := activitytest.EncodeFITMessages(buildDuathlon())
	assertLegs(t, duathlonLegs, file[:len(file)-4])
}

func TestSingleFITSessionTakesRecordsOutsideItsTimes(t *testing.T) {
	sessionTime := startTime.Add(20 * time.Second)
	session := mesgdef.NewSession(nil).SetStartTime(sessionTime).SetTimestamp(sessionTime)
	assertLegs(t, []legSummary{{activity.KindCycling, 10}}, encodeRecordsWith(session.ToMesg(nil)))
}

func TestUnfinalizedFITFileIsRead(t *testing.T) {
	file := activitytest.EncodeFIT(buildRide())
	unfinalized := slices.Clone(file[:len(file)-2])
	clear(unfinalized[4:8])
	assertSameActivities(t, file, unfinalized)
}

func TestFITSportGivesTheKind(t *testing.T) {
	for _, testCase := range []struct {
		sport    typedef.Sport
		subSport typedef.SubSport
		expected activity.Kind
	}{
		{typedef.SportCycling, typedef.SubSportHandCycling, activity.KindCycling},
		{typedef.SportEBiking, typedef.SubSportGeneric, activity.KindCycling},
		{typedef.SportGeneric, typedef.SubSportGeneric, activity.KindCycling},
		{typedef.SportCycling, typedef.SubSportVirtualActivity, activity.KindIndoor},
		{typedef.SportFitnessEquipment, typedef.SubSportIndoorCycling, activity.KindIndoor},
		{typedef.SportRunning, typedef.SubSportVirtualActivity, activity.KindNotCycling},
		{typedef.SportMotorcycling, typedef.SubSportGeneric, activity.KindNotCycling},
	} {
		t.Run(testCase.sport.String()+" "+testCase.subSport.String(), func(t *testing.T) {
			session := mesgdef.NewSession(nil).SetSport(testCase.sport).SetSubSport(testCase.subSport)
			assertEqual(t, testCase.expected, decodeOne(t, encodeRecordsWith(session.ToMesg(nil))).Kind)
		})
	}
}

func TestFITCourseIsACourse(t *testing.T) {
	assertEqual(t, activity.KindCourse, decodeOne(t, activitytest.EncodeFIT(activity.Activity{Kind: activity.KindCourse})).Kind)
}

func TestFITFileOfATrainerAppIsIndoor(t *testing.T) {
	fileID := mesgdef.NewFileId(nil).SetManufacturer(typedef.ManufacturerZwift)
	assertEqual(t, activity.KindIndoor, decodeOne(t, encodeRecordsWith(fileID.ToMesg(nil))).Kind)
}

func TestFITDeviceIsNamedByBrandAndModel(t *testing.T) {
	newGarminID := func(product typedef.GarminProduct) *mesgdef.FileId {
		return mesgdef.NewFileId(nil).SetManufacturer(typedef.ManufacturerGarmin).SetProduct(product.Uint16())
	}
	for expected, fileID := range map[string]*mesgdef.FileId{
		"Garmin Edge 540":         newGarminID(typedef.GarminProductEdge540),
		"Garmin Edge 1000":        newGarminID(typedef.GarminProductEdge1000Japan),
		"Garmin Forerunner 920XT": newGarminID(typedef.GarminProductFr920xt),
		"Garmin":                  newGarminID(60_000),
		"Wahoo ELEMNT BOLT":       mesgdef.NewFileId(nil).SetManufacturer(typedef.ManufacturerWahooFitness).SetProductName("ELEMNT BOLT"),
		"COROS DURA":              mesgdef.NewFileId(nil).SetManufacturer(typedef.ManufacturerCoros).SetProductName("COROS DURA"),
		"":                        mesgdef.NewFileId(nil).SetManufacturer(typedef.ManufacturerDevelopment),
	} {
		assertEqual(t, expected, decodeOne(t, encodeRecordsWith(fileID.ToMesg(nil))).DeviceName)
	}
}

func TestDecodeRefusesTooManyFITSessions(t *testing.T) {
	session := mesgdef.NewSession(nil).SetSport(typedef.SportCycling).ToMesg(nil)
	assertRejection(t, activity.ResultLimitExceeded, encodeRecordsWith(slices.Repeat([]proto.Message{session}, 1001)...))
}
