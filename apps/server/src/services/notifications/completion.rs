//! Notifies staff that all forms are submitted, or how many are missing.

use std::collections::HashMap;

use itertools::Itertools;
use jiff::Timestamp;
use uuid::Uuid;

use super::content::{build_rpe_completion, build_wellness_completion};
use super::notify_staff;
use crate::db::connection::Connection;
use crate::db::notifications::recipients::{
    ExpectedPlayer, list_sessions_by_ids, load_session_players, load_wellness_players,
    load_writable_teams,
};
use crate::db::notifications::schedules::take_completion_checks;
use crate::db::sessions::Session;
use crate::db::teams::Team;
use crate::domain::completion::Completion;
use crate::error::AppResult;

/// More than the entries of one tick at the morning peak, so that a tick counts each team once.
const BATCH_SIZE: u16 = 10_000;

#[derive(Clone, Copy, PartialEq)]
pub(super) enum Condition {
    Always,
    WhenComplete,
}

/// Handles one batch of the checks that new entries queued. Returns whether the batch was full:
/// while entries keep arriving, the queue is never empty.
pub async fn run_completion_checks(connection: &mut Connection, now: Timestamp) -> AppResult<bool> {
    let checks = take_completion_checks(connection, BATCH_SIZE.into()).await?;
    if checks.is_empty() {
        return Ok(false);
    }
    let team_ids = checks.iter().map(|check| check.team_id).unique().collect_vec();
    let teams = load_writable_teams(connection, &team_ids).await?;

    let wellness_checks = checks.iter().unique().filter(|check| check.session_id.is_none());
    let wellness_teams =
        wellness_checks.filter_map(|check| teams.get(&check.team_id)).collect_vec();
    notify_wellness_completion(connection, &wellness_teams, Condition::WhenComplete, now).await?;

    let session_ids = checks.iter().filter_map(|check| check.session_id).unique().collect_vec();
    let mut sessions = list_sessions_by_ids(connection, &session_ids).await?;
    sessions.retain(|session| now < session.rpe_closes_at);
    notify_rpe_completion(connection, &teams, &sessions, Condition::WhenComplete, now).await?;
    Ok(checks.len() == usize::from(BATCH_SIZE))
}

pub(super) async fn notify_wellness_completion(
    connection: &mut Connection,
    teams: &[&Team],
    condition: Condition,
    now: Timestamp,
) -> AppResult<()> {
    let team_dates = teams.iter().map(|team| (team.id, team.time_zone.get_local_date(now)));
    let players_by_team = load_wellness_players(connection, team_dates.collect()).await?;
    let contents = teams.iter().filter_map(|team| {
        let completion = count_entries(players_by_team.get(&team.id)?, condition)?;
        Some(build_wellness_completion(team, completion, now))
    });
    notify_staff(connection, contents.collect(), now).await
}

/// Skips the sessions whose team is not in `teams`.
pub(super) async fn notify_rpe_completion(
    connection: &mut Connection,
    teams: &HashMap<Uuid, Team>,
    sessions: &[Session],
    condition: Condition,
    now: Timestamp,
) -> AppResult<()> {
    let players_by_session = load_session_players(connection, sessions).await?;
    let contents = sessions.iter().filter_map(|session| {
        let completion = count_entries(players_by_session.get(&session.id)?, condition)?;
        Some(build_rpe_completion(teams.get(&session.team_id)?, session, completion, now))
    });
    notify_staff(connection, contents.collect(), now).await
}

/// Counts active players only. Returns `None` without any, or when `condition` is not met.
fn count_entries(players: &[ExpectedPlayer], condition: Condition) -> Option<Completion> {
    let active_players = || players.iter().filter(|player| player.is_active);
    let expected_count = active_players().count();
    let entry_count = active_players().filter(|player| player.has_entry).count();
    let is_due = condition == Condition::Always || entry_count == expected_count;
    (is_due && expected_count > 0).then(|| Completion::new(entry_count, expected_count))
}
