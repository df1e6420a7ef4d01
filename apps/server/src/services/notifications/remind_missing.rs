use std::collections::HashSet;

use diesel_async::AsyncConnection;
use jiff::{SignedDuration, Timestamp};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::content::{build_rpe_reminder, build_wellness_reminder};
use super::{address_missing_players, get_group};
use crate::db::connection::Connection;
use crate::db::notifications::recipients::{
    ExpectedPlayer, list_sessions_awaiting_rpe, load_session_players, load_wellness_players,
};
use crate::db::notifications::record_notifications;
use crate::domain::calendar::add_days;
use crate::domain::membership::Role;
use crate::domain::notification::NotificationContent;
use crate::error::AppResult;
use crate::services::access::{Caller, Permission, TeamAccess, authorize_team};
use crate::services::rate_limit::RateLimit;

const REMINDER_LIMIT: RateLimit =
    RateLimit { name: "remindMissing", max_event_count: 1, window: SignedDuration::from_hours(1) };

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReminderResult {
    reminded_count: usize,
    /// Players with a missing form who cannot be reminded.
    no_account_count: usize,
}

/// Sends each player one reminder: of today's wellness form, or else of their oldest open RPE form.
/// A call that reaches nobody does not count towards the limit.
pub async fn remind_missing_players(
    connection: &mut Connection,
    caller: Caller,
    team_id: Uuid,
) -> AppResult<ReminderResult> {
    connection
        .transaction(async |connection| {
            let (now, subject) = (caller.now, team_id.to_string());
            let access =
                authorize_team(connection, caller, team_id, Permission::Write(Role::Staff)).await?;
            REMINDER_LIMIT.check_limit(connection, &subject, now).await?;

            let mut missing_player_ids = HashSet::new();
            let mut reminders = Vec::new();
            for (mut content, mut players) in list_open_forms(connection, &access, now).await? {
                players.retain(|player| {
                    player.is_active
                        && !player.has_entry
                        && missing_player_ids.insert(player.player_id)
                });
                content.key = format!("remindMissing:{}:{}", now.as_second(), content.key);
                reminders.push(address_missing_players(content, &players));
            }

            let reminded_count = reminders.iter().map(|reminder| reminder.user_ids.len()).sum();
            if reminded_count > 0 {
                record_notifications(connection, &reminders, now).await?;
                REMINDER_LIMIT.record_event(connection, &subject, now).await?;
            }
            let no_account_count = missing_player_ids.len() - reminded_count;
            Ok(ReminderResult { reminded_count, no_account_count })
        })
        .await
}

/// Returns the reminder and the expected players of each open form, wellness first.
async fn list_open_forms(
    connection: &mut Connection,
    TeamAccess { team, today, .. }: &TeamAccess,
    now: Timestamp,
) -> AppResult<Vec<(NotificationContent, Vec<ExpectedPlayer>)>> {
    let midnight = team.time_zone.get_day_start(add_days(*today, 1))?;
    let players_by_team = load_wellness_players(connection, vec![(team.id, *today)]).await?;
    let wellness_players = get_group(&players_by_team, team.id).to_vec();
    let mut forms = vec![(build_wellness_reminder(team, *today, midnight), wellness_players)];

    let sessions = list_sessions_awaiting_rpe(connection, &[team.id], now).await?;
    let players_by_session = load_session_players(connection, &sessions).await?;
    forms.extend(sessions.iter().map(|session| {
        (build_rpe_reminder(team, session), get_group(&players_by_session, session.id).to_vec())
    }));
    Ok(forms)
}
