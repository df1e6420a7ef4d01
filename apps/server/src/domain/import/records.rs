//! Validates one row into a record.

use std::str::FromStr;

use itertools::Itertools;
use jiff::civil::{Date, DateTime};
use jiff::tz::TimeZone;

use super::ImportKind;
use super::columns::Layout;
use super::dates::{DateOrder, parse_date_time};
use super::fields::{ITEM_FIELDS, ImportField as Field};
use super::header_names::is_hours_header;
use super::numbers::{parse_minutes, parse_rating};
use super::problems::{Problem, ProblemCode, ProblemList, create_excerpt};
use super::scales::ItemScale;
use super::table::Row;
use super::text::{is_digits, normalize_line, split_folded_words};
use crate::domain::email_address::EmailAddress;
use crate::domain::player::{PlayerName, PlayerPosition};
use crate::domain::rpe::Rpe;
use crate::domain::session::Minutes;
use crate::domain::tag::TagLabel;
use crate::domain::wellness::{ItemScores, WellnessComment};

/// What spreadsheets and exports write for an empty cell, in lower case.
const EMPTY_MARKERS: [&str; 8] = ["-", "–", "—", "n/a", "#n/a", "null", "nan", "\\n"];
const SUMMARY_ROW_WORDS: [&str; 6] = ["total", "totals", "subtotal", "sum", "average", "count"];

#[derive(Debug, Clone, PartialEq)]
pub struct Record {
    pub row_number: usize,
    pub name: PlayerName,
    pub values: RecordValues,
}

#[derive(Debug, Clone, PartialEq)]
pub enum RecordValues {
    Roster(RosterValues),
    Wellness(WellnessValues),
    Rpe(RpeValues),
}

#[derive(Debug, Clone, Default, PartialEq)]
pub struct RosterValues {
    pub position: Option<PlayerPosition>,
    pub email: Option<EmailAddress>,
    pub tags: Vec<TagLabel>,
}

#[derive(Debug, Clone, PartialEq)]
pub struct WellnessValues {
    /// Midnight when the file gives no time.
    pub date_time: DateTime,
    pub items: ItemScores,
    pub comment: Option<String>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash)]
pub struct RpeValues {
    pub date: Date,
    pub rpe: i16,
    pub minutes: i16,
}

impl Record {
    pub fn get_date(&self) -> Option<Date> {
        match &self.values {
            RecordValues::Roster(_) => None,
            RecordValues::Wellness(values) => Some(values.date_time.date()),
            RecordValues::Rpe(values) => Some(values.date),
        }
    }
}

/// Reads rows, and lists a problem for every invalid cell.
pub struct RecordReader<'a> {
    pub kind: ImportKind,
    pub layout: &'a Layout<'a>,
    pub date_order: Option<DateOrder>,
    /// In the order of `ITEM_FIELDS`.
    pub scales: [ItemScale; 5],
    pub zone: &'a TimeZone,
    pub today: Date,
    pub problems: &'a mut ProblemList,
}

