use actix_web::delete;

use super::invites::InviteResponse;
use super::prelude::*;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_staff)
        .service(remove_staff_member)
        .service(transfer_ownership)
        .service(leave_team)
        .service(remove_player)
        .service(disconnect_player_account);
}

#[derive(Default, Serialize, ToSchema)]
struct StaffList {
    /// The owner first.
    members: Vec<StaffMember>,
    /// Empty unless the caller is the owner.
    invites: Vec<InviteResponse>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StaffMember {
    membership_id: Uuid,
    role: Role,
    display_name: String,
    email: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TransferOwnershipRequest {
    /// The membership of the staff member who becomes the owner.
    membership_id: Uuid,
}

#[utoipa::path(responses((status = 200, description = "The team's staff", body = StaffList)))]
#[get("/teams/{id}/staff")]
async fn list_staff(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<Json<StaffList>> {
    let connection = &mut *state.pool.get().await?;
    let access = authorize_team(connection, caller, *id, Permission::Read(Role::Staff)).await?;
    let mut staff = StaffList::default();
    for (membership, user) in db::memberships::list_staff_memberships(connection, *id).await? {
        if let Some(user) = user {
            staff.members.push(StaffMember {
                membership_id: membership.id,
                role: membership.role,
                display_name: user.display_name,
                email: user.email,
            });
        } else if access.membership.role == Role::Owner {
            staff.invites.push(InviteResponse::new(&state, membership)?);
        }
    }
    Ok(Json(staff))
}

/// `id` is the `membershipId` of a staff member, or the `id` of a staff invite.
#[utoipa::path(responses(
    (status = 204, description = "The member is removed, or the invite revoked")
))]
#[delete("/staff/{id}")]
async fn remove_staff_member(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    services::memberships::remove_staff_member(&mut *state.pool.get().await?, caller, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(
    request_body = TransferOwnershipRequest,
    responses((status = 204, description = "The team has a new owner, and the caller is staff"))
)]
#[post("/teams/{id}/transfer")]
async fn transfer_ownership(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    JsonBody(body): JsonBody<TransferOwnershipRequest>,
) -> AppResult<HttpResponse> {
    let connection = &mut *state.pool.get().await?;
    services::memberships::transfer_ownership(connection, caller, *id, body.membership_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(responses((status = 204, description = "The caller's membership is removed")))]
#[post("/teams/{id}/leave")]
async fn leave_team(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    services::memberships::leave_team(&mut *state.pool.get().await?, caller, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(responses(
    (status = 204, description = "The player is off the roster; their entries stay in reports")
))]
#[delete("/players/{id}")]
async fn remove_player(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    services::memberships::remove_player(&mut *state.pool.get().await?, caller, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// For a code that the wrong person redeemed. The player keeps their entries, and has no invite.
#[utoipa::path(responses((status = 204, description = "The player has no account")))]
#[delete("/players/{id}/account")]
async fn disconnect_player_account(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    services::memberships::disconnect_player_account(&mut *state.pool.get().await?, caller, *id)
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
