use actix_web::delete;

use super::http::pagination::Page;
use super::prelude::*;
use crate::db::tags::Tag;
use crate::domain::tag::{TagColor, TagLabel};
use crate::services::tags::NewTag;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_tags).service(create_tag).service(update_tag).service(delete_tag);
}

#[derive(Serialize, ToSchema)]
#[schema(as = Tag)]
pub struct TagResponse {
    id: Uuid,
    label: String,
    color: String,
}

impl From<Tag> for TagResponse {
    fn from(tag: Tag) -> Self {
        Self { id: tag.id, label: tag.label, color: tag.color }
    }
}

#[derive(Deserialize, ToSchema)]
struct CreateTagRequest {
    id: Uuid,
    label: TagLabel,
    color: TagColor,
}

#[derive(Deserialize, ToSchema)]
struct UpdateTagRequest {
    label: TagLabel,
    color: TagColor,
}

#[utoipa::path(responses((status = 200, description = "The team's tags", body = Page<TagResponse>)))]
#[get("/teams/{id}/tags")]
async fn list_tags(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<Json<Page<TagResponse>>> {
    let connection = &mut *state.pool.get().await?;
    authorize_team(connection, caller, *id, Permission::Read(Role::Staff)).await?;
    let tags = db::tags::list_team_tags(connection, *id).await?;
    Ok(Json(Page::complete(tags.into_iter().map(Into::into).collect())))
}

/// A label that the team already has, in any case, is refused with `alreadyExists`.
#[utoipa::path(
    request_body = CreateTagRequest,
    responses((status = 200, description = "The tag", body = TagResponse))
)]
#[post("/teams/{id}/tags")]
async fn create_tag(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    JsonBody(body): JsonBody<CreateTagRequest>,
) -> AppResult<Json<TagResponse>> {
    let new_tag = NewTag { id: body.id, label: body.label, color: body.color };
    let tag =
        services::tags::create_tag(&mut *state.pool.get().await?, caller, *id, new_tag).await?;
    Ok(Json(tag.into()))
}

/// A label that another tag of the team has, in any case, is refused with `alreadyExists`.
#[utoipa::path(
    request_body = UpdateTagRequest,
    responses((status = 200, description = "The tag", body = TagResponse))
)]
#[put("/tags/{id}")]
async fn update_tag(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    JsonBody(body): JsonBody<UpdateTagRequest>,
) -> AppResult<Json<TagResponse>> {
    let connection = &mut *state.pool.get().await?;
    let tag = services::tags::update_tag(connection, caller, *id, body.label, body.color).await?;
    Ok(Json(tag.into()))
}

#[utoipa::path(responses((status = 204, description = "The tag is deleted")))]
#[delete("/tags/{id}")]
async fn delete_tag(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    services::tags::delete_tag(&mut *state.pool.get().await?, caller, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}
