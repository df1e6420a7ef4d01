CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    -- Shared by the occurrences of one weekly repeat.
    series_id uuid,
    title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
    session_type text NOT NULL CHECK (session_type IN ('training', 'match', 'gym', 'recovery')),
    starts_at timestamptz NOT NULL,
    planned_minutes smallint NOT NULL CHECK (planned_minutes BETWEEN 1 AND 300),
    ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
    rpe_closes_at timestamptz NOT NULL CHECK (rpe_closes_at > ends_at),
    all_players boolean NOT NULL,
    reminder_minutes smallint CHECK (reminder_minutes IN (15, 30, 60, 120)),
    notes text CHECK (char_length(notes) BETWEEN 1 AND 1000),
    created_by uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    -- The capture time of the latest write, which decides between concurrent edits.
    captured_at timestamptz NOT NULL,
    deleted_at timestamptz,
    UNIQUE (team_id, id)
);
CREATE INDEX sessions_schedule ON sessions (team_id, starts_at, id) WHERE deleted_at IS NULL;
CREATE INDEX sessions_series ON sessions (series_id, starts_at) WHERE series_id IS NOT NULL;
CREATE INDEX sessions_created_by ON sessions (created_by);

-- Has rows only for sessions without all_players.
CREATE TABLE session_assignments (
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    player_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
    PRIMARY KEY (session_id, player_id)
);
CREATE INDEX session_assignments_player ON session_assignments (player_id);

CREATE TABLE rpe_entries (
    id uuid PRIMARY KEY,
    team_id uuid NOT NULL,
    player_id uuid NOT NULL,
    -- NULL for load without a team session, such as imported history.
    session_id uuid,
    -- The team-local date that the load belongs to.
    date date NOT NULL,
    -- An absence has no rpe, minutes or load.
    absent boolean NOT NULL,
    rpe smallint CHECK (rpe BETWEEN 0 AND 10),
    minutes smallint CHECK (minutes BETWEEN 1 AND 300),
    load integer CHECK (load = rpe * minutes),
    source text NOT NULL CHECK (source IN ('player', 'staff', 'import')),
    entered_by uuid REFERENCES users ON DELETE SET NULL,
    captured_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (session_id, player_id) INCLUDE (absent),
    FOREIGN KEY (team_id, player_id) REFERENCES players (team_id, id) ON DELETE CASCADE,
    FOREIGN KEY (team_id, session_id) REFERENCES sessions (team_id, id) ON DELETE CASCADE,
    CHECK (num_nulls(rpe, minutes, load) = CASE WHEN absent THEN 3 ELSE 0 END),
    CHECK (session_id IS NOT NULL OR NOT absent)
);
CREATE INDEX rpe_entries_player_date ON rpe_entries (player_id, date, id) INCLUDE (load);
CREATE INDEX rpe_entries_entered_by ON rpe_entries (entered_by);

-- When each player's acute:chronic ratio next changes without a write: at local midnight. A player
-- without recent load has no row.
CREATE TABLE load_evaluations (
    player_id uuid PRIMARY KEY REFERENCES players ON DELETE CASCADE,
    due_at timestamptz NOT NULL
);
CREATE INDEX load_evaluations_due_at ON load_evaluations (due_at);

-- The players that each session covers: those who are assigned to it, and active at some time
-- between its start and the close of its RPE form.
CREATE VIEW session_players AS
SELECT sessions.id AS session_id, sessions.team_id, players.id AS player_id,
    sessions.starts_at, sessions.ends_at, sessions.rpe_closes_at,
    players.archived_at IS NULL AS is_player_active
FROM sessions
JOIN players ON players.team_id = sessions.team_id
WHERE sessions.deleted_at IS NULL
    AND (sessions.all_players OR (
        SELECT true FROM session_assignments
        WHERE session_id = sessions.id AND player_id = players.id
    ))
    AND EXISTS (
        SELECT FROM player_active_periods AS periods
        WHERE periods.player_id = players.id AND periods.starts_at <= sessions.rpe_closes_at
            AND (periods.ends_at IS NULL OR periods.ends_at > sessions.starts_at)
    );

-- The covered players who are expected to take part and to submit an RPE form. Completion,
-- reminders and reports all read this view.
CREATE VIEW expected_session_players AS
SELECT session_players.*, entry.absent IS NOT NULL AS has_entry
FROM session_players
LEFT JOIN LATERAL (
    -- LIMIT keeps this an index lookup per row, so that the cost does not grow with the history.
    SELECT absent FROM rpe_entries
    WHERE session_id = session_players.session_id AND player_id = session_players.player_id
    LIMIT 1
) AS entry ON true
WHERE entry.absent IS NOT TRUE;
