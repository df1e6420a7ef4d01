use crate::error::AppResult;
use crate::services;
use crate::state::AppState;

pub async fn advance_subscriptions(state: &AppState) -> AppResult<()> {
    let connection = &mut *state.pool.get().await?;
    services::subscriptions::advance_statuses(connection, state.clock.now()).await
}
