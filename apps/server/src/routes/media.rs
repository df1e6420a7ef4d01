use actix_multipart::form::MultipartForm;
use actix_multipart::form::bytes::Bytes;
use actix_multipart::form::text::Text;
use actix_web::delete;

use super::http::multipart::MultipartBody;
use super::prelude::*;
use crate::db::media::ImageOwner;
use crate::domain::photo::MAX_IMAGE_BYTES;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(upload_media)
        .service(get_media)
        .service(delete_player_photo)
        .service(delete_team_logo);
}

/// Exactly one of `playerId` and `teamId` is required.
#[derive(MultipartForm, ToSchema)]
#[multipart(duplicate_field = "deny")]
#[schema(rename_all = "camelCase")]
struct MediaUpload {
    /// A JPEG or PNG image of at most 300 KiB and 1024 pixels on each side.
    #[multipart(limit = "300KiB")]
    #[schema(value_type = String, format = Binary)]
    file: Bytes,
    /// The player whose photo this becomes.
    #[multipart(rename = "playerId")]
    #[schema(value_type = Option<Uuid>)]
    player_id: Option<Text<Uuid>>,
    /// The team whose logo this becomes.
    #[multipart(rename = "teamId")]
    #[schema(value_type = Option<Uuid>)]
    team_id: Option<Text<Uuid>>,
}

#[derive(Serialize, ToSchema)]
#[schema(as = Media)]
struct MediaResponse {
    /// A path on this server, which needs the bearer token.
    url: String,
}

#[utoipa::path(
    request_body(content = MediaUpload, content_type = "multipart/form-data"),
    responses((status = 200, description = "The image replaced the photo or logo", body = MediaResponse))
)]
#[post("/media")]
async fn upload_media(
    state: Data<AppState>,
    caller: Caller,
    MultipartBody(form): MultipartBody<MediaUpload, MAX_IMAGE_BYTES>,
) -> AppResult<Json<MediaResponse>> {
    let owner = match (form.player_id, form.team_id) {
        (Some(player_id), None) => ImageOwner::Player(*player_id),
        (None, Some(team_id)) => ImageOwner::Team(*team_id),
        _ => {
            let reason = "exactly one of playerId and teamId is required";
            return Err(AppError::invalid_input("playerId", reason));
        }
    };
    let url = services::media::upload_image(&state, caller, owner, form.file.data.into()).await?;
    Ok(Json(MediaResponse { url }))
}

#[utoipa::path(responses((
    status = 200,
    description = "The photo or logo",
    content(("image/jpeg"), ("image/png"))
)))]
#[get("/media/{id}")]
async fn get_media(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    let image = services::media::read_image(&state, caller, *id).await?;
    Ok(HttpResponse::Ok().content_type(image.content_type).body(image.bytes))
}

#[utoipa::path(responses((status = 204, description = "The player has no photo")))]
#[delete("/players/{id}/photo")]
async fn delete_player_photo(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    services::media::remove_image(&state, caller, ImageOwner::Player(*id)).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(responses((status = 204, description = "The team has no logo")))]
#[delete("/teams/{id}/logo")]
async fn delete_team_logo(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    services::media::remove_image(&state, caller, ImageOwner::Team(*id)).await?;
    Ok(HttpResponse::NoContent().finish())
}
