//! The queries of the `LISTEN` connection.

use diesel_async::SimpleAsyncConnection;

use super::events::TEAM_EVENT_CHANNEL;
use super::prelude::*;
use super::schema::{auth_tokens, memberships};
use super::user_events::USER_EVENT_CHANNEL;
use crate::domain::membership::{MembershipStatus, Role};

/// Subscribes `connection` to team and user events. A repeated call only tests the connection.
pub async fn listen_for_events(connection: &mut Connection) -> QueryResult<()> {
    connection
        .batch_execute(&format!("LISTEN {TEAM_EVENT_CHANNEL}; LISTEN {USER_EVENT_CHANNEL}"))
        .await
}

#[derive(Debug, Clone, PartialEq, Queryable)]
pub struct TeamRole {
    pub team_id: Uuid,
    pub role: Role,
    pub player_id: Option<Uuid>,
}

/// What a user's sockets may receive.
pub struct UserAccess {
    pub auth_token_ids: Vec<Uuid>,
    pub team_roles: Vec<TeamRole>,
}

pub async fn load_user_access(
    connection: &mut Connection,
    user_id: Uuid,
) -> QueryResult<UserAccess> {
    let auth_token_ids = auth_tokens::table
        .filter(auth_tokens::user_id.eq(user_id))
        .select(auth_tokens::id)
        .load(connection)
        .await?;
    let team_roles = memberships::table
        .filter(memberships::user_id.eq(user_id))
        .filter(memberships::status.eq(MembershipStatus::Active))
        .order(memberships::team_id)
        .select((memberships::team_id, memberships::role, memberships::player_id))
        .load(connection)
        .await?;
    Ok(UserAccess { auth_token_ids, team_roles })
}
