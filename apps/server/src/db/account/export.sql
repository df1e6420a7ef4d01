-- The personal data of user $1. Each section names its columns, so that a new column, which may be
-- a secret or visible to staff only, is never exported by accident.
WITH current_players AS (
    SELECT player_id AS id FROM memberships
    WHERE user_id = $1 AND status = 'active' AND player_id IS NOT NULL
),
-- Of a former team, the user gets the entries that they submitted and nothing else.
all_players AS (
    SELECT player_id AS id FROM memberships WHERE user_id = $1 AND player_id IS NOT NULL
)
SELECT jsonb_build_object(
    'account', (
        SELECT jsonb_build_object(
            'id', id, 'email', email, 'displayName', display_name, 'createdAt', created_at
        )
        FROM users WHERE id = $1
    ),
    'signIns', ARRAY(
        SELECT jsonb_build_object('createdAt', created_at, 'lastUsedAt', last_used_at)
        FROM auth_tokens WHERE user_id = $1 ORDER BY created_at, id
    ),
    'passkeys', ARRAY(
        SELECT jsonb_build_object('name', name, 'createdAt', created_at, 'lastUsedAt', last_used_at)
        FROM passkeys WHERE user_id = $1 ORDER BY created_at, id
    ),
    'devices', ARRAY(
        SELECT jsonb_build_object(
            'platform', platform, 'updatedAt', updated_at,
            'notificationToggles', jsonb_build_object(
                'wellness', wellness, 'rpe', rpe, 'lowWellness', low_wellness,
                'sessions', sessions, 'weeklySummary', weekly_summary
            )
        )
        FROM device_tokens WHERE user_id = $1 ORDER BY updated_at, token
    ),
    'notifications', ARRAY(
        SELECT jsonb_build_object(
            'teamId', team_id, 'kind', kind, 'title', title, 'body', body,
            'createdAt', created_at, 'receivedAt', received_at, 'readAt', read_at
        )
        FROM notifications WHERE user_id = $1 ORDER BY id
    ),
    'subscription', (
        SELECT jsonb_build_object('plan', plan, 'status', status, 'renewsAt', renews_at)
        FROM subscriptions WHERE user_id = $1
    ),
    'purchaseIds', ARRAY(SELECT id FROM purchases WHERE user_id = $1 ORDER BY id),
    'memberships', ARRAY(
        SELECT jsonb_build_object(
            'teamId', teams.id, 'teamName', teams.name, 'timeZone', teams.time_zone, 'role', role,
            'status', status, 'playerId', player_id, 'createdAt', memberships.created_at
        )
        FROM memberships JOIN teams ON teams.id = team_id
        WHERE user_id = $1 ORDER BY memberships.created_at, memberships.id
    ),
    'pendingInvites', ARRAY(
        SELECT jsonb_build_object(
            'teamName', teams.name, 'role', role, 'expiresAt', invite_expires_at
        )
        FROM memberships JOIN teams ON teams.id = team_id
        WHERE invited_email = (SELECT email FROM users WHERE id = $1)
        ORDER BY memberships.created_at, memberships.id
    ),
    'players', ARRAY(
        SELECT jsonb_build_object(
            'id', id, 'teamId', team_id, 'name', name, 'position', position,
            'birthDate', birth_date, 'createdAt', created_at,
            'activePeriods', ARRAY(
                SELECT jsonb_build_object('startsAt', starts_at, 'endsAt', ends_at)
                FROM player_active_periods WHERE player_id = players.id ORDER BY starts_at
            )
        )
        FROM players WHERE id IN (TABLE current_players) ORDER BY created_at, id
    ),
    'wellnessEntries', ARRAY(
        SELECT jsonb_build_object(
            'playerId', player_id, 'date', date, 'sleep', sleep, 'pain', pain, 'fatigue', fatigue,
            'stress', stress, 'mood', mood, 'score', score, 'comment', comment, 'source', source,
            'painRegions', pain_regions, 'capturedAt', captured_at, 'readByStaffAt', read_at
        )
        FROM wellness_entries
        WHERE player_id IN (TABLE all_players)
            AND (entered_by = $1 OR player_id IN (TABLE current_players))
        ORDER BY date, player_id
    ),
    'rpeEntries', ARRAY(
        SELECT jsonb_build_object(
            'playerId', player_id, 'sessionId', session_id, 'date', date, 'absent', absent,
            'rpe', rpe, 'minutes', minutes, 'load', load, 'source', source,
            'externalActivity', external_activity, 'capturedAt', captured_at
        )
        FROM rpe_entries
        WHERE player_id IN (TABLE all_players)
            AND (entered_by = $1 OR player_id IN (TABLE current_players))
        ORDER BY date, id
    ),
    'availabilityPeriods', ARRAY(
        SELECT jsonb_build_object(
            'playerId', player_id, 'status', status, 'startsAt', starts_at, 'endsAt', ends_at,
            'expectedReturnDate', expected_return_date
        )
        FROM availability_periods WHERE player_id IN (TABLE current_players) ORDER BY starts_at, id
    ),
    'sessions', ARRAY(
        SELECT jsonb_build_object(
            'id', id, 'teamId', team_id, 'title', title, 'type', session_type,
            'startsAt', starts_at, 'plannedMinutes', planned_minutes, 'notes', notes,
            'plannedRpe', CASE WHEN created_by = $1 THEN planned_rpe END,
            'createdByUser', created_by IS NOT DISTINCT FROM $1
        )
        FROM sessions
        WHERE id IN (
            SELECT session_id FROM session_players WHERE player_id IN (TABLE current_players)
            UNION
            SELECT sessions.id FROM sessions
            JOIN memberships ON memberships.team_id = sessions.team_id AND user_id = created_by
            WHERE created_by = $1 AND deleted_at IS NULL AND status = 'active' AND role <> 'player'
        )
        ORDER BY starts_at, id
    ),
    -- The notes that the user wrote. Their text is about players, so it needs current staff access.
    'alertNotes', ARRAY(
        SELECT jsonb_build_object(
            'teamId', alerts.team_id, 'alertKind', alerts.kind, 'createdAt', alert_notes.created_at,
            'text', CASE WHEN alerts.team_id IN (
                SELECT team_id FROM memberships
                WHERE user_id = $1 AND status = 'active' AND role <> 'player'
            ) THEN alert_notes.text END
        )
        FROM alert_notes JOIN alerts ON alerts.id = alert_id
        WHERE author_id = $1 ORDER BY alert_notes.created_at, alert_notes.id
    ),
    -- The values belong to the players, so staff get only the fact that they entered them.
    'entriesForOtherPlayers', ARRAY(
        SELECT jsonb_build_object('teamId', team_id, 'form', form, 'date', date, 'count', count(*))
        FROM (
            SELECT team_id, 'wellness' AS form, date FROM wellness_entries
            WHERE entered_by = $1 AND source <> 'player'
            UNION ALL
            SELECT team_id, 'rpe', date FROM rpe_entries
            WHERE entered_by = $1 AND source <> 'player'
        ) AS entries
        GROUP BY date, team_id, form ORDER BY date, team_id, form
    )
) AS sections
