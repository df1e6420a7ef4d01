//! The Wellness and RPE sheets: headers in row 1, then one row per entry, by date and player.
//! The import reads this layout.

use itertools::Itertools;
use rust_xlsxwriter::{
    ColNum, ConditionalFormatCell, ConditionalFormatCellRule, ConditionalFormatFormula, Format,
    FormatAlign, RowNum, Worksheet, XlsxError,
};

use super::WorkbookContent;
use super::formats::{
    INTEGER, create_date_format, create_header_format, create_low_wellness_format,
    create_number_format,
};
use crate::domain::external_training::ExternalActivity;
use crate::domain::session::SessionType;

const FIRST_ITEM_COLUMN: ColNum = 2;
const SCORE_COLUMN: ColNum = 7;
const COMMENT_COLUMN: ColNum = 8;

enum Column {
    Date,
    Text { header: &'static str, width: u8 },
    Integer(&'static str),
}

const PLAYER_COLUMN: Column = Column::Text { header: "Player", width: 26 };

pub fn write_wellness_sheet(
    sheet: &mut Worksheet,
    content: &WorkbookContent,
) -> Result<(), XlsxError> {
    let mut columns = vec![Column::Date, PLAYER_COLUMN];
    columns.extend(["Sleep", "Pain", "Fatigue", "Stress", "Mood", "Score"].map(Column::Integer));
    if content.comments.is_some() {
        columns.push(Column::Text { header: "Comment", width: 70 });
    }
    let last_column = write_header(sheet.set_name("Wellness")?, &columns)?;

    let period = content.data.scope.period;
    let entries =
        content.data.players.iter().flat_map(|player| {
            player.list_wellness(period).iter().map(move |record| (player, record))
        });
    let mut last_row = 0;
    for (row, (player, record)) in (1..).zip(entries.sorted_by_key(|(_, record)| record.date)) {
        sheet.write(row, 0, &record.date)?.write_string(row, 1, &player.name)?;
        sheet.write_row(row, FIRST_ITEM_COLUMN, record.items.to_array())?;
        sheet.write(row, SCORE_COLUMN, record.items.calculate_score())?;
        let comment_key = (player.id, record.date);
        if let Some(comment) = content.comments.as_ref().and_then(|all| all.get(&comment_key)) {
            sheet.write_string(row, COMMENT_COLUMN, comment)?;
        }
        last_row = row;
    }
    sheet.autofilter(0, 0, last_row, last_column)?;
    if last_row > 0 {
        highlight_low_wellness(sheet, last_row, content.low_wellness_threshold)?;
    }
    Ok(())
}

pub fn write_rpe_sheet(sheet: &mut Worksheet, content: &WorkbookContent) -> Result<(), XlsxError> {
    let columns = [
        Column::Date,
        PLAYER_COLUMN,
        Column::Text { header: "Session", width: 32 },
        Column::Text { header: "Type", width: 12 },
        Column::Integer("RPE"),
        Column::Integer("Minutes"),
        Column::Integer("Load"),
    ];
    let last_column = write_header(sheet.set_name("RPE")?, &columns)?;

    let period = content.data.scope.period;
    let entries = content
        .data
        .players
        .iter()
        .flat_map(|player| player.list_rpe(period).iter().map(move |record| (player, record)));
    let entries = entries.sorted_by_key(|(_, record)| (record.date, record.session_id));
    let mut last_row = 0;
    for (row, (player, record)) in (1..).zip(entries) {
        sheet.write(row, 0, &record.date)?.write_string(row, 1, &player.name)?;
        if let Some(title) = record.session_id.and_then(|id| content.session_titles.get(&id)) {
            sheet.write_string(row, 2, title)?;
        }
        if let Some(session_type) = record.session_type {
            sheet.write_string(row, 3, get_session_type_label(session_type))?;
        }
        if let Some(activity) = record.external_activity {
            sheet.write_row(row, 2, [get_activity_label(activity), "Elsewhere"])?;
        }
        sheet.write_row(row, 4, [record.rpe.into(), record.minutes.into(), record.load])?;
        last_row = row;
    }
    sheet.autofilter(0, 0, last_row, last_column)?;
    Ok(())
}

fn get_activity_label(activity: ExternalActivity) -> &'static str {
    match activity {
        ExternalActivity::School => "School",
        ExternalActivity::OtherClub => "Another club",
        ExternalActivity::Individual => "Own training",
        ExternalActivity::Other => "Other sport",
    }
}

fn get_session_type_label(session_type: SessionType) -> &'static str {
    match session_type {
        SessionType::Training => "Training",
        SessionType::Match => "Match",
        SessionType::Gym => "Gym",
        SessionType::Recovery => "Recovery",
    }
}

/// Also sets each column's format, which its cells inherit. Returns the last column.
fn write_header(sheet: &mut Worksheet, columns: &[Column]) -> Result<ColNum, XlsxError> {
    sheet.set_freeze_panes(1, 0)?.set_repeat_rows(0, 0)?.set_print_fit_to_pages(1, 0);
    sheet.set_row_height(0, 22)?;
    let mut last_column = 0;
    for (index, column) in (0..).zip(columns) {
        let (header, width, format, alignment) = match *column {
            Column::Date => ("Date", 13, create_date_format(), FormatAlign::Left),
            Column::Text { header, width } => (header, width, Format::new(), FormatAlign::Left),
            Column::Integer(header) => {
                (header, 13, create_number_format(INTEGER), FormatAlign::Center)
            }
        };
        sheet.set_column_width(index, width)?.set_column_format(index, &format)?;
        sheet.write_string_with_format(
            0,
            index,
            header,
            &create_header_format().set_align(alignment),
        )?;
        last_column = index;
    }
    Ok(last_column)
}

/// Highlights each item of 1, and each score that is low under the team's current threshold.
fn highlight_low_wellness(
    sheet: &mut Worksheet,
    last_row: RowNum,
    threshold: i16,
) -> Result<(), XlsxError> {
    let lowest_item = ConditionalFormatCell::new()
        .set_rule(ConditionalFormatCellRule::EqualTo(1))
        .set_format(create_low_wellness_format());
    let low_score = ConditionalFormatFormula::new()
        .set_rule(format!("=OR($H2<{threshold},MIN($C2:$G2)=1)").as_str())
        .set_format(create_low_wellness_format());
    sheet.add_conditional_format(1, FIRST_ITEM_COLUMN, last_row, SCORE_COLUMN - 1, &lowest_item)?;
    sheet.add_conditional_format(1, SCORE_COLUMN, last_row, SCORE_COLUMN, &low_score)?;
    Ok(())
}
