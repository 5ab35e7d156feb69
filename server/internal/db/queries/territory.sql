-- name: AddExploredCells :one
-- Adds a ride to an owner's explored cells and statistics, and returns how many of its cells are new.
WITH upserted AS (
  INSERT INTO explored_cells AS explored (scope, owner_id, cell_id, ride_count, crossing_ride_count)
  SELECT @scope::scope, @owner_id::bigint, cell_id, 1, (NOT via_ring)::int FROM cell_visits WHERE ride_id = @ride_id
  ON CONFLICT (owner_id, scope, cell_id) DO UPDATE
  SET ride_count = explored.ride_count + 1,
      crossing_ride_count = explored.crossing_ride_count + excluded.crossing_ride_count
  RETURNING explored.ride_count
), new_cells AS (
  SELECT count(*)::int AS cell_count FROM upserted WHERE upserted.ride_count = 1
), upserted_stats AS (
  INSERT INTO owner_stats AS stats (scope, owner_id, explored_cell_count, ride_count, distance_m, ring_count, home_city_id)
  SELECT @scope::scope, @owner_id::bigint, new_cells.cell_count, 1, rides.distance_m, rides.ring_count,
         (SELECT users.home_city_id FROM users WHERE @scope::scope = 'individual' AND users.id = @owner_id::bigint)
  FROM rides, new_cells WHERE rides.id = @ride_id
  ON CONFLICT (scope, owner_id) DO UPDATE
  SET explored_cell_count = stats.explored_cell_count + excluded.explored_cell_count,
      ride_count = stats.ride_count + 1,
      distance_m = stats.distance_m + excluded.distance_m,
      ring_count = stats.ring_count + excluded.ring_count
)
SELECT cell_count FROM new_cells;

-- name: ClearExploredCells :execrows
-- Deletes the explored cells and statistics of an owner, but only if all of its counted rides are being removed.
WITH deleted_stats AS (
  DELETE FROM owner_stats AS stats
  WHERE stats.scope = @scope AND stats.owner_id = @owner_id AND stats.ride_count = @removed_ride_count
  RETURNING stats.owner_id
)
DELETE FROM explored_cells AS explored
WHERE explored.scope = @scope AND explored.owner_id = @owner_id AND EXISTS (SELECT FROM deleted_stats);

-- name: SubtractExploredCells :exec
-- Subtracts some, but not all, of an owner's rides from its explored cells and statistics.
--
-- This query and those below reach a stored row only by its whole key: through a subquery, ANY or ON CONFLICT. As joins
-- they would be planned for an average owner and for last week's statistics, and can then take quadratic time.
WITH remaining AS (
  SELECT removed.cell_id, stored.ride_count - removed.ride_count AS ride_count,
         stored.crossing_ride_count - removed.crossing_ride_count AS crossing_ride_count
  FROM (
    SELECT cell_id, count(*) AS ride_count, count(*) FILTER (WHERE NOT via_ring) AS crossing_ride_count
    FROM cell_visits WHERE ride_id = ANY(@ride_ids::bigint[]) GROUP BY cell_id
  ) AS removed,
  LATERAL (
    SELECT explored.ride_count, explored.crossing_ride_count FROM explored_cells AS explored
    WHERE explored.scope = @scope AND explored.owner_id = @owner_id AND explored.cell_id = removed.cell_id LIMIT 1
  ) AS stored
), deleted AS (
  DELETE FROM explored_cells AS explored
  WHERE explored.scope = @scope AND explored.owner_id = @owner_id
    AND explored.cell_id = ANY(ARRAY(SELECT remaining.cell_id FROM remaining WHERE remaining.ride_count = 0))
  RETURNING explored.cell_id
), updated AS (
  INSERT INTO explored_cells (scope, owner_id, cell_id, ride_count, crossing_ride_count)
  SELECT @scope, @owner_id, remaining.cell_id, remaining.ride_count, remaining.crossing_ride_count
  FROM remaining WHERE remaining.ride_count > 0
  ON CONFLICT (owner_id, scope, cell_id) DO UPDATE SET ride_count = excluded.ride_count, crossing_ride_count = excluded.crossing_ride_count
)
UPDATE owner_stats AS stats
SET explored_cell_count = stats.explored_cell_count - (SELECT count(*) FROM deleted),
    ride_count = stats.ride_count - cardinality(@ride_ids::bigint[]),
    distance_m = stats.distance_m - removed.distance_m,
    ring_count = stats.ring_count - removed.ring_count
