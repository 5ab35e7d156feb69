-- name: FindIdempotentResponse :one
SELECT request_line, status_code, body FROM idempotent_responses WHERE user_id = $1 AND idempotency_key = $2;

-- name: CreateIdempotentResponse :exec
-- Stores nothing if the request deleted the user.
INSERT INTO idempotent_responses (user_id, idempotency_key, request_line, status_code, body, created_at)
SELECT users.id, @idempotency_key, @request_line, @status_code, @body, @created_at FROM users WHERE users.id = @user_id;

-- name: PurgeIdempotentResponses :exec
DELETE FROM idempotent_responses WHERE created_at < @cutoff;
