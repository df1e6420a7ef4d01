use jiff::civil::date;
use proptest::prelude::*;
use proptest::test_runner::{Config, RngSeed};

use super::*;

const TODAY: Date = date(2027, 1, 15);

/// `loads` are pairs of days before `TODAY` and AU.
fn calculate_today(loads: &[(i16, i32)]) -> LoadMetrics {
    let dated_loads = loads.iter().map(|(age, load)| (add_days(TODAY, -age), *load));
    let first_entry_date = dated_loads.clone().map(|(date, _)| date).min();
    LoadHistory::new(first_entry_date, dated_loads).calculate_metrics(TODAY)
}

fn get_status_of_4000_total(acute_load: i32) -> Option<LoadStatus> {
    calculate_today(&[(0, acute_load), (27, 4000 - acute_load)]).status
}

#[test]
fn windows_cover_7_and_28_days_including_today() {
    let metrics = calculate_today(&[(0, 1500), (6, 1500), (7, 1500), (27, 1500), (28, 900)]);

    assert_eq!((metrics.acute_load, metrics.ratio), (3000, Some(2.0)));
}

#[test]
fn ratio_requires_21_days_of_history() {
    let ratios = [20, 19].map(|age| calculate_today(&[(age, 300), (0, 100)]).ratio);

    assert_eq!(ratios, [Some(1.0), None]);
}

#[test]
fn ratio_requires_chronic_load() {
    assert_eq!(calculate_today(&[(40, 600), (0, 0)]).ratio, None);
}

#[test]
fn constant_load_reads_four_thirds_on_day_21() {
    let loads: Vec<_> = (0..21).map(|age| (age, 300)).collect();

    assert_eq!(calculate_today(&loads).ratio, Some(4.0 / 3.0));
}

#[test]
fn ratio_is_provisional_until_day_28() {
    let flags = [26, 27].map(|age| calculate_today(&[(age, 300)]).is_provisional);

    assert_eq!(flags, [true, false]);
}

#[test]
fn high_load_starts_above_one_and_a_half() {
    let statuses = [1500, 1501].map(get_status_of_4000_total);

    assert_eq!(statuses, [Some(LoadStatus::Normal), Some(LoadStatus::High)]);
}

#[test]
fn underload_starts_below_four_fifths() {
    let statuses = [800, 799].map(get_status_of_4000_total);

    assert_eq!(statuses, [Some(LoadStatus::Normal), Some(LoadStatus::Underload)]);
}

#[test]
fn monotony_uses_population_standard_deviation() {
    // The mean is 400 and the deviation 200.
    let loads = [(0, 100), (1, 200), (2, 300), (3, 400), (4, 500), (5, 600), (6, 700)];

    let metrics = calculate_today(&loads);

    assert_eq!((metrics.monotony, metrics.strain), (Some(2.0), Some(5600.0)));
}

#[test]
fn monotony_and_strain_are_absent_for_equal_loads() {
    let loads: Vec<_> = (0..7).map(|age| (age, 333)).collect();

    let metrics = calculate_today(&loads);

    assert_eq!((metrics.monotony, metrics.strain), (None, None));
}

#[test]
fn weekly_change_compares_with_previous_7_days() {
    assert_eq!(
        calculate_today(&[(6, 1500), (7, 600), (13, 400), (14, 900)]).weekly_change,
        Some(0.5)
    );
}

#[test]
fn weekly_change_is_absent_after_week_without_load() {
    assert_eq!(calculate_today(&[(0, 600)]).weekly_change, None);
}

fn sum_loads(loads: &[(i16, i32)], ages: std::ops::Range<i16>) -> f64 {
    loads.iter().filter(|(age, _)| ages.contains(age)).map(|(_, load)| f64::from(*load)).sum()
}

fn is_close(actual: Option<f64>, expected: Option<f64>) -> bool {
    match (actual, expected) {
        (Some(actual), Some(expected)) => {
            (actual - expected).abs() <= 1e-9 * expected.abs().max(1.0)
        }
        _ => actual == expected,
    }
}

fn generate_loads() -> impl Strategy<Value = Vec<(i16, i32)>> {
    prop::collection::vec((-3..40_i16, 0..=3000), 0..40)
}

proptest! {
    #![proptest_config(Config { rng_seed: RngSeed::Fixed(3), failure_persistence: None, ..Config::default() })]

    #[test]
    fn ratio_equals_reference_calculation(loads in generate_loads()) {
        let chronic_load = sum_loads(&loads, 0..28) / 4.0;
        let has_history = loads.iter().any(|(age, _)| *age >= 20);
        let expected = (has_history && chronic_load > 0.0).then(|| sum_loads(&loads, 0..7) / chronic_load);

        prop_assert_eq!(calculate_today(&loads).ratio, expected);
    }

    #[test]
    fn monotony_equals_reference_calculation(loads in generate_loads()) {
        let mean = sum_loads(&loads, 0..7) / 7.0;
        let deviations = (0..7).map(|age| sum_loads(&loads, age..age + 1) - mean);
        let deviation = (deviations.map(|value| value * value).sum::<f64>() / 7.0).sqrt();
        let expected = (deviation > 0.0).then(|| mean / deviation);

        prop_assert!(is_close(calculate_today(&loads).monotony, expected));
    }

    #[test]
    fn weekly_change_equals_reference_calculation(loads in generate_loads()) {
        let previous_load = sum_loads(&loads, 7..14);
        let expected = (previous_load > 0.0).then(|| sum_loads(&loads, 0..7) / previous_load - 1.0);

        prop_assert!(is_close(calculate_today(&loads).weekly_change, expected));
    }
}
