// Package localdb creates and drops databases on the developer's PostgreSQL server.
package localdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"

	"spokeland/internal/db"
)

// GetURL returns DATABASE_URL, or the address of spokeland_dev on the local server if it is unset.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///spokeland_dev")
}

// OpenOrCreate connects to the database of GetURL, creating it if it is missing.
func OpenOrCreate(ctx context.Context, poolSize int32) (*db.Database, error) {
	database, err := db.Open(ctx, GetURL(), poolSize)
	if !db.HasErrorCode(err, pgerrcode.InvalidCatalogName) {
		return database, err
	}
	config, err := pgx.ParseConfig(GetURL())
	if err != nil {
		return nil, err
	}
	if err := executeOnServer(ctx, "CREATE DATABASE %s", config.Database); err != nil {
		return nil, err
	}
	return db.Open(ctx, GetURL(), poolSize)
}

// Temporary is an empty database with a random name on the server of GetURL.
type Temporary struct {
	URL  string
	name string
}

// CreateTemporary creates a Temporary, which the caller must Drop.
func CreateTemporary(ctx context.Context) (Temporary, error) {
	name := "spokeland_test_" + strings.ToLower(rand.Text())
	databaseURL, err := buildURL(name)
	if err != nil {
		return Temporary{}, err
	}
	return Temporary{URL: databaseURL, name: name}, executeOnServer(ctx, "CREATE DATABASE %s", name)
}

// Drop closes the database's connections and removes it, even if ctx is cancelled.
func (t Temporary) Drop(ctx context.Context) error {
	return executeOnServer(context.WithoutCancel(ctx), "DROP DATABASE %s WITH (FORCE)", t.name)
}

func executeOnServer(ctx context.Context, statementFormat, databaseName string) error {
	maintenanceURL, err := buildURL("postgres")
	if err != nil {
		return err
	}
	server, err := db.Open(ctx, maintenanceURL, 1)
	if err != nil {
		return err
	}
	defer server.Close()

	statement := fmt.Sprintf(statementFormat, pgx.Identifier{databaseName}.Sanitize())
	if _, err := server.Pool.Exec(ctx, statement); err != nil {
		return fmt.Errorf("%s: %w\nThe role in DATABASE_URL needs the CREATEDB privilege", statement, err)
	}
	return nil
}

func buildURL(databaseName string) (string, error) {
	address, err := url.Parse(GetURL())
	if err != nil || address.Scheme == "" {
		return "", errors.New("parse DATABASE_URL: expected the form postgres://user:password@localhost:5432/spokeland_dev")
	}
	address.Path = "/" + databaseName
	return address.String(), nil
}
