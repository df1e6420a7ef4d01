//! Plan limits. The plan of a team's owner governs the team.

use uuid::Uuid;

use crate::db;
use crate::db::connection::Connection;
use crate::domain::plan::{Plan, PlanLimit};
use crate::error::{AppError, AppResult};

pub async fn get_effective_plan(connection: &mut Connection, user_id: Uuid) -> AppResult<Plan> {
    let subscription = db::subscriptions::find_subscription(connection, user_id).await?;
    Ok(subscription.map_or(Plan::Free, |stored| stored.get_effective_plan()))
}

/// Requires that `owner_id` can own the unarchived team `team_id` beside their other teams.
/// Call it in the transaction that creates, restores or transfers the team.
pub async fn require_team_capacity(
    connection: &mut Connection,
    owner_id: Uuid,
    team_id: Uuid,
) -> AppResult<()> {
    db::locks::acquire_transaction_lock(connection, &format!("team owner {owner_id}")).await?;
    let limits = get_effective_plan(connection, owner_id).await?.get_limits();
    let team_ids = db::teams::list_unarchived_team_ids(connection, owner_id).await?;
    let other_team_count = team_ids.iter().filter(|id| **id != team_id).count();
    if other_team_count >= usize::from(limits.max_team_count) {
        return Err(AppError::PlanLimitReached(PlanLimit::Teams));
    }
    Ok(())
}

/// Returns how many more active players the team can take.
pub async fn get_remaining_player_capacity(
    connection: &mut Connection,
    team_id: Uuid,
) -> AppResult<usize> {
    let team = db::teams::find_team(connection, team_id).await?.ok_or(AppError::NotFound)?;
    let limits = get_effective_plan(connection, team.owner_id).await?.get_limits();
    let player_count = db::players::count_active_players(connection, team_id).await?;
    Ok(usize::try_from(i64::from(limits.max_player_count) - player_count).unwrap_or(0))
}

/// Call it after `db::teams::lock_team`, in the transaction that adds or restores the players.
pub async fn require_player_capacity(
    connection: &mut Connection,
    team_id: Uuid,
    new_player_count: usize,
) -> AppResult<()> {
    if new_player_count > get_remaining_player_capacity(connection, team_id).await? {
        return Err(AppError::PlanLimitReached(PlanLimit::Players));
    }
    Ok(())
}
