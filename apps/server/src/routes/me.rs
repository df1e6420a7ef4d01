use super::prelude::*;
use super::teams::TeamResponse;
use crate::db::users::User;
use crate::services::access::{TeamAccess, list_accessible_teams};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_me);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = User)]
pub struct UserResponse {
    id: Uuid,
    email: String,
    display_name: String,
    created_at: Timestamp,
}

impl From<User> for UserResponse {
    fn from(user: User) -> Self {
        Self {
            id: user.id,
            email: user.email,
            display_name: user.display_name,
            created_at: user.created_at,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Membership)]
pub struct MembershipResponse {
    id: Uuid,
    team_id: Uuid,
    role: Role,
    #[schema(required)]
    player_id: Option<Uuid>,
    team: TeamResponse,
}

impl From<&TeamAccess> for MembershipResponse {
    fn from(access: &TeamAccess) -> Self {
        Self {
            id: access.membership.id,
            team_id: access.team.id,
            role: access.membership.role,
            player_id: access.membership.player_id,
            team: access.into(),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[schema(as = Me)]
struct MeResponse {
    user: UserResponse,
    /// Active memberships, oldest team first.
    memberships: Vec<MembershipResponse>,
}

#[utoipa::path(responses((status = 200, description = "The caller and their teams", body = MeResponse)))]
#[get("/me")]
async fn get_me(state: Data<AppState>, caller: Caller) -> AppResult<Json<MeResponse>> {
    let connection = &mut *state.pool.get().await?;
    let user = db::users::get_user(connection, caller.user_id).await?;
    let teams = list_accessible_teams(connection, caller).await?;
    Ok(Json(MeResponse { user: user.into(), memberships: teams.iter().map(Into::into).collect() }))
}
