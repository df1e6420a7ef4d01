DROP TABLE alert_notes;
ALTER TABLE wellness_entries DROP COLUMN pain_regions;
