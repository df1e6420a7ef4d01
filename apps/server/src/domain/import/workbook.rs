//! Reads .xlsx files cell by cell, so that the limits apply before memory is allocated.

use std::borrow::Cow;
use std::io::{self, Cursor, Read};

use calamine::{DataRef, ExcelDateTime, Reader, SheetType, SheetVisible, Xlsx};
use zip::ZipArchive;

use super::ImportFileError::{self, FileContentTooLarge, FileUnreadable};
use super::MAX_EXPANDED_BYTES;
use super::table::Table;

const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";
const SECONDS_PER_DAY: f64 = 86_400.0;

pub fn is_workbook(bytes: &[u8]) -> bool {
    bytes.starts_with(ZIP_SIGNATURE)
}

pub struct Workbook<'a>(Xlsx<Cursor<&'a [u8]>>);

impl<'a> Workbook<'a> {
    pub fn open(bytes: &'a [u8]) -> Result<Self, ImportFileError> {
        check_decompressed_size(bytes)?;
        Xlsx::new(Cursor::new(bytes)).map(Self).map_err(|_| FileUnreadable)
    }

    pub fn list_visible_sheet_names(&self) -> Vec<String> {
        let sheets = self.0.sheets_metadata().iter();
        sheets
            .filter(|sheet| sheet.typ == SheetType::WorkSheet)
            .filter(|sheet| sheet.visible == SheetVisible::Visible)
            .map(|sheet| sheet.name.clone())
            .collect()
    }

    /// Stops after `row_limit` non-empty rows.
    pub fn read_sheet(&mut self, name: &str, row_limit: usize) -> Result<Table, ImportFileError> {
        let mut reader = self.0.worksheet_cells_reader(name).map_err(|_| FileUnreadable)?;
        let mut table = Table::default();
        while let Some(cell) = reader.next_cell().map_err(|_| FileUnreadable)? {
            let (row_index, column_index) = cell.get_position();
            let row_index = usize::try_from(row_index).map_err(|_| FileUnreadable)?;
            let column_index = usize::try_from(column_index).map_err(|_| FileUnreadable)?;
            table.push_cell(row_index + 1, None, column_index, &format_cell(cell.get_value()))?;
            if table.rows.len() > row_limit {
                table.rows.pop();
                break;
            }
        }
        Ok(table)
    }
}

/// Decompresses each part, because the sizes that an archive declares can be false.
fn check_decompressed_size(bytes: &[u8]) -> Result<(), ImportFileError> {
    let mut archive = ZipArchive::new(Cursor::new(bytes)).map_err(|_| FileUnreadable)?;
    let mut remaining_bytes = u64::try_from(MAX_EXPANDED_BYTES).unwrap_or(u64::MAX);
    for index in 0..archive.len() {
        let part = archive.by_index(index).map_err(|_| FileUnreadable)?;
        if part.size() > remaining_bytes {
            return Err(FileContentTooLarge);
        }
        let byte_count = io::copy(&mut part.take(remaining_bytes + 1), &mut io::sink())
            .map_err(|_| FileUnreadable)?;
        remaining_bytes = remaining_bytes.checked_sub(byte_count).ok_or(FileContentTooLarge)?;
    }
    Ok(())
}

fn format_cell<'a>(value: &'a DataRef<'_>) -> Cow<'a, str> {
    match value {
        DataRef::Empty => "".into(),
        DataRef::SharedString(text) => (*text).into(),
        DataRef::String(text) | DataRef::DateTimeIso(text) | DataRef::DurationIso(text) => {
            text.into()
        }
        DataRef::Int(number) => number.to_string().into(),
        // Rounding removes the binary error of a formula's result, such as 89.99999999999999.
        DataRef::Float(number) => ((number * 1e9).round() / 1e9).to_string().into(),
        DataRef::Bool(flag) => flag.to_string().into(),
        DataRef::DateTime(date_time) => format_date_time(date_time).into(),
        DataRef::Error(error) => error.to_string().into(),
    }
}

fn format_date_time(date_time: &ExcelDateTime) -> String {
    if date_time.is_duration() || date_time.as_f64() < 1.0 {
        return format!("{} min", (date_time.as_f64() * SECONDS_PER_DAY).round() / 60.0);
    }
    match date_time.to_ymd_hms_milli() {
        (year, month, day, 0, 0, 0, _) => format!("{year}-{month:02}-{day:02}"),
        (year, month, day, hour, minute, second, _) => {
            format!("{year}-{month:02}-{day:02} {hour:02}:{minute:02}:{second:02}")
        }
    }
}
