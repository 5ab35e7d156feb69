-- +goose Up
CREATE TABLE packs (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL,
  color text NOT NULL,
  owner_id bigint NOT NULL REFERENCES users,
  invite_code text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);
CREATE INDEX packs_by_owner ON packs (owner_id);

CREATE TABLE pack_members (
  pack_id bigint NOT NULL REFERENCES packs ON DELETE CASCADE,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  joined_at timestamptz NOT NULL,
  disclosure_accepted_at timestamptz,
  PRIMARY KEY (pack_id, user_id)
);
CREATE INDEX pack_members_by_user ON pack_members (user_id);

-- Ending a membership clears that pack as the default.
ALTER TABLE users ADD FOREIGN KEY (default_pack_id, id) REFERENCES pack_members (pack_id, user_id)
  ON DELETE SET NULL (default_pack_id);

-- A pack competes in the home city of each member. A pair occurs once for each such member.
CREATE VIEW pack_cities AS
SELECT pack_id, home_city_id AS city_id FROM pack_members JOIN users ON users.id = pack_members.user_id;

-- Reports whether a viewer may see the cells and identity of a user who has the given visibility.
CREATE FUNCTION can_see_user(viewer_id bigint, user_id bigint, visibility visibility) RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE
RETURN visibility = 'public' OR user_id = viewer_id OR (visibility = 'packs' AND EXISTS (
  SELECT FROM pack_members AS viewer JOIN pack_members AS other USING (pack_id)
  WHERE viewer.user_id = can_see_user.viewer_id AND other.user_id = can_see_user.user_id
));
