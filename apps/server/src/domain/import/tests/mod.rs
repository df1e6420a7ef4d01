mod columns;
mod files;
mod properties;
mod values;

use jiff::civil::{Date, date};
use jiff::tz::TimeZone;

use super::options::ImportOptions;
use super::parse::{ParsedFile, parse_file};
use super::problems::ProblemCode;
use super::records::RecordValues;
use super::{ImportFileError, ImportKind};

const TODAY: Date = date(2027, 1, 15);

fn get_oslo_zone() -> TimeZone {
    TimeZone::get("Europe/Oslo").unwrap()
}

fn try_parse(kind: ImportKind, bytes: impl AsRef<[u8]>) -> Result<ParsedFile, ImportFileError> {
    parse_file(bytes.as_ref(), kind, &ImportOptions::default(), &get_oslo_zone(), TODAY)
}

fn parse_bytes(kind: ImportKind, bytes: impl AsRef<[u8]>) -> ParsedFile {
    try_parse(kind, bytes).unwrap()
}

fn parse_with_options(kind: ImportKind, bytes: &[u8], options: serde_json::Value) -> ParsedFile {
    let options = serde_json::from_value(options).unwrap();
    parse_file(bytes, kind, &options, &get_oslo_zone(), TODAY).unwrap()
}

/// One line per record, with its values separated by `|`.
fn format_records(file: &ParsedFile) -> Vec<String> {
    let lines = file.records.iter().map(|record| {
        let values = match &record.values {
            RecordValues::Roster(values) => format!(
                "{}|{}|{}",
                values.position.as_ref().map_or("", |position| position.as_str()),
                values.email.as_ref().map_or("", |email| email.as_str()),
                values.tags.iter().map(|tag| tag.as_str()).collect::<Vec<_>>().join("+"),
            ),
            RecordValues::Wellness(values) => {
                format!("{}|{:?}", values.date_time.date(), values.items.to_array())
            }
            RecordValues::Rpe(values) => {
                format!("{}|{}|{}", values.date, values.rpe, values.minutes)
            }
        };
        format!("{}|{values}", record.name.as_str())
    });
    lines.collect()
}

/// The row number, column index and code of each problem.
fn list_problems(file: &ParsedFile) -> Vec<(usize, Option<usize>, ProblemCode)> {
    let problems = file.problems.items.iter();
    problems.map(|problem| (problem.row_number, problem.column_index, problem.code)).collect()
}
