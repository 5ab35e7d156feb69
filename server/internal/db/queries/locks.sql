-- name: AcquireAdvisoryLock :exec
-- Blocks until no other transaction holds the named lock, and holds it until this transaction ends.
SELECT pg_advisory_xact_lock(hashtextextended(@name::text, 0));
