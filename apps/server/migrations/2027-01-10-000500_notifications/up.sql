-- Triggers publish these changes, so that cascading deletes also revoke a socket's access.
CREATE FUNCTION publish_access_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('user_events', json_build_object('AccessChanged', user_id)::text)
    FROM (VALUES (OLD.user_id), (NEW.user_id)) AS affected (user_id)
    WHERE user_id IS NOT NULL;
    RETURN NULL;
END
$$;
CREATE TRIGGER memberships_access_change AFTER INSERT OR UPDATE OR DELETE ON memberships
    FOR EACH ROW EXECUTE FUNCTION publish_access_change();
CREATE TRIGGER auth_tokens_access_change AFTER DELETE ON auth_tokens
    FOR EACH ROW EXECUTE FUNCTION publish_access_change();

CREATE TABLE device_tokens (
    token text PRIMARY KEY CHECK (char_length(token) BETWEEN 1 AND 255),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- NULL after sign-out. The device then gets no push, and its toggles still apply to email.
    auth_token_id uuid REFERENCES auth_tokens ON DELETE SET NULL,
    platform text NOT NULL CHECK (platform IN ('ios', 'android', 'web')),
    wellness boolean NOT NULL,
    rpe boolean NOT NULL,
    low_wellness boolean NOT NULL,
    sessions boolean NOT NULL,
    weekly_summary boolean NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX device_tokens_user ON device_tokens (user_id);
CREATE INDEX device_tokens_auth_token ON device_tokens (auth_token_id);

CREATE TABLE notifications (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Derived from the cause, so that each cause is recorded once. It is the API's id.
    key text COLLATE "C" NOT NULL,
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN (
        'lowWellness', 'rpeCompletion', 'rpeReminder', 'sessionCancelled', 'sessionMoved',
        'sessionReminder', 'weeklySummary', 'wellnessCompletion', 'wellnessReminder'
    )),
    title text NOT NULL,
    body text NOT NULL,
    session_id uuid REFERENCES sessions ON DELETE CASCADE,
    player_id uuid REFERENCES players ON DELETE CASCADE,
    date date,
    created_at timestamptz NOT NULL,
    -- After this time the notification is only listed in the inbox.
    expires_at timestamptz NOT NULL,
    received_at timestamptz,
    read_at timestamptz,
    UNIQUE (user_id, key)
);
CREATE INDEX notifications_inbox ON notifications (user_id, created_at, id);
CREATE INDEX notifications_created_at ON notifications (created_at);
CREATE INDEX notifications_team ON notifications (team_id);
CREATE INDEX notifications_session ON notifications (session_id) WHERE session_id IS NOT NULL;
CREATE INDEX notifications_player ON notifications (player_id) WHERE player_id IS NOT NULL;

CREATE TABLE pending_pushes (
    notification_id bigint PRIMARY KEY REFERENCES notifications ON DELETE CASCADE
);

CREATE TABLE pending_emails (
    notification_id bigint PRIMARY KEY REFERENCES notifications ON DELETE CASCADE,
    due_at timestamptz NOT NULL,
    attempt_count integer NOT NULL
);
CREATE INDEX pending_emails_due_at ON pending_emails (due_at);

-- The progress of each team through its 08:00, 09:00 and 11:00 notifications.
CREATE TABLE team_notification_schedules (
    team_id uuid PRIMARY KEY REFERENCES teams ON DELETE CASCADE,
    -- The zone in which next_run_at was calculated.
    time_zone text NOT NULL,
    last_run_at timestamptz NOT NULL,
    next_run_at timestamptz NOT NULL
);

CREATE TABLE scheduled_session_reminders (
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('sessionReminder', 'rpeReminder')),
    due_at timestamptz NOT NULL,
    PRIMARY KEY (session_id, kind)
);
CREATE INDEX scheduled_session_reminders_due_at ON scheduled_session_reminders (due_at);

-- A new entry appends a row, and a job counts the entries after the commit. Counting in the write
-- would miss 100% when the last two entries are concurrent. The job tolerates a deleted team or
-- session, so the write pays for no foreign key.
CREATE TABLE completion_checks (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    team_id uuid NOT NULL,
    -- NULL for wellness.
    session_id uuid
);