FROM (
  SELECT sum(rides.distance_m) AS distance_m, sum(rides.ring_count) AS ring_count FROM rides WHERE id = ANY(@ride_ids::bigint[])
) AS removed
WHERE stats.scope = @scope AND stats.owner_id = @owner_id;

-- name: AddCellTotals :many
-- Adds rides of one week to an owner's totals, and returns their cells.
INSERT INTO cell_totals AS total (week_key, scope, owner_id, cell_id, traversal_count, reached_at)
SELECT @week_key, @scope, @owner_id, visit.cell_id, sum(visit.traversal_count), max(visit.last_traversal_at)
FROM cell_visits AS visit WHERE visit.ride_id = ANY(@ride_ids::bigint[]) GROUP BY visit.cell_id
ON CONFLICT (owner_id, scope, week_key, cell_id) DO UPDATE
SET traversal_count = total.traversal_count + excluded.traversal_count,
    reached_at = greatest(total.reached_at, excluded.reached_at)
RETURNING total.cell_id;

-- name: ClearCellTotals :many
-- Deletes an owner's totals of one week and returns their cells, but only if it has no eligible ride left in that week.
DELETE FROM cell_totals AS total
WHERE total.week_key = @week_key AND total.scope = @scope AND total.owner_id = @owner_id AND NOT EXISTS (
  SELECT FROM owner_rides AS ride
  WHERE ride.week_key = @week_key AND ride.scope = @scope AND ride.owner_id = @owner_id AND ride.is_ownership_eligible
)
RETURNING total.cell_id;

-- name: SubtractCellTotals :many
-- Subtracts rides of one week from an owner's totals, and returns their cells. Where one of them made the last
-- traversal, one pass over the owner's other rides of that week supplies the new reached_at.
WITH remaining AS (
  SELECT removed.cell_id::int4 AS cell_id, stored.traversal_count - removed.traversal_count AS traversal_count,
         nullif(stored.reached_at, removed.last_traversal_at) AS reached_at
  FROM (
    SELECT cell_id, sum(traversal_count) AS traversal_count, max(last_traversal_at) AS last_traversal_at
    FROM cell_visits WHERE ride_id = ANY(@ride_ids::bigint[]) GROUP BY cell_id
  ) AS removed,
  LATERAL (
    SELECT total.traversal_count, total.reached_at FROM cell_totals AS total
    WHERE total.week_key = @week_key AND total.scope = @scope AND total.owner_id = @owner_id AND total.cell_id = removed.cell_id LIMIT 1
  ) AS stored
), other_rides AS MATERIALIZED (
  SELECT ride.ride_id FROM owner_rides AS ride
  WHERE ride.week_key = @week_key AND ride.scope = @scope AND ride.owner_id = @owner_id AND ride.is_ownership_eligible
), deleted AS (
  DELETE FROM cell_totals AS total
  WHERE total.week_key = @week_key AND total.scope = @scope AND total.owner_id = @owner_id
    AND total.cell_id = ANY(ARRAY(SELECT remaining.cell_id FROM remaining WHERE remaining.traversal_count = 0))
), updated AS (
  INSERT INTO cell_totals (week_key, scope, owner_id, cell_id, traversal_count, reached_at)
  SELECT @week_key, @scope, @owner_id, merged.cell_id, sum(merged.traversal_count), max(merged.reached_at)
  FROM (
    SELECT remaining.cell_id, remaining.traversal_count, remaining.reached_at FROM remaining
    UNION ALL
    SELECT visit.cell_id, 0, visit.last_traversal_at FROM cell_visits AS visit
    WHERE visit.ride_id = ANY(ARRAY(SELECT other_rides.ride_id FROM other_rides))
      AND EXISTS (SELECT FROM remaining WHERE remaining.traversal_count > 0 AND remaining.reached_at IS NULL)
  ) AS merged
  GROUP BY merged.cell_id HAVING sum(merged.traversal_count) > 0
  ON CONFLICT (owner_id, scope, week_key, cell_id) DO UPDATE SET traversal_count = excluded.traversal_count, reached_at = excluded.reached_at
)
SELECT cell_id FROM remaining;

