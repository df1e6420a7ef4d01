//! Training load over rolling windows. All loads are in arbitrary units (AU).

pub mod plan;

use std::collections::BTreeMap;

use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::calendar::add_days;

pub const ACUTE_DAY_COUNT: i16 = 7;
pub const CHRONIC_DAY_COUNT: i16 = 28;
const CHRONIC_WEEK_COUNT: f64 = 4.0;
/// The days of history that a ratio requires.
const MIN_HISTORY_DAY_COUNT: i32 = 21;
pub const HIGH_LOAD_RATIO: f64 = 1.5;
const UNDERLOAD_RATIO: f64 = 0.8;

#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum LoadStatus {
    Underload,
    Normal,
    High,
}

impl LoadStatus {
    fn from_ratio(ratio: f64) -> Self {
        if ratio > HIGH_LOAD_RATIO {
            Self::High
        } else if ratio < UNDERLOAD_RATIO {
            Self::Underload
        } else {
            Self::Normal
        }
    }
}

/// One player's load figures on one date. Nothing is rounded.
#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LoadMetrics {
    pub date: Date,
    /// The load of `date` alone.
    pub load: i32,
    /// The sum of the 7 days that end on `date`.
    pub acute_load: i32,
    /// A quarter of the sum of the 28 days that end on `date`.
    pub chronic_load: f64,
    /// Calendar days from the first RPE entry to `date`, inclusive.
    pub history_day_count: i32,
    /// Null with fewer than 21 days of history, or without chronic load.
    #[schema(required)]
    pub ratio: Option<f64>,
    #[schema(required)]
    pub status: Option<LoadStatus>,
    /// Whether the ratio rests on fewer than 28 days of history, which inflates it.
    pub is_provisional: bool,
    /// The mean of the 7 daily loads over their population standard deviation; null when that is 0.
    #[schema(required)]
    pub monotony: Option<f64>,
    /// Acute load times monotony.
    #[schema(required)]
    pub strain: Option<f64>,
    /// The change in acute load from 7 days earlier, as a fraction; null when that load was 0.
    #[schema(required)]
    pub weekly_change: Option<f64>,
}

/// Returns the first date whose load affects the metrics of `date`.
pub fn get_chronic_start(date: Date) -> Date {
    add_days(date, 1 - CHRONIC_DAY_COUNT)
}

/// A player's daily loads over some range of dates.
#[derive(Debug, Default)]
pub struct LoadHistory {
    first_entry_date: Option<Date>,
    daily_loads: BTreeMap<Date, i32>,
}

impl LoadHistory {
    /// `first_entry_date` is the date of the player's first entry ever that is not an absence.
    /// `loads` may repeat a date, and must reach back to `get_chronic_start` of each date asked for.
    pub fn new(
        first_entry_date: Option<Date>,
        loads: impl IntoIterator<Item = (Date, i32)>,
    ) -> Self {
        let mut daily_loads = BTreeMap::new();
        for (date, load) in loads {
            *daily_loads.entry(date).or_default() += load;
        }
        Self { first_entry_date, daily_loads }
    }

    /// Extends the history as an entry of `load` on `date` would.
    pub fn add_load(&mut self, date: Date, load: i32) {
        *self.daily_loads.entry(date).or_default() += load;
        self.first_entry_date = Some(self.first_entry_date.map_or(date, |first| first.min(date)));
    }

    pub fn has_entry_since(&self, date: Date) -> bool {
        self.daily_loads.range(date..).next().is_some()
    }

    pub fn calculate_metrics(&self, date: Date) -> LoadMetrics {
        let acute_load: i32 = self.list_loads(date, ACUTE_DAY_COUNT).sum();
        let previous_acute_load: i32 =
            self.list_loads(add_days(date, -ACUTE_DAY_COUNT), ACUTE_DAY_COUNT).sum();
        let chronic_load =
            f64::from(self.list_loads(date, CHRONIC_DAY_COUNT).sum::<i32>()) / CHRONIC_WEEK_COUNT;
        let history_day_count = self
            .first_entry_date
            .map_or(0, |first_date| ((date - first_date).get_days() + 1).max(0));
        let ratio = (chronic_load > 0.0 && history_day_count >= MIN_HISTORY_DAY_COUNT)
            .then(|| f64::from(acute_load) / chronic_load);
        let monotony = self.calculate_monotony(date);
        LoadMetrics {
            date,
            load: self.daily_loads.get(&date).copied().unwrap_or(0),
            acute_load,
            chronic_load,
            history_day_count,
            ratio,
            status: ratio.map(LoadStatus::from_ratio),
            is_provisional: ratio.is_some() && history_day_count < CHRONIC_DAY_COUNT.into(),
            monotony,
            strain: monotony.map(|monotony| f64::from(acute_load) * monotony),
            weekly_change: (previous_acute_load > 0).then(|| {
                f64::from(acute_load - previous_acute_load) / f64::from(previous_acute_load)
            }),
        }
    }

    /// Lists the stored loads of the `day_count` days that end on `last_date`.
    fn list_loads(&self, last_date: Date, day_count: i16) -> impl Iterator<Item = i32> {
        let first_date = add_days(last_date, 1 - day_count);
        self.daily_loads.range(first_date..=last_date).map(|(_, load)| *load)
    }

    /// Uses mean / deviation = sum / sqrt(n * sum of squares - sum^2). Its terms are integers, so
    /// seven equal loads give a deviation of exactly 0.
    fn calculate_monotony(&self, date: Date) -> Option<f64> {
        let list_acute_loads = || self.list_loads(date, ACUTE_DAY_COUNT).map(f64::from);
        let sum = list_acute_loads().fold(0.0, |sum, load| sum + load);
        let square_sum: f64 = list_acute_loads().map(|load| load * load).sum();
        let scaled_variance = f64::from(ACUTE_DAY_COUNT) * square_sum - sum * sum;
        (scaled_variance > 0.0).then(|| sum / scaled_variance.sqrt())
    }
}

#[cfg(test)]
mod tests;
