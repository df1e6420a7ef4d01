use serde::Serialize;
use utoipa::ToSchema;

use super::period::Period;
use super::records::PlayerRecords;
use crate::domain::completion::Completion;
use crate::domain::session::SessionType;
use crate::domain::wellness::{Baseline, calculate_mean, calculate_means};

/// The figures of one or more players over one period. Nothing is rounded.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ReportFigures)]
pub struct Figures {
    /// The means of the submitted entries; null without any.
    #[schema(required)]
    pub wellness: Option<Baseline>,
    pub wellness_completion: Completion,
    #[schema(required)]
    pub mean_rpe: Option<f64>,
    /// AU per player.
    pub load: f64,
    pub load_by_type: LoadByType,
    /// AU per player and 7 days on the roster, which compares periods of different lengths.
    #[schema(required)]
    pub weekly_load: Option<f64>,
}

/// AU per player.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
pub struct LoadByType {
    pub training: f64,
    pub r#match: f64,
    pub gym: f64,
    pub recovery: f64,
    /// Load without a team session.
    pub other: f64,
}

impl Figures {
    pub fn calculate(players: &[PlayerRecords], period: Period) -> Self {
        let wellness_records = players.iter().flat_map(|player| player.list_wellness(period));
        let items: Vec<_> = wellness_records.map(|record| record.items).collect();
        let rpe_records: Vec<_> =
            players.iter().flat_map(|player| player.list_rpe(period)).collect();
        let expected_day_count: usize =
            players.iter().map(|player| player.count_expected_days(period)).sum();
        let expected_entry_count =
            players.iter().map(|player| player.count_expected_wellness_days(period)).sum();
        let player_count = players.iter().filter(|player| player.is_present_in(period)).count();

        let total_load: i64 = rpe_records.iter().map(|record| i64::from(record.load)).sum();
        let calculate_type_load = |session_type: Option<SessionType>| {
            let records = rpe_records.iter().filter(|record| record.session_type == session_type);
            divide(records.map(|record| i64::from(record.load)).sum(), player_count).unwrap_or(0.0)
        };
        Self {
            wellness: calculate_means(&items),
            wellness_completion: Completion::new(items.len(), expected_entry_count),
            mean_rpe: calculate_mean(rpe_records.iter().map(|record| record.rpe)),
            load: divide(total_load, player_count).unwrap_or(0.0),
            load_by_type: LoadByType {
                training: calculate_type_load(Some(SessionType::Training)),
                r#match: calculate_type_load(Some(SessionType::Match)),
                gym: calculate_type_load(Some(SessionType::Gym)),
                recovery: calculate_type_load(Some(SessionType::Recovery)),
                other: calculate_type_load(None),
            },
            weekly_load: divide(total_load * 7, expected_day_count),
        }
    }

    pub fn get_mean_score(&self) -> Option<f64> {
        self.wellness.map(|means| means.score)
    }

    /// Returns `None` unless both periods have wellness entries.
    pub fn calculate_score_change(&self, previous: Option<&Self>) -> Option<f64> {
        Some(self.get_mean_score()? - previous?.get_mean_score()?)
    }
}

/// Returns `None` when `count` is 0.
#[expect(clippy::as_conversions, reason = "sums and counts are far below 2^53")]
fn divide(sum: i64, count: usize) -> Option<f64> {
    (count > 0).then(|| sum as f64 / count as f64)
}
