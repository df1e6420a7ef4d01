CREATE TABLE passkeys (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    credential_id bytea NOT NULL UNIQUE,
    -- The public key and signature counter, as webauthn-rs serializes them.
    credential jsonb NOT NULL,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
    created_at timestamptz NOT NULL,
    last_used_at timestamptz
);
CREATE INDEX passkeys_user ON passkeys (user_id);

-- A registration challenge has a user; a sign-in challenge has none.
CREATE TABLE passkey_challenges (
    id uuid PRIMARY KEY,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    state jsonb NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX passkey_challenges_user ON passkey_challenges (user_id);
CREATE INDEX passkey_challenges_expires_at ON passkey_challenges (expires_at);

-- One row per stored file: a player's photo, a team's logo, or detached. The row is inserted before
-- its file and deleted after it, so no file is ever untracked. Deleting the player or the team
-- detaches the row, and a job then deletes the file.
CREATE TABLE media_files (
    id uuid PRIMARY KEY,
    player_id uuid UNIQUE REFERENCES players ON DELETE SET NULL,
    team_id uuid UNIQUE REFERENCES teams ON DELETE SET NULL,
    content_type text NOT NULL,
    -- Set while the file is being written, which keeps the job from deleting it.
    upload_expires_at timestamptz,
    CHECK (num_nonnulls(player_id, team_id, upload_expires_at) <= 1)
);
CREATE INDEX media_files_detached ON media_files (id) WHERE player_id IS NULL AND team_id IS NULL;
