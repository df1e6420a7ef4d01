//! Change events for live updates. They name what changed and hold no values.

use std::collections::BTreeSet;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::prelude::*;
use crate::error::AppResult;

pub const TEAM_EVENT_CHANNEL: &str = "team_events";
/// A NOTIFY payload is limited to 8,000 bytes.
pub const MAX_IDS_PER_EVENT: usize = 150;

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Topic {
    Alerts,
    Load,
    Memberships,
    Players,
    Sessions,
    Team,
    Wellness,
}

/// The members who may learn of a change.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
pub enum Audience {
    Staff,
    /// At most `MAX_IDS_PER_EVENT` ids.
    StaffAndPlayers(Vec<Uuid>),
    WholeTeam,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
pub struct TeamEvent {
    pub team_id: Uuid,
    pub topic: Topic,
    pub audience: Audience,
}

/// Sends the event to every server process when the transaction commits. NOTIFY serializes
/// commits, so call this only after a visible change.
pub async fn publish_event(
    mut connection: &Connection,
    team_id: Uuid,
    topic: Topic,
    audience: Audience,
) -> AppResult<()> {
    prepare_sql("SELECT pg_notify($1, $2)")
        .bind::<sql_types::Text, _>(TEAM_EVENT_CHANNEL)
        .bind::<sql_types::Text, _>(serde_json::to_string(&TeamEvent { team_id, topic, audience })?)
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Publishes to staff and to any number of players. Publishes nothing without players.
pub async fn publish_to_players(
    connection: &mut Connection,
    team_id: Uuid,
    topic: Topic,
    player_ids: BTreeSet<Uuid>,
) -> AppResult<()> {
    for chunk in Vec::from_iter(player_ids).chunks(MAX_IDS_PER_EVENT) {
        publish_event(connection, team_id, topic, Audience::StaffAndPlayers(chunk.into())).await?;
    }
    Ok(())
}
