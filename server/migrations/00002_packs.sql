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
  user_id bigint NOT NULL,
  joined_at timestamptz NOT NULL,
  disclosure_accepted_at timestamptz,
  -- A pack competes in the home city of each member. The foreign key keeps this copy equal to the user's.
  home_city_id bigint NOT NULL,
  PRIMARY KEY (pack_id, user_id),
  FOREIGN KEY (home_city_id, user_id) REFERENCES users (home_city_id, id) ON UPDATE CASCADE ON DELETE CASCADE
);
CREATE INDEX pack_members_by_user ON pack_members (user_id, pack_id);
CREATE INDEX pack_members_by_home_city ON pack_members (home_city_id, pack_id);

-- Ending a membership clears that pack as the default.
ALTER TABLE users ADD FOREIGN KEY (default_pack_id, id) REFERENCES pack_members (pack_id, user_id)
  ON DELETE SET NULL (default_pack_id);

-- Each user from the side of each viewer. is_visible says whether the viewer may see the user's cells and identity.
CREATE VIEW viewed_users AS
SELECT viewer.id AS viewer_id, users.id, users.display_name, users.color,
  (users.visibility = 'public' OR users.id = viewer.id OR (users.visibility = 'packs' AND EXISTS (
    SELECT FROM pack_members AS own JOIN pack_members AS other USING (pack_id)
    WHERE own.user_id = viewer.id AND other.user_id = users.id
    -- This keeps the planner from hashing every pair of members of every pack.
    OFFSET 0
  )))::boolean AS is_visible
FROM users AS viewer, users;
