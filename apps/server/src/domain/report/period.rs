//! The dates that a report covers, and their division into buckets.

use jiff::ToSpan;
use jiff::civil::Date;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::domain::bounded::bounded_integer;
use crate::domain::calendar::add_days;

const DEFAULT_SEASON_DAY_COUNT: i16 = 365;
/// Bounds the cost of a report whose season start was never moved forward.
const MAX_SEASON_DAY_COUNT: i16 = 731;

bounded_integer!(
    /// How many periods to step back from the one that ends today.
    PeriodOffset,
    0..=520
);

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ReportRange {
    Week,
    FourWeeks,
    Season,
}

/// The dates from `from` to `to`, inclusive.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
pub struct Period {
    pub from: Date,
    pub to: Date,
}

impl Period {
    pub fn ending_on(to: Date, day_count: i16) -> Self {
        Self { from: add_days(to, 1 - day_count), to }
    }

    pub fn contains(self, date: Date) -> bool {
        (self.from..=self.to).contains(&date)
    }

    pub fn count_days(self) -> i32 {
        (self.to - self.from).get_days() + 1
    }

    pub fn intersect(self, other: Self) -> Option<Self> {
        let (from, to) = (self.from.max(other.from), self.to.min(other.to));
        (from <= to).then_some(Self { from, to })
    }

    /// Returns the part on or after `date`.
    pub fn trim_start(self, date: Date) -> Option<Self> {
        self.intersect(Self { from: date, to: self.to })
    }
}

impl ReportRange {
    /// Returns the period that lies `offset` periods before the one that ends on `today`.
    /// A `season_start` after `today` counts as unset.
    pub fn get_period(self, offset: i16, today: Date, season_start: Option<Date>) -> Period {
        let day_count = match (self, season_start.filter(|start| *start <= today)) {
            (Self::Week, _) => 7,
            (Self::FourWeeks, _) => 28,
            (Self::Season, None) => DEFAULT_SEASON_DAY_COUNT,
            (Self::Season, Some(start)) => return get_season(offset, today, start),
        };
        let to = today.saturating_sub((i32::from(offset) * i32::from(day_count)).days());
        Period::ending_on(to, day_count)
    }

    /// Divides `period` into days or, for a season, into weeks that start on Monday.
    pub fn list_buckets(self, period: Period) -> Vec<Period> {
        let create_bucket = |from: Date| {
            let remaining_day_count = match self {
                Self::Week | Self::FourWeeks => 0,
                Self::Season => 6 - i16::from(from.weekday().to_monday_zero_offset()),
            };
            Period { from, to: add_days(from, remaining_day_count).min(period.to) }
        };
        std::iter::successors(Some(create_bucket(period.from)), |bucket| {
            (bucket.to < period.to).then(|| create_bucket(add_days(bucket.to, 1)))
        })
        .collect()
    }
}

/// Each earlier season is the year before the next one's start.
fn get_season(offset: i16, today: Date, season_start: Date) -> Period {
    let start = season_start.max(add_days(today, 1 - MAX_SEASON_DAY_COUNT));
    let get_start = |offset: i16| start.saturating_sub(offset.years());
    let to = if offset == 0 { today } else { add_days(get_start(offset - 1), -1) };
    Period { from: get_start(offset), to }
}

#[cfg(test)]
mod tests {
    use jiff::civil::date;

    use super::*;

    const TODAY: Date = date(2027, 1, 15);

    fn format_period(period: Period) -> String {
        format!("{} {}", period.from, period.to)
    }

    fn get_period_text(range: ReportRange, offset: i16, season_start: Option<Date>) -> String {
        format_period(range.get_period(offset, TODAY, season_start))
    }

    #[test]
    fn week_is_the_7_days_that_include_today() {
        assert_eq!(get_period_text(ReportRange::Week, 0, None), "2027-01-09 2027-01-15");
    }

    #[test]
    fn four_weeks_are_the_28_days_that_include_today() {
        assert_eq!(get_period_text(ReportRange::FourWeeks, 0, None), "2026-12-19 2027-01-15");
    }

    #[test]
    fn season_without_start_date_is_365_days() {
        assert_eq!(get_period_text(ReportRange::Season, 0, None), "2026-01-16 2027-01-15");
    }

    #[test]
    fn season_runs_from_its_start_date() {
        let start = Some(date(2026, 8, 1));

        assert_eq!(get_period_text(ReportRange::Season, 0, start), "2026-08-01 2027-01-15");
    }

    #[test]
    fn earlier_season_is_the_year_before_the_start_date() {
        let start = Some(date(2026, 8, 1));

        assert_eq!(get_period_text(ReportRange::Season, 1, start), "2025-08-01 2026-07-31");
    }

    #[test]
    fn future_season_start_counts_as_unset() {
        let start = Some(date(2027, 2, 1));

        assert_eq!(get_period_text(ReportRange::Season, 0, start), "2026-01-16 2027-01-15");
    }

    #[test]
    fn season_is_at_most_731_days() {
        let start = Some(date(1990, 8, 1));

        assert_eq!(get_period_text(ReportRange::Season, 0, start), "2025-01-15 2027-01-15");
    }

    #[test]
    fn offset_steps_back_whole_periods() {
        assert_eq!(get_period_text(ReportRange::Week, 2, None), "2026-12-26 2027-01-01");
    }

    #[test]
    fn season_buckets_start_on_monday() {
        let period = Period { from: date(2027, 1, 1), to: TODAY };

        let buckets = ReportRange::Season.list_buckets(period);

        assert_eq!(
            buckets.into_iter().map(format_period).collect::<Vec<_>>(),
            ["2027-01-01 2027-01-03", "2027-01-04 2027-01-10", "2027-01-11 2027-01-15"]
        );
    }
}
