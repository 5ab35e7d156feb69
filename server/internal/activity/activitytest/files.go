package activitytest

import (
	"bytes"
	"compress/gzip"
	"fmt"
	"html"
	"time"

	"github.com/muktihari/fit/encoder"
	"github.com/muktihari/fit/profile/mesgdef"
	"github.com/muktihari/fit/profile/typedef"
	"github.com/muktihari/fit/proto"

	"spokeland/internal/activity"
	"spokeland/internal/scoring"
)

var gpxTypes = map[activity.Kind]string{
	activity.KindCycling:    "cycling",
	activity.KindIndoor:     "virtual_ride",
	activity.KindNotCycling: "running",
}

// EncodeGPX returns a GPX file with the activity's title, device name, kind and points. A course has no times.
func EncodeGPX(recorded activity.Activity) []byte {
	file := fmt.Appendf(nil, `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="%s" xmlns="http://www.topografix.com/GPX/1/1">
<trk><name>%s</name><type>%s</type><trkseg>
`, html.EscapeString(recorded.DeviceName), html.EscapeString(recorded.Title), gpxTypes[recorded.Kind])
	for _, point := range recorded.Points {
		file = fmt.Appendf(file, `<trkpt lat="%.7f" lon="%.7f">`, point.Lat, point.Lon)
		if point.HasTime() && recorded.Kind != activity.KindCourse {
			file = fmt.Appendf(file, "<time>%s</time>", point.Time().Format(time.RFC3339Nano))
		}
		file = append(file, "</trkpt>\n"...)
	}
	return append(file, "</trkseg></trk>\n</gpx>\n"...)
}

// EncodeFIT returns the FIT file of a Garmin Edge 540 with the activity's kind and points. The format has
// no title, and its times are whole seconds.
func EncodeFIT(recorded activity.Activity) []byte {
	fileID := mesgdef.NewFileId(nil).SetType(typedef.FileActivity).
		SetManufacturer(typedef.ManufacturerGarmin).SetProduct(typedef.GarminProductEdge540.Uint16())
	session := mesgdef.NewSession(nil).SetSport(typedef.SportCycling).SetStartTime(recorded.StartedAt)
	switch recorded.Kind {
	case activity.KindCycling:
		session.SetSubSport(typedef.SubSportRoad)
	case activity.KindCourse:
		fileID.SetType(typedef.FileCourse)
	case activity.KindIndoor:
		session.SetSubSport(typedef.SubSportIndoorCycling)
	case activity.KindNotCycling:
		session.SetSport(typedef.SportRunning)
	}
	messages := append([]proto.Message{fileID.ToMesg(nil)}, BuildFITRecords(recorded.Points)...)
	return EncodeFITMessages(append(messages, session.ToMesg(nil)))
}

// BuildFITRecords returns one record message for each point.
func BuildFITRecords(points []scoring.Point) []proto.Message {
	messages := make([]proto.Message, len(points))
	for i, point := range points {
		record := mesgdef.NewRecord(nil).SetPositionLatDegrees(point.Lat).SetPositionLongDegrees(point.Lon)
		if point.HasTime() {
			record.SetTimestamp(point.Time())
		}
		messages[i] = record.ToMesg(nil)
	}
	return messages
}

// EncodeFITMessages returns a FIT file of messages. It panics if one is invalid.
func EncodeFITMessages(messages []proto.Message) []byte {
	var file bytes.Buffer
	if err := encoder.New(&file).Encode(&proto.FIT{Messages: messages}); err != nil {
		panic(fmt.Sprintf("encode %d FIT messages: %v", len(messages), err))
	}
	return file.Bytes()
}

// CompressFile returns a file in the gzip format.
func CompressFile(file []byte) []byte {
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	// Writing to a bytes.Buffer cannot fail.
	_, _ = writer.Write(file)
	_ = writer.Close()
	return compressed.Bytes()
}
