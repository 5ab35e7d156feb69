-- +goose Up
CREATE TYPE visibility AS ENUM ('public', 'packs', 'private');

CREATE TABLE users (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email text NOT NULL UNIQUE,
  -- display_name and color are empty until onboarding sets them.
  display_name text NOT NULL DEFAULT '',
  display_name_key text UNIQUE,
  color text NOT NULL DEFAULT '',
  home_city_id bigint,
  visibility visibility NOT NULL DEFAULT 'private',
  is_visibility_chosen boolean NOT NULL DEFAULT false,
  default_pack_id bigint,
  is_cell_taken_notification_enabled boolean NOT NULL DEFAULT true,
  is_sunday_reminder_enabled boolean NOT NULL DEFAULT false,
  -- The week in which the user last moved to a city where it had not begun. Earlier weeks stay ended there.
  earliest_open_week_key text COLLATE "C" NOT NULL DEFAULT '',
  last_recap_week_key text COLLATE "C" NOT NULL DEFAULT '',
  last_seen_ride_id bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX users_by_home_city ON users (home_city_id, id);

CREATE TABLE sessions (
  token_id text PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE sign_in_challenges (
  email_hash text PRIMARY KEY,
  -- Empty when no code is outstanding.
  code_hash text NOT NULL DEFAULT '',
  expires_at timestamptz NOT NULL,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz
);

-- Unlogged: every request writes here, and losing the counters in a crash is harmless.
CREATE UNLOGGED TABLE rate_limit_counters (
  subject text NOT NULL,
  name text NOT NULL,
  window_ends_at timestamptz NOT NULL,
  event_count integer NOT NULL,
  PRIMARY KEY (subject, name)
) WITH (fillfactor = 50);

CREATE TABLE idempotent_responses (
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  idempotency_key text NOT NULL,
  request_line text NOT NULL,
  status_code integer NOT NULL,
  body bytea,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, idempotency_key)
);
