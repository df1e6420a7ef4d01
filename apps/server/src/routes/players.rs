use super::invites::InviteResponse;
use super::prelude::*;
use super::tags::TagResponse;
use crate::db::connection::Connection;
use crate::db::players::Player;
use crate::domain::calendar::BoundedDate;
use crate::domain::email_address::EmailAddress;
use crate::domain::membership::MembershipStatus;
use crate::domain::player::{PlayerName, PlayerPosition};
use crate::services::invites::email::send_first_invite_email;
use crate::services::players::PlayerDetails;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(add_player)
        .service(update_player)
        .service(archive_player)
        .service(restore_player);
}

/// A player as staff see them.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Player)]
pub struct PlayerResponse {
    id: Uuid,
    team_id: Uuid,
    name: String,
    #[schema(required)]
    position: Option<String>,
    #[schema(required)]
    photo_url: Option<String>,
    #[schema(required)]
    birth_date: Option<Date>,
    active: bool,
    /// Removed from the team; only the player's past entries remain.
    removed: bool,
    tags: Vec<TagResponse>,
    has_account: bool,
    /// Null once the player has joined.
    #[schema(required)]
    invite: Option<InviteResponse>,
    /// The code of `invite`.
    #[schema(required)]
    invite_code: Option<String>,
    created_at: Timestamp,
}

impl PlayerResponse {
    pub async fn load(
        state: &AppState,
        connection: &Connection,
        player: Player,
    ) -> AppResult<Self> {
        let (tags, membership) = try_join!(
            db::tags::list_player_tags(connection, player.id),
            db::memberships::find_current_player_membership(connection, player.id),
        )?;
        let status = membership.as_ref().map(|membership| membership.status);
        let invite = membership.filter(|_| status == Some(MembershipStatus::Invited));
        Ok(Self {
            id: player.id,
            team_id: player.team_id,
            active: player.is_active(),
            removed: player.removed_at.is_some(),
            name: player.name,
            position: player.position,
            photo_url: player.photo_url,
            birth_date: player.birth_date,
            tags: tags.into_iter().map(Into::into).collect(),
            has_account: status == Some(MembershipStatus::Active),
            invite_code: invite.as_ref().and_then(|invite| invite.invite_code.clone()),
            invite: invite.map(|invite| InviteResponse::new(state, invite)).transpose()?,
            created_at: player.created_at,
        })
    }
}

// Not `#[serde(flatten)]` over `UpdatePlayerRequest`: flattening loses the path of an invalid field.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AddPlayerRequest {
    id: Uuid,
    name: PlayerName,
    position: Option<PlayerPosition>,
    birth_date: Option<BoundedDate>,
    email: Option<EmailAddress>,
    tag_ids: Option<Vec<Uuid>>,
}

/// Replaces all details: an omitted field is cleared.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdatePlayerRequest {
    name: PlayerName,
    position: Option<PlayerPosition>,
    birth_date: Option<BoundedDate>,
    email: Option<EmailAddress>,
    tag_ids: Vec<Uuid>,
}

#[utoipa::path(
    request_body = AddPlayerRequest,
    responses((status = 200, description = "The player, with an invite code", body = PlayerResponse))
)]
#[post("/teams/{id}/players")]
async fn add_player(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    JsonBody(body): JsonBody<AddPlayerRequest>,
) -> AppResult<Json<PlayerResponse>> {
    let details = PlayerDetails {
        name: body.name,
        position: body.position,
        birth_date: body.birth_date.map(BoundedDate::get),
        email: body.email,
        tag_ids: body.tag_ids.unwrap_or_default(),
    };
    let player =
        services::players::add_player(&mut *state.pool.get().await?, caller, *id, body.id, details)
            .await?;
    email_invite_and_respond(&state, caller, player).await
}

#[utoipa::path(
    request_body = UpdatePlayerRequest,
    responses((status = 200, description = "The player", body = PlayerResponse))
)]
#[put("/players/{id}")]
async fn update_player(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    JsonBody(body): JsonBody<UpdatePlayerRequest>,
) -> AppResult<Json<PlayerResponse>> {
    let details = PlayerDetails {
        name: body.name,
        position: body.position,
        birth_date: body.birth_date.map(BoundedDate::get),
        email: body.email,
        tag_ids: body.tag_ids,
    };
    let player =
        services::players::update_player(&mut *state.pool.get().await?, caller, *id, details)
            .await?;
    email_invite_and_respond(&state, caller, player).await
}

/// Sends the email first, so that the response has its outcome.
async fn email_invite_and_respond(
    state: &AppState,
    caller: Caller,
    player: Player,
) -> AppResult<Json<PlayerResponse>> {
    send_first_invite_email(state, caller, player.id).await?;
    Ok(Json(PlayerResponse::load(state, &*state.pool.get().await?, player).await?))
}

#[utoipa::path(responses((status = 204, description = "The player is archived")))]
#[post("/players/{id}/archive")]
async fn archive_player(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    services::players::archive_player(&mut *state.pool.get().await?, caller, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(responses((status = 204, description = "The player is active")))]
#[post("/players/{id}/restore")]
async fn restore_player(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    services::players::restore_player(&mut *state.pool.get().await?, caller, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}
