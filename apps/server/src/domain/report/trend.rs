use serde::Serialize;
use utoipa::ToSchema;

use crate::domain::wellness::calculate_mean;

const MIN_BUCKET_COUNT: usize = 4;

/// The least-squares line `intercept + slope * index` through a series of buckets.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
pub struct Trend {
    pub intercept: f64,
    pub slope: f64,
}

/// Takes each bucket's mean and entry count. Every entry weighs the same, so that a week with one
/// day of entries cannot tilt the line. Returns `None` with under `MIN_BUCKET_COUNT` means.
pub fn calculate_trend(buckets: impl Iterator<Item = (Option<f64>, usize)>) -> Option<Trend> {
    let points: Vec<_> = (0_i32..)
        .zip(buckets)
        .filter_map(|(index, (mean, entry_count))| Some(((f64::from(index), mean?), entry_count)))
        .collect();
    if points.len() < MIN_BUCKET_COUNT {
        return None;
    }
    let list_points =
        || points.iter().flat_map(|(point, count)| std::iter::repeat_n(*point, *count));
    let mean_x = calculate_mean(list_points().map(|(x, _)| x))?;
    let mean_y = calculate_mean(list_points().map(|(_, y)| y))?;
    let covariance = calculate_mean(list_points().map(|(x, y)| (x - mean_x) * (y - mean_y)))?;
    let variance = calculate_mean(list_points().map(|(x, _)| (x - mean_x).powi(2)))?;
    let slope = covariance / variance;
    Some(Trend { intercept: mean_y - slope * mean_x, slope })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn bucket_without_entries_keeps_its_index() {
        let buckets =
            [(Some(80.0), 1), (Some(78.0), 1), (None, 0), (Some(74.0), 1), (Some(72.0), 1)];

        assert_eq!(
            calculate_trend(buckets.into_iter()),
            Some(Trend { intercept: 80.0, slope: -2.0 })
        );
    }

    #[test]
    fn bucket_with_one_entry_barely_tilts_line() {
        let buckets = [(Some(40.0), 1), (Some(80.0), 100), (Some(80.0), 100), (Some(80.0), 100)];

        let slope = calculate_trend(buckets.into_iter()).unwrap().slope;

        assert_eq!(format!("{slope:.1}"), "0.4");
    }

    #[test]
    fn three_buckets_give_no_trend() {
        assert_eq!(calculate_trend([(Some(80.0), 1); 3].into_iter()), None);
    }
}
