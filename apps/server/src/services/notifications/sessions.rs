//! Session and RPE reminders, and the notices of a moved or cancelled session.

use std::collections::HashMap;

use itertools::Itertools;
use jiff::Timestamp;

use super::content::{
    build_cancellation_notice, build_move_notice, build_rpe_reminder, build_session_reminder,
};
use super::{address_missing_players, get_group};
use crate::db::connection::Connection;
use crate::db::notifications::recipients::{
    list_covered_user_ids, list_sessions_by_ids, load_session_players, load_writable_teams,
};
use crate::db::notifications::schedules::{
    ScheduledReminder, replace_session_reminders, take_due_reminders,
};
use crate::db::notifications::{
    NewNotification, expire_session_notifications, record_notifications,
};
use crate::db::sessions::Session;
use crate::db::teams::Team;
use crate::domain::notification::{NotificationContent, NotificationKind};
use crate::error::AppResult;

const BATCH_SIZE: i64 = 250;

pub(super) fn list_session_reminders(session: &Session) -> Vec<ScheduledReminder> {
    let due_times = [
        (NotificationKind::SessionReminder, session.get_reminder_time()),
        (NotificationKind::RpeReminder, Some(session.get_rpe_reminder_time())),
    ];
    due_times
        .into_iter()
        .filter_map(|(kind, due_at)| {
            Some(ScheduledReminder { session_id: session.id, kind, due_at: due_at? })
        })
        .collect()
}

pub(super) fn build_reminder(
    team: &Team,
    session: &Session,
    reminder: &ScheduledReminder,
) -> NotificationContent {
    match reminder.kind {
        NotificationKind::SessionReminder => build_session_reminder(team, session, reminder.due_at),
        _ => build_rpe_reminder(team, session),
    }
}

/// Call it after every save. A reminder that was sent is not repeated, because its key is taken.
pub async fn schedule_reminders(
    connection: &mut Connection,
    sessions: &[Session],
) -> AppResult<()> {
    let session_ids = sessions.iter().map(|session| session.id).collect_vec();
    let reminders = sessions.iter().flat_map(list_session_reminders).collect_vec();
    replace_session_reminders(connection, &session_ids, &reminders).await?;
    Ok(())
}

/// Records one batch of due reminders. Returns the size of the batch.
pub async fn send_due_reminders(connection: &mut Connection, now: Timestamp) -> AppResult<usize> {
    let reminders = take_due_reminders(connection, now, BATCH_SIZE).await?;
    if reminders.is_empty() {
        return Ok(0);
    }
    let session_ids = reminders.iter().map(|reminder| reminder.session_id).collect_vec();
    let sessions = list_sessions_by_ids(connection, &session_ids).await?;
    let team_ids = sessions.iter().map(|session| session.team_id).collect_vec();
    let teams = load_writable_teams(connection, &team_ids).await?;
    let players_by_session = load_session_players(connection, &sessions).await?;

    let sessions: HashMap<_, _> = sessions.iter().map(|session| (session.id, session)).collect();
    let notifications = reminders.iter().filter_map(|reminder| {
        let session = sessions.get(&reminder.session_id)?;
        let content = build_reminder(teams.get(&session.team_id)?, session, reminder);
        let players = get_group(&players_by_session, session.id);
        (now < content.expires_at).then(|| address_missing_players(content, players))
    });
    record_notifications(connection, &notifications.collect_vec(), now).await?;
    Ok(reminders.len())
}

/// Call it after saving `sessions` with new start times, earliest first.
pub async fn notify_sessions_moved(
    connection: &mut Connection,
    team: &Team,
    sessions: &[Session],
    now: Timestamp,
) -> AppResult<()> {
    notify_session_change(connection, team, sessions, build_move_notice, now).await
}

/// Call it before deleting `sessions`, earliest first: a deleted session has no players.
pub async fn notify_sessions_cancelled(
    connection: &mut Connection,
    team: &Team,
    sessions: &[Session],
    now: Timestamp,
) -> AppResult<()> {
    notify_session_change(connection, team, sessions, build_cancellation_notice, now).await
}

/// Expires the earlier notifications of `sessions`, and sends one notice for all that have not
/// ended. A player who is out gets it too, because they can return before the session.
async fn notify_session_change(
    connection: &mut Connection,
    team: &Team,
    sessions: &[Session],
    build_notice: fn(&Team, &Session, usize) -> NotificationContent,
    now: Timestamp,
) -> AppResult<()> {
    if sessions.is_empty() {
        return Ok(());
    }
    let session_ids = sessions.iter().map(|session| session.id).collect_vec();
    expire_session_notifications(connection, &session_ids, now).await?;

    let upcoming_sessions = sessions.iter().filter(|session| now < session.ends_at).collect_vec();
    let Some((first_session, following_sessions)) = upcoming_sessions.split_first() else {
        return Ok(());
    };
    let upcoming_ids = upcoming_sessions.iter().map(|session| session.id).collect_vec();
    let notice = NewNotification {
        content: build_notice(team, first_session, following_sessions.len()),
        user_ids: list_covered_user_ids(connection, &upcoming_ids).await?,
    };
    record_notifications(connection, &[notice], now).await?;
    Ok(())
}
