//! Finds the header row and decides which field each column holds.

use std::cmp::Reverse;
use std::collections::BTreeMap;

use itertools::Itertools;

use super::ImportKind;
use super::fields::{ImportField as Field, NAME_FIELDS};
use super::header_names::{HeaderMatch, match_header, split_header};
use super::table::{HEADER_SEARCH_ROW_COUNT, Row};

const MAX_HEADER_BYTES: usize = 500;
/// One alias, or two keywords: "Gary Player" alone is a name and not a header.
const MIN_HEADER_SCORE: usize = 2;

/// The column index of each field.
#[derive(Debug, Default)]
pub struct ColumnMap(BTreeMap<Field, usize>);

impl ColumnMap {
    pub fn get_index(&self, field: Field) -> Option<usize> {
        self.0.get(&field).copied()
    }

    pub fn get_field(&self, column_index: usize) -> Option<Field> {
        self.0.iter().find(|(_, index)| **index == column_index).map(|(field, _)| *field)
    }

    pub fn get_text<'a>(&self, row: &'a Row, field: Field) -> Option<&'a str> {
        row.get_text(self.get_index(field)?)
    }

    /// Replaces the column's field, and the field's column.
    pub fn assign_field(&mut self, column_index: usize, field: Option<Field>) {
        self.0.retain(|_, index| *index != column_index);
        self.0.extend(field.map(|field| (field, column_index)));
    }

    pub fn list_missing_fields(&self, kind: ImportKind) -> Vec<Field> {
        let has_name = NAME_FIELDS.iter().any(|field| self.0.contains_key(field));
        let mut fields = kind.list_required_fields();
        fields.retain(|field| !self.0.contains_key(field));
        (!has_name).then_some(Field::Name).into_iter().chain(fields).collect()
    }
}

pub struct Layout<'a> {
    pub header: Option<&'a Row>,
    pub data_rows: &'a [Row],
    pub columns: ColumnMap,
    /// Grows with the number of recognized headers; 0 without any.
    pub header_score: usize,
}

pub fn detect_layout(rows: &[Row], kind: ImportKind) -> Layout<'_> {
    let leading_rows = || rows.iter().take(HEADER_SEARCH_ROW_COUNT).enumerate();
    let create_layout = |header_index: usize, columns, header_score| Layout {
        header: rows.get(header_index),
        data_rows: rows.get(header_index + 1..).unwrap_or_default(),
        columns,
        header_score,
    };
    // On a tie the wider row wins, then the later one: a title stands above its header.
    let best_match = leading_rows()
        .map(|(index, row)| (index, row.cells.len(), match_columns(row, kind)))
        .max_by_key(|(_, cell_count, (_, score))| (*score, *cell_count));
    if let Some((index, _, (columns, score))) = best_match
        && score >= MIN_HEADER_SCORE
    {
        let first_index = leading_rows()
            .position(|(_, row)| rows.get(index).is_some_and(|header| has_same_cells(row, header)));
        return create_layout(first_index.unwrap_or(index), columns, score);
    }
    if kind == ImportKind::Roster {
        let columns = infer_roster_columns(rows);
        return Layout { header: None, data_rows: rows, columns, header_score: 0 };
    }
    let widest_row = leading_rows().min_by_key(|(_, row)| Reverse(row.cells.len()));
    match widest_row.filter(|(_, row)| row.cells.iter().all(|cell| has_letter(&cell.text))) {
        Some((index, _)) => create_layout(index, ColumnMap::default(), 0),
        None => {
            Layout { header: None, data_rows: rows, columns: ColumnMap::default(), header_score: 0 }
        }
    }
}

pub fn has_same_cells(row: &Row, other_row: &Row) -> bool {
    row.cells.iter().map(|cell| &cell.text).eq(other_row.cells.iter().map(|cell| &cell.text))
}

fn has_letter(text: &str) -> bool {
    text.chars().any(char::is_alphabetic)
}

/// Returns the columns and the score of `row` as a header. A field that two columns fit equally
/// well gets neither, so that the user chooses.
fn match_columns(row: &Row, kind: ImportKind) -> (ColumnMap, usize) {
    let fields = kind.list_fields();
    let candidates_by_field = row
        .cells
        .iter()
        .filter(|cell| cell.text.len() <= MAX_HEADER_BYTES && !cell.text.contains('@'))
        .filter_map(|cell| {
            let (header_match, field) = find_best_field(&split_header(&cell.text), &fields)?;
            Some((field, (header_match, cell.column_index)))
        })
        .into_group_map();

    let mut columns = ColumnMap::default();
    let mut score = 0;
    for (field, candidates) in candidates_by_field {
        let best_candidates = candidates.into_iter().min_set_by_key(|(fit, _)| *fit);
        let is_alias = matches!(best_candidates.first(), Some((HeaderMatch::Alias { .. }, _)));
        score += if is_alias { 2 } else { 1 };
        if let [(_, column_index)] = best_candidates.as_slice() {
            columns.assign_field(*column_index, Some(field));
        }
    }
    (columns, score)
}

fn find_best_field(words: &[String], fields: &[Field]) -> Option<(HeaderMatch, Field)> {
    let contains_word = |candidate: &str| words.iter().any(|word| word == candidate);
    // "First name" is a part of the name; "First and last name" and "last night" are not.
    let is_name_part = contains_word("name") && !(contains_word("first") && contains_word("last"));
    fields
        .iter()
        .filter_map(|field| Some((match_header(words, *field)?, *field)))
        .filter(|(header_match, field)| match (header_match, field) {
            (HeaderMatch::Keyword { .. }, Field::FirstName | Field::LastName) => is_name_part,
            _ => true,
        })
        // "Player mood" is a mood, so the generic name field has the lowest priority.
        .min_by_key(|(header_match, field)| {
            (matches!(header_match, HeaderMatch::Keyword { .. }), *field == Field::Name)
        })
}

/// A list without a header has an email column anywhere, and name, position and tags in order.
fn infer_roster_columns(rows: &[Row]) -> ColumnMap {
    let texts_by_column = rows
        .iter()
        .take(HEADER_SEARCH_ROW_COUNT)
        .flat_map(|row| &row.cells)
        .map(|cell| (cell.column_index, cell.text.as_str()))
        .into_group_map();
    let mut columns = ColumnMap::default();
    let mut text_fields = [Field::Name, Field::Position, Field::Tags].into_iter();
    for (column_index, texts) in texts_by_column.into_iter().sorted() {
        let is_common = |predicate: fn(&str) -> bool| {
            texts.iter().filter(|text| predicate(text)).count() * 2 >= texts.len()
        };
        if is_common(|text| text.contains('@') && !text.contains(' ')) {
            let email_index = columns.get_index(Field::Email).unwrap_or(column_index);
            columns.assign_field(email_index, Some(Field::Email));
        } else if is_common(has_letter) {
            columns.assign_field(column_index, text_fields.next());
        }
    }
    columns
}
