//! Sliding-window limits that are counted in PostgreSQL, so they hold across server processes.

use jiff::{SignedDuration, Timestamp};
use sha2::{Digest, Sha256};
use uuid::Uuid;

use crate::db;
use crate::db::connection::Connection;
use crate::error::{AppError, AppResult};

pub struct RateLimit {
    pub name: &'static str,
    pub max_event_count: usize,
    pub window: SignedDuration,
}

impl RateLimit {
    /// Fails when `subject` has reached the limit. Call it inside a transaction: it holds a lock
    /// on the subject until commit, so concurrent attempts are counted one after another.
    pub async fn check_limit(
        &self,
        connection: &mut Connection,
        subject: &str,
        now: Timestamp,
    ) -> AppResult<()> {
        let key = self.format_key(subject);
        db::locks::acquire_transaction_lock(connection, &key).await?;
        let expiry_times =
            db::rate_limit_events::list_expiry_times(connection, &Sha256::digest(key), now).await?;
        match expiry_times.first() {
            Some(first_expiry) if expiry_times.len() >= self.max_event_count => {
                let retry_after = first_expiry.duration_since(now).unsigned_abs();
                Err(AppError::RateLimited { retry_after_seconds: retry_after.as_secs().max(1) })
            }
            _ => Ok(()),
        }
    }

    /// Returns the id of the recorded event.
    pub async fn record_event(
        &self,
        connection: &mut Connection,
        subject: &str,
        now: Timestamp,
    ) -> AppResult<Uuid> {
        let subject_hash = Sha256::digest(self.format_key(subject));
        Ok(db::rate_limit_events::insert_event(connection, &subject_hash, now + self.window)
            .await?)
    }

    fn format_key(&self, subject: &str) -> String {
        format!("{}:{subject}", self.name)
    }
}
