use std::io::{Cursor, Write};

use jiff::civil::date;
use rust_xlsxwriter::{Format, Workbook};
use serde_json::json;
use zip::ZipWriter;
use zip::write::SimpleFileOptions;

use super::{format_records, list_problems, parse_bytes, parse_with_options, try_parse};
use crate::domain::import::ImportKind::{Roster, Rpe, Wellness};
use crate::domain::import::problems::ProblemCode;
use crate::domain::import::{ImportFileError, MAX_EXPANDED_BYTES};

const RPE_HEADER: &str = "player,date,rpe,minutes\n";
const WELLNESS_HEADER: &str = "player,date,sleep,pain,fatigue,stress,mood,comment\n";

#[test]
fn problem_has_the_row_number_that_a_spreadsheet_shows() {
    let text = "Load\r\n\r\nplayer,date,rpe,minutes,note\r\nA,2027-01-04,5,60,\"two\r\nlines\"\r\n\
                \r\n,,,,\r\nB,2027-01-04,11,60,";

    assert_eq!(list_problems(&parse_bytes(Rpe, text)), [(7, Some(2), ProblemCode::OutOfRange)]);
}

#[test]
fn every_invalid_cell_of_a_row_is_listed() {
    let file = parse_bytes(Rpe, format!("{RPE_HEADER},2027-01-16,6.5,long"));

    assert_eq!(
        list_problems(&file),
        [
            (2, Some(0), ProblemCode::MissingValue),
            (2, Some(1), ProblemCode::FutureDate),
            (2, Some(2), ProblemCode::NotAWholeNumber),
            (2, Some(3), ProblemCode::NotANumber),
        ]
    );
}

#[test]
fn row_shifted_by_an_unquoted_decimal_comma_is_skipped() {
    let file = parse_bytes(Rpe, format!("{RPE_HEADER}A,2027-01-04,6,5,90"));

    assert_eq!(list_problems(&file), [(2, Some(4), ProblemCode::ExtraFields)]);
}

#[test]
fn unclosed_quote_is_a_problem() {
    let rows = "A,2027-01-04,4,4,4,4,4,\nB,2027-01-04,4,4,4,4,4,\"ok\nC,2027-01-04,4,4,4,4,4,";

    let file = parse_bytes(Wellness, format!("{WELLNESS_HEADER}{rows}"));

    assert_eq!(list_problems(&file), [(3, None, ProblemCode::UnclosedQuote)]);
}

#[test]
fn invalid_email_keeps_the_player() {
    let file = parse_bytes(Roster, "name,email\nMaya,maya at home");

    assert_eq!(format_records(&file), ["Maya|||"]);
    assert_eq!(list_problems(&file), [(2, Some(1), ProblemCode::InvalidEmail)]);
}

#[test]
fn total_row_is_not_a_player() {
    assert_eq!(format_records(&parse_bytes(Roster, "Name\nMaya\nTotal: 1")), ["Maya|||"]);
}

#[test]
fn code_fence_and_rule_are_not_players() {
    let file = parse_bytes(Roster, "```text\nMaya\n-----\n```");

    assert_eq!(format_records(&file), ["Maya|||"]);
}

#[test]
fn answers_above_5_raise_a_question_instead_of_passing_in_part() {
    let rows = "A,2027-01-04,8,4,4,4,4\nB,2027-01-04,7,4,4,4,4\nC,2027-01-04,3,4,4,4,4";

    let file = parse_bytes(Wellness, format!("{WELLNESS_HEADER}{rows}"));

    assert_eq!((file.scales[0].scale, file.records.len()), (None, 0));
}

#[test]
fn chosen_scales_convert_the_answers() {
    let text = format!("{WELLNESS_HEADER}A,2027-01-04,8,1,4,4,4");
    let scales = json!([
        { "field": "sleep", "scale": { "range": "oneToTen", "isReversed": false } },
        { "field": "pain", "scale": { "range": "oneToFive", "isReversed": true } },
    ]);

    let file = parse_with_options(Wellness, text.as_bytes(), json!({ "scales": scales }));

    assert_eq!(format_records(&file), ["A|2027-01-04|[4, 5, 4, 4, 4]"]);
}

#[test]
fn item_that_moves_against_sleep_and_mood_is_flagged() {
    let rows = "A,2027-01-04,5,1,5,5,5\nB,2027-01-04,2,4,2,2,2\n".repeat(5);

    let file = parse_bytes(Wellness, format!("{WELLNESS_HEADER}{rows}"));

    let flags: Vec<_> = file.scales.iter().map(|reading| reading.is_likely_reversed).collect();
    assert_eq!(flags, [false, true, false, false, false]);
}

fn create_workbook() -> Vec<u8> {
    let mut workbook = Workbook::new();
    workbook.add_worksheet().set_name("Notes").unwrap().write_column(0, 0, ["a", "b"]).unwrap();
    let sheet = workbook.add_worksheet().set_name("Load").unwrap();
    sheet.write_row(2, 1, ["Date", "Player", "RPE", "Duration"]).unwrap();
    let date_format = Format::new().set_num_format("mm/dd/yy");
    sheet.write_datetime_with_format(3, 1, date(2027, 1, 4), &date_format).unwrap();
    sheet.write(3, 2, "=1+1").unwrap().write(3, 3, 7).unwrap();
    sheet.write_number_with_format(3, 4, 0.0625, &Format::new().set_num_format("h:mm")).unwrap();
    workbook.save_to_buffer().unwrap()
}

#[test]
fn workbook_is_read_from_the_sheet_that_fits() {
    assert_eq!(format_records(&parse_bytes(Rpe, create_workbook())), ["=1+1|2027-01-04|7|90"]);
}

#[test]
fn chosen_sheet_replaces_the_detected_one() {
    let file = parse_with_options(Rpe, &create_workbook(), json!({ "sheetName": "Notes" }));

    assert_eq!(file.sheets.unwrap().selected_name, "Notes");
}

#[test]
fn archive_that_expands_past_the_limit_is_refused() {
    let mut archive = ZipWriter::new(Cursor::new(Vec::new()));
    let options = SimpleFileOptions::default().compression_method(zip::CompressionMethod::Stored);
    archive.start_file("xl/sharedStrings.xml", options).unwrap();
    archive.write_all(&vec![b' '; MAX_EXPANDED_BYTES + 1]).unwrap();

    let result = try_parse(Rpe, archive.finish().unwrap().into_inner());

    assert_eq!(result.unwrap_err(), ImportFileError::FileContentTooLarge);
}

#[test]
fn row_200_001_is_refused() {
    let result = try_parse(Roster, format!("name\n{}", "A\n".repeat(200_001)));

    assert_eq!(result.unwrap_err(), ImportFileError::TooManyRows);
}

#[test]
fn header_without_rows_is_empty() {
    assert_eq!(try_parse(Rpe, RPE_HEADER).unwrap_err(), ImportFileError::FileEmpty);
}

#[test]
fn binary_file_is_unreadable() {
    let result = try_parse(Roster, b"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1\0\0");

    assert_eq!(result.unwrap_err(), ImportFileError::FileUnreadable);
}
