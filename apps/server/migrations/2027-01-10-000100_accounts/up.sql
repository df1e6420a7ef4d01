CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 60),
    created_at timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hmac bytea NOT NULL,
    failure_count smallint NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE auth_tokens (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX auth_tokens_user ON auth_tokens (user_id);
CREATE INDEX auth_tokens_last_used_at ON auth_tokens (last_used_at);

-- One row per counted attempt. The subject (an email address or an id) is stored as a hash.
CREATE TABLE rate_limit_events (
    id uuid PRIMARY KEY,
    subject_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX rate_limit_events_subject ON rate_limit_events (subject_hash, expires_at);

CREATE TABLE subscriptions (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    plan text NOT NULL CHECK (plan IN ('free', 'pro', 'club')),
    status text NOT NULL CHECK (status IN ('active', 'grace', 'expired')),
    renews_at timestamptz
);
