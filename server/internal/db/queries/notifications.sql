-- name: RegisterInstallation :exec
-- An installation belongs to the account that signed in on it last.
WITH previous_accounts AS (DELETE FROM installations WHERE token = @token AND user_id <> @user_id)
INSERT INTO installations (user_id, token) VALUES (@user_id, @token)
ON CONFLICT (user_id) DO UPDATE SET token = excluded.token;

-- name: CreateUnsentCellLosses :execrows
INSERT INTO unsent_cell_losses (user_id, taker_id, cell_id, cell_count)
SELECT loss.user_id, @taker_id, loss.cell_id, loss.cell_count
FROM (
  SELECT unnest(@user_ids::bigint[]) AS user_id, unnest(@cell_ids::int4[]) AS cell_id, unnest(@cell_counts::int[]) AS cell_count
) AS loss
JOIN users ON users.id = loss.user_id AND users.is_cell_taken_notification_enabled;

-- name: LockUnsentCellLosses :many
-- Locks the users before any loss, in the order of an account deletion's cascade.
SELECT sqlc.embed(loss), taker.display_name AS taker_name, viewed.is_visible AS is_taker_visible
FROM unsent_cell_losses AS loss
JOIN users AS recipient ON recipient.id = loss.user_id
JOIN users AS taker ON taker.id = loss.taker_id
JOIN viewed_users AS viewed ON viewed.id = taker.id AND viewed.viewer_id = recipient.id
WHERE loss.taker_id = $1
ORDER BY loss.id
FOR KEY SHARE OF recipient, taker;

-- name: DeleteUnsentCellLoss :execrows
DELETE FROM unsent_cell_losses WHERE id = $1;

-- name: CreateNotification :exec
INSERT INTO notifications (user_id, taker_id, cell_id, cell_count, created_at) VALUES ($1, $2, $3, $4, $5);

-- name: ListNewestNotifications :many
SELECT sqlc.embed(notifications), taker.display_name AS taker_name, taker.is_visible AS is_taker_visible
FROM notifications JOIN viewed_users AS taker ON taker.id = notifications.taker_id AND taker.viewer_id = notifications.user_id
WHERE notifications.user_id = @user_id
ORDER BY notifications.id DESC
LIMIT @row_limit::int;

-- name: DeleteNotificationsThrough :exec
DELETE FROM notifications WHERE user_id = @user_id AND id <= @through_id;

-- name: PurgeNotifications :exec
DELETE FROM notifications WHERE created_at < @cutoff;
