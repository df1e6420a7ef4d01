CREATE TABLE teams (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
    sport text CHECK (char_length(sport) BETWEEN 1 AND 40),
    logo_url text,
    time_zone text NOT NULL,
    season_start date,
    low_wellness_threshold smallint NOT NULL CHECK (low_wellness_threshold BETWEEN 30 AND 80),
    created_at timestamptz NOT NULL,
    archived_at timestamptz
);
CREATE INDEX teams_owner ON teams (owner_id, created_at);

CREATE TABLE players (
    id uuid PRIMARY KEY,
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
    position text CHECK (char_length(position) BETWEEN 1 AND 40),
    photo_url text,
    birth_date date,
    created_at timestamptz NOT NULL,
    archived_at timestamptz,
    -- A removed player is off the roster, and their entries stay in the team's reports.
    removed_at timestamptz CHECK (removed_at IS NULL OR archived_at IS NOT NULL),
    UNIQUE (team_id, id)
);

-- The intervals in which a player was not archived; completion counts of past dates use them.
CREATE TABLE player_active_periods (
    id uuid PRIMARY KEY,
    player_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz
);
CREATE INDEX player_active_periods_player ON player_active_periods (player_id);
CREATE UNIQUE INDEX player_active_periods_open ON player_active_periods (player_id)
    WHERE ends_at IS NULL;

CREATE TABLE memberships (
    id uuid PRIMARY KEY,
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('owner', 'staff', 'player')),
    player_id uuid,
    status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
    invite_code text UNIQUE CHECK (char_length(invite_code) = 8),
    invite_expires_at timestamptz,
    invited_email text,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (team_id, player_id) REFERENCES players (team_id, id) ON DELETE CASCADE,
    CHECK ((role = 'player') = (player_id IS NOT NULL)),
    CHECK ((status = 'invited') = (user_id IS NULL)),
    CHECK ((status = 'invited') = (invite_code IS NOT NULL)),
    CHECK ((status = 'invited') = (invite_expires_at IS NOT NULL)),
    CHECK (role = 'player' OR status <> 'invited' OR invited_email IS NOT NULL)
);
CREATE INDEX memberships_team ON memberships (team_id);
CREATE INDEX memberships_user ON memberships (user_id, team_id);
CREATE UNIQUE INDEX memberships_active_user ON memberships (team_id, user_id)
    WHERE status = 'active';
CREATE UNIQUE INDEX memberships_current_player ON memberships (player_id)
    WHERE status <> 'removed';
CREATE UNIQUE INDEX memberships_active_owner ON memberships (team_id)
    WHERE role = 'owner' AND status = 'active';

CREATE TABLE tags (
    id uuid PRIMARY KEY,
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    label text NOT NULL CHECK (char_length(label) BETWEEN 1 AND 24),
    color text NOT NULL CHECK (color ~ '^#[0-9A-F]{6}$')
);
CREATE UNIQUE INDEX tags_label ON tags (team_id, lower(label));

CREATE TABLE player_tags (
    player_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
    tag_id uuid NOT NULL REFERENCES tags ON DELETE CASCADE,
    PRIMARY KEY (player_id, tag_id)
);
CREATE INDEX player_tags_tag ON player_tags (tag_id);
