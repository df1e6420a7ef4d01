//! The stored values that a report is calculated from.

use jiff::civil::Date;
use uuid::Uuid;

use super::period::Period;
use crate::domain::completion::Completion;
use crate::domain::external_training::ExternalActivity;
use crate::domain::session::SessionType;
use crate::domain::wellness::ItemScores;

#[derive(Debug, Clone, Copy)]
pub struct WellnessRecord {
    pub date: Date,
    pub items: ItemScores,
}

/// An RPE entry that is not an absence.
#[derive(Debug, Clone, Copy)]
pub struct RpeRecord {
    pub date: Date,
    pub session_id: Option<Uuid>,
    /// `None` for load without a team session.
    pub session_type: Option<SessionType>,
    pub external_activity: Option<ExternalActivity>,
    pub rpe: i16,
    pub minutes: i16,
    pub load: i32,
}

#[derive(Debug, Clone, Copy, Default)]
pub struct RpeFormCounts {
    pub completed: usize,
    pub expected: usize,
    /// Forms without an entry in the 28 days that end with the period.
    pub chronic_missing: usize,
}

#[derive(Debug, Default)]
pub struct PlayerRecords {
    pub id: Uuid,
    pub name: String,
    pub photo_url: Option<String>,
    pub is_active: bool,
    pub is_removed: bool,
    /// When the player was added to the team. Imported entries can be older.
    pub added_date: Date,
    /// The dates on which the player was on the roster, oldest first and without overlap.
    pub active_periods: Vec<Period>,
    /// Oldest first.
    pub wellness: Vec<WellnessRecord>,
    /// Oldest first.
    pub rpe: Vec<RpeRecord>,
    pub first_rpe_date: Option<Date>,
    pub rpe_forms: RpeFormCounts,
    pub alert_count: i64,
}

impl PlayerRecords {
    pub fn list_wellness(&self, period: Period) -> &[WellnessRecord] {
        slice_by_date(&self.wellness, period, |record| record.date)
    }

    pub fn list_rpe(&self, period: Period) -> &[RpeRecord] {
        slice_by_date(&self.rpe, period, |record| record.date)
    }

    /// Counts the days on which the player was on the roster or submitted a wellness entry.
    pub fn count_expected_days(&self, period: Period) -> usize {
        let active_periods = || self.active_periods.iter();
        let active_day_count: i32 = active_periods()
            .filter_map(|active| active.intersect(period))
            .map(Period::count_days)
            .sum();
        let inactive_entry_count = self
            .list_wellness(period)
            .iter()
            .filter(|record| !active_periods().any(|active| active.contains(record.date)))
            .count();
        usize::try_from(active_day_count).unwrap_or(0) + inactive_entry_count
    }

    /// Before `added_date` only days with an entry count, so imported history is never incomplete.
    pub fn count_expected_wellness_days(&self, period: Period) -> usize {
        let records = self.list_wellness(period);
        let earlier_entry_count = records.partition_point(|record| record.date < self.added_date);
        let later_period = period.intersect(Period { from: self.added_date, to: Date::MAX });
        earlier_entry_count + later_period.map_or(0, |period| self.count_expected_days(period))
    }

    pub fn is_present_in(&self, period: Period) -> bool {
        self.count_expected_days(period) > 0 || !self.list_rpe(period).is_empty()
    }
}

pub fn calculate_rpe_completion(players: &[PlayerRecords]) -> Completion {
    let list_counts = || players.iter().map(|player| player.rpe_forms);
    Completion::new(
        list_counts().map(|counts| counts.completed).sum(),
        list_counts().map(|counts| counts.expected).sum(),
    )
}

fn slice_by_date<T>(records: &[T], period: Period, get_date: fn(&T) -> Date) -> &[T] {
    let start_index = records.partition_point(|record| get_date(record) < period.from);
    let end_index = records.partition_point(|record| get_date(record) <= period.to);
    records.get(start_index..end_index).unwrap_or_default()
}
