//! Player photos and team logos. Staff change both; a player changes their own photo.

use anyhow::Context;
use diesel_async::AsyncConnection;
use jiff::SignedDuration;
use tokio::task::spawn_blocking;
use uuid::Uuid;

use super::access::{Caller, Permission, authorize_player, authorize_team};
use super::rate_limit::RateLimit;
use crate::db;
use crate::db::connection::Connection;
use crate::db::events::{Audience, Topic, publish_event};
use crate::db::media::{ImageOwner, MediaFile};
use crate::domain::membership::Role;
use crate::domain::photo::sanitize_image;
use crate::error::{AppError, AppResult};
use crate::state::AppState;

/// An upload that is not attached within this time has failed, and its file is deleted.
const UPLOAD_TIMEOUT: SignedDuration = SignedDuration::from_mins(10);
/// Allows photos for the largest roster, with retakes.
const UPLOAD_LIMIT: RateLimit =
    RateLimit { name: "mediaUpload", max_event_count: 300, window: SignedDuration::from_hours(1) };

pub struct StoredImage {
    pub content_type: String,
    pub bytes: Vec<u8>,
}

/// Stores `upload` as the image of `owner`, and returns its URL.
pub async fn upload_image(
    state: &AppState,
    caller: Caller,
    owner: ImageOwner,
    upload: Vec<u8>,
) -> AppResult<String> {
    authorize_and_count_upload(&mut *state.pool.get().await?, caller, owner).await?;
    let image = spawn_blocking(move || sanitize_image(&upload))
        .await
        .context("image processing panicked")?
        .map_err(|error| AppError::invalid_input("file", error))?;

    let file = MediaFile {
        id: Uuid::new_v4(),
        player_id: None,
        team_id: None,
        content_type: image.content_type.to_owned(),
        upload_expires_at: Some(caller.now + UPLOAD_TIMEOUT),
    };
    db::media::insert_file(&mut *state.pool.get().await?, &file).await?;
    state
        .media_store
        .write_file(file.id, &image.bytes)
        .await
        .map_err(AppError::MediaUnavailable)?;

    (state.pool.get().await?)
        .transaction(async |connection| {
            let team_id = authorize_change(connection, caller, owner, Permission::Write).await?;
            if let ImageOwner::Player(player_id) = owner {
                db::players::lock_roster_player(connection, player_id).await?;
            }
            db::media::replace_image(connection, owner, file.id).await?;
            publish_change(connection, team_id, owner).await
        })
        .await?;
    delete_detached_files(state).await;
    Ok(db::media::format_media_url(file.id))
}

pub async fn remove_image(state: &AppState, caller: Caller, owner: ImageOwner) -> AppResult<()> {
    (state.pool.get().await?)
        .transaction(async |connection| {
            let team_id =
                authorize_change(connection, caller, owner, Permission::Administer).await?;
            db::media::clear_image(connection, owner).await?;
            publish_change(connection, team_id, owner).await
        })
        .await?;
    delete_detached_files(state).await;
    Ok(())
}

/// A logo is readable by the whole team, and a photo by staff and its player.
pub async fn read_image(state: &AppState, caller: Caller, file_id: Uuid) -> AppResult<StoredImage> {
    let mut connection = state.pool.get().await?;
    let file = db::media::get_file(&mut connection, file_id).await?;
    let permission = Permission::Read(Role::Player);
    match file.get_owner().ok_or(AppError::NotFound)? {
        ImageOwner::Player(id) => {
            authorize_player(&mut connection, caller, id, permission).await?.0
        }
        ImageOwner::Team(id) => authorize_team(&mut connection, caller, id, permission).await?,
    };
    drop(connection);
    read_stored_image(state, file).await
}

pub async fn read_stored_image(state: &AppState, file: MediaFile) -> AppResult<StoredImage> {
    let bytes = state.media_store.read_file(file.id).await.map_err(AppError::MediaUnavailable)?;
    Ok(StoredImage { content_type: file.content_type, bytes })
}

/// Call this after a commit that detached files, while holding no pooled connection. A failure
/// does not concern the caller, because the job repeats the work.
pub async fn delete_detached_files(state: &AppState) {
    if let Err(error) = try_delete_detached_files(state).await {
        tracing::warn!(?error, "deletion of detached media files is deferred to the job");
    }
}

/// Deletes every detached file that it can, and returns the last error.
pub async fn try_delete_detached_files(state: &AppState) -> AppResult<()> {
    let now = state.clock.now();
    let file_ids = db::media::list_detached_file_ids(&mut *state.pool.get().await?, now).await?;
    let mut deleted_ids = Vec::new();
    let mut result = Ok(());
    for file_id in file_ids {
        match state.media_store.delete_file(file_id).await {
            Ok(()) => deleted_ids.push(file_id),
            Err(error) => result = Err(AppError::MediaUnavailable(error)),
        }
    }
    if !deleted_ids.is_empty() {
        db::media::delete_files(&mut *state.pool.get().await?, &deleted_ids).await?;
    }
    result
}

/// Refuses an unauthorized or excessive upload before any decoding.
async fn authorize_and_count_upload(
    connection: &mut Connection,
    caller: Caller,
    owner: ImageOwner,
) -> AppResult<()> {
    connection
        .transaction(async |connection| {
            authorize_change(connection, caller, owner, Permission::Write).await?;
            let subject = caller.user_id.to_string();
            UPLOAD_LIMIT.check_limit(connection, &subject, caller.now).await?;
            UPLOAD_LIMIT.record_event(connection, &subject, caller.now).await?;
            Ok(())
        })
        .await
}

/// Returns the id of the owner's team.
async fn authorize_change(
    connection: &mut Connection,
    caller: Caller,
    owner: ImageOwner,
    create_permission: fn(Role) -> Permission,
) -> AppResult<Uuid> {
    let access = match owner {
        ImageOwner::Player(id) => {
            authorize_player(connection, caller, id, create_permission(Role::Player)).await?.0
        }
        ImageOwner::Team(id) => {
            authorize_team(connection, caller, id, create_permission(Role::Staff)).await?
        }
    };
    Ok(access.team.id)
}

async fn publish_change(
    connection: &mut Connection,
    team_id: Uuid,
    owner: ImageOwner,
) -> AppResult<()> {
    let (topic, audience) = match owner {
        ImageOwner::Player(id) => (Topic::Players, Audience::StaffAndPlayers(vec![id])),
        ImageOwner::Team(_) => (Topic::Team, Audience::WholeTeam),
    };
    publish_event(connection, team_id, topic, audience).await
}
