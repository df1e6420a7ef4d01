ALTER TABLE wellness_entries
    ADD COLUMN pain_regions text[] NOT NULL DEFAULT '{}',
    ADD CHECK (pain <= 3 OR pain_regions = '{}');

CREATE TABLE alert_notes (
    id uuid PRIMARY KEY,
    alert_id uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 500),
    -- The capture time on the author's device.
    created_at timestamptz NOT NULL
);
CREATE INDEX alert_notes_alert ON alert_notes (alert_id);
CREATE INDEX alert_notes_author ON alert_notes (author_id);
