use futures_util::TryFutureExt;

use super::availability::OwnAvailability;
use super::load::LoadTrend;
use super::player_summary::PlayerSummary;
use super::prelude::*;
use super::sessions::SessionResponse;
use super::teams::TeamResponse;
use super::wellness::WellnessTrend;
use crate::db::sessions::schedule::Schedule;

/// Weeks of sessions, so that their forms and reminders work offline.
const CURRENT_SESSION_COUNT: i64 = 30;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_player_home);
}

/// Holds only what the player may see: no tags, alerts or teammates.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PlayerHome {
    generated_at: Timestamp,
    /// Today in the team's time zone.
    date: Date,
    team: TeamResponse,
    player: PlayerSummary,
    /// False while the player is archived.
    active: bool,
    /// Null for an available player.
    #[schema(required)]
    availability: Option<OwnAvailability>,
    wellness: WellnessTrend,
    load: LoadTrend,
    /// The first 30 sessions whose RPE form is open or has yet to open, earliest first.
    sessions: Vec<SessionResponse>,
}

#[utoipa::path(responses(
    (status = 200, description = "Everything that Player home shows", body = PlayerHome)
))]
#[get("/players/{id}/home")]
async fn get_player_home(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<Json<PlayerHome>> {
    let connection = &mut *state.pool.get().await?;
    let (access, player) =
        authorize_player(connection, caller, *id, Permission::Read(Role::Player)).await?;
    let schedule =
        Schedule { team_id: player.team_id, player_id: Some(player.id), now: caller.now };
    let (period, wellness, load, sessions) = try_join!(
        db::availability::find_current_period(connection, player.team_id, *id).err_into(),
        WellnessTrend::load(connection, &access, player.id),
        LoadTrend::load(connection, &access, player.id, caller.now),
        SessionResponse::load_current(connection, schedule, CURRENT_SESSION_COUNT),
    )?;
    Ok(Json(PlayerHome {
        generated_at: caller.now,
        date: access.today,
        team: (&access).into(),
        player: (&player).into(),
        active: player.is_active(),
        availability: period.map(Into::into),
        wellness,
        load,
        sessions,
    }))
}
