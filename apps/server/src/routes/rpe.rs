use itertools::Itertools;

use super::http::pagination::{Page, PageQuery};
use super::http::queued_write::QueuedWriteHeaders;
use super::prelude::*;
use crate::db::rpe_entries::{RpeEntry, TitledRpeEntry};
use crate::domain::calendar::BoundedDate;
use crate::domain::external_training::ExternalActivity;
use crate::domain::rpe::{Effort, Rpe, RpeAnswer};
use crate::domain::session::Minutes;
use crate::domain::wellness::EntrySource;
use crate::error::Conflict;
use crate::services::queued_write::{QueuedWrite, WriteOutcome};
use crate::services::rpe::{RpeChange, RpeSubmission, save_rpe_entries};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(submit_rpe).service(submit_rpe_batch).service(list_rpe_entries);
}

/// `rpe`, `minutes` and `load` are null exactly when `absent` is true.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = RpeEntry)]
pub struct RpeEntryResponse {
    id: Uuid,
    player_id: Uuid,
    /// Null for load without a team session.
    #[schema(required)]
    session_id: Option<Uuid>,
    #[schema(required)]
    session_title: Option<String>,
    /// Null unless the player trained outside the team.
    #[schema(required)]
    external_activity: Option<ExternalActivity>,
    date: Date,
    absent: bool,
    #[schema(required)]
    rpe: Option<i16>,
    #[schema(required)]
    minutes: Option<i16>,
    /// In AU.
    #[schema(required)]
    load: Option<i32>,
    source: EntrySource,
    captured_at: Timestamp,
}

impl RpeEntryResponse {
    pub fn new(entry: RpeEntry, session_title: Option<String>) -> Self {
        Self {
            id: entry.id,
            player_id: entry.player_id,
            session_id: entry.session_id,
            session_title,
            external_activity: entry.external_activity,
            date: entry.date,
            absent: entry.absent,
            rpe: entry.rpe,
            minutes: entry.minutes,
            load: entry.load,
            source: entry.source,
            captured_at: entry.captured_at,
        }
    }
}

impl From<TitledRpeEntry> for RpeEntryResponse {
    fn from(row: TitledRpeEntry) -> Self {
        Self::new(row.entry, row.session_title)
    }
}

/// Either `rpe` and `minutes`, or `absent`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RpeRequest {
    player_id: Uuid,
    rpe: Option<Rpe>,
    minutes: Option<Minutes>,
    absent: Option<bool>,
}

impl TryFrom<RpeRequest> for RpeChange {
    type Error = AppError;

    fn try_from(request: RpeRequest) -> AppResult<Self> {
        let answer = match (request.absent.unwrap_or(false), request.rpe, request.minutes) {
            (false, Some(rpe), Some(minutes)) => RpeAnswer::Effort(Effort { rpe, minutes }),
            (true, None, None) => RpeAnswer::Absent,
            (false, None, _) => return Err(AppError::invalid_input("rpe", "is required")),
            (false, _, None) => return Err(AppError::invalid_input("minutes", "is required")),
            (true, ..) => {
                return Err(AppError::invalid_input("absent", "excludes rpe and minutes"));
            }
        };
        Ok(Self { player_id: request.player_id, answer: Some(answer) })
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RpeBatchRequest {
    entries: Vec<RpeRequest>,
    /// The players whose stored entry is deleted.
    #[serde(default)]
    deleted_player_ids: Vec<Uuid>,
}

/// Stores or updates one player's entry. When an entry with a later capture time is stored, it
/// stays and the answer is `entrySuperseded`.
#[utoipa::path(
    params(QueuedWriteHeaders),
    request_body = RpeRequest,
    responses((status = 200, description = "The stored entry", body = RpeEntryResponse))
)]
#[post("/sessions/{id}/rpe")]
async fn submit_rpe(
    state: Data<AppState>,
    write: QueuedWrite,
    id: Path<Uuid>,
    JsonBody(body): JsonBody<RpeRequest>,
) -> AppResult<Json<RpeEntryResponse>> {
    let mut entries = save_changes(&state, &write, *id, vec![body.try_into()?]).await?;
    Ok(Json(entries.pop().ok_or(AppError::NotFound)?))
}

/// Stores and deletes the entries of several players in one transaction. An entry with a later
/// capture time stays: the other changes are saved, and the answer is `entrySuperseded`.
#[utoipa::path(
    params(QueuedWriteHeaders),
    request_body = RpeBatchRequest,
    responses((status = 200, description = "The stored entries", body = Page<RpeEntryResponse>))
)]
#[post("/sessions/{id}/rpe/batch")]
async fn submit_rpe_batch(
    state: Data<AppState>,
    write: QueuedWrite,
    id: Path<Uuid>,
    JsonBody(body): JsonBody<RpeBatchRequest>,
) -> AppResult<Json<Page<RpeEntryResponse>>> {
    let deletions = body.deleted_player_ids.into_iter();
    let changes: Vec<RpeChange> = (body.entries.into_iter().map(RpeChange::try_from))
        .chain(deletions.map(|player_id| Ok(RpeChange { player_id, answer: None })))
        .collect::<AppResult<_>>()?;
    if !changes.iter().map(|change| change.player_id).all_unique() {
        return Err(AppError::invalid_input("entries", "must name each player at most once"));
    }
    Ok(Json(Page::complete(save_changes(&state, &write, *id, changes).await?)))
}

async fn save_changes(
    state: &AppState,
    write: &QueuedWrite,
    session_id: Uuid,
    changes: Vec<RpeChange>,
) -> AppResult<Vec<RpeEntryResponse>> {
    let submission = RpeSubmission { session_id, changes, captured_at: write.captured_at() };
    let saved_entries = write
        .run_once(&mut *state.pool.get().await?, async |connection| {
            let result = save_rpe_entries(connection, write.caller, submission).await?;
            let entries = (result.saved_entries.into_iter())
                .map(|entry| RpeEntryResponse::new(entry, Some(result.session.title.clone())));
            let response = (!result.has_superseded_change).then(|| entries.collect_vec());
            Ok(WriteOutcome { team_id: result.access.team.id, response })
        })
        .await?;
    Ok(saved_entries.ok_or(Conflict::EntrySuperseded)?)
}

#[utoipa::path(
    params(PageQuery),
    responses((status = 200, description = "Entries, newest first", body = Page<RpeEntryResponse>))
)]
#[get("/players/{id}/rpe")]
async fn list_rpe_entries(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    QueryParams(page): QueryParams<PageQuery>,
) -> AppResult<Json<Page<RpeEntryResponse>>> {
    let connection = &mut *state.pool.get().await?;
    authorize_player(connection, caller, *id, Permission::Read(Role::Player)).await?;
    let cursor: Option<(BoundedDate, Uuid)> = page.decode_cursor()?;
    let before = cursor.map_or((Date::MAX, Uuid::max()), |(date, id)| (date.get(), id));
    let rows =
        db::rpe_entries::list_entries_before(connection, *id, before, page.row_limit()).await?;
    let items = rows.into_iter().map(RpeEntryResponse::from).collect();
    Ok(Json(Page::new(items, |entry| (entry.date, entry.id))?))
}
