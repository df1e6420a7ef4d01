//! The Summary sheet: charts, then a table of the players, then the table that the charts plot.

use rust_xlsxwriter::{
    ColNum, ConditionalFormatFormula, Format, FormatAlign, FormatBorder, RowNum, Table,
    TableColumn, TableStyle, Worksheet, XlsxError,
};

use super::WorkbookContent;
use super::charts::{ChartSource, create_load_chart, create_wellness_chart};
use super::formats::{
    DECIMAL, INTEGER, MUTED_COLOR, PERCENT, RATIO, SIGNED_DECIMAL, create_date_format,
    create_header_format, create_high_load_format, create_low_wellness_format,
    create_number_format,
};
use crate::domain::completion::Completion;
use crate::domain::load::HIGH_LOAD_RATIO;
use crate::domain::report::figures::Figures;
use crate::domain::report::period::{Period, ReportRange};
use crate::domain::report::{ReportRow, ReportSeries};

const SHEET_NAME: &str = "Summary";
const CHART_ROW: RowNum = 3;
const LOAD_CHART_COLUMN: ColNum = 6;
const PLAYER_HEADER_ROW: RowNum = 20;
const SCORE_COLUMN: ColNum = 1;
const RATIO_COLUMN: ColNum = 10;
const FIRST_TYPE_LOAD_COLUMN: ColNum = 10;

/// A header and a number format.
type Column = (&'static str, &'static str);

/// The columns that both tables start with, after their label.
const FIGURE_COLUMNS: [Column; 9] = [
    ("Wellness", DECIMAL),
    ("Sleep", DECIMAL),
    ("Pain", DECIMAL),
    ("Fatigue", DECIMAL),
    ("Stress", DECIMAL),
    ("Mood", DECIMAL),
    ("Wellness forms", PERCENT),
    ("RPE", DECIMAL),
    ("Load (AU)", INTEGER),
];
const PLAYER_COLUMNS: [Column; 5] = [
    ("Load ratio", RATIO),
    ("Missing from ratio", INTEGER),
    ("RPE forms", PERCENT),
    ("Wellness change", SIGNED_DECIMAL),
    ("Alerts", INTEGER),
];
const BUCKET_COLUMNS: [Column; 5] = [
    ("Training", INTEGER),
    ("Match", INTEGER),
    ("Gym", INTEGER),
    ("Recovery", INTEGER),
    ("Other", INTEGER),
];

pub fn write_summary_sheet(
    sheet: &mut Worksheet,
    content: &WorkbookContent,
) -> Result<(), XlsxError> {
    let data = &content.data;
    let team = data.calculate_series(&data.players);
    sheet.set_name(SHEET_NAME)?.set_screen_gridlines(false);
    sheet.set_landscape().set_print_fit_to_pages(1, 0);
    sheet.set_column_width(0, 26)?.set_column_range_width(1, 14, 12)?;
    write_title(sheet, content)?;

    let team_row = write_player_table(sheet, &data.calculate_rows(), &team)?;
    let header_row = team_row + 3;
    let label = if data.scope.range == ReportRange::Season { "Week from" } else { "Date" };
    let last_row =
        write_bucket_table(sheet, header_row, label, &data.list_buckets(), &team.buckets)?;
    highlight_values(sheet, team_row, last_row, content.low_wellness_threshold)?;

    let source = ChartSource { sheet_name: SHEET_NAME, header_row, last_row };
    sheet.insert_chart(CHART_ROW, 0, &create_wellness_chart(source, SCORE_COLUMN))?;
    sheet.insert_chart(
        CHART_ROW,
        LOAD_CHART_COLUMN,
        &create_load_chart(source, FIRST_TYPE_LOAD_COLUMN),
    )?;
    Ok(())
}

fn write_title(sheet: &mut Worksheet, content: &WorkbookContent) -> Result<(), XlsxError> {
    let title = match &content.tag_label {
        Some(tag_label) => format!("{} · {tag_label}", content.team_name),
        None => content.team_name.clone(),
    };
    let Period { from, to } = content.data.scope.period;
    let subtitle = format!(
        "{} to {}. Wellness is out of 100 and low under {}; items are out of 5, where 5 is best. \
         Load is RPE × minutes, per player.",
        from.strftime("%-d %B %Y"),
        to.strftime("%-d %B %Y"),
        content.low_wellness_threshold,
    );
    sheet.set_row_height(0, 30)?;
    sheet.write_string_with_format(0, 0, title, &Format::new().set_bold().set_font_size(20))?;
    sheet.write_string_with_format(1, 0, subtitle, &Format::new().set_font_color(MUTED_COLOR))?;
    Ok(())
}

