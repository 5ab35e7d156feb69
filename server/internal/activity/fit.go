package activity

import (
	"bytes"
	"cmp"
	"encoding/binary"
	"fmt"
	"io"
	"math"
	"slices"
	"time"

	"github.com/muktihari/fit/decoder"
	"github.com/muktihari/fit/kit/datetime"
	"github.com/muktihari/fit/kit/semicircles"
	"github.com/muktihari/fit/profile/mesgdef"
	"github.com/muktihari/fit/profile/typedef"
	"github.com/muktihari/fit/profile/untyped/fieldnum"
	"github.com/muktihari/fit/proto"

	"spokeland/internal/scoring"
)

const (
	fitHeaderBytes    = 12
	fitDataSizeOffset = 4
)

// fitLeg is the part of a FIT file that has one sport.
type fitLeg struct {
	kind       Kind
	startedAt  time.Time
	firstPoint int
}

// fitFile collects the messages of a FIT file, or of several chained ones.
type fitFile struct {
	input *limitedReader

	fileID *mesgdef.FileId
	// productName is what the recording device calls itself in its device_info message.
	productName string
	title       string
	points      []scoring.Point
	// A session is written after its leg and a sport message before it, so a file that was truncated has
	// more of the latter.
	sessionLegs, sportLegs []fitLeg

	messageCount, fieldDescriptionCount int
}

func isFITHeader(header []byte) bool {
	return len(header) == fitHeaderBytes && bytes.HasSuffix(header, []byte(proto.DataTypeFIT))
}

func decodeFIT(content io.Reader) ([]Activity, error) {
	header := make([]byte, fitHeaderBytes)
	if _, err := io.ReadFull(content, header); err != nil {
		return nil, fmt.Errorf("read FIT header: %w", err)
	}
	// A device writes the data size when it finalizes the file. Without one, read to the end.
	if dataSize := header[fitDataSizeOffset:]; binary.LittleEndian.Uint32(dataSize) == 0 {
		binary.LittleEndian.PutUint32(dataSize, math.MaxUint32)
	}

	input := &limitedReader{reader: io.MultiReader(bytes.NewReader(header), content), quantity: "bytes of FIT", limit: maxFITBytes}
	file := &fitFile{input: input}
	fitDecoder := decoder.New(input,
		// Decode returns no messages on an error, whereas a listener has those before it.
		decoder.WithMesgListener(file), decoder.WithBroadcastOnly(),
		// The checksum test rejects valid files whose header has no CRC.
		decoder.WithIgnoreChecksum(),
		decoder.WithNoComponentExpansion(),
	)
	var err error
	for err == nil && fitDecoder.Next() {
		_, err = fitDecoder.Decode()
	}
	switch {
	case input.err != nil:
		return nil, input.err
	case err != nil && file.fileID == nil && len(file.points) == 0:
		return nil, fmt.Errorf("%w: %w", ErrInvalidFormat, err)
	default:
		return file.listActivities(err != nil), nil
	}
}

