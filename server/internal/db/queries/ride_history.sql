-- name: ListRidesBefore :many
SELECT * FROM rides
WHERE user_id = @user_id AND (started_at, id) < (@started_at::timestamptz, @id::bigint)
ORDER BY started_at DESC, id DESC LIMIT @row_count::int;

-- name: ListRidePreviews :many
SELECT track.ride_id, track.preview_polylines,
  ARRAY(
    SELECT cell_id FROM cell_visits AS visit WHERE visit.ride_id = track.ride_id AND NOT via_ring ORDER BY cell_id
  )::int4[] AS crossed_cell_ids,
  ARRAY(
    SELECT cell_id FROM cell_visits AS visit WHERE visit.ride_id = track.ride_id AND via_ring ORDER BY cell_id
  )::int4[] AS ring_cell_ids
FROM ride_tracks AS track WHERE track.ride_id = ANY(@ride_ids::bigint[]);

-- name: FindRideTrack :one
SELECT polylines, ring_areas_km2, oversized_area_km2, closing_distance_m FROM ride_tracks WHERE ride_id = $1;

-- name: ListCellVisits :many
SELECT * FROM cell_visits WHERE ride_id = $1 ORDER BY cell_id;

-- name: SumUnseenRides :one
SELECT count(*)::int AS ride_count,
       coalesce(max(id), 0)::bigint AS last_ride_id,
       coalesce(sum(distance_m), 0)::float8 AS distance_m,
       coalesce(sum(new_cell_count) FILTER (WHERE NOT is_hidden), 0)::int AS new_cell_count,
       coalesce(sum(taken_cell_count) FILTER (WHERE NOT is_hidden), 0)::int AS taken_cell_count,
       coalesce(sum(ring_cell_count) FILTER (WHERE NOT is_hidden), 0)::int AS ring_cell_count,
       coalesce((
         SELECT explored_cell_count FROM owner_stats WHERE scope = 'individual' AND owner_id = @user_id
       ), 0)::int AS explored_cell_count
FROM rides WHERE user_id = @user_id AND id > @last_seen_ride_id;

-- name: ListUnseenRides :many
-- Without the CTE, the planner may walk all of the user's rides by start time to find the few unseen ones.
WITH unseen AS MATERIALIZED (
  SELECT id, started_at FROM rides WHERE rides.user_id = @user_id AND rides.id > @last_seen_ride_id AND rides.id <= @last_ride_id
)
SELECT rides.* FROM rides
WHERE rides.id IN (SELECT unseen.id FROM unseen ORDER BY unseen.started_at DESC, unseen.id DESC LIMIT @row_count::int)
ORDER BY rides.started_at DESC, rides.id DESC;

-- name: FindFirstRideWeek :one
SELECT week_key FROM rides WHERE user_id = $1 ORDER BY week_key LIMIT 1;

-- name: SumRidesByWeek :many
SELECT rides.week_key,
       (count(*) FILTER (WHERE NOT is_hidden))::int AS ride_count,
       coalesce(sum(distance_m) FILTER (WHERE NOT is_hidden), 0)::float8 AS distance_m,
       coalesce(sum(ring_count) FILTER (WHERE NOT is_hidden), 0)::int AS ring_count,
       coalesce((
         SELECT owned_cell_count FROM weekly_standings AS standing
         WHERE standing.week_key = rides.week_key AND standing.scope = 'individual' AND standing.owner_id = @user_id
       ), 0)::int AS owned_cell_count
FROM rides
WHERE rides.user_id = @user_id AND rides.week_key >= @first_week_key AND rides.week_key <= @last_week_key
GROUP BY rides.week_key;
