//! Reads a file into records, without knowledge of the team's stored data.

use itertools::Itertools;
use jiff::civil::Date;
use jiff::tz::TimeZone;
use serde::Serialize;
use utoipa::ToSchema;

use super::columns::{Layout, detect_layout, has_same_cells};
use super::dates::{DateOrderChoice, detect_date_order};
use super::delimited::read_delimited_text;
use super::fields::{ITEM_FIELDS, ImportField};
use super::numbers::parse_rating;
use super::options::ImportOptions;
use super::problems::{Problem, ProblemCode, ProblemList, create_excerpt};
use super::records::{Record, RecordReader, RecordValues};
use super::scales::{ItemScale, has_wider_range, is_likely_reversed};
use super::table::{HEADER_SEARCH_ROW_COUNT, Row, Table};
use super::text::normalize_line;
use super::workbook::{Workbook, is_workbook};
use super::{ImportFileError, ImportKind, MAX_ROW_COUNT};

const EXAMPLE_COUNT: usize = 3;
const EXAMPLE_SEARCH_ROW_COUNT: usize = 200;

#[derive(Debug, Serialize, ToSchema)]
#[schema(as = ImportColumn)]
pub struct Column {
    pub index: usize,
    #[schema(required)]
    pub header: Option<String>,
    pub examples: Vec<String>,
    #[schema(required)]
    pub field: Option<ImportField>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ImportItemScale)]
pub struct ScaleReading {
    pub field: ImportField,
    /// `null` when the answers exceed 1 to 5 and the request gives no scale.
    #[schema(required)]
    pub scale: Option<ItemScale>,
    /// With this scale, the item falls when sleep and mood rise.
    pub is_likely_reversed: bool,
}

#[derive(Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ImportSheets)]
pub struct Sheets {
    pub names: Vec<String>,
    pub selected_name: String,
}

#[derive(Debug)]
pub struct ParsedFile {
    /// `None` for delimited text.
    pub sheets: Option<Sheets>,
    pub columns: Vec<Column>,
    pub missing_fields: Vec<ImportField>,
    pub date_order: Option<DateOrderChoice>,
    pub scales: Vec<ScaleReading>,
    /// The non-empty rows below the header.
    pub row_count: usize,
    /// Empty while `has_open_question` is true.
    pub records: Vec<Record>,
    pub problems: ProblemList,
}

impl ParsedFile {
    /// Whether the user must choose a column, the date order or a scale before rows can be read.
    pub fn has_open_question(&self) -> bool {
        !self.missing_fields.is_empty()
            || self.date_order.as_ref().is_some_and(|choice| choice.order.is_none())
            || self.scales.iter().any(|reading| reading.scale.is_none())
    }
}

pub fn parse_file(
    bytes: &[u8],
    kind: ImportKind,
    options: &ImportOptions,
    zone: &TimeZone,
    today: Date,
) -> Result<ParsedFile, ImportFileError> {
    let (table, sheets) = read_table(bytes, kind, options.sheet_name.as_deref())?;
    let mut layout = detect_layout(&table.rows, kind);
    let kind_fields = kind.list_fields();
    for choice in &options.columns {
        let field = choice.field.filter(|field| kind_fields.contains(field));
        layout.columns.assign_field(choice.index, field);
    }
    // Concatenated files repeat their header.
    let is_header = |row: &Row| layout.header.is_some_and(|header| has_same_cells(row, header));
    let rows: Vec<_> = layout.data_rows.iter().filter(|row| !is_header(row)).collect();
    if rows.len() > MAX_ROW_COUNT {
        return Err(ImportFileError::TooManyRows);
    }
    let has_other_sheet = sheets.as_ref().is_some_and(|sheets| sheets.names.len() > 1);
    if rows.is_empty() && !has_other_sheet && table.unclosed_quote_row_number.is_none() {
        return Err(ImportFileError::FileEmpty);
    }

    let date_texts = rows.iter().filter_map(|row| layout.columns.get_text(row, ImportField::Date));
    let date_order = detect_date_order(date_texts, zone, today)
        .map(|choice| DateOrderChoice { order: options.date_order.or(choice.order), ..choice });
    let scales = ITEM_FIELDS.map(|field| choose_scale(field, &layout, options));
    let mut file = ParsedFile {
        sheets,
        columns: describe_columns(&layout),
        missing_fields: layout.columns.list_missing_fields(kind),
        date_order,
        scales: (ITEM_FIELDS.into_iter().zip(scales))
            .filter(|(field, _)| layout.columns.get_index(*field).is_some())
            .map(|(field, scale)| ScaleReading { field, scale, is_likely_reversed: false })
            .collect(),
        row_count: rows.len(),
        records: Vec::new(),
        problems: ProblemList::default(),
    };
    if let Some(row_number) = table.unclosed_quote_row_number {
        file.problems.push(Problem::for_row(row_number, ProblemCode::UnclosedQuote, ""));
    }
    if file.has_open_question() {
        return Ok(file);
    }

    let mut reader = RecordReader {
        kind,
        layout: &layout,
        date_order: file.date_order.as_ref().and_then(|choice| choice.order),
        scales: scales.map(Option::unwrap_or_default),
        zone,
        today,
        problems: &mut file.problems,
    };
    file.records = rows.into_iter().filter_map(|row| reader.read_record(row)).collect();
    flag_reversed_scales(&mut file.scales, &file.records);
    Ok(file)
}

