use std::ops::RangeInclusive;

use serde::Serialize;
use utoipa::ToSchema;

use super::bounded::{bounded_integer, bounded_text};

pub const DEFAULT_LOW_WELLNESS_THRESHOLD: i16 = 60;
pub const LOW_WELLNESS_THRESHOLD_RANGE: RangeInclusive<i16> = 30..=80;

bounded_text!(TeamName, 1..=60, Single);
bounded_text!(Sport, 0..=40, Single);
bounded_integer!(LowWellnessThreshold, 30..=80);

/// Why a team accepts no writes.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ReadOnlyReason {
    Archived,
    /// The owner has more teams than their plan allows.
    PlanLimit,
}
