//! Seeded property tests: however a table is saved, it gives the same records or a question.

use jiff::ToSpan;
use jiff::civil::Date;
use proptest::collection::vec;
use proptest::prelude::*;
use proptest::sample::select;
use proptest::test_runner::RngSeed;
use rust_xlsxwriter::{Format, Workbook};

use super::{TODAY, format_records, get_oslo_zone, parse_bytes, try_parse};
use crate::domain::import::ImportKind::{Roster, Rpe, Wellness};
use crate::domain::import::dates::parse_date_time;
use crate::domain::import::numbers::{parse_minutes, parse_rating};
use crate::domain::import::scales::{ItemScale, ScaleRange};

const NAMES: &[&str] =
    &["Bea Ibáñez", "Bjørn Håland", "Okafor, Maya", "Sean O'Neil", "Jo \"JJ\" Li", "A01", "Zoë"];
const UNAMBIGUOUS_DATE_FORMATS: &[&str] =
    &["%F", "%Y/%m/%d", "%F 07:30:00", "%FT22:15", "%-d %b %Y", "%B %-d, %Y", "%a %d-%b-%y"];
const AMBIGUOUS_DATE_FORMATS: &[&str] =
    &["%d/%m/%Y", "%-m/%-d/%Y 7:30:00", "%d.%m.%y", "%m-%d-%y", "%y/%m/%d"];
const TITLE_ROWS: &[&[&[&str]]] =
    &[&[], &[&["Player load, spring"]], &[&["Player load", "", "", ""], &["", "", "", ""]]];
const HEADER: [&str; 4] = ["Player", "Date", "RPE", "Minutes"];