/// Returns the row of the team's figures, which is below the sortable rows.
fn write_player_table(
    sheet: &mut Worksheet,
    players: &[ReportRow],
    team: &ReportSeries,
) -> Result<RowNum, XlsxError> {
    // A table needs one data row, even when it is empty.
    let mut last_row = PLAYER_HEADER_ROW + 1;
    for (row, player) in (last_row..).zip(players) {
        let values = [
            player.load_metrics.ratio,
            player.load_metrics.ratio.and(convert_count(player.missing_form_count)),
            convert_completion(player.rpe_completion),
            player.score_change,
            convert_count(player.alert_count),
        ];
        sheet.write_string(row, 0, &player.name)?;
        write_values(sheet, row, &player.figures, PLAYER_COLUMNS, values, &Format::new())?;
        last_row = row;
    }
    add_table(sheet, (PLAYER_HEADER_ROW, last_row), "Player", PLAYER_COLUMNS)?;

    let team_row = last_row + 1;
    let values = [
        None,
        None,
        convert_completion(team.rpe_completion),
        team.current.calculate_score_change(team.previous.as_ref()),
        convert_count(team.alert_count),
    ];
    let format = Format::new().set_bold().set_border_top(FormatBorder::Thin);
    sheet.write_string_with_format(team_row, 0, "Team", &format)?;
    write_values(sheet, team_row, &team.current, PLAYER_COLUMNS, values, &format)?;
    Ok(team_row)
}

/// Returns the last row.
fn write_bucket_table(
    sheet: &mut Worksheet,
    header_row: RowNum,
    label: &str,
    buckets: &[Period],
    bucket_figures: &[Figures],
) -> Result<RowNum, XlsxError> {
    let mut last_row = header_row + 1;
    for (row, (bucket, figures)) in (last_row..).zip(buckets.iter().zip(bucket_figures)) {
        let loads = figures.load_by_type;
        let values = [loads.training, loads.r#match, loads.gym, loads.recovery, loads.other];
        sheet.write_with_format(row, 0, &bucket.from, &create_date_format())?;
        write_values(sheet, row, figures, BUCKET_COLUMNS, values.map(Some), &Format::new())?;
        last_row = row;
    }
    add_table(sheet, (header_row, last_row), label, BUCKET_COLUMNS)?;
    Ok(last_row)
}

/// Writes `figures` under `FIGURE_COLUMNS`, then `values` under `columns`. `None` stays blank.
fn write_values(
    sheet: &mut Worksheet,
    row: RowNum,
    figures: &Figures,
    columns: [Column; 5],
    values: [Option<f64>; 5],
    row_format: &Format,
) -> Result<(), XlsxError> {
    let means = figures.wellness;
    let figure_values = [
        means.map(|means| means.score),
        means.map(|means| means.sleep),
        means.map(|means| means.pain),
        means.map(|means| means.fatigue),
        means.map(|means| means.stress),
        means.map(|means| means.mood),
        convert_completion(figures.wellness_completion),
        figures.mean_rpe,
        Some(figures.load),
    ];
    let cells =
        FIGURE_COLUMNS.into_iter().zip(figure_values).chain(columns.into_iter().zip(values));
    for (column, ((_, number_format), value)) in (1..).zip(cells) {
        let format = create_number_format(number_format).merge(row_format);
        sheet.write_with_format(row, column, value, &format)?;
    }
    Ok(())
}

/// A table has its own filter buttons, and Excel keeps its headers in view while it scrolls.
fn add_table(
    sheet: &mut Worksheet,
    (header_row, last_row): (RowNum, RowNum),
    label: &str,
    columns: [Column; 5],
) -> Result<(), XlsxError> {
    let create_column = |header: &str, alignment| {
        let format = create_header_format().set_align(alignment).set_align(FormatAlign::Top);
        TableColumn::new().set_header(header).set_header_format(format)
    };
    let mut table_columns = vec![create_column(label, FormatAlign::Left)];
    let headers = FIGURE_COLUMNS.into_iter().chain(columns).map(|(header, _)| header);
    table_columns.extend(headers.map(|header| create_column(header, FormatAlign::Center)));
    let table = Table::new().set_style(TableStyle::Light1).set_columns(&table_columns);
    sheet.set_row_height(header_row, 46)?.add_table(header_row, 0, last_row, 14, &table)?;
    Ok(())
}

fn highlight_values(
    sheet: &mut Worksheet,
    team_row: RowNum,
    last_row: RowNum,
    threshold: i16,
) -> Result<(), XlsxError> {
    let first_row = PLAYER_HEADER_ROW + 1;
    let mut add_rule = |column: ColNum, last_row: RowNum, condition: String, format: Format| {
        let cell = rust_xlsxwriter::utility::row_col_to_cell(first_row, column);
        let formula = format!("=AND(ISNUMBER({cell}),{cell}{condition})");
        let rule = ConditionalFormatFormula::new().set_rule(formula.as_str()).set_format(format);
        sheet.add_conditional_format(first_row, column, last_row, column, &rule).map(drop)
    };
    add_rule(SCORE_COLUMN, last_row, format!("<{threshold}"), create_low_wellness_format())?;
    add_rule(RATIO_COLUMN, team_row, format!(">{HIGH_LOAD_RATIO}"), create_high_load_format())
}

fn convert_count(count: impl TryInto<u32>) -> Option<f64> {
    count.try_into().ok().map(f64::from)
}

/// Returns the percentage that the app shows, as a fraction.
fn convert_completion(completion: Completion) -> Option<f64> {
    Some(convert_count(completion.percent?)? / 100.0)
}
