-- +goose Up
CREATE TABLE installations (
  user_id bigint PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  token text NOT NULL
);
CREATE INDEX installations_by_token ON installations (token);

-- What one import took from one former owner, until a job has passed it to the push sender.
CREATE TABLE unsent_cell_losses (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  taker_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  cell_id int4 NOT NULL,
  cell_count integer NOT NULL
);
CREATE INDEX unsent_cell_losses_by_taker ON unsent_cell_losses (taker_id);

-- Holds no text: the taker's name and visibility are read together with the notification.
CREATE TABLE notifications (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  taker_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  cell_id int4 NOT NULL,
  cell_count integer NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX notifications_by_user ON notifications (user_id, id);
CREATE INDEX notifications_by_taker ON notifications (taker_id);
