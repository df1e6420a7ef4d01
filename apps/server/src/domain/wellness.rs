use diesel::sql_types::Text;
use jiff::civil::Date;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::bounded::{bounded_integer, bounded_text};
use super::calendar::add_days;

const BASELINE_DAY_COUNT: i16 = 28;
const MIN_BASELINE_ENTRY_COUNT: usize = 7;
const EARLY_WARNING_DROP: f64 = 15.0;
const TREND_DAY_COUNT: i16 = 28;
pub const MAX_PAIN_WITH_REGIONS: i16 = 3;

bounded_integer!(
    /// The answer to one wellness item; 5 is always the best state.
    ItemScore,
    1..=5
);
bounded_text!(WellnessComment, 0..=280, Multiple);

/// Who entered the current values of an entry.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text, rename_all = "camelCase")]
pub enum EntrySource {
    Player,
    Staff,
    Import,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct ItemScores {
    pub sleep: i16,
    pub pain: i16,
    pub fatigue: i16,
    pub stress: i16,
    pub mood: i16,
}

impl ItemScores {
    pub fn from_array([sleep, pain, fatigue, stress, mood]: [i16; 5]) -> Self {
        Self { sleep, pain, fatigue, stress, mood }
    }

    pub fn to_array(self) -> [i16; 5] {
        [self.sleep, self.pain, self.fatigue, self.stress, self.mood]
    }

    /// Returns the wellness score, from 0 to 100.
    pub fn calculate_score(self) -> i16 {
        (self.to_array().iter().sum::<i16>() - 5) * 5
    }

    pub fn is_low(self, threshold: i16) -> bool {
        self.calculate_score() < threshold || self.to_array().contains(&1)
    }

    pub fn allows_pain_regions(self) -> bool {
        self.pain <= MAX_PAIN_WITH_REGIONS
    }

    pub fn is_early_warning(self, baseline: &Baseline) -> bool {
        baseline.score >= f64::from(self.calculate_score()) + EARLY_WARNING_DROP
    }

    /// Whether the score is lower than that of `other`, or an item is 1 that is not 1 in `other`.
    pub fn is_worse_than(self, other: Self) -> bool {
        let mut item_pairs = self.to_array().into_iter().zip(other.to_array());
        self.calculate_score() < other.calculate_score()
            || item_pairs.any(|(item, other_item)| item == 1 && other_item != 1)
    }
}

/// Unrounded means of the score and of each item.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Baseline {
    pub score: f64,
    pub sleep: f64,
    pub pain: f64,
    pub fatigue: f64,
    pub stress: f64,
    pub mood: f64,
}

/// The text of an entry's comment at one moment.
#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
pub struct DatedComment {
    pub date: Date,
    pub comment: String,
}

/// Returns the first date of the trend that ends on `today`.
pub fn get_trend_start(today: Date) -> Date {
    add_days(today, 1 - TREND_DAY_COUNT)
}

/// Returns the first date of the baseline for `date`. The baseline ends the day before `date`.
pub fn get_baseline_start(date: Date) -> Date {
    add_days(date, -BASELINE_DAY_COUNT)
}

/// Returns `None` when `previous_entries` has fewer than `MIN_BASELINE_ENTRY_COUNT` entries.
pub fn calculate_baseline(previous_entries: &[ItemScores]) -> Option<Baseline> {
    if previous_entries.len() < MIN_BASELINE_ENTRY_COUNT {
        return None;
    }
    calculate_means(previous_entries)
}

/// Returns `None` when `entries` is empty.
pub fn calculate_means(entries: &[ItemScores]) -> Option<Baseline> {
    let calculate_mean_of =
        |get_value: fn(ItemScores) -> i16| calculate_mean(entries.iter().copied().map(get_value));
    Some(Baseline {
        score: calculate_mean_of(ItemScores::calculate_score)?,
        sleep: calculate_mean_of(|items| items.sleep)?,
        pain: calculate_mean_of(|items| items.pain)?,
        fatigue: calculate_mean_of(|items| items.fatigue)?,
        stress: calculate_mean_of(|items| items.stress)?,
        mood: calculate_mean_of(|items| items.mood)?,
    })
}

/// Returns `None` when `values` is empty.
pub fn calculate_mean(values: impl IntoIterator<Item = impl Into<f64>>) -> Option<f64> {
    let (sum, count) = values
        .into_iter()
        .fold((0.0, 0.0), |(sum, count), value| (sum + value.into(), count + 1.0));
    (count > 0.0).then(|| sum / count)
}

#[cfg(test)]
mod tests {
    use super::*;

    const SCORE_80: [i16; 5] = [5, 4, 4, 4, 4];
    const SCORE_75: [i16; 5] = [4, 4, 4, 4, 4];
    const SCORE_65: [i16; 5] = [4, 4, 4, 3, 3];

    fn create_baseline(entries: &[[i16; 5]]) -> Option<Baseline> {
        calculate_baseline(&entries.iter().copied().map(ItemScores::from_array).collect::<Vec<_>>())
    }

    #[test]
    fn score_runs_from_0_to_100() {
        let scores = [[1; 5], [4, 3, 2, 3, 4], [5; 5]]
            .map(|items| ItemScores::from_array(items).calculate_score());

        assert_eq!(scores, [0, 55, 100]);
    }

    #[test]
    fn score_equal_to_threshold_is_not_low() {
        assert!(!ItemScores::from_array([4, 4, 3, 3, 3]).is_low(60));
    }

    #[test]
    fn one_item_of_1_is_low_at_score_80() {
        assert!(ItemScores::from_array([5, 1, 5, 5, 5]).is_low(60));
    }

    #[test]
    fn drop_of_exactly_15_is_an_early_warning() {
        let baseline = create_baseline(&[SCORE_80; 7]).unwrap();

        assert!(ItemScores::from_array(SCORE_65).is_early_warning(&baseline));
    }

    #[test]
    fn baseline_is_not_rounded_before_comparison() {
        let baseline = create_baseline(&[[SCORE_80; 9].as_slice(), &[SCORE_75]].concat()).unwrap();

        assert!(!ItemScores::from_array(SCORE_65).is_early_warning(&baseline));
    }

    #[test]
    fn six_entries_give_no_baseline() {
        assert_eq!(create_baseline(&[SCORE_80; 6]), None);
    }
}
