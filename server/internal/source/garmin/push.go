package garmin

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"

	"spokeland/internal/source"
	"spokeland/internal/source/apiclient"
)

// maxPushBytes holds about 150 hours of samples recorded every second, so a backfill fits in one push.
const maxPushBytes = 256 << 20

// pushReader decodes a push, which maps summary types to arrays of records, one record at a time.
type pushReader struct {
	decoder *json.Decoder
	handle  func(source.Event) error
	// recordErr is the last record that had the wrong shape. It fails the push only after the others are stored.
	recordErr error
}

func readEvents(request *http.Request, handle func(source.Event) error) (any, error) {
	reader := pushReader{decoder: json.NewDecoder(request.Body), handle: handle}
	if err := reader.readSequence('{', reader.readMember); err != nil {
		return nil, err
	}
	return nil, reader.recordErr
}

// readSequence calls readItem for each member of an object or element of an array.
func (r *pushReader) readSequence(opening json.Delim, readItem func() error) error {
	if token, err := r.decoder.Token(); token != opening {
		return apiclient.NewBodyError(errors.Join(fmt.Errorf("expected %s", opening), err))
	}
	for r.decoder.More() {
		if err := readItem(); err != nil {
			return err
		}
	}
	if _, err := r.decoder.Token(); err != nil {
		return apiclient.NewBodyError(err)
	}
	return nil
}

func (r *pushReader) readMember() error {
	summaryType, err := r.decoder.Token()
	if err != nil {
		return apiclient.NewBodyError(err)
	}
	return r.readSequence('[', func() error { return r.readRecord(summaryType) })
}

func (r *pushReader) readRecord(summaryType json.Token) error {
	var pushed record
	err := r.decoder.Decode(&pushed)
	if _, isWrongShape := errors.AsType[*json.UnmarshalTypeError](err); isWrongShape {
		r.recordErr = apiclient.NewBodyError(err)
		return nil
	}
	switch {
	case err != nil:
		return apiclient.NewBodyError(err)
	case summaryType == "deregistrations", summaryType == "userPermissionsChange":
		// Either can arrive after a reconnect, so the API says what applies now.
		return r.handle(source.Event{AccountID: pushed.UserID})
	case summaryType != "activityDetails":
		return nil
	case pushed.Summary == nil || pushed.getExternalID() == "":
		r.recordErr = apiclient.NewBodyError(errors.New("an activityDetails record has no summary or ID; expected push delivery, not ping"))
		return nil
	default:
		return r.handle(source.Event{AccountID: pushed.UserID, Activity: new(pushed.convertToActivity())})
	}
}