impl RecordReader<'_> {
    pub fn read_record(&mut self, row: &Row) -> Option<Record> {
        if let Some(field_count) = self.layout.header.and_then(|header| header.field_count)
            && let Some(cell) = row.cells.iter().find(|cell| cell.column_index >= field_count)
        {
            let problem = Problem::for_row(row.number, ProblemCode::ExtraFields, &cell.text);
            self.problems.push(Problem { column_index: Some(cell.column_index), ..problem });
            return None;
        }
        let name = self.read_name(row);
        let values = match self.kind {
            ImportKind::Roster => name.as_ref().map(|_| self.read_roster_values(row)),
            ImportKind::Wellness => self.read_wellness_values(row),
            ImportKind::Rpe => self.read_rpe_values(row),
        };
        Some(Record { row_number: row.number, name: name?, values: values? })
    }

    fn read_name(&mut self, row: &Row) -> Option<PlayerName> {
        let has_column = |field: &Field| self.layout.columns.get_index(*field).is_some();
        // Beside only one of the two parts, a "Name" column holds the other part, or both.
        let fields = match [Field::FirstName, Field::LastName].map(|field| has_column(&field)) {
            [true, true] => [Field::FirstName, Field::LastName],
            [true, false] => [Field::FirstName, Field::Name],
            [false, _] => [Field::Name, Field::LastName],
        };
        let first_field = fields.into_iter().find(has_column)?;
        let [first_part, last_part] =
            fields.map(|field| normalize_line(self.get_text(row, field).unwrap_or_default()));
        let text = match fields {
            [Field::Name, _] if first_part.ends_with(&format!(" {last_part}")) => first_part,
            [_, Field::Name] if last_part.starts_with(&format!("{first_part} ")) => last_part,
            _ => format!("{first_part} {last_part}"),
        };
        let text = strip_list_marker(text.trim());
        parse_name(text).map_err(|code| self.add_problem(row, first_field, code, text, true)).ok()
    }

    fn read_roster_values(&mut self, row: &Row) -> RecordValues {
        let position = self.read_optional(row, Field::Position, parse_line);
        let email = self.read_optional(row, Field::Email, |text| {
            text.trim_start_matches("mailto:").parse().map_err(|_| ProblemCode::InvalidEmail)
        });
        let tags = self.read_optional(row, Field::Tags, |text| {
            let labels = text.split([',', ';', '|', '\n']).filter(|label| !label.trim().is_empty());
            labels.map(parse_line).try_collect()
        });
        RecordValues::Roster(RosterValues { position, email, tags: tags.unwrap_or_default() })
    }

    fn read_wellness_values(&mut self, row: &Row) -> Option<RecordValues> {
        let date_time = self.read_date_time(row);
        let mut items = [None; 5];
        for ((item, field), scale) in items.iter_mut().zip(ITEM_FIELDS).zip(self.scales) {
            *item = self.read_required(row, field, |text| {
                scale.convert_answer(parse_rating(text)?).ok_or(ProblemCode::OutOfRange)
            });
        }
        let [sleep, pain, fatigue, stress, mood] = items;
        let items = ItemScores::from_array([sleep?, pain?, fatigue?, stress?, mood?]);
        let date_time = date_time?;
        let comment = self.read_optional(row, Field::Comment, |text| {
            text.parse().map(WellnessComment::into_string).map_err(|_| ProblemCode::InvalidText)
        });
        Some(RecordValues::Wellness(WellnessValues { date_time, items, comment }))
    }

    fn read_rpe_values(&mut self, row: &Row) -> Option<RecordValues> {
        let date_time = self.read_date_time(row);
        let rpe = self.read_required(row, Field::Rpe, |text| {
            Rpe::try_from(parse_rating(text)?).map_err(|_| ProblemCode::OutOfRange)
        });
        let header = self.layout.header.and_then(|header| self.get_text(header, Field::Minutes));
        let is_hours_column = header.is_some_and(is_hours_header);
        let minutes = self.read_required(row, Field::Minutes, |text| {
            Minutes::try_from(parse_minutes(text, is_hours_column)?)
                .map_err(|_| ProblemCode::OutOfRange)
        });
        let date = date_time?.date();
        Some(RecordValues::Rpe(RpeValues { date, rpe: rpe?.get(), minutes: minutes?.get() }))
    }

    fn read_date_time(&mut self, row: &Row) -> Option<DateTime> {
        let (order, zone, today) = (self.date_order, self.zone, self.today);
        self.read_required(row, Field::Date, |text| match parse_date_time(text, order, zone) {
            None => Err(ProblemCode::InvalidDate),
            Some(date_time) if date_time.date() > today => Err(ProblemCode::FutureDate),
            Some(date_time) => Ok(date_time),
        })
    }

    fn read_required<T>(
        &mut self,
        row: &Row,
        field: Field,
        parse_value: impl FnOnce(&str) -> Result<T, ProblemCode>,
    ) -> Option<T> {
        let text = self.get_text(row, field);
        let result = text.ok_or(ProblemCode::MissingValue).and_then(parse_value);
        result
            .map_err(|code| self.add_problem(row, field, code, text.unwrap_or_default(), true))
            .ok()
    }

    fn read_optional<T>(
        &mut self,
        row: &Row,
        field: Field,
        parse_value: impl FnOnce(&str) -> Result<T, ProblemCode>,
    ) -> Option<T> {
        let text = self.get_text(row, field)?;
        parse_value(text).map_err(|code| self.add_problem(row, field, code, text, false)).ok()
    }

    fn get_text<'r>(&self, row: &'r Row, field: Field) -> Option<&'r str> {
        let text = self.layout.columns.get_text(row, field)?;
        // "Nan" is also a first name.
        let is_name = matches!(field, Field::Name | Field::FirstName) && text == "Nan";
        let is_empty = EMPTY_MARKERS.iter().any(|marker| marker.eq_ignore_ascii_case(text));
        (is_name || !is_empty).then_some(text)
    }

    fn add_problem(
        &mut self,
        row: &Row,
        field: Field,
        code: ProblemCode,
        text: &str,
        skips_row: bool,
    ) {
        self.problems.push(Problem {
            row_number: row.number,
            column_index: self.layout.columns.get_index(field),
            field: Some(field),
            code,
            value: create_excerpt(text),
            is_row_skipped: skips_row,
        });
    }
}

fn parse_line<T: FromStr>(text: &str) -> Result<T, ProblemCode> {
    normalize_line(text).parse().map_err(|_| ProblemCode::InvalidText)
}

fn parse_name(text: &str) -> Result<PlayerName, ProblemCode> {
    if text.is_empty() {
        return Err(ProblemCode::MissingValue);
    }
    let words = split_folded_words(text);
    let is_summary = words.first().is_some_and(|word| SUMMARY_ROW_WORDS.contains(&word.as_str()))
        && words.iter().skip(1).all(|word| is_digits(word) || word == "players");
    let is_comment_or_cell_error =
        text.strip_prefix('#').is_some_and(|rest| !rest.starts_with(|c: char| c.is_ascii_digit()));
    let is_markup = text.starts_with("```") || text.chars().all(|c| c.is_ascii_punctuation());
    if is_summary || is_comment_or_cell_error || is_markup {
        return Err(ProblemCode::NotAName);
    }
    text.parse().map_err(|_| ProblemCode::InvalidText)
}

/// Removes the bullet or the number of a pasted list, as in `- Maya` and `3. Maya`.
fn strip_list_marker(text: &str) -> &str {
    let is_marker = |word: &str| {
        matches!(word, "-" | "–" | "*" | "•")
            || word.strip_suffix(['.', ')']).is_some_and(is_digits)
    };
    text.split_once(' ').filter(|(word, _)| is_marker(word)).map_or(text, |(_, name)| name)
}
