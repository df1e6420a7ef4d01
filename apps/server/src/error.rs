use diesel::pg::sql_state;
use diesel::result::{DatabaseErrorKind, Error as DieselError, SqlState};
use diesel_async::pooled_connection::deadpool::PoolError;
use serde::Serialize;
use utoipa::ToSchema;

use crate::domain::import::ImportFileError;
use crate::domain::plan::PlanLimit;

pub type AppResult<T> = Result<T, AppError>;

/// Every way in which a request or a job fails. `routes::http::error_response` maps it to HTTP.
#[derive(Debug, thiserror::Error)]
pub enum AppError {
    #[error("{field}: {reason}")]
    InvalidInput { field: String, reason: String },
    #[error("the request body exceeds the limit of {max_bytes} bytes")]
    PayloadTooLarge { max_bytes: usize },
    #[error(transparent)]
    ImportFile(#[from] ImportFileError),
    #[error("the bearer token is missing, unknown or expired")]
    Unauthenticated,
    #[error("the sign-in code is wrong, used or expired")]
    SignInCodeNotValid,
    #[error("the invite code is unknown, used, expired or bound to another email address")]
    InviteCodeNotValid,
    #[error("the passkey is unknown, or its assertion is invalid, replayed or expired")]
    PasskeyNotValid,
    #[error("the caller's role does not allow this operation")]
    Forbidden,
    #[error("the caller's membership of this team was removed")]
    MembershipRemoved,
    #[error("the team owner's plan does not allow this operation: limit {0:?}")]
    PlanLimitReached(PlanLimit),
    #[error("the resource does not exist")]
    NotFound,
    #[error(transparent)]
    Conflict(#[from] Conflict),
    #[error("rate limit exceeded; retry in {retry_after_seconds} s")]
    RateLimited { retry_after_seconds: u64 },
    #[error("the email could not be sent")]
    EmailUnavailable(#[source] anyhow::Error),
    #[error("the media store is unavailable")]
    MediaUnavailable(#[source] std::io::Error),
    #[error("the transaction conflicted with a concurrent one; retry the request")]
    TransactionConflict(#[source] DieselError),
    #[error("the database is unavailable")]
    DatabaseUnavailable(#[source] anyhow::Error),
    #[error("internal error")]
    Internal(#[from] anyhow::Error),
}

/// A valid request that the current state does not allow. The variant is the API's error code.
#[derive(Debug, Clone, Copy, thiserror::Error, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Conflict {
    #[error("the alert was reopened after asOf")]
    AlertChanged,
    #[error("a resource with this id or unique value exists")]
    AlreadyExists,
    #[error("the user is already a member of this team")]
    AlreadyMember,
    #[error("the capture time is outside the entry window")]
    EntryWindowClosed,
    #[error("an entry with a later capture time is stored")]
    EntrySuperseded,
    #[error("the player has the maximum number of external entries on this date")]
    ExternalEntryLimitReached,
    #[error("the user has the maximum number of memberships")]
    MembershipLimitReached,
    #[error("the player's alerts of this date have the maximum number of notes")]
    NoteLimitReached,
    #[error("the owner must transfer or delete the team instead of leaving it")]
    OwnerCannotLeave,
    #[error("the user has the maximum number of passkeys")]
    PasskeyLimitReached,
    #[error("the player is archived")]
    PlayerArchived,
    #[error("the team would exceed the maximum number of players, archived and removed included")]
    PlayerLimitReached,
    #[error("the purchase is bound to another account")]
    PurchaseInUse,
    #[error("the store does not confirm the receipt")]
    ReceiptNotValid,
    #[error("the team would exceed the maximum number of sessions, deleted ones included")]
    SessionLimitReached,
    #[error("the team has the maximum number of staff and staff invites")]
    StaffLimitReached,
    #[error("the team has the maximum number of tags")]
    TagLimitReached,
    #[error("the team is archived")]
    TeamArchived,
    #[error("the user must first delete or transfer each team that they own")]
    UserOwnsTeam,
}

impl AppError {
    pub fn invalid_input(field: impl Into<String>, reason: impl ToString) -> Self {
        Self::InvalidInput { field: field.into(), reason: reason.to_string() }
    }
}

impl From<DieselError> for AppError {
    fn from(error: DieselError) -> Self {
        use DatabaseErrorKind::{
            ForeignKeyViolation, SerializationFailure, UnableToSendCommand, UniqueViolation,
        };
        let sql_state = match &error {
            DieselError::DatabaseError(_, info) => info.sqlstate(),
            _ => None,
        };
        match error {
            DieselError::NotFound => Self::NotFound,
            DieselError::DatabaseError(UniqueViolation, _) => Conflict::AlreadyExists.into(),
            // Services check references first, so a violation means a concurrent deletion. The
            // deleted row can be incidental, such as a notification's recipient, so only a retry
            // shows whether the request is still valid.
            DieselError::DatabaseError(ForeignKeyViolation | SerializationFailure, _) => {
                Self::TransactionConflict(error)
            }
            DieselError::DatabaseError(UnableToSendCommand, _)
            | DieselError::BrokenTransactionManager
            | DieselError::RollbackErrorOnCommit { .. } => Self::DatabaseUnavailable(error.into()),
            _ if sql_state == Some(sql_state::T_R_DEADLOCK_DETECTED) => {
                Self::TransactionConflict(error)
            }
            _ if sql_state.is_some_and(is_database_outage) => {
                Self::DatabaseUnavailable(error.into())
            }
            _ => Self::Internal(error.into()),
        }
    }
}

/// Whether `state` reports a condition of the database server rather than a fault in the query.
fn is_database_outage(state: SqlState) -> bool {
    let outage_classes = [
        sql_state::CONNECTION_EXCEPTION.class(),
        sql_state::INSUFFICIENT_RESOURCES.class(),
        // Includes shutdown, crash recovery, a terminated backend and `statement_timeout`.
        sql_state::OPERATOR_INTERVENTION.class(),
        sql_state::SYSTEM_ERROR.class(),
    ];
    let outage_states = [
        sql_state::IDLE_IN_TRANSACTION_SESSION_TIMEOUT,
        sql_state::LOCK_NOT_AVAILABLE,
        // After a failover, the former primary is read-only.
        sql_state::READ_ONLY_SQL_TRANSACTION,
        sql_state::TRANSACTION_TIMEOUT,
    ];
    outage_classes.contains(&state.class()) || outage_states.contains(&state)
}

impl From<PoolError> for AppError {
    fn from(error: PoolError) -> Self {
        Self::DatabaseUnavailable(error.into())
    }
}

impl From<serde_json::Error> for AppError {
    fn from(error: serde_json::Error) -> Self {
        Self::Internal(error.into())
    }
}

impl From<jiff::Error> for AppError {
    fn from(error: jiff::Error) -> Self {
        Self::Internal(error.into())
    }
}
