use jiff::{SignedDuration, Timestamp};
use uuid::Uuid;

use crate::db;
use crate::db::auth_tokens::AuthToken;
use crate::db::connection::Connection;
use crate::domain::credentials::{
    AUTH_TOKEN_IDLE_LIFETIME, generate_bearer_token, hash_bearer_token,
};
use crate::error::{AppError, AppResult};

/// `last_used_at` is written at most this often, so that most requests only read.
const LAST_USED_PRECISION: SignedDuration = SignedDuration::from_hours(1);

/// Returns the bearer token, which cannot be recovered later.
pub async fn issue_token(
    connection: &mut Connection,
    user_id: Uuid,
    now: Timestamp,
) -> AppResult<String> {
    let bearer_token = generate_bearer_token();
    let auth_token = AuthToken {
        id: Uuid::now_v7(),
        user_id,
        token_hash: hash_bearer_token(&bearer_token),
        created_at: now,
        last_used_at: now,
    };
    db::auth_tokens::insert_token(connection, &auth_token).await?;
    Ok(bearer_token)
}

pub async fn authenticate_token(
    connection: &mut Connection,
    bearer_token: &str,
    now: Timestamp,
) -> AppResult<AuthToken> {
    let auth_token =
        db::auth_tokens::find_token_by_hash(connection, &hash_bearer_token(bearer_token))
            .await?
            .ok_or(AppError::Unauthenticated)?;
    let idle_duration = now.duration_since(auth_token.last_used_at);
    if idle_duration >= AUTH_TOKEN_IDLE_LIFETIME {
        return Err(AppError::Unauthenticated);
    }
    if idle_duration >= LAST_USED_PRECISION {
        db::auth_tokens::set_last_used_at(connection, auth_token.id, now).await?;
    }
    Ok(auth_token)
}
