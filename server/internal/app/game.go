package app

func (a *App) addGameServices() error { return nil }
