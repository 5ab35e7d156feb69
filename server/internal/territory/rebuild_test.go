package territory_test

import (
	"slices"
	"testing"

	"spokeland/internal/apitest"
	"spokeland/internal/territory"
)

var derivedTables = []string{"cell_totals", "weekly_owners", "weekly_standings", "explored_cells", "owner_stats"}

// readTerritory returns the sorted rows of each derived table.
func readTerritory(t *testing.T, server *apitest.Server) map[string][]string {
	t.Helper()
	rowsByTable := map[string][]string{}
	for _, table := range derivedTables {
		rowsByTable[table] = readRows(t, server, table)
	}
	return rowsByTable
}

func readRows(t *testing.T, server *apitest.Server, table string) []string {
	t.Helper()
	var rows []string
	apitest.RequireNoError(t, server.Database.Pool.QueryRow(t.Context(), "SELECT array_agg(stored::text) FROM "+table+" AS stored").Scan(&rows))
	slices.Sort(rows)
	return rows
}

func assertEqualsRebuild(t *testing.T, server *apitest.Server) {
	t.Helper()
	actual := readTerritory(t, server)
	apitest.RequireNoError(t, territory.Rebuild(t.Context(), server.Database))
	apitest.AssertEqual(t, readTerritory(t, server), actual)
}

func TestRebuildRepairsCorruptTables(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUser("Anna").UploadRide(apitest.MondayMorning, apitest.TwoCells...)
	expected := readTerritory(t, server)
	for _, table := range derivedTables {
		server.ExecuteSQL("UPDATE " + table + " SET scope = 'pack'")
	}

	apitest.RequireNoError(t, territory.Rebuild(t.Context(), server.Database))

	apitest.AssertEqual(t, expected, readTerritory(t, server))
}
