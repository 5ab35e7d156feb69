-- name: FindOrCreateUser :one
INSERT INTO users (email, created_at) VALUES ($1, $2)
ON CONFLICT (email) DO UPDATE SET email = excluded.email
RETURNING id;

-- name: FindUser :one
SELECT * FROM users WHERE id = $1;

-- name: LockUser :one
SELECT * FROM users WHERE id = $1 FOR NO KEY UPDATE;

-- name: UpdateUser :exec
UPDATE users
SET display_name = @display_name,
    display_name_key = @display_name_key,
    color = @color,
    home_city_id = @home_city_id,
    visibility = @visibility,
    is_visibility_chosen = @is_visibility_chosen,
    default_pack_id = @default_pack_id,
    is_cell_taken_notification_enabled = @is_cell_taken_notification_enabled,
    is_sunday_reminder_enabled = @is_sunday_reminder_enabled,
    earliest_open_week_key = @earliest_open_week_key,
    last_recap_week_key = @last_recap_week_key,
    last_seen_ride_id = @last_seen_ride_id
WHERE id = @id;

-- name: IsDisplayNameTaken :one
SELECT EXISTS (SELECT FROM users WHERE display_name_key = @display_name_key::text AND id <> @user_id);

-- name: FindUserStats :one
SELECT explored_cell_count, ride_count, distance_m, ring_count
FROM owner_stats WHERE scope = 'individual' AND owner_id = @user_id;
