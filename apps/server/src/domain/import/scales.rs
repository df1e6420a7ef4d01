//! Converts a file's wellness answers to Squadwell's scale, on which 1 is worst and 5 is best.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::domain::wellness::calculate_mean;

const MIN_CORRELATION_SAMPLE_COUNT: usize = 10;
const REVERSED_CORRELATION: f64 = -0.25;

#[derive(Debug, Clone, Copy, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ScaleRange {
    #[default]
    OneToFive,
    OneToSeven,
    OneToTen,
    ZeroToTen,
}

#[derive(Debug, Clone, Copy, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct ItemScale {
    pub range: ScaleRange,
    /// Whether the lowest answer is the best state.
    pub is_reversed: bool,
}

impl ItemScale {
    /// Returns the nearest item score, or `None` when `answer` is outside the range.
    pub fn convert_answer(self, answer: i64) -> Option<i16> {
        let (min, max) = match self.range {
            ScaleRange::OneToFive => (1, 5),
            ScaleRange::OneToSeven => (1, 7),
            ScaleRange::OneToTen => (1, 10),
            ScaleRange::ZeroToTen => (0, 10),
        };
        let answer = i16::try_from(answer).ok().filter(|answer| (min..=max).contains(answer))?;
        let steps_from_worst = if self.is_reversed { max - answer } else { answer - min };
        let step_count = max - min;
        Some(1 + (steps_from_worst * 4 + step_count / 2) / step_count)
    }
}

/// Whether too many answers are 0 or 6 to 10 for typing errors. Such a column must not be read as
/// 1 to 5, because its remaining answers would pass with the wrong meaning.
pub fn has_wider_range(answers: &[i64]) -> bool {
    let outside_count = answers.iter().filter(|answer| matches!(answer, 0 | 6..=10)).count();
    outside_count >= 2 && outside_count * 20 > answers.len()
}

/// Whether an item falls when its reference rises, in `(item, reference)` pairs. Wellness items
/// correlate positively, so that suggests a reversed scale.
pub fn is_likely_reversed(pairs: &[(i16, i16)]) -> bool {
    pairs.len() >= MIN_CORRELATION_SAMPLE_COUNT
        && calculate_correlation(pairs).is_some_and(|value| value < REVERSED_CORRELATION)
}

fn calculate_correlation(pairs: &[(i16, i16)]) -> Option<f64> {
    let calculate_mean_of = |get_value: fn(f64, f64) -> f64| {
        calculate_mean(pairs.iter().map(|(x, y)| get_value(f64::from(*x), f64::from(*y))))
    };
    let (mean_x, mean_y) = (calculate_mean_of(|x, _| x)?, calculate_mean_of(|_, y| y)?);
    let covariance = calculate_mean_of(|x, y| x * y)? - mean_x * mean_y;
    let variance_x = calculate_mean_of(|x, _| x * x)? - mean_x * mean_x;
    let variance_y = calculate_mean_of(|_, y| y * y)? - mean_y * mean_y;
    let deviation_product = (variance_x * variance_y).sqrt();
    (deviation_product > 0.0).then(|| covariance / deviation_product)
}
