use itertools::Itertools;

use super::alert_notes::{AlertNoteResponse, load_latest_notes};
use super::alerts::{AlertResponse, SeenRequest};
use super::availability::AvailabilityResponse;
use super::load::LoadTrend;
use super::players::PlayerResponse;
use super::prelude::*;
use super::wellness::WellnessTrend;
use crate::db::wellness_entries::list_unread_player_comments;
use crate::domain::load::get_chronic_start;
use crate::domain::load::plan::{PlanWeek, summarize_plan_weeks};
use crate::domain::wellness::DatedComment;

const MAX_UNREAD_COMMENT_COUNT: i64 = 30;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_player_profile).service(mark_player_seen);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PlayerProfile {
    generated_at: Timestamp,
    /// Today in the team's time zone.
    date: Date,
    player: PlayerResponse,
    /// The newest unresolved alert of each kind, most urgent first.
    alerts: Vec<AlertResponse>,
    /// The newest note on an unresolved alert.
    #[schema(required)]
    latest_note: Option<AlertNoteResponse>,
    /// The 30 newest comments of any age that no staff member has read, newest first.
    unread_comments: Vec<DatedComment>,
    wellness: WellnessTrend,
    load: LoadTrend,
    /// Planned against actual load in the last 28 days, latest first.
    plan_weeks: Vec<PlanWeek>,
    /// Null for an available player.
    #[schema(required)]
    availability: Option<AvailabilityResponse>,
}

#[utoipa::path(responses((status = 200, description = "A player, for staff", body = PlayerProfile)))]
#[get("/players/{id}/profile")]
async fn get_player_profile(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<Json<PlayerProfile>> {
    let connection = &mut *state.pool.get().await?;
    let (access, player) =
        authorize_player(connection, caller, *id, Permission::Read(Role::Staff)).await?;
    let (team_id, first_date) = (player.team_id, get_chronic_start(access.today));
    let (alerts, mut notes, unread_comments, period, plans) = try_join!(
        db::alerts::list_unresolved_player_alerts(connection, team_id, *id),
        load_latest_notes(connection, team_id),
        list_unread_player_comments(connection, team_id, *id, MAX_UNREAD_COMMENT_COUNT),
        db::availability::find_current_period(connection, team_id, *id),
        db::planned_load::list_logged_plans(connection, *id, first_date, access.today),
    )?;
    let (wellness, load) = try_join!(
        WellnessTrend::load(connection, &access, *id),
        LoadTrend::load(connection, &access, *id, caller.now),
    )?;
    let alerts = alerts
        .into_iter()
        .unique_by(|alert| alert.kind)
        .sorted_by_key(|alert| alert.kind)
        .map(|alert| AlertResponse::new(alert, &player))
        .collect();
    Ok(Json(PlayerProfile {
        generated_at: caller.now,
        date: access.today,
        alerts,
        latest_note: notes.remove(&player.id),
        unread_comments,
        wellness,
        load,
        plan_weeks: summarize_plan_weeks(&plans, access.today),
        availability: period.map(Into::into),
        player: PlayerResponse::load(&state, connection, player).await?,
    }))
}

#[utoipa::path(
    request_body = SeenRequest,
    responses((status = 204, description = "The player's alerts are seen and their entries read"))
)]
#[post("/players/{id}/seen")]
async fn mark_player_seen(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    JsonBody(body): JsonBody<SeenRequest>,
) -> AppResult<HttpResponse> {
    let connection = &mut *state.pool.get().await?;
    let comments = body.list_comments();
    services::alerts::mark_player_seen(connection, caller, *id, &comments, body.as_of.get())
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
