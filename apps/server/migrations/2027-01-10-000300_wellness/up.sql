CREATE TABLE wellness_entries (
    id uuid NOT NULL,
    team_id uuid NOT NULL,
    player_id uuid NOT NULL,
    date date NOT NULL,
    sleep smallint NOT NULL CHECK (sleep BETWEEN 1 AND 5),
    pain smallint NOT NULL CHECK (pain BETWEEN 1 AND 5),
    fatigue smallint NOT NULL CHECK (fatigue BETWEEN 1 AND 5),
    stress smallint NOT NULL CHECK (stress BETWEEN 1 AND 5),
    mood smallint NOT NULL CHECK (mood BETWEEN 1 AND 5),
    score smallint NOT NULL CHECK (score BETWEEN 0 AND 100),
    comment text CHECK (char_length(comment) BETWEEN 1 AND 280),
    source text NOT NULL CHECK (source IN ('player', 'staff', 'import')),
    entered_by uuid REFERENCES users ON DELETE SET NULL,
    captured_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    -- When a staff member first saw the current values.
    read_at timestamptz,
    PRIMARY KEY (player_id, date),
    FOREIGN KEY (team_id, player_id) REFERENCES players (team_id, id) ON DELETE CASCADE
);
-- Teams interleave on disk, so reports read their columns from the index alone.
CREATE INDEX wellness_entries_team_date ON wellness_entries (team_id, date)
    INCLUDE (player_id, sleep, pain, fatigue, stress, mood, score);
CREATE INDEX wellness_entries_entered_by ON wellness_entries (entered_by);
CREATE INDEX wellness_entries_unread_comments ON wellness_entries (team_id, player_id, date)
    WHERE comment IS NOT NULL AND read_at IS NULL;

CREATE TABLE alerts (
    id uuid PRIMARY KEY,
    team_id uuid NOT NULL,
    player_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('lowWellness', 'earlyWarning', 'highLoad')),
    date date NOT NULL,
    value double precision NOT NULL,
    trigger jsonb NOT NULL,
    state text NOT NULL CHECK (state IN ('open', 'seen', 'resolved')),
    -- Starts at 1, and increases each time that a worse edit reopens the alert.
    revision integer NOT NULL,
    opened_at timestamptz NOT NULL,
    edited_at timestamptz,
    seen_at timestamptz,
    resolved_at timestamptz,
    resolution text CHECK (resolution IN ('cleared', 'manual')),
    UNIQUE (player_id, kind, date),
    FOREIGN KEY (team_id, player_id) REFERENCES players (team_id, id) ON DELETE CASCADE,
    CHECK ((state = 'resolved') = (resolved_at IS NOT NULL)),
    CHECK ((state = 'resolved') = (resolution IS NOT NULL))
);
CREATE INDEX alerts_history ON alerts (team_id, date, id);
CREATE INDEX alerts_unresolved ON alerts (team_id, player_id, kind, date) WHERE resolved_at IS NULL;

CREATE TABLE idempotency_records (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    key uuid NOT NULL,
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    request_target text NOT NULL,
    response jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);
CREATE INDEX idempotency_records_team ON idempotency_records (team_id);
CREATE INDEX idempotency_records_created_at ON idempotency_records (created_at);
