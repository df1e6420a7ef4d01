use crate::db;
use crate::domain::credentials::AUTH_TOKEN_IDLE_LIFETIME;
use crate::domain::notification::NOTIFICATION_LIFETIME;
use crate::error::AppResult;
use crate::services::queued_write::IDEMPOTENCY_RECORD_LIFETIME;
use crate::state::AppState;

pub async fn delete_expired_records(state: &AppState) -> AppResult<()> {
    let now = state.clock.now();
    let connection = &mut *state.pool.get().await?;
    db::sign_in_codes::delete_expired_codes(connection, now).await?;
    db::passkeys::delete_expired_challenges(connection, now).await?;
    db::rate_limit_events::delete_expired_events(connection, now).await?;
    db::auth_tokens::delete_tokens_unused_since(connection, now - AUTH_TOKEN_IDLE_LIFETIME).await?;
    let record_cutoff = now - IDEMPOTENCY_RECORD_LIFETIME;
    db::idempotency_records::delete_records_created_before(connection, record_cutoff).await?;
    db::notifications::delete_notifications_created_before(connection, now - NOTIFICATION_LIFETIME)
        .await?;
    Ok(())
}
