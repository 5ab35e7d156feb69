package seed

import (
	"strings"

	"spokeland/internal/db"
)

// User is a demo account. Each rides the routes of one district, so territories are contiguous and overlap at the edges.
type User struct {
	DisplayName string
	Color       string
	Visibility  db.Visibility
	district    string
	// packName is empty for a user without a pack. The first user to name a pack owns it.
	packName string
}

// GetEmail returns the address with which the user signs in.
func (u User) GetEmail() string {
	return strings.ToLower(u.DisplayName) + "@demo.example"
}

// Users lists the demo accounts.
var Users = []User{
	{"Nightowl", "#22c55e", db.VisibilityPacks, "Kreuzberg", "Canal Crew"},
	{"Spreeradler", "#38bdf8", db.VisibilityPublic, "Friedrichshain", "Canal Crew"},
	{"Cobbles", "#d946ef", db.VisibilityPacks, "Tempelhof", "Canal Crew"},
	{"Lanterne", "#ef4444", db.VisibilityPublic, "Treptow", "Canal Crew"},
	{"Kettenblatt", "#818cf8", db.VisibilityPublic, "Reinickendorf", "Nordwind RC"},
	{"SlowSunday", "#2dd4bf", db.VisibilityPublic, "Pankow", "Nordwind RC"},
	{"GravelFox", "#f97316", db.VisibilityPublic, "Prenzlauer Berg", "Nordwind RC"},
	{"Tailwind", "#2563eb", db.VisibilityPublic, "Wedding", "Nordwind RC"},
	{"Domestique", "#a3e635", db.VisibilityPacks, "Weißensee", "Nordwind RC"},
	{"CafeStop", "#e11d74", db.VisibilityPublic, "Schöneberg", "Espresso Express"},
	{"Headwind", "#facc15", db.VisibilityPublic, "Mitte", "Espresso Express"},
	{"Bidon", "#7c3aed", db.VisibilityPublic, "Moabit", "Espresso Express"},
	{"Peloton", "#f9a8d4", db.VisibilityPublic, "Wilmersdorf", "Espresso Express"},
	{"Grunewalder", "#0d9488", db.VisibilityPublic, "Westend", "Havel Rollers"},
	{"BigRing", "#f59e0b", db.VisibilityPublic, "Charlottenburg", "Havel Rollers"},
	{"Musette", "#38bdf8", db.VisibilityPublic, "Steglitz", "Havel Rollers"},
	{"Cargonaut", "#b45309", db.VisibilityPublic, "Britz", "Feierabend Commuters"},
	{"Klingel", "#facc15", db.VisibilityPublic, "Mariendorf", "Feierabend Commuters"},
	{"Fixie", "#7c3aed", db.VisibilityPublic, "Lichtenberg", "Feierabend Commuters"},
	{"Breakaway", "#2dd4bf", db.VisibilityPublic, "Neukölln", ""},
	{"Randonneuse", "#ef4444", db.VisibilityPublic, "Weißensee", ""},
	{"Freewheel", "#a3e635", db.VisibilityPublic, "Britz", ""},
	{"Tandem", "#d946ef", db.VisibilityPacks, "Westend", ""},
	{"Slipstream", "#2563eb", db.VisibilityPrivate, "Mitte", ""},
	{"Incognito", "#0d9488", db.VisibilityPrivate, "Steglitz", ""},
}

var packColors = map[string]string{
	"Canal Crew":           "#818cf8",
	"Nordwind RC":          "#2dd4bf",
	"Espresso Express":     "#f97316",
	"Havel Rollers":        "#38bdf8",
	"Feierabend Commuters": "#e11d74",
}