type SampleRow = (&'static str, Date, u8, u16);

#[derive(Debug, Clone)]
struct Dialect {
    delimiter: u8,
    encoding: &'static str,
    line_ending: &'static str,
    title_rows: &'static [&'static [&'static str]],
    is_upper_case: bool,
    has_empty_rows: bool,
}

fn generate_rows() -> impl Strategy<Value = Vec<SampleRow>> {
    let date = (0..3000).prop_map(|day_count: i32| TODAY - day_count.days());
    vec((select(NAMES), date, 0..=10_u8, 1..=300_u16), 1..8)
}

prop_compose! {
    fn generate_dialect()(
        delimiter in select(b",;\t".as_slice()),
        encoding in select(["utf-8", "utf-8-bom", "utf-16le", "utf-16be", "windows-1252"].as_slice()),
        line_ending in select(["\n", "\r\n", "\r"].as_slice()),
        title_rows in select(TITLE_ROWS),
        is_upper_case: bool,
        has_empty_rows: bool,
    ) -> Dialect {
        Dialect { delimiter, encoding, line_ending, title_rows, is_upper_case, has_empty_rows }
    }
}

fn write_text(rows: &[SampleRow], dialect: &Dialect, date_format: &str) -> Vec<u8> {
    let mut writer =
        csv::WriterBuilder::new().delimiter(dialect.delimiter).flexible(true).from_writer(vec![]);
    for title_row in dialect.title_rows {
        writer.write_record(*title_row).unwrap();
    }
    let change_case = if dialect.is_upper_case { str::to_uppercase } else { str::to_lowercase };
    writer.write_record(HEADER.map(change_case)).unwrap();
    for (name, date, rpe, minutes) in rows {
        writer.serialize((name, date.strftime(date_format).to_string(), rpe, minutes)).unwrap();
    }
    let text = String::from_utf8(writer.into_inner().unwrap()).unwrap();
    let text =
        text.replace('\n', &dialect.line_ending.repeat(1 + usize::from(dialect.has_empty_rows)));
    let marked_text = format!("\u{FEFF}{text}");
    match dialect.encoding {
        "utf-8" => text.into_bytes(),
        "utf-8-bom" => marked_text.into_bytes(),
        "utf-16le" => marked_text.encode_utf16().flat_map(u16::to_le_bytes).collect(),
        "utf-16be" => marked_text.encode_utf16().flat_map(u16::to_be_bytes).collect(),
        _ => encoding_rs::WINDOWS_1252.encode(&text).0.into_owned(),
    }
}

fn write_workbook(rows: &[SampleRow]) -> Vec<u8> {
    let mut workbook = Workbook::new();
    let sheet = workbook.add_worksheet().write_row(0, 0, HEADER).unwrap();
    let date_format = Format::new().set_num_format("dd/mm/yyyy");
    for (index, (name, date, rpe, minutes)) in (1..).zip(rows) {
        sheet.write(index, 0, *name).unwrap();
        sheet.write_datetime_with_format(index, 1, *date, &date_format).unwrap();
        sheet.write_row(index, 2, [u16::from(*rpe), *minutes]).unwrap();
    }
    workbook.save_to_buffer().unwrap()
}

fn format_rows(rows: &[SampleRow]) -> Vec<String> {
    rows.iter().map(|(name, date, rpe, minutes)| format!("{name}|{date}|{rpe}|{minutes}")).collect()
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 200,
        rng_seed: RngSeed::Fixed(7),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn every_dialect_gives_the_same_records(
        rows in generate_rows(),
        dialect in generate_dialect(),
        date_format in select(UNAMBIGUOUS_DATE_FORMATS),
    ) {
        let file = parse_bytes(Rpe, write_text(&rows, &dialect, date_format));

        prop_assert_eq!(format_records(&file), format_rows(&rows));
    }

    #[test]
    fn numeric_dates_are_read_correctly_or_asked_for(
        rows in generate_rows(),
        dialect in generate_dialect(),
        date_format in select(AMBIGUOUS_DATE_FORMATS),
    ) {
        let file = parse_bytes(Rpe, write_text(&rows, &dialect, date_format));

        let is_asked = file.date_order.as_ref().is_some_and(|choice| choice.order.is_none());
        prop_assert_eq!(format_records(&file), if is_asked { vec![] } else { format_rows(&rows) });
    }

    #[test]
    fn workbook_gives_the_same_records(rows in generate_rows()) {
        prop_assert_eq!(format_records(&parse_bytes(Rpe, write_workbook(&rows))), format_rows(&rows));
    }

    #[test]
    fn corrupted_file_has_a_record_or_a_problem_for_every_row(
        rows in generate_rows(),
        dialect in generate_dialect(),
        edits in vec(any::<(prop::sample::Index, u8)>(), 1..5),
        kind in select([Roster, Wellness, Rpe].as_slice()),
    ) {
        let mut bytes = write_text(&rows, &dialect, "%F");
        for (index, byte) in edits {
            *index.get_mut(&mut bytes) = byte;
        }

        if let Ok(file) = try_parse(kind, bytes) && !file.has_open_question() {
            prop_assert!(file.records.len() + file.problems.total_count >= file.row_count);
        }
    }

    #[test]
    fn arbitrary_cell_gives_an_error_or_needs_a_digit(text in "[0-9TZapmh:/.,+() é'-]{0,30}") {
        let is_parsed = parse_date_time(&text, None, &get_oslo_zone()).is_some()
            | parse_rating(&text).is_ok()
            | parse_minutes(&text, true).is_ok();

        prop_assert!(!is_parsed || text.contains(|c: char| c.is_ascii_digit()));
    }

    #[test]
    fn reversed_scale_equals_the_mirrored_answer(
        (range, sum) in select(vec![
            (ScaleRange::OneToFive, 6),
            (ScaleRange::OneToSeven, 8),
            (ScaleRange::OneToTen, 11),
            (ScaleRange::ZeroToTen, 10),
        ]),
        answer in -1..12_i64,
    ) {
        let reversed_score = ItemScale { range, is_reversed: true }.convert_answer(answer);

        let mirrored_score = ItemScale { range, is_reversed: false }.convert_answer(sum - answer);
        prop_assert_eq!(reversed_score, mirrored_score);
    }
}
