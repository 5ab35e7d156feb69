-- name: ListWeeklyUserScores :many
SELECT owner_id, owned_cell_count AS cell_count
FROM weekly_standings JOIN users ON users.id = owner_id
WHERE scope = 'individual' AND home_city_id = @city_id::bigint AND week_key = @week_key;

-- name: ListAllTimeUserScores :many
SELECT owner_id, explored_cell_count AS cell_count
FROM owner_stats JOIN users ON users.id = owner_id
WHERE scope = 'individual' AND home_city_id = @city_id::bigint;

-- name: ListWeeklyPackScores :many
SELECT owner_id, owned_cell_count AS cell_count
FROM weekly_standings
WHERE scope = 'pack' AND owner_id IN (SELECT pack_id FROM pack_cities WHERE city_id = @city_id::bigint) AND week_key = @week_key;

-- name: ListAllTimePackScores :many
SELECT owner_id, explored_cell_count AS cell_count
FROM owner_stats
WHERE scope = 'pack' AND owner_id IN (SELECT pack_id FROM pack_cities WHERE city_id = @city_id::bigint);

-- name: ListLeaderboardNames :many
SELECT id, display_name AS name, color FROM users WHERE @scope::scope = 'individual' AND id = ANY(@owner_ids::bigint[])
UNION ALL
SELECT id, name, color FROM packs WHERE @scope::scope = 'pack' AND id = ANY(@owner_ids::bigint[]);