/// Without `sheet_name`, takes the first of the sheets whose header fits `kind` best.
fn read_table(
    bytes: &[u8],
    kind: ImportKind,
    sheet_name: Option<&str>,
) -> Result<(Table, Option<Sheets>), ImportFileError> {
    if !is_workbook(bytes) {
        return Ok((read_delimited_text(bytes, kind)?, None));
    }
    let mut workbook = Workbook::open(bytes)?;
    let names = workbook.list_visible_sheet_names();
    let selected_name = names
        .iter()
        .rev()
        .max_by_key(|name| {
            let table = workbook.read_sheet(name, HEADER_SEARCH_ROW_COUNT).unwrap_or_default();
            let layout = detect_layout(&table.rows, kind);
            (sheet_name == Some(name), layout.header_score, !layout.data_rows.is_empty())
        })
        .ok_or(ImportFileError::FileEmpty)?
        .clone();
    let table = workbook.read_sheet(&selected_name, usize::MAX)?;
    Ok((table, Some(Sheets { names, selected_name })))
}

fn describe_columns(layout: &Layout<'_>) -> Vec<Column> {
    let leading_rows = || layout.data_rows.iter().take(EXAMPLE_SEARCH_ROW_COUNT);
    let cells = layout.header.into_iter().chain(leading_rows()).flat_map(|row| &row.cells);
    let format_text = |text: &str| normalize_line(&create_excerpt(text));
    (cells.map(|cell| cell.column_index).unique().sorted())
        .map(|index| Column {
            index,
            header: layout.header.and_then(|header| header.get_text(index)).map(format_text),
            examples: leading_rows()
                .filter_map(|row| row.get_text(index))
                .unique()
                .take(EXAMPLE_COUNT)
                .map(format_text)
                .collect(),
            field: layout.columns.get_field(index),
        })
        .collect()
}

fn choose_scale(
    field: ImportField,
    layout: &Layout<'_>,
    options: &ImportOptions,
) -> Option<ItemScale> {
    if let Some(choice) = options.scales.iter().rfind(|choice| choice.field == field) {
        return Some(choice.scale);
    }
    let answers: Vec<_> = (layout.data_rows.iter())
        .filter_map(|row| parse_rating(layout.columns.get_text(row, field)?).ok())
        .collect();
    (!has_wider_range(&answers)).then(ItemScale::default)
}

/// Forms often count pain, fatigue and stress upwards, but rarely sleep and mood.
fn flag_reversed_scales(scales: &mut [ScaleReading], records: &[Record]) {
    for reading in scales {
        let pairs: Vec<_> = records
            .iter()
            .filter_map(|record| {
                let RecordValues::Wellness(values) = &record.values else { return None };
                let item = match reading.field {
                    ImportField::Pain => values.items.pain,
                    ImportField::Fatigue => values.items.fatigue,
                    ImportField::Stress => values.items.stress,
                    _ => return None,
                };
                Some((item, values.items.sleep + values.items.mood))
            })
            .collect();
        reading.is_likely_reversed = is_likely_reversed(&pairs);
    }
}
