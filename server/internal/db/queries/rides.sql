-- name: FindRideCopies :one
-- Looks for an activity among a user's rides and, unless it comes from a file, their deleted rides.
SELECT
  EXISTS (
    SELECT FROM known_rides AS known
    WHERE known.user_id = @user_id AND (NOT known.is_deleted OR @source::source <> 'file')
      AND known.source = @source::source AND known.external_id = @external_id
  ) AS has_same_id,
  EXISTS (
    SELECT FROM known_rides AS known
    WHERE known.user_id = @user_id AND (NOT known.is_deleted OR @source::source <> 'file')
      AND known.started_at >= sqlc.arg(started_at)::timestamptz - interval '2 minutes'
      AND known.started_at <= sqlc.arg(started_at)::timestamptz + interval '2 minutes'
      AND abs(known.distance_m - @distance_m::int) <= 0.05 * greatest(known.distance_m, @distance_m::int)
  ) AS has_same_start_and_distance;

-- name: CreateRide :one
INSERT INTO rides (
  user_id, source, external_id, title, device_name, started_at, ended_at, distance_m, week_key, week_ends_at, pack_id,
  is_hidden, is_private_at_source, is_late, is_ownership_eligible, traversal_count, ring_count, ring_cell_count
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18)
RETURNING *;

-- name: CreateRideTrack :exec
INSERT INTO ride_tracks (ride_id, preview_polylines, polylines, ring_areas_km2, oversized_area_km2, closing_distance_m)
VALUES ($1, $2, $3, $4, $5, $6);

-- name: CreateCellVisits :exec
INSERT INTO cell_visits (ride_id, cell_id, traversal_count, last_traversal_at, via_ring)
SELECT @ride_id::bigint, unnest(@cell_ids::int4[]), unnest(@traversal_counts::int[]),
       unnest(@last_traversal_times::timestamptz[]), unnest(@via_ring_flags::boolean[]);

-- name: UpdateRideGains :exec
UPDATE rides SET new_cell_count = $2, taken_cell_count = $3 WHERE id = $1;

-- name: FindUserRide :one
SELECT * FROM rides WHERE user_id = $1 AND id = $2;

-- name: ListRidesByID :many
SELECT * FROM rides WHERE id = ANY(@ids::bigint[]);

-- name: ListUserRideIDs :many
SELECT id FROM rides WHERE user_id = $1;

-- name: ListSourceRideIDs :many
SELECT id FROM rides WHERE user_id = $1 AND source = $2;

-- name: ListRideIDsByExternalID :many
SELECT id FROM rides WHERE user_id = $1 AND source = $2 AND external_id = $3;

-- name: ListMemberRideIDs :many
SELECT id FROM rides WHERE user_id = @user_id AND pack_id = @pack_id::bigint AND week_ends_at > @now;

-- name: ListPackRideIDs :many
SELECT id FROM rides WHERE pack_id = @pack_id::bigint;

-- name: LockPacksOfRides :exec
SELECT FROM packs
WHERE packs.id = ANY(@other_pack_ids::bigint[] || ARRAY(SELECT DISTINCT pack_id FROM rides WHERE rides.id = ANY(@ride_ids::bigint[])))
ORDER BY packs.id FOR NO KEY UPDATE;

-- name: UpdateRideStates :exec
-- A pack ID of 0 stands for none.
UPDATE rides
SET pack_id = nullif(state.pack_id, 0),
    is_hidden = state.is_hidden,
    is_private_at_source = state.is_private_at_source,
    is_ownership_eligible = state.is_ownership_eligible
FROM (
  SELECT unnest(@ids::bigint[]) AS id, unnest(@pack_ids::bigint[]) AS pack_id, unnest(@hidden_flags::boolean[]) AS is_hidden,
         unnest(@private_flags::boolean[]) AS is_private_at_source, unnest(@eligible_flags::boolean[]) AS is_ownership_eligible
) AS state
WHERE rides.id = state.id;

-- name: DeleteRides :exec
DELETE FROM rides WHERE id = ANY(@ids::bigint[]);

-- name: CreateRideTombstones :exec
INSERT INTO ride_tombstones (user_id, source, external_id, started_at, distance_m)
SELECT user_id, source, external_id, started_at, distance_m FROM rides WHERE id = ANY(@ride_ids::bigint[])
ON CONFLICT DO NOTHING;
