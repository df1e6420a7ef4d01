use serde::Serialize;
use utoipa::ToSchema;

use crate::domain::wellness::calculate_mean;

const MIN_POINT_COUNT: usize = 4;

/// The least-squares line `intercept + slope * index` through a series of buckets.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
pub struct Trend {
    pub intercept: f64,
    pub slope: f64,
}

/// Skips missing values. Returns `None` when fewer than `MIN_POINT_COUNT` remain.
pub fn calculate_trend(values: impl Iterator<Item = Option<f64>>) -> Option<Trend> {
    let points: Vec<_> = (0_i32..)
        .zip(values)
        .filter_map(|(index, value)| Some((f64::from(index), value?)))
        .collect();
    if points.len() < MIN_POINT_COUNT {
        return None;
    }
    let mean_x = calculate_mean(points.iter().map(|(x, _)| *x))?;
    let mean_y = calculate_mean(points.iter().map(|(_, y)| *y))?;
    let covariance = calculate_mean(points.iter().map(|(x, y)| (x - mean_x) * (y - mean_y)))?;
    let variance = calculate_mean(points.iter().map(|(x, _)| (x - mean_x).powi(2)))?;
    let slope = covariance / variance;
    Some(Trend { intercept: mean_y - slope * mean_x, slope })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn missing_value_keeps_its_index() {
        let values = [Some(80.0), Some(78.0), None, Some(74.0), Some(72.0)];

        assert_eq!(
            calculate_trend(values.into_iter()),
            Some(Trend { intercept: 80.0, slope: -2.0 })
        );
    }

    #[test]
    fn three_values_give_no_trend() {
        assert_eq!(calculate_trend([Some(80.0), Some(70.0), Some(60.0)].into_iter()), None);
    }
}
