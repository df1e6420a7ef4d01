//! The cells of one sheet, as text, whatever the file format.

use super::text::trim_cell;
use super::{ImportFileError, MAX_COLUMN_COUNT, MAX_EXPANDED_BYTES, MAX_ROW_COUNT};

/// The header must be among this many leading rows.
pub const HEADER_SEARCH_ROW_COUNT: usize = 30;

pub struct Cell {
    pub column_index: usize,
    pub text: String,
}

/// A row with at least one non-empty cell.
pub struct Row {
    /// The 1-based number that a spreadsheet program shows.
    pub number: usize,
    /// Only the non-empty cells.
    pub cells: Vec<Cell>,
    /// The number of delimited fields, empty ones included. `None` in a workbook.
    pub field_count: Option<usize>,
}

impl Row {
    pub fn get_text(&self, column_index: usize) -> Option<&str> {
        let cell = self.cells.iter().find(|cell| cell.column_index == column_index)?;
        Some(&cell.text)
    }
}

#[derive(Default)]
pub struct Table {
    pub rows: Vec<Row>,
    /// The number of the row whose opening quote consumed the rest of the file.
    pub unclosed_quote_row_number: Option<usize>,
    allocated_bytes: usize,
}

impl Table {
    /// Appends a cell, in reading order. Fails as soon as the table exceeds a limit.
    pub fn push_cell(
        &mut self,
        row_number: usize,
        field_count: Option<usize>,
        column_index: usize,
        text: &str,
    ) -> Result<(), ImportFileError> {
        let text = trim_cell(text);
        if text.is_empty() {
            return Ok(());
        }
        self.allocated_bytes += size_of::<Cell>() + text.len();
        if self.allocated_bytes > MAX_EXPANDED_BYTES {
            return Err(ImportFileError::FileContentTooLarge);
        }
        if column_index >= MAX_COLUMN_COUNT {
            return Err(ImportFileError::TooManyColumns);
        }
        let cell = Cell { column_index, text: text.to_owned() };
        match self.rows.last_mut() {
            Some(row) if row.number == row_number => row.cells.push(cell),
            _ => self.rows.push(Row { number: row_number, cells: vec![cell], field_count }),
        }
        // The exact limit applies to data rows, once the header is known.
        if self.rows.len() > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT {
            return Err(ImportFileError::TooManyRows);
        }
        Ok(())
    }
}
