//! The 08:00 reminder, Monday's summary and the 11:00 completion status.

use std::collections::HashMap;

use itertools::Itertools;
use jiff::Timestamp;
use uuid::Uuid;

use super::completion::{Condition, notify_rpe_completion, notify_wellness_completion};
use super::content::{build_weekly_summary, build_wellness_reminder};
use super::{address_missing_players, get_group, notify_staff};
use crate::db::connection::Connection;
use crate::db::notifications::recipients::{
    list_sessions_awaiting_rpe, load_wellness_players, load_writable_teams,
};
use crate::db::notifications::record_notifications;
use crate::db::notifications::schedules::{TeamSchedule, list_due_teams, upsert_team_schedules};
use crate::db::teams::Team;
use crate::domain::notification::schedule::{TaskRun, TeamTask, plan_runs};
use crate::error::AppResult;

const BATCH_SIZE: i64 = 250;

type TeamRun<'a> = (&'a Team, TaskRun);

/// Runs the due tasks of one batch of teams. Returns the size of the batch.
pub async fn run_team_tasks(connection: &mut Connection, now: Timestamp) -> AppResult<usize> {
    let due_teams = list_due_teams(connection, now, BATCH_SIZE).await?;
    if due_teams.is_empty() {
        return Ok(0);
    }
    let team_ids = due_teams.iter().map(|(team, _)| team.id).collect_vec();
    let writable_teams = load_writable_teams(connection, &team_ids).await?;

    let mut schedules = Vec::new();
    let mut runs = Vec::new();
    for (team, last_run_at) in &due_teams {
        let plan = plan_runs(&team.time_zone, last_run_at.unwrap_or(team.created_at), now)?;
        schedules.push(TeamSchedule {
            team_id: team.id,
            time_zone: team.time_zone.name().to_owned(),
            last_run_at: now,
            next_run_at: plan.next_run_at,
        });
        if writable_teams.contains_key(&team.id) {
            runs.extend(plan.due_runs.into_iter().map(|run| (team, run)));
        }
    }

    let select_runs = |task| runs.iter().filter(|(_, run)| run.task == task).copied().collect_vec();
    send_wellness_reminders(connection, &select_runs(TeamTask::WellnessReminder), now).await?;
    send_weekly_summaries(connection, &select_runs(TeamTask::WeeklySummary), now).await?;
    let status_runs = select_runs(TeamTask::CompletionStatus);
    send_completion_statuses(connection, &writable_teams, &status_runs, now).await?;
    upsert_team_schedules(connection, &schedules).await?;
    Ok(due_teams.len())
}

async fn send_wellness_reminders(
    connection: &mut Connection,
    runs: &[TeamRun<'_>],
    now: Timestamp,
) -> AppResult<()> {
    let team_dates = runs.iter().map(|(team, run)| (team.id, run.date));
    let players_by_team = load_wellness_players(connection, team_dates.collect()).await?;
    let reminders = runs.iter().map(|(team, run)| {
        let content = build_wellness_reminder(team, run.date, run.expires_at);
        address_missing_players(content, get_group(&players_by_team, team.id))
    });
    record_notifications(connection, &reminders.collect_vec(), now).await?;
    Ok(())
}

/// A team without players, or one that was created after the week, has nothing to summarize.
async fn send_weekly_summaries(
    connection: &mut Connection,
    runs: &[TeamRun<'_>],
    now: Timestamp,
) -> AppResult<()> {
    let team_dates = runs.iter().map(|(team, run)| (team.id, run.date));
    let players_by_team = load_wellness_players(connection, team_dates.collect()).await?;
    let summaries = runs
        .iter()
        .filter(|(team, _)| players_by_team.contains_key(&team.id))
        .filter(|(team, run)| team.time_zone.get_local_date(team.created_at) < run.date)
        .map(|(team, run)| build_weekly_summary(team, run));
    notify_staff(connection, summaries.collect(), now).await
}

async fn send_completion_statuses(
    connection: &mut Connection,
    writable_teams: &HashMap<Uuid, Team>,
    runs: &[TeamRun<'_>],
    now: Timestamp,
) -> AppResult<()> {
    let teams = runs.iter().map(|(team, _)| *team).collect_vec();
    notify_wellness_completion(connection, &teams, Condition::Always, now).await?;

    let team_ids = teams.iter().map(|team| team.id).collect_vec();
    let mut sessions = list_sessions_awaiting_rpe(connection, &team_ids, now).await?;
    // In a late run, a session that ended after 11:00 waits for the next day's run.
    let due_times: HashMap<_, _> = runs.iter().map(|(team, run)| (team.id, run.due_at)).collect();
    sessions.retain(|session| due_times.get(&session.team_id) >= Some(&session.ends_at));
    notify_rpe_completion(connection, writable_teams, &sessions, Condition::Always, now).await
}
