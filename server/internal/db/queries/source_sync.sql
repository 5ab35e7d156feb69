-- name: CreateSyncRequest :one
INSERT INTO sync_requests (link_id, external_id, received_at, is_deferred) VALUES ($1, $2, $3, $4)
ON CONFLICT DO NOTHING
RETURNING id;

-- name: StartSyncRequest :one
-- Absorbs the earlier requests for the same thing, which are running or awaiting a retry, and takes over their time.
WITH absorbed AS (
  DELETE FROM sync_requests AS earlier USING sync_requests AS started
  WHERE started.id = @id AND earlier.link_id = started.link_id AND earlier.external_id = started.external_id AND earlier.id < started.id
  RETURNING earlier.received_at
)
UPDATE sync_requests
SET is_started = true, is_deferred = false,
  received_at = least(sync_requests.received_at, (SELECT min(absorbed.received_at) FROM absorbed))
WHERE sync_requests.id = @id
RETURNING sync_requests.*;

-- name: DeleteSyncRequest :execrows
DELETE FROM sync_requests WHERE id = $1;

-- name: DeleteLinkSyncRequests :exec
DELETE FROM sync_requests WHERE link_id = $1;

-- name: DeferSyncRequest :exec
UPDATE sync_requests SET is_deferred = true WHERE id = $1;

-- name: DeleteDeferredListing :exec
DELETE FROM sync_requests WHERE link_id = $1 AND external_id = '' AND is_deferred;

-- name: PurgeSyncRequests :exec
DELETE FROM sync_requests WHERE received_at < @received_before;

-- name: CreatePendingActivity :one
-- An activity was received with the earliest outstanding request that would have found it.
-- It replaces an earlier copy under a new ID, which ends that copy's job.
INSERT INTO pending_activities (link_id, external_id, summary, received_at)
VALUES (@link_id, @external_id, @summary, least(@received_at::timestamptz, (
  SELECT min(request.received_at) FROM sync_requests AS request
  WHERE request.link_id = @link_id AND request.external_id IN ('', @external_id)
)))
ON CONFLICT (link_id, external_id) DO UPDATE
SET id = DEFAULT, summary = excluded.summary, is_failed = false,
  received_at = least(pending_activities.received_at, excluded.received_at)
RETURNING id;

-- name: FindPendingActivity :one
SELECT sqlc.embed(source_links), summary, received_at
FROM pending_activities JOIN source_links ON source_links.id = link_id
WHERE pending_activities.id = $1;

-- name: ListPendingExternalIDs :many
SELECT external_id FROM pending_activities WHERE link_id = $1 AND NOT is_failed;

-- name: MarkPendingActivityFailed :exec
UPDATE pending_activities SET is_failed = true WHERE id = $1;

-- name: ResumeFailedActivities :many
UPDATE pending_activities SET is_failed = false WHERE link_id = $1 AND is_failed RETURNING id;

-- name: DeletePendingActivity :execrows
DELETE FROM pending_activities WHERE id = $1;

-- name: DeletePendingActivityByExternalID :exec
DELETE FROM pending_activities WHERE link_id = $1 AND external_id = $2;

-- name: PurgePendingActivities :exec
DELETE FROM pending_activities WHERE received_at < @received_before;

-- name: HasSourceRide :one
SELECT EXISTS (SELECT FROM rides WHERE user_id = $1 AND source = $2 AND external_id = $3);

-- name: ListRecentSourceRides :many
SELECT id, external_id, is_private_at_source FROM rides WHERE user_id = @user_id AND source = @source AND started_at >= @since;

-- name: ExtendQuotaWait :exec
INSERT INTO source_quota_waits (source, ends_at) VALUES ($1, $2)
ON CONFLICT (source) DO UPDATE SET ends_at = greatest(source_quota_waits.ends_at, excluded.ends_at);

-- name: FindQuotaWait :one
SELECT ends_at FROM source_quota_waits WHERE source = @source AND ends_at > @now;
