use super::writes::RepeatRequest;
use crate::domain::calendar::BoundedTimestamp;
use crate::domain::load::LoadMetrics;
use crate::domain::rpe::Rpe;
use crate::domain::session::{Minutes, SeriesScope, SessionType};
use crate::routes::player_summary::PlayerSummary;
use crate::routes::prelude::*;
use crate::services::load_projection::{DraftAction, PlayerProjection, project_draft};
use crate::services::sessions::SessionDetails;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(project_load);
}

/// The fields of the session editor that affect load.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LoadProjectionRequest {
    /// The session that the draft edits. Without it, the draft is a new session.
    session_id: Option<Uuid>,
    /// Used with `sessionId`.
    #[serde(default)]
    scope: SeriesScope,
    /// Used without `sessionId`.
    repeat: Option<RepeatRequest>,
    starts_at: BoundedTimestamp,
    planned_minutes: Minutes,
    planned_rpe: Rpe,
    all_players: bool,
    #[serde(default)]
    player_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LoadProjection {
    /// The later of today and the date of the draft. No player has a peak when it is after `to`.
    from: Date,
    /// 7 days after today.
    to: Date,
    /// The active players of the draft, highest peak first.
    players: Vec<ProjectedPlayer>,
    /// Sessions that these players have yet to log, and that add no load for lack of a planned RPE.
    unplanned_session_count: usize,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProjectedPlayer {
    player: PlayerSummary,
    /// Today's ratio, from logged load alone.
    #[schema(required)]
    current_ratio: Option<f64>,
    /// The figures of the date with the highest ratio. Null when no date has a ratio.
    #[schema(required)]
    peak: Option<LoadMetrics>,
}

impl From<PlayerProjection> for ProjectedPlayer {
    fn from(PlayerProjection { player, current_ratio, peak }: PlayerProjection) -> Self {
        Self { player: (&player).into(), current_ratio, peak }
    }
}

/// Returns the ratios that result when the draft is saved and every session is logged as planned.
/// It stores nothing.
#[utoipa::path(
    request_body = LoadProjectionRequest,
    responses((status = 200, description = "Each player's peak", body = LoadProjection))
)]
#[post("/teams/{id}/load-projection")]
async fn project_load(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    JsonBody(body): JsonBody<LoadProjectionRequest>,
) -> AppResult<Json<LoadProjection>> {
    let details = SessionDetails {
        starts_at: body.starts_at.get(),
        planned_minutes: body.planned_minutes.get(),
        planned_rpe: Some(body.planned_rpe.get()),
        all_players: body.all_players,
        player_ids: body.player_ids.into_iter().collect(),
        captured_at: caller.now,
        // These fields do not affect load.
        title: "Draft".to_owned(),
        session_type: SessionType::Training,
        reminder_minutes: None,
        notes: None,
    };
    let action = match body.session_id {
        Some(session_id) => DraftAction::Update(session_id, body.scope),
        None => DraftAction::Create(body.repeat.map(Into::into)),
    };
    let connection = &mut *state.pool.get().await?;
    let projection = project_draft(connection, caller, *id, details, action).await?;
    Ok(Json(LoadProjection {
        from: projection.period.from,
        to: projection.period.to,
        players: projection.players.into_iter().map(Into::into).collect(),
        unplanned_session_count: projection.unplanned_session_count,
    }))
}
