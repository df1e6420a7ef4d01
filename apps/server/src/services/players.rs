use diesel_async::AsyncConnection;
use jiff::Timestamp;
use jiff::civil::Date;
use uuid::Uuid;

use super::access::{Caller, Permission, authorize_player, lock_and_authorize_team};
use super::invites::{change_invited_email, insert_invite};
use super::limits::check_player_limit;
use super::load::propagate_load_changes;
use super::plans::require_player_capacity;
use super::tags::assign_tags;
use crate::db;
use crate::db::alerts::AlertRange;
use crate::db::connection::Connection;
use crate::db::events::{Audience, Topic, publish_event};
use crate::db::players::Player;
use crate::domain::alert::{AlertKind, AlertResolution};
use crate::domain::email_address::EmailAddress;
use crate::domain::membership::Role;
use crate::domain::player::{PlayerName, PlayerPosition};
use crate::error::{AppError, AppResult, Conflict};

pub struct PlayerDetails {
    pub name: PlayerName,
    pub position: Option<PlayerPosition>,
    pub birth_date: Option<Date>,
    /// The address of the invite; ignored once the player has joined.
    pub email: Option<EmailAddress>,
    pub tag_ids: Vec<Uuid>,
}

/// Adds a player with an invite. A retry with the same id returns the existing player.
pub async fn add_player(
    connection: &mut Connection,
    caller: Caller,
    team_id: Uuid,
    player_id: Uuid,
    details: PlayerDetails,
) -> AppResult<Player> {
    connection
        .transaction(async |connection| {
            let permission = Permission::Write(Role::Staff);
            let access = lock_and_authorize_team(connection, caller, team_id, permission).await?;
            check_birth_date(details.birth_date, access.today)?;
            match db::players::find_player(connection, player_id).await? {
                Some(player) if player.team_id == team_id => return Ok(player),
                Some(_) => return Err(Conflict::AlreadyExists.into()),
                None => {}
            }
            require_player_capacity(connection, team_id, 1).await?;
            check_player_limit(connection, team_id, 1).await?;
            let player =
                insert_invited_player(connection, team_id, player_id, details, caller.now).await?;
            publish_event(connection, team_id, Topic::Players, Audience::Staff).await?;
            Ok(player)
        })
        .await
}

/// The caller must have authorized the write and locked the team.
pub async fn insert_invited_player(
    connection: &mut Connection,
    team_id: Uuid,
    player_id: Uuid,
    details: PlayerDetails,
    now: Timestamp,
) -> AppResult<Player> {
    let player = Player {
        id: player_id,
        team_id,
        name: details.name.into_string(),
        position: details.position.and_then(PlayerPosition::into_non_empty),
        photo_url: None,
        birth_date: details.birth_date,
        created_at: now,
        archived_at: None,
        removed_at: None,
    };
    db::players::insert_player(connection, &player).await?;
    assign_tags(connection, team_id, player_id, &details.tag_ids).await?;
    let email = details.email.as_ref().map(EmailAddress::as_str);
    insert_invite(connection, team_id, Some(player_id), email, now).await?;
    Ok(player)
}

pub async fn update_player(
    connection: &mut Connection,
    caller: Caller,
    player_id: Uuid,
    details: PlayerDetails,
) -> AppResult<Player> {
    connection
        .transaction(async |connection| {
            let (access, _) =
                authorize_player(connection, caller, player_id, Permission::Write(Role::Staff))
                    .await?;
            check_birth_date(details.birth_date, access.today)?;
            db::players::lock_roster_player(connection, player_id).await?;
            let position = details.position.and_then(PlayerPosition::into_non_empty);
            let player = db::players::update_player_details(
                connection,
                player_id,
                details.name.as_str(),
                position.as_deref(),
                details.birth_date,
            )
            .await?;
            assign_tags(connection, player.team_id, player_id, &details.tag_ids).await?;
            let email = details.email.as_ref().map(EmailAddress::as_str);
            change_invited_email(connection, &player, email, caller.now).await?;
            publish_player_change(connection, &player).await?;
            Ok(player)
        })
        .await
}

pub async fn archive_player(
    connection: &mut Connection,
    caller: Caller,
    player_id: Uuid,
) -> AppResult<()> {
    connection
        .transaction(async |connection| {
            authorize_player(connection, caller, player_id, Permission::Administer(Role::Staff))
                .await?;
            let player = db::players::lock_roster_player(connection, player_id).await?;
            deactivate_player(connection, &player, caller.now).await
        })
        .await
}

/// Archives a locked player and resolves their alerts, which no later entry would clear.
pub async fn deactivate_player(
    connection: &mut Connection,
    player: &Player,
    now: Timestamp,
) -> AppResult<()> {
    if !player.is_active() {
        return Ok(());
    }
    db::players::archive_player(connection, player.id, now).await?;
    let range = AlertRange {
        team_id: player.team_id,
        player_id: player.id,
        kinds: &AlertKind::ALL,
        last_date: Date::MAX,
    };
    db::alerts::resolve_alerts(connection, range, AlertResolution::Manual, now).await?;
    publish_player_change(connection, player).await
}

pub async fn restore_player(
    connection: &mut Connection,
    caller: Caller,
    player_id: Uuid,
) -> AppResult<()> {
    connection
        .transaction(async |connection| {
            let (access, _) =
                authorize_player(connection, caller, player_id, Permission::Write(Role::Staff))
                    .await?;
            db::teams::lock_team(connection, access.team.id).await?;
            let player = db::players::lock_roster_player(connection, player_id).await?;
            if player.is_active() {
                return Ok(());
            }
            require_player_capacity(connection, player.team_id, 1).await?;
            db::players::restore_player(connection, player_id, caller.now).await?;
            // An archived player gets no alert, so their ratio can be high already.
            propagate_load_changes(connection, &access.team, [player_id].into(), caller.now)
                .await?;
            publish_player_change(connection, &player).await
        })
        .await
}

fn check_birth_date(birth_date: Option<Date>, today: Date) -> AppResult<()> {
    if birth_date.is_some_and(|birth_date| birth_date > today) {
        return Err(AppError::invalid_input("birthDate", "must not be in the future"));
    }
    Ok(())
}

async fn publish_player_change(connection: &mut Connection, player: &Player) -> AppResult<()> {
    let audience = Audience::StaffAndPlayers(vec![player.id]);
    publish_event(connection, player.team_id, Topic::Players, audience).await
}
