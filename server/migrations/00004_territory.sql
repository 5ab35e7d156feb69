-- +goose Up
-- Every table here is a function of rides and cell_visits. owner_id is a user or a pack, according to scope.
-- A row whose count reaches zero is deleted.
CREATE TYPE scope AS ENUM ('individual', 'pack');

-- A ride counts once for its user and once for its pack.
CREATE VIEW owner_rides AS
SELECT 'individual'::scope AS scope, user_id AS owner_id, id AS ride_id,
       week_key, is_hidden, is_ownership_eligible, distance_m, ring_count
FROM rides
UNION ALL
SELECT 'pack'::scope, pack_id, id, week_key, is_hidden, is_ownership_eligible, distance_m, ring_count
FROM rides WHERE pack_id IS NOT NULL;

-- Over the ownership-eligible rides. reached_at is the time of the last traversal on the road.
CREATE TABLE cell_totals (
  week_key text COLLATE "C" NOT NULL,
  scope scope NOT NULL,
  owner_id bigint NOT NULL,
  cell_id int4 NOT NULL,
  traversal_count integer NOT NULL,
  reached_at timestamptz NOT NULL,
  PRIMARY KEY (owner_id, scope, week_key, cell_id)
);
CREATE INDEX cell_totals_by_rank ON cell_totals (cell_id, week_key, scope, traversal_count DESC, reached_at, owner_id);

CREATE TABLE weekly_owners (
  week_key text COLLATE "C" NOT NULL,
  scope scope NOT NULL,
  cell_id int4 NOT NULL,
  owner_id bigint NOT NULL,
  PRIMARY KEY (week_key, scope, cell_id)
) WITH (fillfactor = 80);

CREATE TABLE weekly_standings (
  week_key text COLLATE "C" NOT NULL,
  scope scope NOT NULL,
  owner_id bigint NOT NULL,
  owned_cell_count integer NOT NULL,
  PRIMARY KEY (week_key, scope, owner_id)
) WITH (fillfactor = 80);

-- Over the rides that are not hidden. The counts let a ride be subtracted without reading the others.
CREATE TABLE explored_cells (
  scope scope NOT NULL,
  owner_id bigint NOT NULL,
  cell_id int4 NOT NULL,
  ride_count integer NOT NULL,
  crossing_ride_count integer NOT NULL,
  PRIMARY KEY (owner_id, scope, cell_id)
) WITH (fillfactor = 80);

CREATE TABLE owner_stats (
  scope scope NOT NULL,
  owner_id bigint NOT NULL,
  explored_cell_count integer NOT NULL,
  ride_count integer NOT NULL,
  distance_m bigint NOT NULL,
  ring_count integer NOT NULL,
  -- NULL for a pack. The foreign key keeps this copy equal to the user's, and the all-time leaderboard needs no join.
  home_city_id bigint,
  PRIMARY KEY (scope, owner_id),
  FOREIGN KEY (home_city_id, owner_id) REFERENCES users (home_city_id, id) ON UPDATE CASCADE
) WITH (fillfactor = 80);
CREATE INDEX owner_stats_by_home_city ON owner_stats (home_city_id, owner_id);
