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
  INSERT INTO owner_stats AS stats (scope, owner_id, explored_cell_count, ride_count, distance_m, ring_count)
  SELECT @scope::scope, @owner_id::bigint, new_cells.cell_count, 1, rides.distance_m, rides.ring_count
  FROM rides, new_cells WHERE rides.id = @ride_id
  ON CONFLICT (scope, owner_id) DO UPDATE
  SET explored_cell_count = stats.explored_cell_count + excluded.explored_cell_count,
      ride_count = stats.ride_count + 1,
      distance_m = stats.distance_m + excluded.distance_m,
      ring_count = stats.ring_count + excluded.ring_count
)
SELECT cell_count FROM new_cells;

-- name: SubtractExploredCells :exec
-- Subtracts rides from an owner's explored cells and statistics.
WITH visited AS (
  SELECT cell_id, count(*) AS ride_count, count(*) FILTER (WHERE NOT via_ring) AS crossing_ride_count
  FROM cell_visits WHERE ride_id = ANY(@ride_ids::bigint[]) GROUP BY cell_id
), deleted AS (
  DELETE FROM explored_cells AS explored USING visited
  WHERE explored.scope = @scope AND explored.owner_id = @owner_id AND explored.cell_id = visited.cell_id
    AND explored.ride_count = visited.ride_count
  RETURNING explored.cell_id
), updated AS (
  UPDATE explored_cells AS explored
  SET ride_count = explored.ride_count - visited.ride_count,
      crossing_ride_count = explored.crossing_ride_count - visited.crossing_ride_count
  FROM visited
  WHERE explored.scope = @scope AND explored.owner_id = @owner_id AND explored.cell_id = visited.cell_id
    AND explored.ride_count > visited.ride_count
), deleted_stats AS (
  DELETE FROM owner_stats AS stats
  WHERE stats.scope = @scope AND stats.owner_id = @owner_id AND stats.ride_count = cardinality(@ride_ids::bigint[])
)
UPDATE owner_stats AS stats
SET explored_cell_count = stats.explored_cell_count - (SELECT count(*) FROM deleted),
    ride_count = stats.ride_count - cardinality(@ride_ids::bigint[]),
    distance_m = stats.distance_m - removed.distance_m,
    ring_count = stats.ring_count - removed.ring_count
FROM (
  SELECT sum(rides.distance_m) AS distance_m, sum(rides.ring_count) AS ring_count FROM rides WHERE id = ANY(@ride_ids::bigint[])
) AS removed
WHERE stats.scope = @scope AND stats.owner_id = @owner_id AND stats.ride_count > cardinality(@ride_ids::bigint[]);

-- name: AddCellTotals :many
INSERT INTO cell_totals AS total (week_key, scope, owner_id, cell_id, traversal_count, reached_at)
SELECT rides.week_key, @scope::scope, @owner_id::bigint, visit.cell_id, visit.traversal_count, visit.last_traversal_at
FROM rides JOIN cell_visits AS visit ON visit.ride_id = rides.id
WHERE rides.id = @ride_id
ON CONFLICT (owner_id, scope, week_key, cell_id) DO UPDATE
SET traversal_count = total.traversal_count + excluded.traversal_count,
    reached_at = greatest(total.reached_at, excluded.reached_at)
RETURNING total.week_key, total.cell_id;

-- name: DeleteCellTotals :many
-- Deletes an owner's totals in the given weeks, in the cells of the given rides.
DELETE FROM cell_totals AS total
WHERE total.scope = @scope AND total.owner_id = @owner_id AND total.week_key = ANY(@week_keys::text[])
  AND total.cell_id IN (SELECT removed.cell_id FROM cell_visits AS removed WHERE removed.ride_id = ANY(@ride_ids::bigint[]))
RETURNING total.week_key, total.cell_id;

