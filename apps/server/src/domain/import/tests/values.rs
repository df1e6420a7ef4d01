use super::{TODAY, get_oslo_zone};
use crate::domain::import::dates::{DateOrder, detect_date_order, parse_date_time};
use crate::domain::import::numbers::{parse_minutes, parse_rating};

fn parse_date(text: &str) -> Option<String> {
    parse_date_time(text, None, &get_oslo_zone()).map(|date_time| date_time.date().to_string())
}

/// `None`: the order does not matter. `Some(None)`: the user is asked.
fn detect_order(texts: &[&str]) -> Option<Option<DateOrder>> {
    detect_date_order(texts.iter().copied(), &get_oslo_zone(), TODAY).map(|choice| choice.order)
}

#[test]
fn spellings_of_one_date_agree() {
    for text in [
        "2026-11-17",
        "2026/11/17 8:05:12 AM GMT+1",
        "2026-11-17T08:05:12.345",
        "2026-11-17 23:59 CET",
        "20261117",
        "17.11.2026",
        "11/17/2026 7:05 p.m.",
        "17-Nov-26",
        "November 17th, 2026",
        "Tuesday, 17 November 2026 at 08:05",
        "Tue Nov 17 2026 08:05:12 GMT+0100 (Central European Time)",
        "46343",
        "46343.75",
        "1794902400",
    ] {
        assert_eq!(parse_date(text).as_deref(), Some("2026-11-17"), "{text}");
    }
}

#[test]
fn instant_takes_the_date_of_the_team_zone() {
    assert_eq!(parse_date("2026-11-16T23:50:00Z").as_deref(), Some("2026-11-17"));
}

#[test]
fn midnight_with_an_offset_keeps_its_date() {
    assert_eq!(parse_date("2026-11-17T00:00:00+09:00").as_deref(), Some("2026-11-17"));
}

#[test]
fn incomplete_and_impossible_dates_are_rejected() {
    for text in ["17 Nov", "2026-11", "2026-02-30", "1970-01-01", "2026-11-17 25:00", "7", "soon"] {
        assert_eq!(parse_date(text), None, "{text}");
    }
}

#[test]
fn ambiguous_day_and_month_are_asked_for() {
    assert_eq!(detect_order(&["01/02/2026", "03/04/2026"]), Some(None));
}

#[test]
fn one_day_above_12_decides_the_order() {
    assert_eq!(detect_order(&["01/02/2026", "01/13/2026"]), Some(Some(DateOrder::MonthFirst)));
}

#[test]
fn contradicting_dates_are_asked_for() {
    assert_eq!(detect_order(&["01/02/2026", "01/13/2026", "13/01/2026"]), Some(None));
}

#[test]
fn two_digit_year_that_can_come_first_is_asked_for() {
    assert_eq!(detect_order(&["26-11-17"]), Some(None));
}

#[test]
fn unambiguous_dates_need_no_order() {
    assert_eq!(detect_order(&["2026-02-01", "1 Feb 2026", "05/05/2026"]), None);
}

#[test]
fn spellings_of_one_rating_agree() {
    for text in
        ["4", "04", "4.0", "4,00", "4E+00", "４", "'4", "4 - Slept well", "4: good", "Good (4)"]
    {
        assert_eq!(parse_rating(text), Ok(4), "{text}");
    }
}

#[test]
fn rating_is_never_rounded_or_cut() {
    for text in ["4.5", "4-5", "4 or 5", "4/10", "4.000", "40%", "four", "inf"] {
        assert!(parse_rating(text).is_err(), "{text}");
    }
}

#[test]
fn spellings_of_one_duration_agree() {
    for text in
        ["90", "90.0", "9E+01", "90 min", "90mins", "90'", "1:30", "01:30:00", "1h30", "1.5 Hours"]
    {
        assert_eq!(parse_minutes(text, false), Ok(90), "{text}");
    }
}
