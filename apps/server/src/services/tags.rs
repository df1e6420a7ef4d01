use diesel_async::AsyncConnection;
use uuid::Uuid;

use super::access::{Caller, Permission, authorize_staff_resource, lock_and_authorize_team};
use crate::db;
use crate::db::connection::Connection;
use crate::db::events::{Audience, Topic, publish_event};
use crate::db::tags::Tag;
use crate::domain::membership::Role;
use crate::domain::tag::{MAX_TAGS_PER_TEAM, TagColor, TagLabel};
use crate::error::{AppError, AppResult, Conflict};

pub struct NewTag {
    pub id: Uuid,
    pub label: TagLabel,
    pub color: TagColor,
}

/// A retry with the same id returns the existing tag.
pub async fn create_tag(
    connection: &mut Connection,
    caller: Caller,
    team_id: Uuid,
    new_tag: NewTag,
) -> AppResult<Tag> {
    connection
        .transaction(async |connection| {
            let permission = Permission::Write(Role::Staff);
            lock_and_authorize_team(connection, caller, team_id, permission).await?;
            let team_tags = db::tags::list_team_tags(connection, team_id).await?;
            if let Some(tag) = team_tags.iter().find(|tag| tag.id == new_tag.id) {
                return Ok(tag.clone());
            }
            if team_tags.len() >= MAX_TAGS_PER_TEAM {
                return Err(Conflict::TagLimitReached.into());
            }
            let tag = Tag {
                id: new_tag.id,
                team_id,
                label: new_tag.label.into_string(),
                color: new_tag.color.into_string(),
            };
            db::tags::insert_tag(connection, &tag).await?;
            publish_event(connection, team_id, Topic::Players, Audience::Staff).await?;
            Ok(tag)
        })
        .await
}

pub async fn update_tag(
    connection: &mut Connection,
    caller: Caller,
    tag_id: Uuid,
    label: TagLabel,
    color: TagColor,
) -> AppResult<Tag> {
    connection
        .transaction(async |connection| {
            let team_id = authorize_tag_change(connection, caller, tag_id).await?;
            let color = color.into_string();
            let tag = db::tags::update_tag(connection, tag_id, label.as_str(), &color).await?;
            publish_event(connection, team_id, Topic::Players, Audience::Staff).await?;
            Ok(tag)
        })
        .await
}

/// Deletes the tag and takes it off its players.
pub async fn delete_tag(
    connection: &mut Connection,
    caller: Caller,
    tag_id: Uuid,
) -> AppResult<()> {
    connection
        .transaction(async |connection| {
            let team_id = authorize_tag_change(connection, caller, tag_id).await?;
            db::tags::delete_tag(connection, tag_id).await?;
            publish_event(connection, team_id, Topic::Players, Audience::Staff).await
        })
        .await
}

/// Returns the id of the tag's team.
async fn authorize_tag_change(
    connection: &mut Connection,
    caller: Caller,
    tag_id: Uuid,
) -> AppResult<Uuid> {
    let team_id = db::tags::get_tag(connection, tag_id).await?.team_id;
    authorize_staff_resource(connection, caller, team_id, Permission::Write(Role::Staff)).await?;
    Ok(team_id)
}

/// Replaces the player's tags. Refuses an id that is not a tag of `team_id`.
pub async fn assign_tags(
    connection: &mut Connection,
    team_id: Uuid,
    player_id: Uuid,
    tag_ids: &[Uuid],
) -> AppResult<()> {
    let team_tags = db::tags::list_team_tags(connection, team_id).await?;
    if !tag_ids.iter().all(|tag_id| team_tags.iter().any(|tag| tag.id == *tag_id)) {
        return Err(AppError::invalid_input("tagIds", "must contain only tags of this team"));
    }
    db::tags::replace_player_tags(connection, player_id, tag_ids).await?;
    Ok(())
}