// OnMesg implements decoder.MesgListener.
func (f *fitFile) OnMesg(message proto.Message) {
	f.messageCount++
	f.enforceLimit(f.messageCount, "FIT messages", maxFITMessageCount)
	switch message.Num {
	case typedef.MesgNumRecord:
		if point := readFITPoint(&message); point.HasPosition() {
			f.points = append(f.points, point)
			f.enforceLimit(len(f.points), "points", MaxPointCount)
		}
	case typedef.MesgNumSession:
		session := mesgdef.NewSession(&message)
		leg := fitLeg{kind: classifyFITSport(session.Sport, session.SubSport), startedAt: session.StartTime}
		if session.Sport == typedef.SportInvalid && len(f.sportLegs) > 0 {
			leg.kind = f.sportLegs[len(f.sportLegs)-1].kind
		}
		f.sessionLegs = append(f.sessionLegs, leg)
		f.enforceLimit(len(f.sessionLegs), "sessions", maxActivityCount)
	case typedef.MesgNumSport:
		sport := mesgdef.NewSport(&message)
		kind := classifyFITSport(sport.Sport, sport.SubSport)
		if len(f.sportLegs) == 0 || f.sportLegs[len(f.sportLegs)-1].kind != kind {
			f.sportLegs = append(f.sportLegs, fitLeg{kind: kind, firstPoint: len(f.points)})
			f.enforceLimit(len(f.sportLegs), "changes of sport", maxActivityCount)
		}
	case typedef.MesgNumFileId:
		f.fileID = cmp.Or(f.fileID, mesgdef.NewFileId(&message))
	case typedef.MesgNumDeviceInfo:
		if device := mesgdef.NewDeviceInfo(&message); device.DeviceIndex == typedef.DeviceIndexCreator {
			f.productName = cmp.Or(f.productName, device.ProductName)
		}
	case typedef.MesgNumCourse:
		f.title = mesgdef.NewCourse(&message).Name
	case typedef.MesgNumFieldDescription:
		f.fieldDescriptionCount++
		f.enforceLimit(f.fieldDescriptionCount, "field descriptions", maxFITFieldDescriptionCount)
	}
}

// enforceLimit fails the decoder's next read, since a listener cannot return an error.
func (f *fitFile) enforceLimit(count int, quantity string, limit int) {
	if count > limit {
		f.input.err = newLimitError(quantity, limit)
	}
}

// readFITPoint reads three fields, where mesgdef.NewRecord would convert over eighty.
func readFITPoint(record *proto.Message) scoring.Point {
	point := scoring.Point{
		Lat:   semicircles.ToDegrees(record.FieldValueByNum(fieldnum.RecordPositionLat).Int32()),
		Lon:   semicircles.ToDegrees(record.FieldValueByNum(fieldnum.RecordPositionLong).Int32()),
		UnixS: math.NaN(),
	}
	if timestamp := datetime.ToTime(record.FieldValueByNum(fieldnum.RecordTimestamp).Uint32()); !timestamp.IsZero() {
		point.UnixS = convertToUnixSeconds(timestamp)
	}
	return point
}

func (f *fitFile) listActivities(isTruncated bool) []Activity {
	fileID := cmp.Or(f.fileID, mesgdef.NewFileId(nil))
	deviceName := formatFITDevice(fileID, f.productName)
	fileKind := classifyCreator(deviceName)
	if fileID.Type == typedef.FileCourse {
		fileKind = max(fileKind, KindCourse)
	}

	legs := f.listLegs(isTruncated)
	// The first leg takes the records before its stated start.
	legs[0].firstPoint = 0
	activities := make([]Activity, len(legs))
	end := len(f.points)
	for i, leg := range slices.Backward(legs) {
		activities[i] = Activity{
			Title:      f.title,
			DeviceName: deviceName,
			StartedAt:  leg.startedAt,
			Kind:       max(fileKind, leg.kind),
			Points:     slices.Clip(f.points[leg.firstPoint:end]),
		}
		end = leg.firstPoint
	}
	return activities
}

// listLegs returns at least one leg. A session lasts until the next one starts, because its own end time
// and duration often fall short of its records.
func (f *fitFile) listLegs(isTruncated bool) []fitLeg {
	switch {
	case len(f.sportLegs) > len(f.sessionLegs) && (isTruncated || len(f.sessionLegs) == 0):
		return f.sportLegs
	case len(f.sessionLegs) == 0:
		return []fitLeg{{kind: KindCycling}}
	}
	legs := f.sessionLegs
	slices.SortStableFunc(legs, func(a, b fitLeg) int { return a.startedAt.Compare(b.startedAt) })
	// Some devices write a session twice.
	legs = slices.Compact(legs)
	index := 0
	for i := range legs {
		startUnixS := convertToUnixSeconds(legs[i].startedAt)
		for index < len(f.points) && (!f.points[index].HasTime() || f.points[index].UnixS < startUnixS) {
			index++
		}
		legs[i].firstPoint = index
	}
	return legs
}
