DROP TABLE completion_checks, scheduled_session_reminders, team_notification_schedules,
    pending_emails, pending_pushes, notifications, device_tokens;
DROP FUNCTION publish_access_change CASCADE;
