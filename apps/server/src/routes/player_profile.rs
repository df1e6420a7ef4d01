use itertools::Itertools;

use super::alerts::{AlertResponse, AsOfRequest};
use super::load::LoadTrend;
use super::players::PlayerResponse;
use super::prelude::*;
use super::wellness::WellnessTrend;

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
    wellness: WellnessTrend,
    load: LoadTrend,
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
    let alerts = db::alerts::list_unresolved_player_alerts(connection, player.team_id, player.id)
        .await?
        .into_iter()
        .unique_by(|alert| alert.kind)
        .sorted_by_key(|alert| alert.kind)
        .map(|alert| AlertResponse::new(alert, &player))
        .collect();
    Ok(Json(PlayerProfile {
        generated_at: caller.now,
        date: access.today,
        alerts,
        wellness: WellnessTrend::load(connection, &access, player.id).await?,
        load: LoadTrend::load(connection, &access, player.id, caller.now).await?,
        player: PlayerResponse::load(&state, connection, player).await?,
    }))
}

#[utoipa::path(
    request_body = AsOfRequest,
    responses((status = 204, description = "The player's alerts are seen and their entries read"))
)]
#[post("/players/{id}/seen")]
async fn mark_player_seen(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    JsonBody(body): JsonBody<AsOfRequest>,
) -> AppResult<HttpResponse> {
    let connection = &mut *state.pool.get().await?;
    services::alerts::mark_player_seen(connection, caller, *id, body.as_of.get()).await?;
    Ok(HttpResponse::NoContent().finish())
}
