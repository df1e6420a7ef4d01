use std::collections::HashMap;

use diesel::QueryResult;

use actix_web::delete;

use super::http::queued_write::QueuedWriteHeaders;
use super::prelude::*;
use crate::db::alert_notes::AuthoredNote;
use crate::db::connection::Connection;
use crate::domain::alert::AlertNoteText;
use crate::services::alert_notes::NewAlertNote;
use crate::services::queued_write::{QueuedWrite, WriteOutcome};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(add_alert_note).service(delete_alert_note);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = AlertNote)]
pub struct AlertNoteResponse {
    id: Uuid,
    /// Null, like `authorName`, after the author deleted their account.
    #[schema(required)]
    author_id: Option<Uuid>,
    #[schema(required)]
    author_name: Option<String>,
    text: String,
    created_at: Timestamp,
}

impl From<AuthoredNote> for AlertNoteResponse {
    fn from(AuthoredNote { note, author_name, .. }: AuthoredNote) -> Self {
        Self {
            id: note.id,
            author_id: note.author_id,
            author_name,
            text: note.text,
            created_at: note.created_at,
        }
    }
}

/// Returns each player's newest note on an unresolved alert, by player id.
pub async fn load_latest_notes(
    connection: &Connection,
    team_id: Uuid,
) -> QueryResult<HashMap<Uuid, AlertNoteResponse>> {
    let notes = db::alert_notes::list_latest_notes(connection, team_id).await?;
    Ok(notes.into_iter().map(|note| (note.player_id, note.into())).collect())
}

#[derive(Deserialize, ToSchema)]
struct AlertNoteRequest {
    id: Uuid,
    text: AlertNoteText,
}

/// Answers `playerArchived` when the alert's player was removed from the team.
#[utoipa::path(
    params(("id" = Uuid, Path), QueuedWriteHeaders),
    request_body = AlertNoteRequest,
    responses((status = 204, description = "The note is stored"))
)]
#[post("/alerts/{id}/notes")]
async fn add_alert_note(
    state: Data<AppState>,
    write: QueuedWrite,
    id: Path<Uuid>,
    JsonBody(body): JsonBody<AlertNoteRequest>,
) -> AppResult<HttpResponse> {
    let captured_at = write.captured_at();
    let note = NewAlertNote { id: body.id, alert_id: *id, text: body.text, captured_at };
    write
        .run_once(&mut *state.pool.get().await?, async |connection| {
            let team_id = services::alert_notes::add_note(connection, write.caller, note).await?;
            Ok(WriteOutcome { team_id, response: () })
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Only the note's author and the team's owner may delete it.
#[utoipa::path(responses((status = 204, description = "The note is deleted")))]
#[delete("/alert-notes/{id}")]
async fn delete_alert_note(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    services::alert_notes::delete_note(&mut *state.pool.get().await?, caller, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}
