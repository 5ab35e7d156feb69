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
