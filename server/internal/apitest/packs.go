package apitest

import (
	"fmt"

	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
)

// BuildPackPath returns the path of a pack, followed by suffix.
func BuildPackPath(packID db.ID, suffix string) string {
	return fmt.Sprintf("/packs/%d%s", packID, suffix)
}

// CreatePack creates a pack and accepts its disclosure.
func (c Client) CreatePack(name string) api.Pack {
	c.server.t.Helper()
	pack := Decode[api.Pack](c.Post("/packs", api.NewPack{Name: name, Color: DefaultColor}))
	c.Put(BuildPackPath(pack.ID, "/disclosure"), nil).RequireSuccess()
	return pack
}

// JoinPack joins pack and accepts its disclosure.
func (c Client) JoinPack(pack api.Pack) {
	c.server.t.Helper()
	c.SendInvite(pack.InviteCode).RequireSuccess()
	c.Put(BuildPackPath(pack.ID, "/disclosure"), nil).RequireSuccess()
}

// SendInvite asks to join the pack behind an invite.
func (c Client) SendInvite(text string) Response {
	return c.Post("/packs/join", api.Invite{Code: text})
}

// RemoveMember asks to remove a member from a pack; with the client's own ID, to leave it.
func (c Client) RemoveMember(packID, userID db.ID) Response {
	return c.Delete(BuildPackPath(packID, "/members/"+userID.String()))
}

// ListPacks returns the user's packs.
func (c Client) ListPacks() []api.Pack {
	c.server.t.Helper()
	return Decode[[]api.Pack](c.Get("/packs"))
}
