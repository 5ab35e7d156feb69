package db

import (
	"errors"
	"fmt"
	"strconv"

	"github.com/jackc/pgx/v5/pgtype"
)

// ID identifies a row. JSON carries it as a decimal string, because JavaScript numbers have only 53 bits.
type ID int64

// ParseID parses the decimal form of an ID.
func ParseID(text string) (ID, error) {
	value, err := strconv.ParseInt(text, 10, 64)
	if err != nil {
		return 0, fmt.Errorf("parse ID %q: expected a decimal integer", text)
	}
	return ID(value), nil
}

func (id ID) String() string {
	return strconv.FormatInt(int64(id), 10)
}

// ScanInt64 implements pgtype.Int64Scanner. Without it, pgx converts each ID by reflection.
func (id *ID) ScanInt64(value pgtype.Int8) error {
	if !value.Valid {
		return errors.New("scan ID: the value is NULL")
	}
	*id = ID(value.Int64)
	return nil
}

// MarshalText implements encoding.TextMarshaler.
func (id ID) MarshalText() ([]byte, error) {
	return []byte(id.String()), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (id *ID) UnmarshalText(text []byte) (err error) {
	*id, err = ParseID(string(text))
	return err
}
