-- name: RecordSkippedActivity :exec
-- A sync that repeats a result does not move the activity to the top of the list, whereas an upload does.
INSERT INTO skipped_activities AS skipped (user_id, source, external_id, result, title, started_at, skipped_at)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (user_id, source, external_id) DO UPDATE
SET result = excluded.result, title = excluded.title, started_at = excluded.started_at, skipped_at = excluded.skipped_at
WHERE skipped.result <> excluded.result OR skipped.source = 'file';

-- name: DeleteSkippedActivity :exec
DELETE FROM skipped_activities WHERE user_id = $1 AND source = $2 AND external_id = $3;

-- name: DeleteSourceAndDuplicateSkips :exec
DELETE FROM skipped_activities WHERE user_id = $1 AND (source = $2 OR result = 'duplicate');

-- name: ListKnownExternalIDs :many
SELECT known.external_id FROM known_rides AS known
WHERE known.user_id = @user_id AND known.source = @source AND known.external_id = ANY(@external_ids::text[])
UNION ALL
SELECT skipped.external_id FROM skipped_activities AS skipped
WHERE skipped.user_id = @user_id AND skipped.source = @source AND skipped.external_id = ANY(@external_ids::text[])
  AND skipped.result <> ALL(@temporary_results::text[]);

-- name: ListSkippedActivitiesBefore :many
SELECT * FROM skipped_activities
WHERE user_id = @user_id AND skipped_at > @retained_since AND (skipped_at, id) < (@skipped_at::timestamptz, @id::bigint)
ORDER BY skipped_at DESC, id DESC LIMIT @row_count::int;

-- name: PurgeSkippedActivities :exec
DELETE FROM skipped_activities WHERE skipped_at <= @retained_since;
