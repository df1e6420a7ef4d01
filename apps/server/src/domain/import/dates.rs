//! Dates and timestamps in their common spellings, as team-local date-times.

use itertools::Itertools;
use jiff::civil::{Date, DateTime, Time, date};
use jiff::fmt::strtime;
use jiff::tz::{Offset, TimeZone};
use jiff::{SignedDuration, Timestamp};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::text::{is_digits, split_folded_words};

const MAX_DATE_BYTES: usize = 100;
const FIRST_YEAR: i16 = 2000;
const EXCEL_EPOCH: Date = date(1899, 12, 30);
const TIME_FORMATS: [&str; 4] = ["%I:%M:%S%.f%p", "%I:%M%p", "%H:%M:%S%.f", "%H:%M"];

/// The order of an all-numeric date that does not start with a four-digit year.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum DateOrder {
    DayFirst,
    MonthFirst,
    YearFirst,
}

const DATE_ORDERS: [DateOrder; 3] =
    [DateOrder::DayFirst, DateOrder::MonthFirst, DateOrder::YearFirst];

#[derive(Debug, PartialEq, Serialize, ToSchema)]
pub struct DateReading {
    pub order: DateOrder,
    pub date: Date,
}

/// The file has dates whose meaning depends on the order.
#[derive(Debug, PartialEq, Serialize, ToSchema)]
pub struct DateOrderChoice {
    /// `null` when the file does not decide it and the request gives none.
    #[schema(required)]
    pub order: Option<DateOrder>,
    /// A date from the file.
    pub example: String,
    /// What `example` means in each order that fits it.
    pub readings: Vec<DateReading>,
}

/// Returns `None` when no date in `texts` has two meanings. The order is decided only when it is
/// the one order that reads every date that any order reads.
pub fn detect_date_order<'a>(
    texts: impl Iterator<Item = &'a str>,
    zone: &TimeZone,
    today: Date,
) -> Option<DateOrderChoice> {
    let mut possible_orders = DATE_ORDERS.to_vec();
    let mut ambiguous_dates = Vec::new();
    for text in texts.unique() {
        let readings: Vec<_> = DATE_ORDERS
            .into_iter()
            .filter_map(|order| {
                let date = parse_date_time(text, Some(order), zone)?.date();
                let is_plausible = order != DateOrder::YearFirst || date <= today;
                is_plausible.then_some(DateReading { order, date })
            })
            .collect();
        let is_order_independent = readings.iter().map(|reading| reading.date).all_equal();
        if readings.is_empty() || (is_order_independent && readings.len() == DATE_ORDERS.len()) {
            continue;
        }
        possible_orders.retain(|order| readings.iter().any(|reading| reading.order == *order));
        if !is_order_independent {
            ambiguous_dates.push((text, readings));
        }
    }
    let count_possible_dates = |readings: &[DateReading]| {
        let readings = readings.iter().filter(|reading| possible_orders.contains(&reading.order));
        readings.map(|reading| reading.date).unique().count()
    };
    let (example, readings) = ambiguous_dates
        .into_iter()
        .rev()
        .max_by_key(|(_, readings)| count_possible_dates(readings))?;
    let is_decided = count_possible_dates(&readings) == 1;
    let order = possible_orders.first().copied().filter(|_| is_decided);
    Some(DateOrderChoice { order, example: example.to_owned(), readings })
}

/// Without `order`, takes the first order that gives a date. A time with an offset is converted to
/// `zone`, except midnight, which is how programs write a calendar date.
pub fn parse_date_time(text: &str, order: Option<DateOrder>, zone: &TimeZone) -> Option<DateTime> {
    let Some(order) = order else {
        return DATE_ORDERS.into_iter().find_map(|order| parse_date_time(text, Some(order), zone));
    };
    if text.len() > MAX_DATE_BYTES {
        return None;
    }
    let (date_time, offset) = parse_serial_number(text).or_else(|| {
        let (date_text, time_text) = split_time(text);
        let (time, offset) = time_text.map_or(Some((Time::midnight(), None)), parse_time)?;
        Some((parse_date(date_text, order)?.to_datetime(time), offset))
    })?;
    let local_date_time = match offset {
        Some(offset) if date_time.time() != Time::midnight() => {
            zone.to_datetime(offset.to_timestamp(date_time).ok()?)
        }
        _ => date_time,
    };
    (local_date_time.year() >= FIRST_YEAR).then_some(local_date_time)
}

