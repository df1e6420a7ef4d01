//! Changes, archives, restores and deletes a team.

use diesel_async::AsyncConnection;
use uuid::Uuid;

use super::access::{Caller, Permission, authorize_team, lock_and_authorize_team};
use super::load::propagate_load_changes;
use super::plans::require_team_capacity;
use crate::db;
use crate::db::connection::Connection;
use crate::db::events::{Audience, Topic, publish_event};
use crate::db::teams::TeamDetails;
use crate::domain::membership::Role;
use crate::domain::team::LowWellnessThreshold;
use crate::error::{AppError, AppResult};

/// A new time zone applies from now on: stored dates stay as they are.
pub async fn update_team_details(
    connection: &mut Connection,
    caller: Caller,
    team_id: Uuid,
    details: TeamDetails,
) -> AppResult<()> {
    connection
        .transaction(async |connection| {
            let access =
                authorize_team(connection, caller, team_id, Permission::Write(Role::Staff)).await?;
            if details.season_start.is_some_and(|season_start| season_start > access.today) {
                return Err(AppError::invalid_input("seasonStart", "must not be in the future"));
            }
            let team = db::teams::update_team_details(connection, team_id, &details).await?;
            // A new zone can change today's date, and with it each ratio.
            if team.time_zone.name() != access.team.time_zone.name() {
                let players = db::players::list_team_players(connection, team_id).await?;
                let player_ids = players.iter().map(|player| player.id).collect();
                propagate_load_changes(connection, &team, player_ids, caller.now).await?;
            }
            publish_team_change(connection, team_id).await
        })
        .await
}

/// Existing entries and alerts are not evaluated again.
pub async fn set_low_wellness_threshold(
    connection: &mut Connection,
    caller: Caller,
    team_id: Uuid,
    threshold: LowWellnessThreshold,
) -> AppResult<()> {
    connection
        .transaction(async |connection| {
            authorize_team(connection, caller, team_id, Permission::Write(Role::Staff)).await?;
            db::teams::set_low_wellness_threshold(connection, team_id, threshold.get()).await?;
            publish_team_change(connection, team_id).await
        })
        .await
}

pub async fn archive_team(
    connection: &mut Connection,
    caller: Caller,
    team_id: Uuid,
) -> AppResult<()> {
    connection
        .transaction(async |connection| {
            let permission = Permission::Administer(Role::Owner);
            let access = lock_and_authorize_team(connection, caller, team_id, permission).await?;
            if access.team.archived_at.is_some() {
                return Ok(());
            }
            db::teams::set_archived_at(connection, team_id, Some(caller.now)).await?;
            publish_team_change(connection, team_id).await
        })
        .await
}

pub async fn restore_team(
    connection: &mut Connection,
    caller: Caller,
    team_id: Uuid,
) -> AppResult<()> {
    connection
        .transaction(async |connection| {
            let permission = Permission::Administer(Role::Owner);
            let access = lock_and_authorize_team(connection, caller, team_id, permission).await?;
            if access.team.archived_at.is_none() {
                return Ok(());
            }
            require_team_capacity(connection, caller.user_id, team_id).await?;
            db::teams::set_archived_at(connection, team_id, None).await?;
            publish_team_change(connection, team_id).await
        })
        .await
}

/// Deletes the team with all its records. `typed_name` must equal the team's name.
pub async fn delete_team(
    connection: &mut Connection,
    caller: Caller,
    team_id: Uuid,
    typed_name: &str,
) -> AppResult<()> {
    connection
        .transaction(async |connection| {
            let permission = Permission::Administer(Role::Owner);
            let access = lock_and_authorize_team(connection, caller, team_id, permission).await?;
            if typed_name.trim() != access.team.name {
                return Err(AppError::invalid_input("confirmation", "must equal the team's name"));
            }
            db::teams::delete_team(connection, team_id).await?;
            publish_event(connection, team_id, Topic::Memberships, Audience::WholeTeam).await
        })
        .await
}

async fn publish_team_change(connection: &mut Connection, team_id: Uuid) -> AppResult<()> {
    publish_event(connection, team_id, Topic::Team, Audience::WholeTeam).await
}
