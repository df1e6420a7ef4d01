DROP FUNCTION publish_access_change CASCADE;
