-- +goose Up
CREATE TYPE archive_status AS ENUM ('uploading', 'counting', 'importing', 'completed', 'failed');

CREATE TABLE archive_imports (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  file_name text NOT NULL,
  status archive_status NOT NULL DEFAULT 'uploading',
  -- When the upload reached the server.
  created_at timestamptz NOT NULL,
  -- Where counting or importing resumes: an entry of the archive and, if that is a zip, an entry of that.
  entry_index integer NOT NULL DEFAULT 0,
  nested_entry_index integer NOT NULL DEFAULT 0,
  file_count integer NOT NULL DEFAULT 0,
  processed_file_count integer NOT NULL DEFAULT 0
);
CREATE INDEX archive_imports_by_user ON archive_imports (user_id);

CREATE TABLE archive_chunks (
  archive_import_id bigint NOT NULL REFERENCES archive_imports ON DELETE CASCADE,
  chunk_index integer NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (archive_import_id, chunk_index)
);
-- The content is compressed already.
ALTER TABLE archive_chunks ALTER COLUMN content SET STORAGE EXTERNAL;

CREATE TABLE archive_result_counts (
  archive_import_id bigint NOT NULL REFERENCES archive_imports ON DELETE CASCADE,
  result text NOT NULL,
  activity_count integer NOT NULL,
  PRIMARY KEY (archive_import_id, result)
);
