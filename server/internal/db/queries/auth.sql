-- name: LockSignInChallenge :one
-- Creates the row if needed; the update that changes nothing locks an existing one.
INSERT INTO sign_in_challenges (email_hash, expires_at) VALUES (@email_hash, @now)
ON CONFLICT (email_hash) DO UPDATE SET email_hash = excluded.email_hash
RETURNING *;

-- name: UpdateSignInChallenge :exec
UPDATE sign_in_challenges
SET code_hash = $2, expires_at = $3, failed_attempt_count = $4, locked_until = $5
WHERE email_hash = $1;

-- name: DeleteSignInChallenge :exec
DELETE FROM sign_in_challenges WHERE email_hash = $1;

-- name: PurgeSignInChallenges :exec
DELETE FROM sign_in_challenges WHERE greatest(expires_at, locked_until) < @cutoff::timestamptz;

-- name: CreateSession :exec
INSERT INTO sessions (token_id, user_id, expires_at) VALUES ($1, $2, $3);

-- name: FindSession :one
SELECT sessions.expires_at, sqlc.embed(users)
FROM sessions JOIN users ON users.id = sessions.user_id
WHERE sessions.token_id = @token_id AND sessions.expires_at > @now;

-- name: ExtendSession :exec
UPDATE sessions SET expires_at = $2 WHERE token_id = $1;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE token_id = $1;

-- name: PurgeSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;
