-- name: NotifyChannel :exec
SELECT pg_notify(@channel::text, unnest(@payloads::text[]));

-- name: ListHomeCityIDs :many
-- Returns the home cities of the given users and of the members of the given packs.
SELECT home_city_id FROM pack_members WHERE pack_id = ANY(@pack_ids::bigint[])
UNION
SELECT home_city_id FROM users WHERE id = ANY(@user_ids::bigint[]) AND home_city_id IS NOT NULL;

-- name: ListLatestWeekCellIDs :many
SELECT cell_id
FROM cell_totals
WHERE owner_id = @user_id::bigint AND scope = 'individual'
  AND week_key = (SELECT max(week_key) FROM cell_totals WHERE owner_id = @user_id::bigint AND scope = 'individual');
