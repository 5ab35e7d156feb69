package app

// SocialOptions holds the push sender.
type SocialOptions struct{}

func (a *App) addEventServices() error { return nil }

func (a *App) addSocialServices() error { return nil }
