use jiff::civil::Date;

use super::period::{Period, ReportRange};
use crate::domain::calendar::add_days;
use crate::domain::plan::{PlanLimit, PlanLimits};
use crate::domain::wellness::get_baseline_start;

/// The periods that a report shows under the team owner's plan.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct ReportScope {
    pub range: ReportRange,
    pub period: Period,
    /// The period to compare with; `None` unless the plan allows all of it.
    pub previous_period: Option<Period>,
    /// The first date that the plan allows; `None` for the full history.
    pub history_start: Option<Date>,
    /// Whether `history_start` shortened `period`.
    pub is_truncated: bool,
}

impl ReportScope {
    pub fn new(
        range: ReportRange,
        offset: i16,
        today: Date,
        season_start: Option<Date>,
        limits: PlanLimits,
    ) -> Result<Self, PlanLimit> {
        let history_start =
            limits.report_history_day_count.map(|day_count| add_days(today, 1 - day_count));
        let first_allowed_date = history_start.unwrap_or(Date::MIN);
        let full_period = range.get_period(offset, today, season_start);
        let previous_period = range.get_period(offset + 1, today, season_start);
        let period = full_period.trim_start(first_allowed_date).ok_or(PlanLimit::ReportHistory)?;
        Ok(Self {
            range,
            period,
            previous_period: Some(previous_period)
                .filter(|previous| previous.from >= first_allowed_date),
            history_start,
            is_truncated: period != full_period,
        })
    }

    /// Returns the dates whose entries the report reads. Baselines and ratios ignore the plan.
    pub fn get_record_period(&self) -> Period {
        let baseline_start = get_baseline_start(self.period.from);
        let from = self
            .previous_period
            .map_or(baseline_start, |previous| previous.from.min(baseline_start));
        Period { from, to: self.period.to }
    }
}
