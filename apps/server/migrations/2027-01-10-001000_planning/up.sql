ALTER TABLE sessions ADD COLUMN planned_rpe smallint CHECK (planned_rpe BETWEEN 0 AND 10);

-- Not NULL for training that the player did outside the team.
ALTER TABLE rpe_entries
    ADD COLUMN external_activity text
        CHECK (external_activity IN ('school', 'otherClub', 'individual', 'other')),
    ADD CHECK (external_activity IS NULL OR session_id IS NULL);
-- Teams interleave on disk, so reports read their columns from the index alone.
CREATE INDEX rpe_entries_team_date ON rpe_entries (team_id, date)
    INCLUDE (player_id, session_id, external_activity, rpe, minutes, load);

-- A player is available at any time that none of their periods covers.
CREATE TABLE availability_periods (
    id uuid PRIMARY KEY,
    team_id uuid NOT NULL,
    player_id uuid NOT NULL,
    status text NOT NULL CHECK (status IN ('modified', 'out')),
    -- Visible to staff only.
    note text CHECK (char_length(note) BETWEEN 1 AND 280),
    expected_return_date date,
    starts_at timestamptz NOT NULL,
    -- Exclusive. NULL for the current period.
    ends_at timestamptz CHECK (ends_at >= starts_at),
    FOREIGN KEY (team_id, player_id) REFERENCES players (team_id, id) ON DELETE CASCADE
);
CREATE INDEX availability_periods_player ON availability_periods (player_id, starts_at);
CREATE UNIQUE INDEX availability_periods_current ON availability_periods (team_id, player_id)
    WHERE ends_at IS NULL;

-- The periods that cover the start of each session. A current period covers all future sessions.
CREATE VIEW session_availability AS
SELECT sessions.id AS session_id, periods.*
FROM sessions
JOIN availability_periods AS periods ON periods.team_id = sessions.team_id
    AND periods.starts_at <= sessions.starts_at
    AND (periods.ends_at IS NULL OR periods.ends_at > sessions.starts_at);

-- A player who is out at the start of a session is expected only if they log load for it.
CREATE OR REPLACE VIEW expected_session_players AS
SELECT session_players.*, entry.absent IS NOT NULL AS has_entry
FROM session_players
LEFT JOIN LATERAL (
    -- LIMIT keeps this an index lookup per row, so that the cost does not grow with the history.
    SELECT absent FROM rpe_entries
    WHERE session_id = session_players.session_id AND player_id = session_players.player_id
    LIMIT 1
) AS entry ON true
WHERE NOT coalesce(entry.absent, (
    SELECT true FROM session_availability
    WHERE session_id = session_players.session_id AND player_id = session_players.player_id
        AND status = 'out'
    LIMIT 1
), false);
