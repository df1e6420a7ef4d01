//! The native charts of the Summary sheet.

use rust_xlsxwriter::{
    Chart, ChartFont, ChartLegendPosition, ChartLine, ChartMarker, ChartMarkerType, ChartSeries,
    ChartSolidFill, ChartType, ColNum, RowNum,
};

use super::formats::{ACCENT_COLOR, INTEGER};

const HEIGHT_PIXELS: u32 = 320;
const GRIDLINE_COLOR: &str = "#D5DDE6";
/// Training, match, gym, recovery and other.
const TYPE_LOAD_COLORS: [&str; 5] = [ACCENT_COLOR, "#D6559B", "#3CC8F0", "#3FB58A", "#8593A3"];

/// The rows of a table whose first column holds dates.
#[derive(Clone, Copy)]
pub struct ChartSource {
    pub sheet_name: &'static str,
    pub header_row: RowNum,
    pub last_row: RowNum,
}

pub fn create_wellness_chart(source: ChartSource, score_column: ColNum) -> Chart {
    let mut chart = create_chart(ChartType::Line, "Team wellness", 620);
    let mut marker = ChartMarker::new();
    marker.set_type(ChartMarkerType::Circle).set_size(5);
    marker.set_format(ChartSolidFill::new().set_color(ACCENT_COLOR));
    add_series(&mut chart, source, score_column)
        .set_format(ChartLine::new().set_color(ACCENT_COLOR).set_width(2.25))
        .set_marker(&marker);
    chart.y_axis().set_min(0).set_max(100).set_major_unit(20);
    chart.legend().set_hidden();
    chart
}

pub fn create_load_chart(source: ChartSource, first_type_column: ColNum) -> Chart {
    let mut chart = create_chart(ChartType::ColumnStacked, "Load per player (AU)", 800);
    for (column, color) in (first_type_column..).zip(TYPE_LOAD_COLORS) {
        add_series(&mut chart, source, column)
            .set_format(ChartSolidFill::new().set_color(color))
            .set_gap(50);
    }
    chart.legend().set_position(ChartLegendPosition::Bottom);
    chart
}

fn create_chart(chart_type: ChartType, title: &str, width_pixels: u32) -> Chart {
    let mut chart = Chart::new(chart_type);
    chart.set_width(width_pixels).set_height(HEIGHT_PIXELS).set_alt_text(title);
    chart.title().set_name(title).set_font(ChartFont::new().set_size(13).set_bold());
    // A date axis would draw each week as one thin day.
    chart.x_axis().set_text_axis(true).set_num_format("d mmm");
    chart
        .y_axis()
        .set_num_format(INTEGER)
        .set_major_gridlines_line(ChartLine::new().set_color(GRIDLINE_COLOR));
    chart
}

fn add_series(chart: &mut Chart, source: ChartSource, column: ColNum) -> &mut ChartSeries {
    let ChartSource { sheet_name, header_row, last_row } = source;
    chart
        .add_series()
        .set_name((sheet_name, header_row, column))
        .set_categories((sheet_name, header_row + 1, 0, last_row, 0))
        .set_values((sheet_name, header_row + 1, column, last_row, column))
}
