package app

// SourceOptions holds the source adapters.
type SourceOptions struct{}

func (a *App) addSourceServices() error { return nil }