-- name: UpdateWeeklyOwners :many
-- Reads the owners of distinct cells from the totals, updates the standings, and returns the cells that changed owner.
-- An owner ID of 0 stands for nobody.
WITH compared AS MATERIALIZED (
  SELECT touched.cell_id::int4 AS cell_id,
    stored.row_address, coalesce(stored.owner_id, 0)::bigint AS former_owner_id,
    coalesce((
      SELECT total.owner_id FROM cell_totals AS total
      WHERE total.week_key = @week_key AND total.scope = @scope AND total.cell_id = touched.cell_id
      ORDER BY total.traversal_count DESC, total.reached_at, total.owner_id LIMIT 1
    ), 0)::bigint AS new_owner_id
  FROM (SELECT unnest(@cell_ids::int4[]) AS cell_id) AS touched
  LEFT JOIN LATERAL (
    SELECT owner.ctid::tid AS row_address, owner.owner_id FROM weekly_owners AS owner
    WHERE owner.week_key = @week_key AND owner.scope = @scope AND owner.cell_id = touched.cell_id LIMIT 1
  ) AS stored ON true
), transfers AS (
  SELECT * FROM compared WHERE former_owner_id <> new_owner_id
), deleted_owners AS (
  -- The address spares a second index lookup. It stays valid because the caller holds the ownership lock.
  DELETE FROM weekly_owners WHERE ctid = ANY(ARRAY(SELECT transfers.row_address FROM transfers WHERE transfers.new_owner_id = 0))
), upserted_owners AS (
  INSERT INTO weekly_owners (week_key, scope, cell_id, owner_id)
  SELECT @week_key, @scope, transfers.cell_id, transfers.new_owner_id FROM transfers WHERE transfers.new_owner_id <> 0
  ON CONFLICT (week_key, scope, cell_id) DO UPDATE SET owner_id = excluded.owner_id
), counted AS MATERIALIZED (
  SELECT gains.owner_id, sum(gains.cell_count) + coalesce((
    SELECT standing.owned_cell_count FROM weekly_standings AS standing
    WHERE standing.week_key = @week_key AND standing.scope = @scope AND standing.owner_id = gains.owner_id
  ), 0) AS cell_count
  FROM (SELECT new_owner_id AS owner_id, 1 AS cell_count FROM transfers UNION ALL SELECT former_owner_id, -1 FROM transfers) AS gains
  WHERE gains.owner_id <> 0 GROUP BY gains.owner_id
), deleted_standings AS (
  DELETE FROM weekly_standings AS standing
  WHERE standing.week_key = @week_key AND standing.scope = @scope
    AND standing.owner_id = ANY(ARRAY(SELECT counted.owner_id FROM counted WHERE counted.cell_count = 0))
), upserted_standings AS (
  INSERT INTO weekly_standings (week_key, scope, owner_id, owned_cell_count)
  SELECT @week_key, @scope, counted.owner_id, counted.cell_count FROM counted WHERE counted.cell_count > 0
  ON CONFLICT (week_key, scope, owner_id) DO UPDATE SET owned_cell_count = excluded.owned_cell_count
)
SELECT cell_id, former_owner_id, new_owner_id FROM transfers ORDER BY cell_id;
