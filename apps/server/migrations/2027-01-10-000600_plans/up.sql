-- A store purchase pays for the one account that first sent its receipt.
CREATE TABLE purchases (
    id text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX purchases_user ON purchases (user_id);

CREATE INDEX subscriptions_renews_at ON subscriptions (status, renews_at);

-- Whether a team is read-only because its owner's older, unarchived teams fill their plan.
-- The limits are `max_team_count` in domain/plan.rs. PL/pgSQL caches the query plan.
CREATE FUNCTION is_over_team_limit(team_id uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN (
        SELECT (
            SELECT count(*) FROM teams older
            WHERE older.owner_id = team.owner_id AND older.archived_at IS NULL
                AND (older.created_at, older.id) < (team.created_at, team.id)
        ) >= CASE subscription.plan WHEN 'club' THEN 20 WHEN 'pro' THEN 5 ELSE 1 END
        FROM teams team
        LEFT JOIN subscriptions subscription
            ON subscription.user_id = team.owner_id AND subscription.status <> 'expired'
        WHERE team.id = team_id
    );
END
$$;
