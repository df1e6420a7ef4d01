//! A report as an .xlsx workbook. Text is always written as a string cell, never as a formula.

mod charts;
mod entry_sheets;
mod formats;
mod summary_sheet;

use std::collections::HashMap;

use jiff::civil::Date;
use rust_xlsxwriter::{DocProperties, Workbook, XlsxError};
use uuid::Uuid;

use crate::domain::report::ReportData;

pub struct WorkbookContent {
    pub team_name: String,
    pub tag_label: Option<String>,
    pub low_wellness_threshold: i16,
    pub data: ReportData,
    pub session_titles: HashMap<Uuid, String>,
    /// By player id and date. `None` leaves the Comment column out.
    pub comments: Option<HashMap<(Uuid, Date), String>>,
}

pub fn build_workbook(content: &WorkbookContent) -> Result<Vec<u8>, XlsxError> {
    let mut workbook = Workbook::new();
    workbook.set_properties(&DocProperties::new().set_author("Squadwell"));
    // A low-memory sheet flushes each row to a temporary file, so write its rows in order.
    entry_sheets::write_wellness_sheet(workbook.add_worksheet_with_low_memory()?, content)?;
    entry_sheets::write_rpe_sheet(workbook.add_worksheet_with_low_memory()?, content)?;
    summary_sheet::write_summary_sheet(workbook.add_worksheet().set_active(true), content)?;
    workbook.save_to_buffer()
}
