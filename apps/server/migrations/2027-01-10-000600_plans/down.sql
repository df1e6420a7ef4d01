DROP FUNCTION is_over_team_limit;
DROP INDEX subscriptions_renews_at;
DROP TABLE purchases;
