use utoipa::IntoParams;

use super::{SessionResponse, get_caller_schedule};
use crate::domain::calendar::{BoundedTimestamp, add_days};
use crate::routes::availability::AvailabilityResponse;
use crate::routes::http::date_range::DateRangeQuery;
use crate::routes::http::pagination::{Page, PageQuery};
use crate::routes::player_summary::PlayerSummary;
use crate::routes::prelude::*;
use crate::routes::rpe::RpeEntryResponse;
use crate::services::access::authorize_session;

const MAX_CALENDAR_DAY_COUNT: i32 = 42;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_sessions).service(list_calendar_sessions).service(get_session);
}

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum SessionPeriod {
    /// Sessions that have not ended, earliest first.
    #[default]
    Upcoming,
    /// Sessions that have ended, latest first.
    Past,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct PeriodQuery {
    #[serde(default)]
    #[param(inline)]
    period: SessionPeriod,
}

#[utoipa::path(
    params(PeriodQuery, PageQuery),
    responses((status = 200, description = "The caller's sessions", body = Page<SessionResponse>))
)]
#[get("/teams/{id}/sessions")]
async fn list_sessions(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    QueryParams(query): QueryParams<PeriodQuery>,
    QueryParams(page): QueryParams<PageQuery>,
) -> AppResult<Json<Page<SessionResponse>>> {
    let connection = &mut *state.pool.get().await?;
    let access = authorize_team(connection, caller, *id, Permission::Read(Role::Player)).await?;
    let schedule = get_caller_schedule(&access, caller.now);
    let cursor: Option<(BoundedTimestamp, Uuid)> = page.decode_cursor()?;
    let sort_key = cursor.map(|(starts_at, id)| (starts_at.get(), id));
    let limit = page.row_limit();
    let rows = match query.period {
        SessionPeriod::Upcoming => schedule.list_upcoming(connection, sort_key, limit).await?,
        SessionPeriod::Past => schedule.list_past(connection, sort_key, limit).await?,
    };
    let sessions = SessionResponse::load_all(connection, schedule, rows).await?;
    Ok(Json(Page::new(sessions, |session| (session.starts_at, session.id))?))
}

#[utoipa::path(
    params(DateRangeQuery),
    responses((
        status = 200,
        description = "The caller's sessions of up to 42 days, earliest first",
        body = Page<SessionResponse>
    ))
)]
#[get("/teams/{id}/calendar")]
async fn list_calendar_sessions(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    QueryParams(range): QueryParams<DateRangeQuery>,
) -> AppResult<Json<Page<SessionResponse>>> {
    let (from, to) = range.limit_to(MAX_CALENDAR_DAY_COUNT)?;
    let connection = &mut *state.pool.get().await?;
    let access = authorize_team(connection, caller, *id, Permission::Read(Role::Player)).await?;
    let schedule = get_caller_schedule(&access, caller.now);
    let time_zone = &access.team.time_zone;
    let range = time_zone.get_day_start(from)?..time_zone.get_day_start(add_days(to, 1))?;
    let rows = schedule.list_starting_in(connection, range).await?;
    Ok(Json(Page::complete(SessionResponse::load_all(connection, schedule, rows).await?)))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SessionDetail {
    session: SessionResponse,
    /// Staff still reach a deleted session that has entries, so that they can correct them.
    is_deleted: bool,
    /// By name. Empty for a player.
    participants: Vec<SessionParticipant>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SessionParticipant {
    player: PlayerSummary,
    #[schema(required)]
    entry: Option<RpeEntryResponse>,
    /// At the start of the session. Null for an available player.
    #[schema(required)]
    availability: Option<AvailabilityResponse>,
}

#[utoipa::path(responses((status = 200, description = "One session", body = SessionDetail)))]
#[get("/sessions/{id}")]
async fn get_session(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<Json<SessionDetail>> {
    let connection = &mut *state.pool.get().await?;
    let access = authorize_session(connection, caller, *id, Permission::Read(Role::Player)).await?;
    let schedule = get_caller_schedule(&access, caller.now);
    if !access.is_staff() {
        let session = SessionResponse::load_one(connection, schedule, *id).await?;
        return Ok(Json(SessionDetail { session, is_deleted: false, participants: Vec::new() }));
    }

    let row = schedule.get_session(connection, *id).await?;
    let is_deleted = row.session.deleted_at.is_some();
    let entries = db::rpe_entries::list_session_entries(connection, *id).await?;
    if is_deleted && entries.is_empty() {
        return Err(AppError::NotFound);
    }
    let session = SessionResponse::new(row, schedule, None);
    let mut periods = db::availability::load_session_periods(connection, *id).await?;
    let participants = db::sessions::schedule::list_participants(connection, *id, caller.now)
        .await?
        .into_iter()
        .map(|player| SessionParticipant {
            player: (&player).into(),
            availability: periods.remove(&player.id).map(Into::into),
            entry: (entries.iter().find(|entry| entry.player_id == player.id))
                .map(|entry| RpeEntryResponse::new(entry.clone(), Some(session.title.clone()))),
        })
        .collect();
    Ok(Json(SessionDetail { session, is_deleted, participants }))
}
