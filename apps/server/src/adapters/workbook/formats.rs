use rust_xlsxwriter::{Format, FormatAlign};

pub const ACCENT_COLOR: &str = "#036C8F";
pub const MUTED_COLOR: &str = "#54616F";
const LOW_WELLNESS_COLOR: &str = "#C02630";

const DATE: &str = "yyyy-mm-dd";
pub const INTEGER: &str = "#,##0";
pub const DECIMAL: &str = "0.0";
pub const SIGNED_DECIMAL: &str = "+0.0;-0.0;0.0";
pub const RATIO: &str = "0.00";
pub const PERCENT: &str = "0%";

pub fn create_header_format() -> Format {
    Format::new()
        .set_bold()
        .set_font_color("#FFFFFF")
        .set_background_color(ACCENT_COLOR)
        .set_align(FormatAlign::VerticalCenter)
        .set_text_wrap()
}

pub fn create_date_format() -> Format {
    Format::new().set_num_format(DATE).set_align(FormatAlign::Left)
}

/// Numbers are centred, so that they sit under their header and clear of its filter button.
pub fn create_number_format(number_format: &str) -> Format {
    Format::new().set_num_format(number_format).set_align(FormatAlign::Center)
}

pub fn create_low_wellness_format() -> Format {
    Format::new().set_bold().set_font_color(LOW_WELLNESS_COLOR).set_background_color("#FDE3E4")
}

pub fn create_high_load_format() -> Format {
    Format::new().set_bold().set_font_color("#6D3BD1").set_background_color("#EDE5FD")
}
