-- +goose Up
CREATE TYPE source AS ENUM ('health', 'garmin', 'wahoo', 'strava', 'file');

CREATE TABLE rides (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  source source NOT NULL,
  external_id text NOT NULL,
  started_at timestamptz NOT NULL,
  distance_m integer NOT NULL,
  week_key text COLLATE "C" NOT NULL,
  week_ends_at timestamptz NOT NULL,
  pack_id bigint REFERENCES packs,
  is_hidden boolean NOT NULL,
  is_ownership_eligible boolean NOT NULL,
  -- The sum over the ride's visits.
  traversal_count integer NOT NULL
);
CREATE INDEX rides_by_pack ON rides (pack_id, week_key) WHERE pack_id IS NOT NULL;
