ALTER TABLE memberships DROP COLUMN invite_email_status;
