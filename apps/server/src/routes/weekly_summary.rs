use super::prelude::*;
use crate::domain::calendar::BoundedDate;
use crate::domain::report::period::Period;
use crate::domain::report::{ReportRow, ReportSeries};
use crate::services::notifications::weekly_summary::load_week;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_weekly_summary);
}

#[derive(Serialize, ToSchema)]
struct WeeklySummary {
    period: Period,
    /// Its buckets are the 7 days.
    team: ReportSeries,
    players: Vec<ReportRow>,
}

#[utoipa::path(responses(
    (status = 200, description = "One finished week, Monday to Sunday", body = WeeklySummary)
))]
#[get("/teams/{id}/weekly-summaries/{monday}")]
async fn get_weekly_summary(
    state: Data<AppState>,
    caller: Caller,
    path: Path<(Uuid, BoundedDate)>,
) -> AppResult<Json<WeeklySummary>> {
    let (id, monday) = *path;
    let connection = &mut *state.pool.get().await?;
    let access = authorize_team(connection, caller, id, Permission::Read(Role::Staff)).await?;
    let week = load_week(connection, access, monday.get(), caller.now).await?;
    Ok(Json(WeeklySummary {
        period: week.scope.period,
        team: week.calculate_series(&week.players),
        players: week.calculate_rows(),
    }))
}
