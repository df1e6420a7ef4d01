//! The future reminders that a device schedules itself, with the keys that the server will use.

use jiff::{SignedDuration, Timestamp};
use uuid::Uuid;

use super::content::build_wellness_reminder;
use super::get_group;
use super::sessions::{build_reminder, list_session_reminders};
use crate::db::connection::Connection;
use crate::db::notifications::recipients::{
    list_unanswered_player_sessions, load_wellness_players,
};
use crate::domain::calendar::add_days;
use crate::domain::notification::NotificationContent;
use crate::domain::notification::schedule::{TeamTask, list_runs};
use crate::domain::session::MAX_RPE_FORM_DURATION;
use crate::error::AppResult;
use crate::services::access::{Caller, TeamAccess, list_accessible_teams};

const DAY_COUNT: i16 = 14;
/// iOS keeps 64 pending notifications.
const MAX_REMINDER_COUNT: usize = 60;

pub struct DeviceReminder {
    pub due_at: Timestamp,
    pub content: NotificationContent,
}

/// Lists the caller's next reminders in all teams, earliest first.
pub async fn list_device_reminders(
    connection: &mut Connection,
    caller: Caller,
) -> AppResult<Vec<DeviceReminder>> {
    let mut reminders = Vec::new();
    for access in list_accessible_teams(connection, caller).await? {
        if let (Some(player_id), None) = (access.membership.player_id, access.read_only_reason) {
            reminders
                .extend(list_player_reminders(connection, &access, player_id, caller.now).await?);
        }
    }
    reminders.retain(|reminder| reminder.due_at > caller.now);
    reminders.sort_by_key(|reminder| reminder.due_at);
    reminders.truncate(MAX_REMINDER_COUNT);
    Ok(reminders)
}

async fn list_player_reminders(
    connection: &mut Connection,
    TeamAccess { team, today, .. }: &TeamAccess,
    player_id: Uuid,
    now: Timestamp,
) -> AppResult<Vec<DeviceReminder>> {
    let players_by_team = load_wellness_players(connection, vec![(team.id, *today)]).await?;
    let active_players = get_group(&players_by_team, team.id);
    let Some(player) = active_players.iter().find(|player| player.player_id == player_id) else {
        return Ok(Vec::new());
    };

    let first_date = add_days(*today, player.has_entry.into());
    let mut reminders: Vec<_> =
        list_runs(&team.time_zone, first_date, add_days(*today, DAY_COUNT))?
            .into_iter()
            .filter(|run| run.task == TeamTask::WellnessReminder)
            .map(|run| DeviceReminder {
                due_at: run.due_at,
                content: build_wellness_reminder(team, run.date, run.expires_at),
            })
            .collect();

    let last_start = now + SignedDuration::from_hours(24 * i64::from(DAY_COUNT));
    let start_range = now - MAX_RPE_FORM_DURATION..last_start;
    for session in
        list_unanswered_player_sessions(connection, team.id, player_id, start_range).await?
    {
        reminders.extend(list_session_reminders(&session).iter().map(|reminder| DeviceReminder {
            due_at: reminder.due_at,
            content: build_reminder(team, &session, reminder),
        }));
    }
    Ok(reminders)
}
