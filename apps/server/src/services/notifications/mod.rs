//! Decides who is notified of what. `jobs` delivers the recorded notifications.

pub mod completion;
mod content;
pub mod device_reminders;
pub mod remind_missing;
pub mod sessions;
pub mod team_tasks;
pub mod weekly_summary;

use std::collections::HashMap;

use jiff::Timestamp;
use uuid::Uuid;

use crate::db::alerts::Alert;
use crate::db::connection::Connection;
use crate::db::notifications::recipients::{ExpectedPlayer, load_staff_user_ids};
use crate::db::notifications::{NewNotification, record_notifications};
use crate::db::teams::Team;
use crate::domain::alert::AlertKind;
use crate::domain::notification::NotificationContent;
use crate::error::AppResult;

/// Warns the team's staff of each low-wellness alert in `opened_alerts`.
pub async fn notify_low_wellness(
    connection: &mut Connection,
    team: &Team,
    opened_alerts: &[Alert],
    now: Timestamp,
) -> AppResult<()> {
    let warnings = opened_alerts
        .iter()
        .filter(|alert| alert.kind == AlertKind::LowWellness)
        .map(|alert| content::build_low_wellness_warning(team, alert));
    notify_staff(connection, warnings.collect(), now).await
}

/// Records each of `contents` for the staff of its team.
async fn notify_staff(
    connection: &mut Connection,
    contents: Vec<NotificationContent>,
    now: Timestamp,
) -> AppResult<()> {
    if contents.is_empty() {
        return Ok(());
    }
    let team_ids: Vec<_> = contents.iter().map(|content| content.team_id).collect();
    let staff_by_team = load_staff_user_ids(connection, &team_ids).await?;
    let notifications = contents.into_iter().map(|content| NewNotification {
        user_ids: get_group(&staff_by_team, content.team_id).to_vec(),
        content,
    });
    record_notifications(connection, &notifications.collect::<Vec<_>>(), now).await?;
    Ok(())
}

/// Addresses `content` to those of `players` who have not submitted the form.
fn address_missing_players(
    content: NotificationContent,
    players: &[ExpectedPlayer],
) -> NewNotification {
    let missing_players = players.iter().filter(|player| !player.has_entry);
    NewNotification {
        content,
        user_ids: missing_players.filter_map(ExpectedPlayer::get_recipient_id).collect(),
    }
}

fn get_group<Item>(groups: &HashMap<Uuid, Vec<Item>>, group_id: Uuid) -> &[Item] {
    groups.get(&group_id).map_or(&[], Vec::as_slice)
}