/// Reads an Excel day number, or Unix time in seconds or milliseconds.
fn parse_serial_number(text: &str) -> Option<(DateTime, Option<Offset>)> {
    let (integer, fraction) = text.split_once(['.', ',']).unwrap_or((text, "0"));
    if !is_digits(integer) || !is_digits(fraction) {
        return None;
    }
    let timestamp = match integer.len() {
        5 => {
            let day_count: f64 = format!("{integer}.{fraction}").parse().ok()?;
            let duration = SignedDuration::try_from_secs_f64(day_count * 86_400.0).ok()?;
            return Some((DateTime::from(EXCEL_EPOCH).checked_add(duration).ok()?, None));
        }
        10 => Timestamp::from_second(integer.parse().ok()?),
        13 => Timestamp::from_millisecond(integer.parse().ok()?),
        _ => return None,
    };
    Some((Offset::UTC.to_datetime(timestamp.ok()?), Some(Offset::UTC)))
}

/// The time starts at the digits before the first colon.
fn split_time(text: &str) -> (&str, Option<&str>) {
    let Some((before_colon, _)) = text.split_once(':') else { return (text, None) };
    let date_text = before_colon.trim_end_matches(|c: char| c.is_ascii_digit());
    (date_text.trim_end_matches('T'), text.get(date_text.len()..))
}

/// A zone abbreviation other than UTC and GMT is ignored, so the time stays as it is written.
fn parse_time(text: &str) -> Option<(Time, Option<Offset>)> {
    let text = text.split(['(', '[']).next()?.split_whitespace().join("").to_uppercase();
    let text = text.replace("A.M.", "AM").replace("P.M.", "PM");
    let (time, zone_text) = TIME_FORMATS.into_iter().find_map(|format| {
        let (fields, byte_count) = strtime::BrokenDownTime::parse_prefix(format, &text).ok()?;
        Some((fields.to_time().ok()?, text.get(byte_count..)?))
    })?;
    let offset = match zone_text.trim_start_matches("GMT").trim_start_matches("UTC") {
        "" if zone_text.is_empty() => None,
        "" | "Z" => Some(Offset::UTC),
        abbreviation if abbreviation.chars().all(char::is_alphabetic) => None,
        offset_text => Some(parse_offset(offset_text)?),
    };
    Some((time, offset))
}

/// Accepts `+1`, `+01`, `+0100`, `+5:30` and `+05:30`.
fn parse_offset(text: &str) -> Option<Offset> {
    let (sign, digits) = text.split_at_checked(1)?;
    let digits = digits.replace(':', "");
    let minutes = if digits.len() <= 2 { "00" } else { "" };
    strtime::parse("%z", format!("{sign}{:0>4}", digits + minutes)).ok()?.offset()
}

fn parse_date(text: &str, order: DateOrder) -> Option<Date> {
    let words = split_folded_words(text);
    let parts: Vec<_> = words.iter().filter_map(|word| get_date_part(word)).collect();
    let (year, month, day) = match *parts.as_slice() {
        [digits] if digits.len() == 8 => (digits.get(..4)?, digits.get(4..6)?, digits.get(6..)?),
        [year, month, day] if year.len() == 4 && is_digits(year) => (year, month, day),
        [month, day, year] | [day, month, year] if !is_digits(month) => (year, month, day),
        [first, second, third] => match order {
            DateOrder::DayFirst => (third, second, first),
            DateOrder::MonthFirst => (third, first, second),
            DateOrder::YearFirst => (first, second, third),
        },
        _ => return None,
    };
    let year = match year.len() {
        2 => FIRST_YEAR + year.parse::<i16>().ok()?,
        4 => year.parse().ok()?,
        _ => return None,
    };
    Date::new(year, parse_month(month)?, day.parse().ok()?).ok()
}

/// Strips an ordinal suffix. Returns `None` for a weekday or a filler word.
fn get_date_part(word: &str) -> Option<&str> {
    if is_digits(word) {
        return Some(word);
    }
    let ordinal = ["st", "nd", "rd", "th"].into_iter().find_map(|suffix| word.strip_suffix(suffix));
    let is_weekday = ["%A", "%a"].into_iter().any(|format| strtime::parse(format, word).is_ok());
    let is_ignored = is_weekday || matches!(word, "of" | "at" | "tues" | "thur" | "thurs");
    ordinal.filter(|number| is_digits(number)).or((!is_ignored).then_some(word))
}

fn parse_month(text: &str) -> Option<i8> {
    let text = if text == "sept" { "sep" } else { text };
    ["%m", "%B", "%b"].into_iter().find_map(|format| strtime::parse(format, text).ok()?.month())
}
