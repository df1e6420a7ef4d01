-- The outcome of the latest attempt to email the invite; NULL before the first attempt.
ALTER TABLE memberships
    ADD COLUMN invite_email_status text
        CHECK (invite_email_status IN ('sent', 'failed', 'rateLimited')),
    ADD CHECK (invite_email_status IS NULL OR invited_email IS NOT NULL);
