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
	if err := executeOnServer(ctx, "CREATE DATABASE %s", GetURL()); err != nil {
		return nil, err
	}
	return db.Open(ctx, GetURL(), poolSize)
}

// CreateTemporary returns the address of a new database with a random name, which the caller must Drop.
func CreateTemporary(ctx context.Context) (string, error) {
	databaseURL, err := buildURL("spokeland_test_" + strings.ToLower(rand.Text()))
	if err != nil {
		return "", err
	}
	return databaseURL, executeOnServer(ctx, "CREATE DATABASE %s", databaseURL)
}

// Drop closes a database's connections and removes it, even if ctx is cancelled.
func Drop(ctx context.Context, databaseURL string) error {
	ctx = context.WithoutCancel(ctx)
	err := executeOnServer(ctx, "DROP DATABASE %s WITH (FORCE)", databaseURL)
	// FORCE needs a superuser while autovacuum is connected, which the plain statement stops by itself.
	if db.HasErrorCode(err, pgerrcode.InsufficientPrivilege) {
		return executeOnServer(ctx, "DROP DATABASE %s", databaseURL)
	}
	return err
}

// executeOnServer runs a statement about the database at databaseURL from outside that database.
func executeOnServer(ctx context.Context, statementFormat, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	maintenanceURL, err := buildURL("postgres")
	if err != nil {
		return err
	}
	server, err := db.Open(ctx, maintenanceURL, 1)
	if err != nil {
		return err
	}
	defer server.Close()

	statement := fmt.Sprintf(statementFormat, pgx.Identifier{config.Database}.Sanitize())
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
