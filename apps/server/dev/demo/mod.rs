//! Demo data, created through the real services. Each start extends it up to today.

mod imports;
pub mod logins;
mod notifications;
mod planning;
mod roster;
mod sessions;
mod teams;
mod wellness;

use diesel_async::RunQueryDsl;
use squadwell_server::db::schema;
use squadwell_server::state::AppState;
use uuid::Uuid;

const HISTORY_DAY_COUNT: i16 = 56;

pub async fn seed_demo_data(state: &AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    let connection = &mut *state.pool.get().await?;
    let team = teams::seed_teams(connection, now).await?;
    wellness::seed_wellness(connection, &team, now).await?;
    imports::seed_imports(connection, &team).await?;
    sessions::seed_sessions(connection, &team, now).await?;
    planning::seed_planning(connection, &team, now).await?;
    notifications::seed_notifications(connection, &team, now).await?;
    Ok(())
}

/// Deletes every team and user, and seeds again.
pub async fn reset_demo_data(state: &AppState) -> anyhow::Result<()> {
    let mut connection = state.pool.get().await?;
    diesel::delete(schema::teams::table).execute(&mut connection).await?;
    diesel::delete(schema::users::table).execute(&mut connection).await?;
    seed_demo_data(state).await
}

/// Returns the same id for the same `name` on every start.
fn derive_id(name: &str) -> Uuid {
    Uuid::new_v5(&Uuid::NAMESPACE_OID, name.as_bytes())
}
