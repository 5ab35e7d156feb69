-- name: CountPendingArchiveImports :one
SELECT count(*)::int FROM archive_imports WHERE user_id = $1 AND status NOT IN ('completed', 'failed');

-- name: CreateArchiveImport :one
INSERT INTO archive_imports (user_id, file_name, created_at) VALUES ($1, $2, $3) RETURNING *;

-- name: FindArchiveImport :one
SELECT * FROM archive_imports WHERE id = $1;

-- name: AdvanceArchiveImport :execrows
-- Updates nothing if another worker has advanced the import since it was read.
UPDATE archive_imports
SET status = @status, entry_index = @entry_index, nested_entry_index = @nested_entry_index,
    file_count = @file_count, processed_file_count = @processed_file_count
WHERE id = @id AND status = @previous_status
  AND entry_index = @previous_entry_index AND nested_entry_index = @previous_nested_entry_index;

-- name: DeleteArchiveImport :exec
DELETE FROM archive_imports WHERE id = $1;

-- name: ListArchiveImports :many
SELECT * FROM archive_imports WHERE user_id = @user_id AND status <> 'uploading' AND created_at > @retained_since ORDER BY id DESC;

-- name: PurgeArchiveImports :exec
DELETE FROM archive_imports WHERE created_at <= @retained_since OR status = 'uploading' AND created_at <= @uploading_since;

-- name: CreateArchiveChunk :exec
INSERT INTO archive_chunks (archive_import_id, chunk_index, content) VALUES ($1, $2, $3);

-- name: FindArchiveChunk :one
SELECT content FROM archive_chunks WHERE archive_import_id = $1 AND chunk_index = $2;

-- name: FindLastArchiveChunk :one
SELECT chunk_index, length(content)::int AS byte_count FROM archive_chunks WHERE archive_import_id = $1 ORDER BY chunk_index DESC LIMIT 1;

-- name: DeleteArchiveChunks :exec
DELETE FROM archive_chunks WHERE archive_import_id = $1;

-- name: AddArchiveResultCount :exec
INSERT INTO archive_result_counts AS counted (archive_import_id, result, activity_count) VALUES ($1, $2, $3)
ON CONFLICT (archive_import_id, result) DO UPDATE SET activity_count = counted.activity_count + excluded.activity_count;

-- name: CountArchiveRides :one
SELECT coalesce(max(activity_count), 0)::int FROM archive_result_counts WHERE archive_import_id = $1 AND result = 'imported';

-- name: ListArchiveResultCounts :many
SELECT counted.* FROM archive_result_counts AS counted JOIN archive_imports ON archive_imports.id = counted.archive_import_id
WHERE archive_imports.user_id = $1 ORDER BY counted.activity_count DESC, counted.result;
