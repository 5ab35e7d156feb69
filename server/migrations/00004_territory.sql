-- +goose Up
-- Every table here is a function of rides and cell_visits. owner_id is a user or a pack, according to scope.
CREATE TYPE scope AS ENUM ('individual', 'pack');

CREATE TABLE weekly_owners (
  week_key text COLLATE "C" NOT NULL,
  scope scope NOT NULL,
  cell_id int4 NOT NULL,
  owner_id bigint NOT NULL,
  PRIMARY KEY (week_key, scope, cell_id)
);
CREATE INDEX weekly_owners_by_owner ON weekly_owners (week_key, scope, owner_id);

CREATE TABLE owner_stats (
  scope scope NOT NULL,
  owner_id bigint NOT NULL,
  explored_cell_count integer NOT NULL,
  ride_count integer NOT NULL,
  distance_m bigint NOT NULL,
  ring_count integer NOT NULL,
  PRIMARY KEY (scope, owner_id)
);
