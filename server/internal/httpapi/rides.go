package httpapi

// GameServices are the services behind rides and cells.
type GameServices struct{}
