//! Events that concern users rather than a team.

use serde::{Deserialize, Serialize};

use super::prelude::*;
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
