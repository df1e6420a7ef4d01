DROP VIEW expected_session_players, session_players;
DROP TABLE load_evaluations, rpe_entries, session_assignments, sessions;
