//! The highLoad alert, which follows each player's acute:chronic ratio.

use std::collections::BTreeSet;

use jiff::Timestamp;
use jiff::civil::Date;
use uuid::Uuid;

use crate::db;
use crate::db::alerts::{Alert, AlertRange, NewAlert};
use crate::db::connection::Connection;
use crate::db::events::{Audience, Topic, publish_event, publish_to_players};
use crate::db::players::Player;
use crate::db::teams::Team;
use crate::domain::alert::{AlertKind, AlertResolution, AlertTrigger, LoadTrigger};
use crate::domain::calendar::{add_days, list_dates};
use crate::domain::load::{LoadHistory, LoadStatus, get_chronic_start};
use crate::error::AppResult;

/// Brings the player's highLoad alert up to date, and schedules the next evaluation. Call it after
/// each change of load, in a transaction that has locked `player`.
pub async fn evaluate_high_load(
    connection: &mut Connection,
    team: &Team,
    player: &Player,
    now: Timestamp,
) -> AppResult<()> {
    let today = team.time_zone.get_local_date(now);
    let first_date = get_chronic_start(today);
    let history = db::load::get_load_history(connection, player.id, first_date, Date::MAX).await?;

    if player.is_active() {
        update_alert(connection, player, &history, today, now).await?;
    }
    // A deleted last entry leaves today's alert unresolved, so an empty history is evaluated again.
    if history.has_entry_since(first_date) || has_unresolved_alert(connection, player).await? {
        let midnight = team.time_zone.get_day_start(add_days(today, 1))?;
        db::load::schedule_evaluation(connection, player.id, midnight).await?;
    } else {
        db::load::cancel_evaluation(connection, player.id).await?;
    }
    Ok(())
}

/// Locks each player, evaluates their alert, and publishes the change of their load.
pub async fn propagate_load_changes(
    connection: &mut Connection,
    team: &Team,
    player_ids: BTreeSet<Uuid>,
    now: Timestamp,
) -> AppResult<()> {
    // Ascending ids give concurrent transactions the same lock order.
    for player_id in &player_ids {
        let player = db::players::lock_player(connection, *player_id).await?;
        evaluate_high_load(connection, team, &player, now).await?;
    }
    publish_to_players(connection, team.id, Topic::Load, player_ids).await
}

async fn has_unresolved_alert(connection: &mut Connection, player: &Player) -> AppResult<bool> {
    let alert = db::load::find_latest_high_load_alert(connection, player.id).await?;
    Ok(alert.is_some_and(|alert| alert.resolved_at.is_none()))
}

async fn update_alert(
    connection: &mut Connection,
    player: &Player,
    history: &LoadHistory,
    today: Date,
    now: Timestamp,
) -> AppResult<()> {
    let new_alert = build_alert(player, history, today);
    if let Some(alert) = db::load::find_latest_high_load_alert(connection, player.id).await? {
        if is_period_ongoing(&alert, history, today) {
            refresh_alert(connection, &alert, new_alert, now).await?;
            return Ok(());
        }
        if alert.resolved_at.is_none() {
            let range = AlertRange {
                team_id: player.team_id,
                player_id: player.id,
                kinds: &[AlertKind::HighLoad],
                last_date: alert.date,
            };
            db::alerts::resolve_alerts(connection, range, AlertResolution::Cleared, now).await?;
            publish_event(connection, player.team_id, Topic::Alerts, Audience::Staff).await?;
        }
    }

    let Some(new_alert) = new_alert else { return Ok(()) };
    db::alerts::open_alert(connection, &new_alert, now).await?;
    publish_event(connection, player.team_id, Topic::Alerts, Audience::Staff).await
}

/// Returns `None` unless the ratio of `date` is high.
fn build_alert(player: &Player, history: &LoadHistory, date: Date) -> Option<NewAlert> {
    let metrics = history.calculate_metrics(date);
    Some(NewAlert {
        team_id: player.team_id,
        player_id: player.id,
        kind: AlertKind::HighLoad,
        date,
        value: metrics.ratio.filter(|_| metrics.status == Some(LoadStatus::High))?,
        trigger: AlertTrigger::Load(LoadTrigger {
            acute_load: metrics.acute_load,
            chronic_load: metrics.chronic_load,
        }),
    })
}

/// Whether the ratio was high on every date after that of `alert`, within the last 28 days.
fn is_period_ongoing(alert: &Alert, history: &LoadHistory, today: Date) -> bool {
    let first_date = add_days(alert.date, 1).max(get_chronic_start(today));
    let is_high = |date| history.calculate_metrics(date).status == Some(LoadStatus::High);
    alert.date >= today
        || (alert.resolution != Some(AlertResolution::Cleared)
            && list_dates(first_date, today).all(is_high))
}

/// Keeps an unresolved alert at the current ratio. A correction that lowers the ratio on the
/// alert's own date only marks it as edited.
async fn refresh_alert(
    connection: &mut Connection,
    alert: &Alert,
    current_values: Option<NewAlert>,
    now: Timestamp,
) -> AppResult<()> {
    match current_values {
        _ if alert.resolved_at.is_some() => return Ok(()),
        Some(values) if values.trigger != alert.trigger => {
            db::load::update_alert_values(connection, alert.id, values.value, &values.trigger)
                .await?;
        }
        None if alert.edited_at.is_none() => {
            db::alerts::mark_alert_edited(connection, alert.id, now).await?;
        }
        _ => return Ok(()),
    }
    publish_event(connection, alert.team_id, Topic::Alerts, Audience::Staff).await
}
