use actix_web::delete;
use utoipa::IntoParams;

use super::{SessionResponse, get_caller_schedule};
use crate::domain::calendar::{BoundedDate, BoundedTimestamp};
use crate::domain::rpe::Rpe;
use crate::domain::session::{
    IsoWeekday, Minutes, ReminderMinutes, SeriesScope, SessionNotes, SessionTitle, SessionType,
    WeeklyRepeat,
};
use crate::routes::http::queued_write::QueuedWriteHeaders;
use crate::routes::prelude::*;
use crate::services::queued_write::{QueuedWrite, WriteOutcome};
use crate::services::sessions::{
    SessionDetails, create_sessions, delete_sessions, update_sessions,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(create_session).service(update_session).service(delete_session);
}

/// Creating a session requires `id`. Editing one ignores `id` and refuses `repeat`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SessionRequest {
    id: Option<Uuid>,
    title: SessionTitle,
    #[serde(rename = "type")]
    session_type: SessionType,
    starts_at: BoundedTimestamp,
    planned_minutes: Minutes,
    planned_rpe: Option<Rpe>,
    all_players: bool,
    /// Ignored with `allPlayers`. Archived players are omitted.
    #[serde(default)]
    player_ids: Vec<Uuid>,
    reminder_minutes: Option<ReminderMinutes>,
    notes: Option<SessionNotes>,
    repeat: Option<RepeatRequest>,
}

/// Further occurrences after `startsAt`, at the same local time.
#[derive(Deserialize, ToSchema)]
pub struct RepeatRequest {
    weekdays: Vec<IsoWeekday>,
    /// The last possible date, at most one year after the first.
    until: BoundedDate,
}

impl From<RepeatRequest> for WeeklyRepeat {
    fn from(request: RepeatRequest) -> Self {
        Self { weekdays: request.weekdays, until: request.until.get() }
    }
}

impl SessionRequest {
    fn into_details(self, captured_at: Timestamp) -> (SessionDetails, Option<WeeklyRepeat>) {
        let details = SessionDetails {
            title: self.title.into_string(),
            session_type: self.session_type,
            starts_at: self.starts_at.get(),
            planned_minutes: self.planned_minutes.get(),
            planned_rpe: self.planned_rpe.map(Rpe::get),
            all_players: self.all_players,
            player_ids: self.player_ids.into_iter().collect(),
            reminder_minutes: self.reminder_minutes.map(ReminderMinutes::get),
            notes: self.notes.and_then(SessionNotes::into_non_empty),
            captured_at,
        };
        (details, self.repeat.map(Into::into))
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ScopeQuery {
    #[serde(default)]
    #[param(inline)]
    scope: SeriesScope,
}

#[utoipa::path(
    params(QueuedWriteHeaders),
    request_body = SessionRequest,
    responses((status = 200, description = "The first occurrence", body = SessionResponse))
)]
#[post("/teams/{id}/sessions")]
async fn create_session(
    state: Data<AppState>,
    write: QueuedWrite,
    team_id: Path<Uuid>,
    JsonBody(body): JsonBody<SessionRequest>,
) -> AppResult<Json<SessionResponse>> {
    let id = body.id.ok_or_else(|| AppError::invalid_input("id", "is required"))?;
    let (details, repeat) = body.into_details(write.captured_at());
    let session = write
        .run_once(&mut *state.pool.get().await?, async |connection| {
            let access =
                create_sessions(connection, write.caller, (*team_id, id), details, repeat).await?;
            let schedule = get_caller_schedule(&access, write.caller.now);
            let response = SessionResponse::load_one(connection, schedule, id).await?;
            Ok(WriteOutcome { team_id: access.team.id, response })
        })
        .await?;
    Ok(Json(session))
}

/// The following occurrences take only the fields that changed. An edit with a later capture time
/// stays: such a following occurrence is skipped, and for this one the answer is `entrySuperseded`.
#[utoipa::path(
    params(ScopeQuery, QueuedWriteHeaders),
    request_body = SessionRequest,
    responses((status = 200, description = "The edited session", body = SessionResponse))
)]
#[put("/sessions/{id}")]
async fn update_session(
    state: Data<AppState>,
    write: QueuedWrite,
    id: Path<Uuid>,
    QueryParams(query): QueryParams<ScopeQuery>,
    JsonBody(body): JsonBody<SessionRequest>,
) -> AppResult<Json<SessionResponse>> {
    let (details, None) = body.into_details(write.captured_at()) else {
        return Err(AppError::invalid_input("repeat", "is allowed only when creating a session"));
    };
    let session = write
        .run_once(&mut *state.pool.get().await?, async |connection| {
            let access =
                update_sessions(connection, write.caller, *id, details, query.scope).await?;
            let schedule = get_caller_schedule(&access, write.caller.now);
            let response = SessionResponse::load_one(connection, schedule, *id).await?;
            Ok(WriteOutcome { team_id: access.team.id, response })
        })
        .await?;
    Ok(Json(session))
}

/// An occurrence that was edited after the capture time stays, as in an update.
#[utoipa::path(
    params(ScopeQuery, QueuedWriteHeaders),
    responses((status = 204, description = "The sessions are deleted; their RPE entries stay"))
)]
#[delete("/sessions/{id}")]
async fn delete_session(
    state: Data<AppState>,
    write: QueuedWrite,
    id: Path<Uuid>,
    QueryParams(query): QueryParams<ScopeQuery>,
) -> AppResult<HttpResponse> {
    write
        .run_once(&mut *state.pool.get().await?, async |connection| {
            let access =
                delete_sessions(connection, write.caller, *id, query.scope, write.captured_at())
                    .await?;
            Ok(WriteOutcome { team_id: access.team.id, response: () })
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
