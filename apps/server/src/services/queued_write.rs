//! Idempotency and capture time for the writes that come from the app's outbox.

use diesel_async::{AnsiTransactionManager, TransactionManager};
use jiff::{SignedDuration, Timestamp};
use serde::Serialize;
use serde::de::DeserializeOwned;
use uuid::Uuid;

use super::access::Caller;
use crate::db;
use crate::db::connection::Connection;
use crate::db::idempotency_records::IdempotencyRecord;
use crate::error::{AppError, AppResult};

pub const IDEMPOTENCY_KEY_HEADER: &str = "Idempotency-Key";
pub const QUEUE_AGE_HEADER: &str = "X-Queue-Age-Ms";
const MAX_QUEUE_AGE: SignedDuration = SignedDuration::from_hours(28 * 24);
/// Longer than `MAX_QUEUE_AGE`, so that every accepted replay finds its record.
pub const IDEMPOTENCY_RECORD_LIFETIME: SignedDuration = SignedDuration::from_hours(35 * 24);

pub struct QueuedWrite {
    pub caller: Caller,
    pub idempotency_key: Option<Uuid>,
    /// The method and path, which a replay must repeat.
    pub request_target: String,
    /// The device's send time minus its capture time; never negative.
    pub queue_age: SignedDuration,
}

/// The result of a queued write. `team_id` ties the idempotency record to the team's deletion.
pub struct WriteOutcome<Response> {
    pub team_id: Uuid,
    pub response: Response,
}

impl QueuedWrite {
    /// When the user submitted the form, on the server's clock.
    pub fn captured_at(&self) -> Timestamp {
        self.caller.now - self.queue_age.min(MAX_QUEUE_AGE)
    }

    /// Runs `operation` in a transaction that also stores its response. A replay fails, at the
    /// latest on the record's unique key, so it is rolled back and gets the stored response.
    /// `operation` must have no effect outside the database.
    pub async fn run_once<Response: Serialize + DeserializeOwned>(
        &self,
        connection: &mut Connection,
        operation: impl AsyncFnOnce(&mut Connection) -> AppResult<WriteOutcome<Response>>,
    ) -> AppResult<Response> {
        // `AsyncConnection::transaction` cannot take a generic async closure: its bound is private.
        AnsiTransactionManager::begin_transaction(connection).await?;
        match self.run_and_store_response(connection, operation).await {
            Ok(response) => {
                AnsiTransactionManager::commit_transaction(connection).await?;
                Ok(response)
            }
            Err(error) => {
                AnsiTransactionManager::rollback_transaction(connection).await?;
                self.find_stored_response(connection).await?.ok_or(error)
            }
        }
    }

    async fn find_stored_response<Response: DeserializeOwned>(
        &self,
        connection: &mut Connection,
    ) -> AppResult<Option<Response>> {
        let Some(key) = self.idempotency_key else { return Ok(None) };
        match db::idempotency_records::find_record(connection, self.caller.user_id, key).await? {
            None => Ok(None),
            Some(record) if record.request_target == self.request_target => {
                Ok(Some(serde_json::from_value(record.response)?))
            }
            Some(_) => {
                Err(AppError::invalid_input(IDEMPOTENCY_KEY_HEADER, "was used for another request"))
            }
        }
    }

    async fn run_and_store_response<Response: Serialize>(
        &self,
        connection: &mut Connection,
        operation: impl AsyncFnOnce(&mut Connection) -> AppResult<WriteOutcome<Response>>,
    ) -> AppResult<Response> {
        if self.queue_age > MAX_QUEUE_AGE {
            return Err(AppError::invalid_input(QUEUE_AGE_HEADER, "must be at most 28 days"));
        }
        let outcome = operation(connection).await?;
        if let Some(key) = self.idempotency_key {
            let record = IdempotencyRecord {
                user_id: self.caller.user_id,
                key,
                team_id: outcome.team_id,
                request_target: self.request_target.clone(),
                response: serde_json::to_value(&outcome.response)?,
                created_at: self.caller.now,
            };
            db::idempotency_records::insert_record(connection, &record).await?;
        }
        Ok(outcome.response)
    }
}
