CREATE OR REPLACE VIEW expected_session_players AS
SELECT session_players.*, entry.absent IS NOT NULL AS has_entry
FROM session_players
LEFT JOIN LATERAL (
    SELECT absent FROM rpe_entries
    WHERE session_id = session_players.session_id AND player_id = session_players.player_id
    LIMIT 1
) AS entry ON true
WHERE entry.absent IS NOT TRUE;

DROP VIEW session_availability;
DROP TABLE availability_periods;
ALTER TABLE rpe_entries DROP COLUMN external_activity;
ALTER TABLE sessions DROP COLUMN planned_rpe;
