-- name: ListWeeklyUserScores :one
SELECT array_agg(owner_id)::int8[] AS owner_ids, array_agg(owned_cell_count)::int8[] AS cell_counts
FROM weekly_standings JOIN users ON users.id = owner_id
WHERE scope = 'individual' AND home_city_id = @city_id::bigint AND week_key = @week_key;

-- name: ListAllTimeUserScores :one
SELECT array_agg(owner_id)::int8[] AS owner_ids, array_agg(explored_cell_count)::int8[] AS cell_counts
FROM owner_stats WHERE home_city_id = @city_id::bigint;

-- name: ListWeeklyPackScores :one
SELECT array_agg(owner_id)::int8[] AS owner_ids, array_agg(owned_cell_count)::int8[] AS cell_counts
FROM weekly_standings
WHERE scope = 'pack' AND owner_id IN (SELECT pack_id FROM pack_members WHERE home_city_id = @city_id::bigint) AND week_key = @week_key;

-- name: ListAllTimePackScores :one
SELECT array_agg(owner_id)::int8[] AS owner_ids, array_agg(explored_cell_count)::int8[] AS cell_counts
FROM owner_stats
WHERE scope = 'pack' AND owner_id IN (SELECT pack_id FROM pack_members WHERE home_city_id = @city_id::bigint);

-- name: ListLeaderboardNames :many
SELECT id, display_name AS name, color FROM users WHERE @scope::scope = 'individual' AND id = ANY(@owner_ids::bigint[])
UNION ALL
SELECT id, name, color FROM packs WHERE @scope::scope = 'pack' AND id = ANY(@owner_ids::bigint[]);