-- name: RecomputeCellTotals :exec
-- Restores what DeleteCellTotals deleted, from the rides that are still eligible.
INSERT INTO cell_totals (week_key, scope, owner_id, cell_id, traversal_count, reached_at)
SELECT ride.week_key, ride.scope, ride.owner_id, visit.cell_id, sum(visit.traversal_count), max(visit.last_traversal_at)
FROM owner_rides AS ride JOIN cell_visits AS visit USING (ride_id)
WHERE ride.scope = @scope AND ride.owner_id = @owner_id AND ride.week_key = ANY(@week_keys::text[]) AND ride.is_ownership_eligible
  AND visit.cell_id IN (SELECT removed.cell_id FROM cell_visits AS removed WHERE removed.ride_id = ANY(@ride_ids::bigint[]))
GROUP BY ride.week_key, ride.scope, ride.owner_id, visit.cell_id;

-- name: UpdateWeeklyOwners :many
-- Reads the owner of each pair of week and cell from the totals, and returns the cells that changed hands.
-- An owner ID of 0 stands for nobody.
WITH touched AS (
  SELECT DISTINCT unnest(@week_keys::text[]) AS week_key, unnest(@cell_ids::int4[]) AS cell_id
), compared AS MATERIALIZED (
  SELECT touched.week_key, touched.cell_id,
    coalesce((
      SELECT owner.owner_id FROM weekly_owners AS owner
      WHERE owner.week_key = touched.week_key AND owner.scope = @scope AND owner.cell_id = touched.cell_id
    ), 0)::bigint AS former_owner_id,
    coalesce((
      SELECT total.owner_id FROM cell_totals AS total
      WHERE total.week_key = touched.week_key AND total.scope = @scope AND total.cell_id = touched.cell_id
      ORDER BY total.traversal_count DESC, total.reached_at, total.owner_id LIMIT 1
    ), 0)::bigint AS new_owner_id
  FROM touched
), transfers AS (
  SELECT * FROM compared WHERE former_owner_id <> new_owner_id
), deleted_owners AS (
  DELETE FROM weekly_owners AS owner USING transfers
  WHERE owner.week_key = transfers.week_key AND owner.scope = @scope AND owner.cell_id = transfers.cell_id
    AND transfers.new_owner_id = 0
), upserted_owners AS (
  INSERT INTO weekly_owners (week_key, scope, cell_id, owner_id)
  SELECT transfers.week_key, @scope, transfers.cell_id, transfers.new_owner_id FROM transfers WHERE transfers.new_owner_id <> 0
  ON CONFLICT (week_key, scope, cell_id) DO UPDATE SET owner_id = excluded.owner_id
), gains AS (
  SELECT sides.week_key, sides.owner_id, sum(sides.cell_count) AS cell_count
  FROM (
    SELECT week_key, new_owner_id AS owner_id, 1 AS cell_count FROM transfers
    UNION ALL
    SELECT week_key, former_owner_id, -1 FROM transfers
  ) AS sides
  WHERE sides.owner_id <> 0 GROUP BY sides.week_key, sides.owner_id
), deleted_standings AS (
  DELETE FROM weekly_standings AS standing USING gains
  WHERE standing.week_key = gains.week_key AND standing.scope = @scope AND standing.owner_id = gains.owner_id
    AND standing.owned_cell_count + gains.cell_count = 0
  RETURNING standing.week_key, standing.owner_id
), upserted_standings AS (
  INSERT INTO weekly_standings AS standing (week_key, scope, owner_id, owned_cell_count)
  SELECT gains.week_key, @scope, gains.owner_id, gains.cell_count FROM gains
  WHERE (gains.week_key, gains.owner_id) NOT IN (SELECT * FROM deleted_standings)
  ON CONFLICT (week_key, scope, owner_id) DO UPDATE SET owned_cell_count = standing.owned_cell_count + excluded.owned_cell_count
)
SELECT cell_id::int4, former_owner_id, new_owner_id FROM transfers ORDER BY cell_id;
