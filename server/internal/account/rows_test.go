package account_test

import (
	"regexp"
	"slices"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"

	"spokeland/dev/fake"
	"spokeland/internal/apitest"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/user"
)

// sharedTablePattern matches the rows of the tables that also hold the server's own state.
var sharedTablePattern = regexp.MustCompile(`^(river_\w+|rate_limit_counters) `)

func queryStrings(t *testing.T, server *apitest.Server, query string) []string {
	t.Helper()
	// CollectRows returns the error of Query.
	rows, _ := server.Database.Pool.Query(t.Context(), query)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	apitest.RequireNoError(t, err)
	return values
}

// dumpRows returns each row of each table in the catalog as text, after the table's name.
func dumpRows(t *testing.T, server *apitest.Server) []string {
	var dump []string
	for _, table := range queryStrings(t, server, "SELECT tablename FROM pg_tables WHERE schemaname = current_schema()") {
		for _, row := range queryStrings(t, server, "SELECT stored::text FROM "+pgx.Identifier{table}.Sanitize()+" AS stored") {
			dump = append(dump, table+" "+row)
		}
	}
	return dump
}

func uploadArchive(t *testing.T, server *apitest.Server, client apitest.Client) {
	lateRide := apitest.BuildFITFile("ride.fit", apitest.StartTime.AddDate(0, -1, 0))
	client.UploadFiles(server.BuildZip("export.zip", lateRide)).RequireSuccess()
	apitest.WaitUntil(t, "the archive is imported", func() bool {
		return apitest.Decode[[]api.ArchiveImport](client.Get("/archive-imports"))[0].Status == api.ArchiveImportStatusCompleted
	})
}

func useSources(t *testing.T, server *apitest.Server, sources *fake.Sources, client apitest.Client) {
	account, err := user.Find(t.Context(), server.Database, client.ID)
	apitest.RequireNoError(t, err)
	_, err = sources.QueueRide(account, db.SourceStrava, fake.FixtureRing, server.Clock.Now())
	apitest.RequireNoError(t, err)
	client.LinkFakeSource(db.SourceStrava)
	client.StartAuthorization(db.SourceWahoo)
	client.UploadFiles(apitest.File{Name: "notes.txt", Content: []byte("not a ride")}).RequireSuccess()
	uploadArchive(t, server, client)
}

// exchangeCells leaves each of the two users a notification about the other, and the rival's rides as they were.
func exchangeCells(server *apitest.Server, client, rival apitest.Client) {
	client.AssignRide(uploadContestedRide(client, 2), client.CreatePack("Early Birds").ID)
	rival.DeleteRide(uploadContestedRide(rival, 3))
	client.DeleteRide(uploadContestedRide(client, 4))
	server.WaitUntilNotificationsSent()
}

// requireRowInEachUserTable fails when a new table refers to users and this test does not fill it yet.
func requireRowInEachUserTable(t *testing.T, server *apitest.Server, userID db.ID) {
	t.Helper()
	dump := dumpRows(t, server)
	// A job empties unsent_cell_losses at once.
	for _, table := range queryStrings(t, server, `SELECT conrelid::regclass::text FROM pg_constraint
		WHERE confrelid = 'users'::regclass AND conrelid <> 'unsent_cell_losses'::regclass`) {
		if !slices.ContainsFunc(dump, regexp.MustCompile("^"+table+" .*"+userID.String()).MatchString) {
			t.Fatalf("expected the setup to store a row about the user in table %s", table)
		}
	}
}

func TestNoTableKeepsARowAboutTheUser(t *testing.T) {
	t.Parallel()
	sources := fake.NewSources()
	server := apitest.NewServer(t, apitest.WithPlatforms(sources.ListPlatforms()...))
	rival := server.CreateUser("Ben")
	rivalPack := rival.CreatePack("Night Owls")
	uploadContestedRide(rival, 1)
	rival.DeleteRide(uploadContestedRide(rival, 3))
	rowsBeforeSignIn := dumpRows(t, server)

	server.UseDistinctiveUserIDs()
	ada := server.CreateUser("Ada")
	ada.WithHeader("Idempotency-Key", "register").Put("/me/installation", api.Installation{Token: "phone"}).RequireSuccess()
	ada.JoinPack(rivalPack)
	ada.AssignRide(ada.UploadRide(apitest.StartTime.Add(-9*time.Hour), apitest.BerlinCell.Offset(0, 1), apitest.BerlinCell.Offset(0, 3)), rivalPack.ID)
	exchangeCells(server, ada, rival)
	useSources(t, server, sources, ada)
	requireRowInEachUserTable(t, server, ada.ID)

	ada.DeleteAccount()

	apitest.WaitUntil(t, "the source token is revoked", func() bool { return server.CountRows("SELECT count(*) FROM source_tokens") == 0 })
	idOrEmailHashPattern := regexp.MustCompile(ada.ID.String() + "|[0-9a-f]{64}")
	for _, row := range dumpRows(t, server) {
		isServerState := sharedTablePattern.MatchString(row) && !idOrEmailHashPattern.MatchString(row)
		if !isServerState && !slices.Contains(rowsBeforeSignIn, row) {
			t.Errorf("a row remains: %s", row)
		}
	}
}
