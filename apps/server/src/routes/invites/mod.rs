mod landing_page;

use anyhow::Context;
use itertools::Itertools;

use super::me::MembershipResponse;
use super::player_summary::PlayerSummary;
use super::prelude::*;
use crate::db::memberships::Membership;
use crate::domain::email_address::EmailAddress;
use crate::domain::invite_code::format_invite_url;
use crate::domain::membership::{InviteEmailStatus, MembershipStatus};
use crate::services::invites::email::{authorize_invite_email, send_invite_email};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_player_invites)
        .service(renew_player_invites)
        .service(reissue_player_invite)
        .service(invite_staff_member)
        .service(email_invite)
        .service(preview_invite)
        .service(redeem_invite)
        .service(landing_page::get_invite_landing_page);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Invite)]
pub struct InviteResponse {
    id: Uuid,
    invite_code: String,
    /// Opens the app on this invite.
    url: String,
    expires_at: Timestamp,
    #[schema(required)]
    email: Option<String>,
    /// Null until the first attempt to send the email.
    #[schema(required)]
    email_status: Option<InviteEmailStatus>,
}

impl InviteResponse {
    pub fn new(state: &AppState, invite: Membership) -> AppResult<Self> {
        let (invite_code, expires_at) = invite
            .invite_code
            .zip(invite.invite_expires_at)
            .with_context(|| format!("membership {} is not an invite", invite.id))?;
        Ok(Self {
            id: invite.id,
            url: format_invite_url(&state.public_url, &invite_code),
            invite_code,
            expires_at,
            email: invite.invited_email,
            email_status: invite.invite_email_status,
        })
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PlayerInvites {
    /// The number of active players, joined or not.
    player_count: usize,
    /// The active players without an account, by name.
    pending: Vec<PlayerInvite>,
}

#[derive(Serialize, ToSchema)]
struct PlayerInvite {
    player: PlayerSummary,
    /// Null after the player's account left the team.
    #[schema(required)]
    invite: Option<InviteResponse>,
}

#[derive(Deserialize, ToSchema)]
struct StaffInviteRequest {
    email: EmailAddress,
}

#[derive(Deserialize, ToSchema)]
struct InviteCodeRequest {
    /// Read in any case, with spaces or hyphens.
    code: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct InvitePreview {
    team_name: String,
    role: Role,
    #[schema(required)]
    player_name: Option<String>,
    /// The people who will see the player's entries.
    staff_names: Vec<String>,
}

#[utoipa::path(responses(
    (status = 200, description = "The players who have not joined", body = PlayerInvites)
))]
#[get("/teams/{id}/invites")]
async fn list_player_invites(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<Json<PlayerInvites>> {
    let connection = &mut *state.pool.get().await?;
    authorize_team(connection, caller, *id, Permission::Read(Role::Staff)).await?;
    let rows = db::memberships::list_player_memberships(connection, *id).await?;
    let player_count = rows.len();
    let pending = rows
        .into_iter()
        .filter(|(_, current)| {
            current.as_ref().is_none_or(|membership| membership.status != MembershipStatus::Active)
        })
        .sorted_by_cached_key(|(player, _)| player.name.to_lowercase())
        .map(|(player, invite)| {
            let invite = invite.map(|invite| InviteResponse::new(&state, invite)).transpose()?;
            AppResult::Ok(PlayerInvite { player: (&player).into(), invite })
        })
        .try_collect()?;
    Ok(Json(PlayerInvites { player_count, pending }))
}

/// Issues a new code to each active player whose invite is expired or missing. Sends no email.
#[utoipa::path(responses((status = 204, description = "Every pending invite is valid")))]
#[post("/teams/{id}/invites/renew")]
async fn renew_player_invites(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    services::invites::renew_player_invites(&mut *state.pool.get().await?, caller, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(responses(
    (status = 200, description = "A new invite; the previous code is revoked", body = InviteResponse)
))]
#[post("/players/{id}/invite")]
async fn reissue_player_invite(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<Json<InviteResponse>> {
    let invite =
        services::invites::reissue_player_invite(&mut *state.pool.get().await?, caller, *id)
            .await?;
    let invite = send_invite_email(&state, caller, invite).await?;
    Ok(Json(InviteResponse::new(&state, invite)?))
}

#[utoipa::path(
    request_body = StaffInviteRequest,
    responses((status = 200, description = "An invite bound to the address", body = InviteResponse))
)]
#[post("/teams/{id}/staff-invites")]
async fn invite_staff_member(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    JsonBody(body): JsonBody<StaffInviteRequest>,
) -> AppResult<Json<InviteResponse>> {
    let invite = {
        let connection = &mut *state.pool.get().await?;
        services::invites::invite_staff_member(connection, caller, *id, &body.email).await?
    };
    let invite = send_invite_email(&state, caller, invite).await?;
    Ok(Json(InviteResponse::new(&state, invite)?))
}

/// Emails a pending invite to its address, with the same code.
#[utoipa::path(responses(
    (status = 200, description = "The invite; `emailStatus` is the outcome", body = InviteResponse)
))]
#[post("/invites/{id}/email")]
async fn email_invite(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<Json<InviteResponse>> {
    let invite = authorize_invite_email(&mut *state.pool.get().await?, caller, *id).await?;
    let invite = send_invite_email(&state, caller, invite).await?;
    Ok(Json(InviteResponse::new(&state, invite)?))
}

#[utoipa::path(
    request_body = InviteCodeRequest,
    responses((status = 200, description = "What redeeming the code would do", body = InvitePreview))
)]
#[post("/invites/preview")]
async fn preview_invite(
    state: Data<AppState>,
    caller: Caller,
    JsonBody(body): JsonBody<InviteCodeRequest>,
) -> AppResult<Json<InvitePreview>> {
    let connection = &mut *state.pool.get().await?;
    let invite = services::invites::preview_invite(connection, caller, &body.code).await?;
    let team = db::teams::find_team(connection, invite.team_id).await?;
    let player = match invite.player_id {
        Some(player_id) => db::players::find_player(connection, player_id).await?,
        None => None,
    };
    Ok(Json(InvitePreview {
        team_name: team.ok_or(AppError::InviteCodeNotValid)?.name,
        role: invite.role,
        player_name: player.map(|player| player.name),
        staff_names: db::memberships::list_staff_display_names(connection, invite.team_id).await?,
    }))
}

#[utoipa::path(
    request_body = InviteCodeRequest,
    responses((status = 200, description = "The new membership", body = MembershipResponse))
)]
#[post("/invites/redeem")]
async fn redeem_invite(
    state: Data<AppState>,
    caller: Caller,
    JsonBody(body): JsonBody<InviteCodeRequest>,
) -> AppResult<Json<MembershipResponse>> {
    let connection = &mut *state.pool.get().await?;
    let access = services::invites::redeem_invite(connection, caller, &body.code).await?;
    Ok(Json((&access).into()))
}
