//! Events that concern users rather than a team, and the queries of the `LISTEN` connection.

use diesel_async::SimpleAsyncConnection;
use serde::{Deserialize, Serialize};

use super::events::TEAM_EVENT_CHANNEL;
use super::prelude::*;
use super::schema::{auth_tokens, memberships};
use crate::domain::membership::{MembershipStatus, Role};
use crate::error::AppResult;

pub const USER_EVENT_CHANNEL: &str = "user_events";

#[derive(Debug, Serialize, Deserialize)]
pub enum UserEvent {
    /// A membership or an `AuthToken` of the user changed. The `publish_access_change` trigger
    /// sends it.
    AccessChanged(Uuid),
    /// `pending_pushes` has new rows.
    PushesQueued,
    /// These users' inboxes have new notifications.
    InboxChanged(Vec<Uuid>),
}

/// Sends the event to every server process when the transaction commits.
pub async fn publish_user_event(connection: &mut Connection, event: &UserEvent) -> AppResult<()> {
    prepare_sql("SELECT pg_notify($1, $2)")
        .bind::<sql_types::Text, _>(USER_EVENT_CHANNEL)
        .bind::<sql_types::Text, _>(serde_json::to_string(event)?)
        .execute(connection)
        .await?;
    Ok(())
}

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
