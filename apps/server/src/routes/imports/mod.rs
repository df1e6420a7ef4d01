mod responses;
mod upload;

use self::responses::{ImportPreview, ImportSummary};
use self::upload::{ImportBody, ImportForm, create_form_config};
use super::prelude::*;
use crate::services::imports::{authorize_import, parse_upload};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.app_data(create_form_config()).service(preview_import).service(run_import);
}

/// Reads the file and describes what an import would do. Stores nothing.
#[utoipa::path(
    request_body(content = ImportForm, content_type = "multipart/form-data"),
    responses((status = 200, description = "The parsed rows and problems", body = ImportPreview))
)]
#[post("/teams/{id}/imports/preview")]
async fn preview_import(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    body: ImportBody,
) -> AppResult<Json<ImportPreview>> {
    let access = authorize_import(&mut *state.pool.get().await?, caller, *id).await?;
    let upload = body.0.into_upload()?;
    let kind = upload.kind;
    let upload = parse_upload(&access, upload).await?;
    let connection = &mut *state.pool.get().await?;
    let plan = services::imports::preview_import(connection, &access, upload).await?;
    let capacity = services::plans::get_remaining_player_capacity(connection, *id).await?;
    Ok(Json(ImportPreview::new(kind, plan, capacity)))
}

/// Imports the rows without a problem, in one transaction. Repeating the request adds nothing.
#[utoipa::path(
    request_body(content = ImportForm, content_type = "multipart/form-data"),
    responses((status = 200, description = "What was imported", body = ImportSummary))
)]
#[post("/teams/{id}/imports")]
async fn run_import(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    body: ImportBody,
) -> AppResult<Json<ImportSummary>> {
    let access = authorize_import(&mut *state.pool.get().await?, caller, *id).await?;
    let upload = parse_upload(&access, body.0.into_upload()?).await?;
    let connection = &mut *state.pool.get().await?;
    let plan = services::imports::run_import(connection, caller, *id, upload).await?;
    Ok(Json(ImportSummary::new(&plan)))
}
