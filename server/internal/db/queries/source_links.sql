-- name: CreateSourceAuthorization :exec
INSERT INTO source_authorizations (user_id, source, state, code_verifier, expires_at) VALUES ($1, $2, $3, $4, $5);

-- name: ConsumeSourceAuthorization :one
DELETE FROM source_authorizations
WHERE user_id = @user_id AND source = @source AND state = @state AND expires_at > @now
RETURNING code_verifier;

-- name: PurgeSourceAuthorizations :exec
DELETE FROM source_authorizations WHERE expires_at <= @now;

-- name: CreateSourceToken :one
INSERT INTO source_tokens (ciphertext) VALUES ($1) RETURNING id;

-- name: FindSourceToken :one
SELECT ciphertext FROM source_tokens WHERE id = $1;

-- name: LockSourceToken :one
SELECT ciphertext FROM source_tokens WHERE id = $1 FOR NO KEY UPDATE;

-- name: UpdateSourceToken :exec
UPDATE source_tokens SET ciphertext = $2 WHERE id = $1;

-- name: DeleteSourceToken :exec
DELETE FROM source_tokens WHERE id = $1;

-- name: SaveSourceLink :one
INSERT INTO source_links (user_id, source, account_id, token_id, last_earlier_ride_id)
VALUES (@user_id, @source, @account_id, @token_id, (SELECT coalesce(max(id), 0) FROM rides WHERE rides.user_id = @user_id))
ON CONFLICT (user_id, source) DO UPDATE
SET token_id = excluded.token_id, is_revoked = false, listed_at = NULL, retry_at = NULL, imported_count = 0, skipped_count = 0
RETURNING *;

-- name: FindSourceLink :one
SELECT * FROM source_links WHERE user_id = $1 AND source = $2;

-- name: FindSourceLinkByAccount :one
SELECT * FROM source_links WHERE source = @source AND account_id = @account_id::text;

-- name: ListSourceLinks :many
SELECT sqlc.embed(source_links), (
  EXISTS (SELECT FROM sync_requests WHERE link_id = source_links.id AND NOT is_deferred)
  OR EXISTS (SELECT FROM pending_activities WHERE link_id = source_links.id AND NOT is_failed)
)::boolean AS is_syncing
FROM source_links WHERE user_id = $1;

-- name: ListIdleSourceLinks :many
SELECT sqlc.embed(source_links), users.home_city_id
FROM source_links JOIN users ON users.id = user_id
WHERE source = @source AND NOT is_revoked AND last_attempt_at < @attempted_before::timestamptz
  AND NOT EXISTS (SELECT FROM sync_requests WHERE link_id = source_links.id AND external_id = '' AND NOT is_started)
ORDER BY last_attempt_at;

-- name: DeleteSourceLink :exec
DELETE FROM source_links WHERE id = $1;

-- name: MarkSourceLinkRevoked :execrows
-- Selects by token, so that a job that began before a reconnect changes nothing.
UPDATE source_links SET is_revoked = true WHERE token_id = $1;

-- name: SetSourceLinkRetryTime :exec
UPDATE source_links SET retry_at = $2 WHERE id = $1;

-- name: RecordListingAttempt :exec
UPDATE source_links SET last_attempt_at = $2 WHERE id = $1;

-- name: RecordListing :exec
UPDATE source_links SET listed_at = $2, last_sync_at = $2, retry_at = NULL WHERE token_id = $1;

-- name: ResetSyncCounts :exec
UPDATE source_links SET imported_count = 0, skipped_count = 0 WHERE id = $1;

-- name: AddSyncCounts :exec
UPDATE source_links
SET imported_count = imported_count + @imported_count, skipped_count = skipped_count + @skipped_count, last_sync_at = @last_sync_at
WHERE id = @id;
