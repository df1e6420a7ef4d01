//! Reads CSV, TSV and pasted text.

use csv::{Position, ReaderBuilder, StringRecord};
use csv_nose::{Quote, Sniffer};
use encoding_rs::{UTF_8, WINDOWS_1252};
use itertools::Itertools;

use super::columns::detect_layout;
use super::table::Table;
use super::{ImportFileError, ImportKind};

const DELIMITERS: [u8; 4] = *b",;\t|";
const SAMPLE_LINE_COUNT: usize = 100;
const MAX_SAMPLE_BYTES: usize = 32 * 1024;
/// Appended as the last line. The csv crate accepts an unclosed quote, which then consumes it.
const END_MARKER: &str = "\0";

pub fn read_delimited_text(bytes: &[u8], kind: ImportKind) -> Result<Table, ImportFileError> {
    // A byte order mark overrides the encoding, which covers UTF-16.
    let encoding = if csv_nose::is_utf8(bytes) { UTF_8 } else { WINDOWS_1252 };
    let (text, _, has_errors) = encoding.decode(bytes);
    if has_errors || text.contains(END_MARKER) || text.starts_with("%PDF") {
        return Err(ImportFileError::FileUnreadable);
    }
    let text = text.replace("\r\n", "\n").replace('\r', "\n");
    let sample = text.get(..text.floor_char_boundary(MAX_SAMPLE_BYTES)).unwrap_or_default();
    read_rows(&text, choose_delimiter(sample, kind))
}

/// A title or "Last, First" names can mislead the sniffer, so the header's names count first.
fn choose_delimiter(sample: &str, kind: ImportKind) -> u8 {
    let sample = sample.lines().filter(|line| !line.is_empty()).take(SAMPLE_LINE_COUNT).join("\n");
    let sniffed_delimiter = sniff_delimiter(&sample);
    let best_delimiter = DELIMITERS.into_iter().max_by_key(|delimiter| {
        let table = read_rows(&sample, *delimiter).unwrap_or_default();
        (detect_layout(&table.rows, kind).header_score, *delimiter == sniffed_delimiter)
    });
    best_delimiter.unwrap_or(sniffed_delimiter)
}

fn read_rows(text: &str, delimiter: u8) -> Result<Table, ImportFileError> {
    let text = format!("{text}\n{END_MARKER}");
    let mut reader = ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes());

    let mut table = Table::default();
    let mut record = StringRecord::new();
    let mut row_number = 0;
    while reader.read_record(&mut record).map_err(|_| ImportFileError::FileUnreadable)? {
        row_number += 1 + count_skipped_lines(&text, record.position());
        if record.as_slice().ends_with(END_MARKER) {
            let has_unclosed_quote = record.as_slice() != END_MARKER;
            table.unclosed_quote_row_number = has_unclosed_quote.then_some(row_number);
            break;
        }
        for (column_index, field) in record.iter().enumerate() {
            table.push_cell(row_number, Some(record.len()), column_index, field)?;
        }
    }
    Ok(table)
}

/// Lines without any delimiter (a title, a list of names) are omitted from the sample.
fn sniff_delimiter(text: &str) -> u8 {
    let sample =
        text.lines().filter(|line| line.bytes().any(|byte| DELIMITERS.contains(&byte))).join("\n");
    let metadata = Sniffer::new().quote(Quote::Some(b'"')).sniff_bytes(sample.as_bytes());
    let delimiter = metadata.ok().map(|metadata| metadata.dialect.delimiter);
    delimiter.filter(|delimiter| DELIMITERS.contains(delimiter)).unwrap_or(b',')
}

/// The csv crate skips empty lines, but each is a row in a spreadsheet program.
fn count_skipped_lines(text: &str, record_position: Option<&Position>) -> usize {
    let offset = record_position.and_then(|position| usize::try_from(position.byte()).ok());
    let remaining_text = offset.and_then(|offset| text.get(offset..)).unwrap_or_default();
    remaining_text.bytes().take_while(|byte| *byte == b'\n').count()
}
