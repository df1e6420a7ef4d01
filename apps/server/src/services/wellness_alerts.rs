use jiff::Timestamp;
use jiff::civil::Date;

use crate::db;
use crate::db::alerts::{Alert, AlertRange, NewAlert};
use crate::db::connection::Connection;
use crate::db::players::Player;
use crate::domain::alert::{AlertResolution, AlertTrigger, WellnessTrigger};
use crate::domain::calendar::add_days;
use crate::domain::wellness_alert::{
    AlertAction, WELLNESS_ALERT_KINDS, WriteKind, choose_alert_action, merge_pain_regions,
};
use crate::error::AppResult;

/// Applies one wellness write to the alerts of a locked player. Returns the alerts that it opened
/// or reopened.
pub async fn update_wellness_alerts(
    connection: &Connection,
    player: &Player,
    date: Date,
    trigger: &WellnessTrigger,
    write_kind: WriteKind,
    now: Timestamp,
) -> AppResult<Vec<Alert>> {
    let existing_alerts = match write_kind {
        WriteKind::First => Vec::new(),
        _ => {
            db::alerts::list_alerts_of_date(connection, player.id, &WELLNESS_ALERT_KINDS, date)
                .await?
        }
    };
    let mut opened_alerts = Vec::new();
    let mut cleared_kinds = Vec::new();
    for kind in WELLNESS_ALERT_KINDS {
        let existing_alert = existing_alerts.iter().find(|alert| alert.kind == kind);
        let alerted_trigger = existing_alert.and_then(|alert| match &alert.trigger {
            AlertTrigger::Wellness(trigger) => Some(trigger),
            AlertTrigger::Load(_) => None,
        });
        if let (WriteKind::Edit { .. }, Some(alert), Some(alerted_trigger)) =
            (write_kind, existing_alert, alerted_trigger)
            && let Some(merged_trigger) = merge_pain_regions(alerted_trigger, trigger)
        {
            let merged_trigger = AlertTrigger::Wellness(merged_trigger);
            db::alerts::set_alert_trigger(connection, alert.id, &merged_trigger).await?;
        }
        let alerted_items = alerted_trigger.map(|trigger| trigger.items);
        match (choose_alert_action(kind, trigger, write_kind, alerted_items), existing_alert) {
            (Some(AlertAction::Open), _) => {
                let alert = NewAlert {
                    team_id: player.team_id,
                    player_id: player.id,
                    kind,
                    date,
                    value: trigger.items.calculate_score().into(),
                    trigger: AlertTrigger::Wellness(trigger.clone()),
                };
                opened_alerts.push(db::alerts::open_alert(connection, &alert, now).await?);
            }
            (Some(AlertAction::MarkEdited), Some(alert)) => {
                db::alerts::mark_alert_edited(connection, alert.id, now).await?;
            }
            (Some(AlertAction::ResolveEarlier), _) => cleared_kinds.push(kind),
            _ => {}
        }
    }

    if !cleared_kinds.is_empty() {
        let range = AlertRange {
            team_id: player.team_id,
            player_id: player.id,
            kinds: &cleared_kinds,
            last_date: add_days(date, -1),
        };
        db::alerts::resolve_alerts(connection, range, AlertResolution::Cleared, now).await?;
    }
    Ok(opened_alerts)
}
