-- +goose Up
CREATE TYPE source AS ENUM ('health', 'garmin', 'wahoo', 'strava', 'file');

CREATE TABLE rides (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- Neither user_id nor pack_id cascades: a ride has to leave the territory tables first.
  user_id bigint NOT NULL REFERENCES users,
  source source NOT NULL,
  external_id text NOT NULL,
  title text NOT NULL,
  device_name text NOT NULL,
  started_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL,
  distance_m integer NOT NULL,
  week_key text COLLATE "C" NOT NULL,
  week_ends_at timestamptz NOT NULL,
  pack_id bigint REFERENCES packs,
  is_hidden boolean NOT NULL,
  is_private_at_source boolean NOT NULL,
  is_late boolean NOT NULL,
  -- Neither late nor hidden. It stops following is_hidden when the week ends, which freezes past ownership.
  is_ownership_eligible boolean NOT NULL,
  -- The sum over the ride's visits.
  traversal_count integer NOT NULL,
  ring_count integer NOT NULL,
  ring_cell_count integer NOT NULL,
  -- What the ride won at the time of its import.
  new_cell_count integer NOT NULL DEFAULT 0,
  taken_cell_count integer NOT NULL DEFAULT 0,
  UNIQUE (user_id, source, external_id)
);
CREATE INDEX rides_by_start ON rides (user_id, started_at, id);
CREATE INDEX rides_by_import_order ON rides (user_id, id);
CREATE INDEX rides_by_week ON rides (user_id, week_key);
CREATE INDEX rides_by_pack ON rides (pack_id, week_key) WHERE pack_id IS NOT NULL;

-- What only a ride's own screens show. It is large, so it is kept apart from the rows that scoring reads and updates.
CREATE TABLE ride_tracks (
  ride_id bigint PRIMARY KEY REFERENCES rides ON DELETE CASCADE,
  preview_polylines text[] NOT NULL,
  polylines text[] NOT NULL,
  ring_areas_km2 double precision[] NOT NULL,
  -- These two say why a loop claimed nothing, or are 0.
  oversized_area_km2 double precision NOT NULL,
  closing_distance_m integer NOT NULL
);

CREATE TABLE cell_visits (
  ride_id bigint NOT NULL REFERENCES rides ON DELETE CASCADE,
  cell_id int4 NOT NULL,
  traversal_count integer NOT NULL,
  last_traversal_at timestamptz NOT NULL,
  via_ring boolean NOT NULL,
  PRIMARY KEY (ride_id, cell_id)
);

CREATE TABLE ride_tombstones (
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  source source NOT NULL,
  external_id text NOT NULL,
  started_at timestamptz NOT NULL,
  distance_m integer NOT NULL,
  PRIMARY KEY (user_id, source, external_id)
);

CREATE VIEW known_rides AS
SELECT user_id, source, external_id, started_at, distance_m, false AS is_deleted FROM rides
UNION ALL
SELECT user_id, source, external_id, started_at, distance_m, true FROM ride_tombstones;

CREATE TABLE skipped_activities (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  source source NOT NULL,
  external_id text NOT NULL,
  result text NOT NULL,
  title text NOT NULL,
  started_at timestamptz,
  skipped_at timestamptz NOT NULL,
  UNIQUE (user_id, source, external_id)
);
CREATE INDEX skipped_activities_by_time ON skipped_activities (user_id, skipped_at, id);
