DROP TABLE idempotency_records, alerts, wellness_entries;
