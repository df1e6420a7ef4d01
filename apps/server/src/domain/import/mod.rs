//! Turns an uploaded spreadsheet into changes to a team: bytes, `table`, `columns`, `records`,
//! `players`, `changes`.

pub mod changes;
pub mod columns;
pub mod dates;
mod delimited;
pub mod fields;
mod header_names;
mod numbers;
pub mod options;
pub mod parse;
pub mod players;
pub mod problems;
pub mod records;
pub mod scales;
mod table;
#[cfg(test)]
mod tests;
pub mod text;
mod workbook;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub const MAX_FILE_BYTES: usize = 10 * 1024 * 1024;
pub const MAX_ROW_COUNT: usize = 200_000;
pub const MAX_COLUMN_COUNT: usize = 200;
/// Limits both a workbook's decompressed parts and the cells that are held in memory.
pub const MAX_EXPANDED_BYTES: usize = 128 * 1024 * 1024;
pub const MAX_NAME_COUNT: usize = 500;
/// Per player and date. Entries made in the app do not count.
pub const MAX_DAILY_RPE_ENTRY_COUNT: usize = 20;

#[derive(Debug, Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ImportKind {
    Roster,
    Wellness,
    Rpe,
}

/// Why a file is refused as a whole. The variant is the API's error code.
#[derive(Debug, Clone, Copy, PartialEq, thiserror::Error, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ImportFileError {
    #[error("the file has no rows")]
    FileEmpty,
    #[error("the file is neither delimited text nor an .xlsx workbook without a password")]
    FileUnreadable,
    #[error("the file expands to more than the limit of {MAX_EXPANDED_BYTES} bytes")]
    FileContentTooLarge,
    #[error("the file has more than the limit of {MAX_COLUMN_COUNT} columns")]
    TooManyColumns,
    #[error("the file has more than the limit of {MAX_ROW_COUNT} rows")]
    TooManyRows,
}
