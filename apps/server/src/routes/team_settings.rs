use super::prelude::*;
use crate::db::teams::TeamDetails;
use crate::domain::calendar::{BoundedDate, TeamTimeZone, add_days};
use crate::domain::team::{LOW_WELLNESS_THRESHOLD_RANGE, LowWellnessThreshold, Sport, TeamName};

const PREVIEW_DAY_COUNT: i16 = 28;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(update_team)
        .service(get_threshold_preview)
        .service(set_low_wellness_threshold)
        .service(archive_team)
        .service(restore_team)
        .service(delete_team);
}

/// Replaces all details: an omitted field is cleared.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateTeamRequest {
    name: TeamName,
    sport: Option<Sport>,
    /// An IANA time zone name.
    #[schema(value_type = String)]
    time_zone: TeamTimeZone,
    season_start: Option<BoundedDate>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ThresholdPreview {
    /// The team's wellness entries of the last 28 days, today included.
    entry_count: usize,
    /// One for each allowed threshold, ascending.
    options: Vec<ThresholdOption>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ThresholdOption {
    threshold: i16,
    /// The entries that score below `threshold` or have an item of 1.
    flagged_count: usize,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ThresholdRequest {
    low_wellness_threshold: LowWellnessThreshold,
}

#[derive(Deserialize, ToSchema)]
struct DeleteTeamRequest {
    /// The team's name, as the owner typed it.
    confirmation: String,
}

#[utoipa::path(
    request_body = UpdateTeamRequest,
    responses((status = 204, description = "The details are saved"))
)]
#[put("/teams/{id}")]
async fn update_team(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    JsonBody(body): JsonBody<UpdateTeamRequest>,
) -> AppResult<HttpResponse> {
    let connection = &mut *state.pool.get().await?;
    let details = TeamDetails {
        name: body.name.into_string(),
        sport: body.sport.and_then(Sport::into_non_empty),
        time_zone: body.time_zone,
        season_start: body.season_start.map(BoundedDate::get),
    };
    services::team_settings::update_team_details(connection, caller, *id, details).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(responses(
    (status = 200, description = "What each threshold would have flagged", body = ThresholdPreview)
))]
#[get("/teams/{id}/threshold-preview")]
async fn get_threshold_preview(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<Json<ThresholdPreview>> {
    let connection = &mut *state.pool.get().await?;
    let access = authorize_team(connection, caller, *id, Permission::Read(Role::Staff)).await?;
    let first_date = add_days(access.today, 1 - PREVIEW_DAY_COUNT);
    let entries =
        db::wellness_entries::list_item_scores(connection, *id, first_date, access.today).await?;
    let options = LOW_WELLNESS_THRESHOLD_RANGE.map(|threshold| ThresholdOption {
        threshold,
        flagged_count: entries.iter().filter(|items| items.is_low(threshold)).count(),
    });
    Ok(Json(ThresholdPreview { entry_count: entries.len(), options: options.collect() }))
}

#[utoipa::path(
    request_body = ThresholdRequest,
    responses((status = 204, description = "The threshold applies to later entries"))
)]
#[put("/teams/{id}/threshold")]
async fn set_low_wellness_threshold(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    JsonBody(body): JsonBody<ThresholdRequest>,
) -> AppResult<HttpResponse> {
    let connection = &mut *state.pool.get().await?;
    let threshold = body.low_wellness_threshold;
    services::team_settings::set_low_wellness_threshold(connection, caller, *id, threshold).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(responses((status = 204, description = "The team is read-only")))]
#[post("/teams/{id}/archive")]
async fn archive_team(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    services::team_settings::archive_team(&mut *state.pool.get().await?, caller, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(responses((status = 204, description = "The team is no longer archived")))]
#[post("/teams/{id}/restore")]
async fn restore_team(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    services::team_settings::restore_team(&mut *state.pool.get().await?, caller, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(
    request_body = DeleteTeamRequest,
    responses((status = 204, description = "The team is deleted, with all its records and files"))
)]
#[post("/teams/{id}/delete")]
async fn delete_team(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    JsonBody(body): JsonBody<DeleteTeamRequest>,
) -> AppResult<HttpResponse> {
    services::team_settings::delete_team(
        &mut *state.pool.get().await?,
        caller,
        *id,
        &body.confirmation,
    )
    .await?;
    services::media::delete_detached_files(&state).await;
    Ok(HttpResponse::NoContent().finish())
}
