//! Planned load: its projection into the next days, and its comparison with logged load.

use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::{ACUTE_DAY_COUNT, CHRONIC_DAY_COUNT, LoadHistory, LoadMetrics};
use crate::domain::calendar::{add_days, list_dates};

/// A projection ends this many days after today.
pub const PROJECTION_DAY_COUNT: i16 = 7;

/// Returns the metrics of the earliest date with the highest ratio from `first_date` to
/// `last_date`, or `None` when no date has a ratio.
pub fn find_peak_metrics(
    history: &LoadHistory,
    first_date: Date,
    last_date: Date,
) -> Option<LoadMetrics> {
    list_dates(first_date, last_date)
        .map(|date| history.calculate_metrics(date))
        .filter(|metrics| metrics.ratio.is_some())
        .reduce(|peak, metrics| if metrics.ratio > peak.ratio { metrics } else { peak })
}

/// A session with a planned RPE, for which the player logged load.
#[derive(Debug, Clone, Copy)]
pub struct LoggedPlan {
    pub date: Date,
    pub planned_load: i32,
    pub actual_load: i32,
}

/// The sums of 7 days, over the sessions that have both a planned RPE and the player's entry.
#[derive(Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlanWeek {
    pub from: Date,
    pub to: Date,
    pub session_count: usize,
    pub planned_load: i32,
    pub actual_load: i32,
}

/// Divides the 28 days that end on `today` into weeks, latest first. Omits a week without `plans`.
pub fn summarize_plan_weeks(plans: &[LoggedPlan], today: Date) -> Vec<PlanWeek> {
    let weeks = (0..CHRONIC_DAY_COUNT / ACUTE_DAY_COUNT).map(|week_index| {
        let to = add_days(today, -week_index * ACUTE_DAY_COUNT);
        let from = add_days(to, 1 - ACUTE_DAY_COUNT);
        let list_week_plans = || plans.iter().filter(|plan| (from..=to).contains(&plan.date));
        PlanWeek {
            from,
            to,
            session_count: list_week_plans().count(),
            planned_load: list_week_plans().map(|plan| plan.planned_load).sum(),
            actual_load: list_week_plans().map(|plan| plan.actual_load).sum(),
        }
    });
    weeks.filter(|week| week.session_count > 0).collect()
}
