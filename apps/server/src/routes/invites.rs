use anyhow::Context;

use super::me::MembershipResponse;
use super::prelude::*;
use crate::db::memberships::Membership;
use crate::domain::email_address::EmailAddress;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(reissue_player_invite)
        .service(invite_staff_member)
        .service(preview_invite)
        .service(redeem_invite);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Invite)]
pub struct InviteResponse {
    id: Uuid,
    invite_code: String,
    expires_at: Timestamp,
    #[schema(required)]
    email: Option<String>,
}

impl TryFrom<Membership> for InviteResponse {
    type Error = AppError;

    fn try_from(invite: Membership) -> AppResult<Self> {
        let (invite_code, expires_at) = invite
            .invite_code
            .zip(invite.invite_expires_at)
            .with_context(|| format!("membership {} is not an invite", invite.id))?;
        Ok(Self { id: invite.id, invite_code, expires_at, email: invite.invited_email })
    }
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
    (status = 200, description = "A new invite; the previous code is revoked", body = InviteResponse)
))]
#[post("/players/{id}/invite")]
async fn reissue_player_invite(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<Json<InviteResponse>> {
    let connection = &mut *state.pool.get().await?;
    let invite = services::invites::reissue_player_invite(connection, caller, *id).await?;
    Ok(Json(invite.try_into()?))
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
    let connection = &mut *state.pool.get().await?;
    let invite =
        services::invites::invite_staff_member(connection, caller, *id, &body.email).await?;
    Ok(Json(invite.try_into()?))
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
