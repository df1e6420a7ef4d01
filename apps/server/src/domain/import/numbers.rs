//! Whole numbers and durations as people and forms write them. Nothing is rounded.

use jiff::SignedDuration;
use unicode_normalization::UnicodeNormalization;

use super::problems::ProblemCode;

/// Accepts `4`, `4.0` and `4,0`, also with a label as in `4 - Slept well` or `Hard (7)`.
pub fn parse_rating(text: &str) -> Result<i64, ProblemCode> {
    if let Some((label, number)) = text.strip_suffix(')').and_then(|text| text.split_once('('))
        && is_label(label)
    {
        return parse_whole_number(number);
    }
    match text.split_once([' ', ':', '=']) {
        Some((number, label)) if is_label(label) => parse_whole_number(number),
        _ => parse_whole_number(text),
    }
}

fn is_label(text: &str) -> bool {
    text.chars().any(char::is_alphabetic) && !text.chars().any(char::is_numeric)
}

fn parse_whole_number(text: &str) -> Result<i64, ProblemCode> {
    // NFKC turns full-width digits into ASCII.
    let text = text.trim_start_matches('\'').nfkc().collect::<String>().replace(',', ".");
    // In 1,000 and 1.000 the separator can group thousands.
    let may_have_grouping = text.split_once('.').is_some_and(|(_, fraction)| fraction.len() == 3);
    let number = text.parse::<f64>().ok().filter(|number| number.is_finite() && !may_have_grouping);
    let number = number.ok_or(ProblemCode::NotANumber)?;
    if number.fract() != 0.0 {
        return Err(ProblemCode::NotAWholeNumber);
    }
    number.to_string().parse().map_err(|_| ProblemCode::OutOfRange)
}

/// Accepts `90`, `90 min`, `90'`, `1:30`, `01:30:00`, `1h30` and `1.5 hours`. A number without a
/// unit is in hours when `is_hours_column` is set.
pub fn parse_minutes(text: &str, is_hours_column: bool) -> Result<i64, ProblemCode> {
    let text = text.trim_end_matches(['\'', '’', '.']).replace('\u{A0}', " ").to_lowercase();
    let has_unit = text.contains([':', 'h', 'm', 's']);
    let duration_text = match (has_unit, text.matches(':').count()) {
        (false, _) if is_hours_column => format!("{text}h"),
        (false, _) => return parse_whole_number(&text),
        (true, 1) => format!("{text}:00"),
        (true, 0) if text.ends_with(|c: char| c.is_ascii_digit()) => format!("{text}m"),
        (true, _) => text,
    };
    let duration: SignedDuration = duration_text.parse().map_err(|_| ProblemCode::NotANumber)?;
    if duration != SignedDuration::from_mins(duration.as_mins()) {
        return Err(ProblemCode::NotAWholeNumber);
    }
    Ok(duration.as_mins())
}
