//! What a wellness write does to the player's alerts.

use super::alert::{AlertKind, WellnessTrigger};
use super::wellness::ItemScores;

pub const WELLNESS_ALERT_KINDS: [AlertKind; 2] = [AlertKind::LowWellness, AlertKind::EarlyWarning];

/// How a write relates to the stored entry of its date.
#[derive(Debug, Clone, Copy, PartialEq)]
pub enum WriteKind {
    First,
    Edit {
        previous_items: ItemScores,
    },
    /// Captured before the stored entry, which stays.
    Superseded,
}

#[derive(Debug, PartialEq)]
pub enum AlertAction {
    /// Open the alert of this date, or update and reopen it.
    Open,
    MarkEdited,
    /// Resolve the alerts of earlier dates.
    ResolveEarlier,
}

/// `alerted_items` are the values in the existing alert of the same kind and date, if any.
pub fn choose_alert_action(
    kind: AlertKind,
    trigger: &WellnessTrigger,
    write_kind: WriteKind,
    alerted_items: Option<ItemScores>,
) -> Option<AlertAction> {
    let items = trigger.items;
    let meets_condition = match kind {
        AlertKind::LowWellness => items.is_low(trigger.threshold),
        AlertKind::EarlyWarning => {
            trigger.baseline.is_some_and(|baseline| items.is_early_warning(&baseline))
        }
        AlertKind::HighLoad => return None,
    };
    let previous_items = match write_kind {
        WriteKind::Edit { previous_items } if previous_items == items => return None,
        WriteKind::Edit { previous_items } => Some(previous_items),
        WriteKind::First | WriteKind::Superseded => None,
    };

    let Some(alerted_items) = alerted_items else {
        if meets_condition {
            return Some(AlertAction::Open);
        }
        return (write_kind == WriteKind::First).then_some(AlertAction::ResolveEarlier);
    };
    let is_worse = items.is_worse_than(alerted_items)
        || previous_items.is_some_and(|previous_items| items.is_worse_than(previous_items));
    if meets_condition && is_worse {
        return Some(AlertAction::Open);
    }
    previous_items.map(|_| AlertAction::MarkEdited)
}

/// Returns `alerted` with the pain regions of a same-day `edit`, or `None` when nothing changes.
/// An edit without pain keeps the alert's regions, as it keeps the alert's items.
pub fn merge_pain_regions(
    alerted: &WellnessTrigger,
    edit: &WellnessTrigger,
) -> Option<WellnessTrigger> {
    let is_changed = alerted.items.allows_pain_regions()
        && edit.items.allows_pain_regions()
        && alerted.pain_regions != edit.pain_regions;
    is_changed
        .then(|| WellnessTrigger { pain_regions: edit.pain_regions.clone(), ..alerted.clone() })
}
