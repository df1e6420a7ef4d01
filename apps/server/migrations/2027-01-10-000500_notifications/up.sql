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
