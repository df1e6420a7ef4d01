use actix_web::delete;

use super::http::queued_write::QueuedWriteHeaders;
use super::prelude::*;
use super::rpe::RpeEntryResponse;
use crate::domain::calendar::BoundedDate;
use crate::domain::external_training::ExternalActivity;
use crate::domain::rpe::{Effort, Rpe};
use crate::domain::session::Minutes;
use crate::services::external_training::{
    ExternalEntryTarget, ExternalTraining, delete_external_entry, save_external_entry,
};
use crate::services::queued_write::{QueuedWrite, WriteOutcome};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(put_external_training).service(delete_external_training);
}

#[derive(Deserialize, ToSchema)]
struct ExternalTrainingRequest {
    /// In the 28 days that end on the date of capture.
    date: BoundedDate,
    activity: ExternalActivity,
    rpe: Rpe,
    minutes: Minutes,
}

/// Stores or replaces training that the player did outside the team. When an entry with a later
/// capture time is stored, it stays and the answer is `entrySuperseded`.
#[utoipa::path(
    params(QueuedWriteHeaders),
    request_body = ExternalTrainingRequest,
    responses((status = 200, description = "The stored entry", body = RpeEntryResponse))
)]
#[put("/players/{id}/external-training/{entryId}")]
async fn put_external_training(
    state: Data<AppState>,
    write: QueuedWrite,
    path: Path<(Uuid, Uuid)>,
    JsonBody(body): JsonBody<ExternalTrainingRequest>,
) -> AppResult<Json<RpeEntryResponse>> {
    let target = create_target(&write, *path);
    let training = ExternalTraining {
        date: body.date.get(),
        activity: body.activity,
        effort: Effort { rpe: body.rpe, minutes: body.minutes },
    };
    let entry = write
        .run_once(&mut *state.pool.get().await?, async |connection| {
            let entry = save_external_entry(connection, write.caller, target, training).await?;
            let team_id = entry.team_id;
            Ok(WriteOutcome { team_id, response: RpeEntryResponse::new(entry, None) })
        })
        .await?;
    Ok(Json(entry))
}

#[utoipa::path(
    params(QueuedWriteHeaders),
    responses((status = 204, description = "The entry does not exist any more"))
)]
#[delete("/players/{id}/external-training/{entryId}")]
async fn delete_external_training(
    state: Data<AppState>,
    write: QueuedWrite,
    path: Path<(Uuid, Uuid)>,
) -> AppResult<HttpResponse> {
    let target = create_target(&write, *path);
    write
        .run_once(&mut *state.pool.get().await?, async |connection| {
            let access = delete_external_entry(connection, write.caller, target).await?;
            Ok(WriteOutcome { team_id: access.team.id, response: () })
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

fn create_target(write: &QueuedWrite, (player_id, entry_id): (Uuid, Uuid)) -> ExternalEntryTarget {
    ExternalEntryTarget { player_id, entry_id, captured_at: write.captured_at() }
}
