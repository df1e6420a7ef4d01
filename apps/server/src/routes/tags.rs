use super::http::pagination::Page;
use super::prelude::*;
use crate::db::tags::Tag;
use crate::domain::tag::{TagColor, TagLabel};
use crate::services::tags::NewTag;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_tags).service(create_tag);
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
