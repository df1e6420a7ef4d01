use jiff::Timestamp;
use jiff::civil::{Date, Weekday};

use crate::db::connection::Connection;
use crate::domain::calendar::add_days;
use crate::domain::plan::Plan;
use crate::domain::report::ReportData;
use crate::domain::report::period::ReportRange;
use crate::error::{AppError, AppResult};
use crate::services::access::TeamAccess;
use crate::services::reports::{ReportSelection, load_report_data};

/// Keeps the week, and the one that it is compared with, inside the Free plan's 56 days.
const MAX_AGE_DAY_COUNT: i16 = 48;

/// Loads the report of the finished week that starts on `monday`.
pub async fn load_week(
    connection: &mut Connection,
    access: TeamAccess,
    monday: Date,
    now: Timestamp,
) -> AppResult<ReportData> {
    let allowed_dates = add_days(access.today, -MAX_AGE_DAY_COUNT)..=add_days(access.today, -7);
    if monday.weekday() != Weekday::Monday || !allowed_dates.contains(&monday) {
        let reason = format!("must be a Monday from 7 to {MAX_AGE_DAY_COUNT} days ago");
        return Err(AppError::invalid_input("monday", reason));
    }
    let sunday_access = TeamAccess { today: add_days(monday, 6), ..access };
    let selection = ReportSelection { range: ReportRange::Week, offset: 0, tag: None };
    load_report_data(connection, &sunday_access, Plan::Free.get_limits(), &selection, now).await
}

/// Returns the team's figures as lines of an email, which name no player.
pub fn format_team_figures(week: &ReportData) -> String {
    let series = week.calculate_series(&week.players);
    let (wellness_forms, rpe_forms) = (series.current.wellness_completion, series.rpe_completion);
    let mean_score = series.current.get_mean_score();
    let lines = [
        format!(
            "Average wellness: {}",
            mean_score.map_or("none".to_owned(), |score| score.round().to_string())
        ),
        format!("Wellness forms: {}/{}", wellness_forms.completed, wellness_forms.expected),
        format!("RPE forms: {}/{}", rpe_forms.completed, rpe_forms.expected),
        format!("Load per player: {} AU", series.current.load.round()),
        format!("Alerts: {}", series.alert_count),
    ];
    lines.join("\n")
}
