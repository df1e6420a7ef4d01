//! What staff do with alerts. Each operation takes `as_of`, the time of the data that the staff
//! member saw, and leaves alone whatever arrived after it.

use diesel_async::AsyncConnection;
use jiff::Timestamp;
use uuid::Uuid;

use super::access::{Caller, Permission, TeamAccess, authorize_player, authorize_staff_resource};
use crate::db;
use crate::db::alerts::{Alert, AlertRange};
use crate::db::connection::Connection;
use crate::db::events::{Audience, Topic, publish_event};
use crate::db::wellness_entries::ShownEntries;
use crate::domain::alert::AlertResolution;
use crate::domain::membership::Role;
use crate::domain::wellness::{DatedComment, get_trend_start};
use crate::error::{AppResult, Conflict};

pub async fn authorize_alert(
    connection: &mut Connection,
    caller: Caller,
    alert_id: Uuid,
    permission: Permission,
) -> AppResult<(TeamAccess, Alert)> {
    let alert = db::alerts::get_alert(connection, alert_id).await?;
    let access = authorize_staff_resource(connection, caller, alert.team_id, permission).await?;
    Ok((access, alert))
}

/// Marks the alert as seen, and the entry of its date as read unless `comments` lacks its comment.
pub async fn mark_alert_seen(
    connection: &mut Connection,
    caller: Caller,
    alert_id: Uuid,
    comments: &[DatedComment],
    as_of: Timestamp,
) -> AppResult<()> {
    connection
        .transaction(async |connection| {
            let permission = Permission::Read(Role::Staff);
            let (_, alert) = authorize_alert(connection, caller, alert_id, permission).await?;
            let shown =
                ShownEntries { first_date: alert.date, last_date: alert.date, comments, as_of };
            mark_seen(connection, alert.player_id, &[alert_id], shown, caller.now).await
        })
        .await
}

/// Marks the player's alerts as seen. Marks as read the entries of `comments`, and those of the
/// trend that have no comment.
pub async fn mark_player_seen(
    connection: &mut Connection,
    caller: Caller,
    player_id: Uuid,
    comments: &[DatedComment],
    as_of: Timestamp,
) -> AppResult<()> {
    connection
        .transaction(async |connection| {
            let (access, _) =
                authorize_player(connection, caller, player_id, Permission::Read(Role::Staff))
                    .await?;
            let alerts =
                db::alerts::list_unresolved_player_alerts(connection, access.team.id, player_id)
                    .await?;
            let alert_ids: Vec<_> = alerts.iter().map(|alert| alert.id).collect();
            let last_date = access.team.time_zone.get_local_date(as_of);
            let shown =
                ShownEntries { first_date: get_trend_start(last_date), last_date, comments, as_of };
            mark_seen(connection, player_id, &alert_ids, shown, caller.now).await
        })
        .await
}

/// Resolves the alert, and the player's earlier alerts of the same kind.
pub async fn resolve_alert(
    connection: &mut Connection,
    caller: Caller,
    alert_id: Uuid,
    as_of: Timestamp,
) -> AppResult<()> {
    connection
        .transaction(async |connection| {
            let permission = Permission::Administer(Role::Staff);
            let (_, alert) = authorize_alert(connection, caller, alert_id, permission).await?;
            db::players::lock_player(connection, alert.player_id).await?;
            let alert = db::alerts::get_alert(connection, alert_id).await?;
            if alert.opened_at > as_of {
                return Err(Conflict::AlertChanged.into());
            }
            if alert.resolved_at.is_some() {
                return Ok(());
            }
            db::alerts::mark_alerts_seen(connection, &[alert_id], as_of, caller.now).await?;
            let range = AlertRange {
                team_id: alert.team_id,
                player_id: alert.player_id,
                kinds: &[alert.kind],
                last_date: alert.date,
            };
            db::alerts::resolve_alerts(connection, range, AlertResolution::Manual, caller.now)
                .await?;
            publish_event(connection, alert.team_id, Topic::Alerts, Audience::Staff).await
        })
        .await
}

async fn mark_seen(
    connection: &mut Connection,
    player_id: Uuid,
    alert_ids: &[Uuid],
    shown: ShownEntries<'_>,
    now: Timestamp,
) -> AppResult<()> {
    let team_id = db::players::lock_player(connection, player_id).await?.team_id;
    if db::alerts::mark_alerts_seen(connection, alert_ids, shown.as_of, now).await? > 0 {
        publish_event(connection, team_id, Topic::Alerts, Audience::Staff).await?;
    }
    if db::wellness_entries::mark_entries_read(connection, player_id, shown, now).await? > 0 {
        let audience = Audience::StaffAndPlayers(vec![player_id]);
        publish_event(connection, team_id, Topic::Wellness, audience).await?;
    }
    Ok(())
}
