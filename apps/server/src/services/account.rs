use diesel_async::AsyncConnection;
use serde_json::Value;
use uuid::Uuid;

use super::access::{Caller, list_accessible_teams};
use super::invites::rotate_player_invites;
use super::media::{StoredImage, delete_detached_files, read_stored_image};
use super::players::deactivate_player;
use super::tags::assign_tags;
use crate::db;
use crate::db::connection::Connection;
use crate::db::events::{Audience, Topic, publish_event};
use crate::db::media::ImageOwner;
use crate::db::users::User;
use crate::domain::user::DisplayName;
use crate::error::{AppResult, Conflict};
use crate::state::AppState;

pub struct PersonalData {
    pub sections: Value,
    pub photos: Vec<StoredImage>,
}

pub async fn rename_user(
    connection: &mut Connection,
    caller: Caller,
    display_name: DisplayName,
) -> AppResult<User> {
    connection
        .transaction(async |connection| {
            publish_membership_changes(connection, caller).await?;
            Ok(db::users::set_display_name(connection, caller.user_id, display_name.as_str())
                .await?)
        })
        .await
}

pub async fn export_personal_data(state: &AppState, caller: Caller) -> AppResult<PersonalData> {
    let mut connection = state.pool.get().await?;
    let sections = db::account::export_user_data(&mut connection, caller.user_id).await?;
    let teams = list_accessible_teams(&mut connection, caller).await?;
    let player_ids: Vec<_> =
        teams.iter().filter_map(|access| access.membership.player_id).collect();
    let files = db::media::list_player_files(&mut connection, &player_ids).await?;
    drop(connection);

    let mut photos = Vec::new();
    for file in files {
        photos.push(read_stored_image(state, file).await?);
    }
    Ok(PersonalData { sections, photos })
}

/// Erases the user and everything that identifies them. Their numbers stay in their teams' reports.
pub async fn delete_account(state: &AppState, caller: Caller) -> AppResult<()> {
    (state.pool.get().await?)
        .transaction(async |connection| {
            let user = db::users::lock_user(connection, caller.user_id).await?;
            if db::account::owns_any_team(connection, user.id).await? {
                return Err(Conflict::UserOwnsTeam.into());
            }
            for access in list_accessible_teams(connection, caller).await? {
                if access.is_staff() {
                    rotate_player_invites(connection, access.team.id, caller.now).await?;
                }
            }
            let player_ids = db::account::list_own_player_ids(connection, user.id).await?;
            for player_id in &player_ids {
                erase_player_identity(connection, caller, *player_id).await?;
            }
            db::account::erase_comments(connection, user.id, &player_ids).await?;
            db::account::delete_responses_about_players(connection, &player_ids).await?;
            db::account::erase_invited_email(connection, &user.email).await?;
            db::sign_in_codes::delete_code(connection, &user.email).await?;
            publish_membership_changes(connection, caller).await?;
            db::users::delete_user(connection, user.id).await?;
            AppResult::Ok(())
        })
        .await?;
    delete_detached_files(state).await;
    Ok(())
}

async fn erase_player_identity(
    connection: &mut Connection,
    caller: Caller,
    player_id: Uuid,
) -> AppResult<()> {
    let player = db::players::lock_player(connection, player_id).await?;
    deactivate_player(connection, &player, caller.now).await?;
    let removed_at = player.removed_at.unwrap_or(caller.now);
    db::account::anonymize_player(connection, player_id, removed_at).await?;
    db::alert_notes::delete_player_notes(connection, player_id).await?;
    db::wellness_entries::erase_pain_regions(connection, player_id).await?;
    db::availability::erase_notes(connection, player_id).await?;
    db::media::clear_image(connection, ImageOwner::Player(player_id)).await?;
    db::invites::delete_player_invite(connection, player_id).await?;
    assign_tags(connection, player.team_id, player_id, &[]).await?;
    publish_event(connection, player.team_id, Topic::Players, Audience::Staff).await
}

async fn publish_membership_changes(connection: &mut Connection, caller: Caller) -> AppResult<()> {
    for access in list_accessible_teams(connection, caller).await? {
        publish_event(connection, access.team.id, Topic::Memberships, Audience::Staff).await?;
    }
    Ok(())
}
