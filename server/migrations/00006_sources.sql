-- +goose Up
-- Kept apart from the links and without a user: a token outlives its link until it is revoked, and the row lock of a
-- refresh blocks nothing else.
CREATE TABLE source_tokens (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  ciphertext bytea NOT NULL
);

CREATE TABLE source_links (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  source source NOT NULL,
  -- Both are null for the health store.
  account_id text,
  token_id bigint UNIQUE REFERENCES source_tokens,
  is_revoked boolean NOT NULL DEFAULT false,
  -- Rides up to this ID were imported before the link existed, possibly from another account.
  last_earlier_ride_id bigint NOT NULL,
  -- The cursor: when the last complete listing began. Null until the first one after each consent.
  listed_at timestamptz,
  last_attempt_at timestamptz,
  last_sync_at timestamptz,
  retry_at timestamptz,
  imported_count integer NOT NULL DEFAULT 0,
  skipped_count integer NOT NULL DEFAULT 0,
  UNIQUE (user_id, source),
  UNIQUE (source, account_id)
);

CREATE TABLE source_authorizations (
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  source source NOT NULL,
  state text NOT NULL,
  code_verifier text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, source, state)
);

CREATE TABLE sync_requests (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  link_id bigint NOT NULL REFERENCES source_links ON DELETE CASCADE,
  -- The one activity to look up, or empty for a listing.
  external_id text NOT NULL,
  received_at timestamptz NOT NULL,
  -- It runs later, and the link does not show as syncing until then.
  is_deferred boolean NOT NULL,
  is_started boolean NOT NULL DEFAULT false
);
CREATE INDEX sync_requests_by_link ON sync_requests (link_id);
-- A request coalesces with one that is waiting. One that has started may already have missed the change.
CREATE UNIQUE INDEX sync_requests_waiting ON sync_requests (link_id, external_id) WHERE NOT is_started;

-- Activities that a source has listed or pushed, until they are imported.
CREATE TABLE pending_activities (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  link_id bigint NOT NULL REFERENCES source_links ON DELETE CASCADE,
  external_id text NOT NULL,
  received_at timestamptz NOT NULL,
  summary bytea NOT NULL,
  -- Its job has given up, and the next listing starts another.
  is_failed boolean NOT NULL DEFAULT false,
  UNIQUE (link_id, external_id)
);

CREATE TABLE source_quota_waits (
  source source PRIMARY KEY,
  ends_at timestamptz NOT NULL
);
