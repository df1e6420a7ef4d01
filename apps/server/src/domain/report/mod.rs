//! The figures of the Reports tab and of the workbook.

pub mod figures;
pub mod period;
pub mod records;
pub mod scope;
mod trend;

use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use self::figures::Figures;
use self::period::{Period, ReportRange};
use self::records::{PlayerRecords, calculate_rpe_completion};
use self::scope::ReportScope;
use self::trend::{Trend, calculate_trend};
use super::calendar::add_days;
use super::completion::Completion;
use super::load::{CHRONIC_DAY_COUNT, LoadHistory, LoadMetrics};
use super::wellness::{calculate_baseline, calculate_mean, get_baseline_start};

/// Everything that one report is calculated from.
pub struct ReportData {
    pub scope: ReportScope,
    /// By name.
    pub players: Vec<PlayerRecords>,
}

/// The figures of a team or of one player, for the whole period and for each bucket.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportSeries {
    pub current: Figures,
    /// Null when the plan does not allow the whole previous period.
    #[schema(required)]
    pub previous: Option<Figures>,
    /// All forms that have opened for sessions in the period.
    pub rpe_completion: Completion,
    pub alert_count: i64,
    pub buckets: Vec<Figures>,
    /// For a season with wellness entries in at least 4 weeks.
    #[schema(required)]
    pub score_trend: Option<Trend>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportRow {
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    pub photo_url: Option<String>,
    pub active: bool,
    pub removed: bool,
    pub figures: Figures,
    /// The mean score minus that of the previous period.
    #[schema(required)]
    pub score_change: Option<f64>,
    pub rpe_completion: Completion,
    pub alert_count: i64,
    /// On the period's last date.
    pub load_metrics: LoadMetrics,
    /// The RPE forms that are missing from the ratio's 28 days.
    pub missing_form_count: usize,
    /// The rounded mean score of each bucket.
    pub scores: Vec<Option<f64>>,
    /// Each bucket's mean score minus the baseline on its first date, rounded towards zero.
    pub baseline_differences: Vec<Option<f64>>,
}

impl ReportData {
    /// Returns the first date on which any of the players was on the roster.
    pub fn find_first_active_date(&self) -> Option<Date> {
        self.players.iter().filter_map(|player| Some(player.active_periods.first()?.from)).min()
    }

    /// A season's buckets start with the first week that has a player.
    pub fn list_buckets(&self) -> Vec<Period> {
        let ReportScope { range, period, .. } = self.scope;
        let mut buckets = range.list_buckets(period);
        let first_active_date = self.find_first_active_date().filter(|date| period.contains(*date));
        if let (ReportRange::Season, Some(first_active_date)) = (range, first_active_date) {
            buckets.retain(|bucket| bucket.to >= first_active_date);
        }
        buckets
    }

    pub fn calculate_series(&self, players: &[PlayerRecords]) -> ReportSeries {
        let buckets: Vec<_> = self
            .list_buckets()
            .into_iter()
            .map(|bucket| Figures::calculate(players, bucket))
            .collect();
        let bucket_scores = buckets
            .iter()
            .map(|bucket| (bucket.get_mean_score(), bucket.wellness_completion.completed));
        ReportSeries {
            current: Figures::calculate(players, self.scope.period),
            previous: self.calculate_previous_figures(players),
            rpe_completion: calculate_rpe_completion(players),
            alert_count: players.iter().map(|player| player.alert_count).sum(),
            score_trend: calculate_trend(bucket_scores)
                .filter(|_| self.scope.range == ReportRange::Season),
            buckets,
        }
    }

    /// Returns a row for each player who was on the roster or has an entry in the period.
    pub fn calculate_rows(&self) -> Vec<ReportRow> {
        let buckets = self.list_buckets();
        let players = self.players.iter().filter(|player| player.is_present_in(self.scope.period));
        players.map(|player| self.calculate_row(player, &buckets)).collect()
    }

    pub fn calculate_row(&self, player: &PlayerRecords, buckets: &[Period]) -> ReportRow {
        let players = std::slice::from_ref(player);
        let figures = Figures::calculate(players, self.scope.period);
        let (scores, baseline_differences) =
            buckets.iter().map(|bucket| compare_with_baseline(player, *bucket)).unzip();
        ReportRow {
            id: player.id,
            name: player.name.clone(),
            photo_url: player.photo_url.clone(),
            active: player.is_active,
            removed: player.is_removed,
            figures,
            score_change: figures
                .calculate_score_change(self.calculate_previous_figures(players).as_ref()),
            rpe_completion: calculate_rpe_completion(players),
            alert_count: player.alert_count,
            load_metrics: calculate_load_metrics(player, self.scope.period.to),
            missing_form_count: player.rpe_forms.chronic_missing,
            scores,
            baseline_differences,
        }
    }

    fn calculate_previous_figures(&self, players: &[PlayerRecords]) -> Option<Figures> {
        self.scope.previous_period.map(|period| Figures::calculate(players, period))
    }
}

/// Returns the bucket's elements of `ReportRow::scores` and `ReportRow::baseline_differences`.
fn compare_with_baseline(player: &PlayerRecords, bucket: Period) -> (Option<f64>, Option<f64>) {
    let list_items = |period| player.list_wellness(period).iter().map(|record| record.items);
    let score = calculate_mean(list_items(bucket).map(|items| items.calculate_score()));
    let baseline_period =
        Period { from: get_baseline_start(bucket.from), to: add_days(bucket.from, -1) };
    let baseline = calculate_baseline(&list_items(baseline_period).collect::<Vec<_>>());
    let difference = score.zip(baseline).map(|(score, baseline)| score - baseline.score);
    (score.map(f64::round), difference.map(f64::trunc))
}

fn calculate_load_metrics(player: &PlayerRecords, date: Date) -> LoadMetrics {
    let records = player.list_rpe(Period::ending_on(date, CHRONIC_DAY_COUNT));
    let loads = records.iter().map(|record| (record.date, record.load));
    LoadHistory::new(player.first_rpe_date, loads).calculate_metrics(date)
}
