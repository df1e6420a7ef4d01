use actix_web::delete;
use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use serde_json::Value;

use super::me::UserResponse;
use super::prelude::*;
use crate::domain::user::DisplayName;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(update_account)
        .service(export_personal_data)
        .service(sign_out_all_devices)
        .service(delete_account);
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateAccountRequest {
    display_name: DisplayName,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PersonalDataExport {
    exported_at: Timestamp,
    /// One field per kind of record.
    data: Value,
    /// The caller's player photos, as data URLs.
    photos: Vec<String>,
}

#[utoipa::path(
    request_body = UpdateAccountRequest,
    responses((status = 200, description = "The user", body = UserResponse))
)]
#[put("/me")]
async fn update_account(
    state: Data<AppState>,
    caller: Caller,
    JsonBody(body): JsonBody<UpdateAccountRequest>,
) -> AppResult<Json<UserResponse>> {
    let connection = &mut *state.pool.get().await?;
    Ok(Json(services::account::rename_user(connection, caller, body.display_name).await?.into()))
}

#[utoipa::path(responses(
    (status = 200, description = "The caller's personal data", body = PersonalDataExport)
))]
#[get("/me/export")]
async fn export_personal_data(
    state: Data<AppState>,
    caller: Caller,
) -> AppResult<Json<PersonalDataExport>> {
    let export = services::account::export_personal_data(&state, caller).await?;
    let photos = export
        .photos
        .iter()
        .map(|photo| {
            format!("data:{};base64,{}", photo.content_type, STANDARD.encode(&photo.bytes))
        })
        .collect();
    Ok(Json(PersonalDataExport { exported_at: caller.now, data: export.sections, photos }))
}

#[utoipa::path(responses((status = 204, description = "All of the caller's bearer tokens were revoked")))]
#[post("/auth/signout/all")]
async fn sign_out_all_devices(state: Data<AppState>, caller: Caller) -> AppResult<HttpResponse> {
    db::auth_tokens::delete_user_tokens(&mut *state.pool.get().await?, caller.user_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(responses((status = 204, description = "The account was deleted")))]
#[delete("/me")]
async fn delete_account(state: Data<AppState>, caller: Caller) -> AppResult<HttpResponse> {
    services::account::delete_account(&state, caller).await?;
    Ok(HttpResponse::NoContent().finish())
}
