-- name: BlockRideWrites :exec
LOCK TABLE rides IN SHARE ROW EXCLUSIVE MODE;

-- name: BlockHomeCityChanges :exec
-- Such a change cascades to owner_stats, so one during the rebuild would deadlock with it.
SELECT FROM users ORDER BY id FOR KEY SHARE;

-- name: ClearTerritory :exec
-- Unlike TRUNCATE, this leaves the old rows readable until the transaction commits.
WITH totals AS (DELETE FROM cell_totals),
     owners AS (DELETE FROM weekly_owners),
     standings AS (DELETE FROM weekly_standings),
     explored AS (DELETE FROM explored_cells)
DELETE FROM owner_stats;

-- name: RebuildCellTotals :exec
INSERT INTO cell_totals (week_key, scope, owner_id, cell_id, traversal_count, reached_at)
SELECT ride.week_key, ride.scope, ride.owner_id, visit.cell_id, sum(visit.traversal_count), max(visit.last_traversal_at)
FROM owner_rides AS ride JOIN cell_visits AS visit USING (ride_id)
WHERE ride.is_ownership_eligible
GROUP BY ride.owner_id, ride.scope, ride.week_key, visit.cell_id
ORDER BY ride.owner_id, ride.scope, ride.week_key, visit.cell_id;

-- name: RebuildWeeklyOwners :exec
-- This order also keeps the rows of one map together on disk.
INSERT INTO weekly_owners (week_key, scope, cell_id, owner_id)
SELECT DISTINCT ON (week_key, scope, cell_id) week_key, scope, cell_id, owner_id
FROM cell_totals
ORDER BY week_key, scope, cell_id, traversal_count DESC, reached_at, owner_id;

-- name: RebuildWeeklyStandings :exec
INSERT INTO weekly_standings (week_key, scope, owner_id, owned_cell_count)
SELECT week_key, scope, owner_id, count(*) FROM weekly_owners GROUP BY week_key, scope, owner_id;

-- name: RebuildExploredCells :exec
INSERT INTO explored_cells (scope, owner_id, cell_id, ride_count, crossing_ride_count)
SELECT ride.scope, ride.owner_id, visit.cell_id, count(*), count(*) FILTER (WHERE NOT visit.via_ring)
FROM owner_rides AS ride JOIN cell_visits AS visit USING (ride_id)
WHERE NOT ride.is_hidden
GROUP BY ride.owner_id, ride.scope, visit.cell_id
ORDER BY ride.owner_id, ride.scope, visit.cell_id;

-- name: RebuildOwnerStats :exec
INSERT INTO owner_stats (scope, owner_id, explored_cell_count, ride_count, distance_m, ring_count, home_city_id)
SELECT ride.scope, ride.owner_id,
       (SELECT count(*) FROM explored_cells AS explored WHERE explored.scope = ride.scope AND explored.owner_id = ride.owner_id),
       count(*), sum(ride.distance_m), sum(ride.ring_count),
       (SELECT home_city_id FROM users WHERE ride.scope = 'individual' AND users.id = ride.owner_id)
FROM owner_rides AS ride
WHERE NOT ride.is_hidden
GROUP BY ride.scope, ride.owner_id;
