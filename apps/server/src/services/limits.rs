//! Limits that hold on every plan. They bound the size of responses, far above real use, and apply
//! only to additions: never to a report, an archiving or a deletion.

use uuid::Uuid;

use crate::db;
use crate::db::connection::Connection;
use crate::error::{AppResult, Conflict};

/// Active memberships, those of archived teams included.
const MAX_MEMBERSHIPS_PER_USER: usize = 1_000;
/// Archived and removed players count, because reports list them.
const MAX_PLAYERS_PER_TEAM: usize = 10_000;
/// Deleted sessions count, because their rows stay.
const MAX_SESSIONS_PER_TEAM: usize = 20_000;

/// Call it before `user_id` creates or joins a team.
pub async fn check_membership_limit(connection: &mut Connection, user_id: Uuid) -> AppResult<()> {
    let stored_count = db::users::count_active_memberships(connection, user_id).await?;
    check_limit(stored_count, 1, MAX_MEMBERSHIPS_PER_USER, Conflict::MembershipLimitReached)
}

/// Call it after `db::teams::lock_team`.
pub async fn check_player_limit(
    connection: &mut Connection,
    team_id: Uuid,
    new_count: usize,
) -> AppResult<()> {
    let stored_count = db::players::count_team_players(connection, team_id).await?;
    check_limit(stored_count, new_count, MAX_PLAYERS_PER_TEAM, Conflict::PlayerLimitReached)
}

/// Call it after `db::teams::lock_team`.
pub async fn check_session_limit(
    connection: &mut Connection,
    team_id: Uuid,
    new_count: usize,
) -> AppResult<()> {
    let stored_count = db::sessions::count_team_sessions(connection, team_id).await?;
    check_limit(stored_count, new_count, MAX_SESSIONS_PER_TEAM, Conflict::SessionLimitReached)
}

fn check_limit(
    stored_count: i64,
    new_count: usize,
    max_count: usize,
    conflict: Conflict,
) -> AppResult<()> {
    let remaining_count = max_count.saturating_sub(stored_count.try_into().unwrap_or(0));
    if new_count > remaining_count {
        return Err(conflict.into());
    }
    Ok(())
}
