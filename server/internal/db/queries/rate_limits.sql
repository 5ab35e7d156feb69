-- name: IncrementRateLimitCounter :one
INSERT INTO rate_limit_counters AS counter (subject, name, window_ends_at, event_count) VALUES ($1, $2, $3, 1)
ON CONFLICT (subject, name) DO UPDATE
SET event_count = CASE WHEN counter.window_ends_at = excluded.window_ends_at THEN counter.event_count + 1 ELSE 1 END,
    window_ends_at = excluded.window_ends_at
RETURNING event_count;

-- name: DecrementRateLimitCounter :exec
UPDATE rate_limit_counters SET event_count = event_count - 1 WHERE subject = $1 AND name = $2 AND event_count > 0;

-- name: DeleteRateLimitCounters :exec
DELETE FROM rate_limit_counters WHERE subject = ANY(@subjects::text[]);

-- name: PurgeRateLimitCounters :exec
DELETE FROM rate_limit_counters WHERE window_ends_at <= @now;
