//! Notes by staff on what they did about an alert. No player can read them.

use diesel_async::AsyncConnection;
use jiff::Timestamp;
use uuid::Uuid;

use super::access::{Caller, Permission};
use super::alerts::authorize_alert;
use crate::db;
use crate::db::alert_notes::AlertNote;
use crate::db::connection::Connection;
use crate::db::events::{Audience, Topic, publish_event};
use crate::domain::alert::{AlertNoteText, MAX_NOTE_COUNT};
use crate::domain::membership::Role;
use crate::error::{AppResult, Conflict};

pub struct NewAlertNote {
    pub id: Uuid,
    pub alert_id: Uuid,
    pub text: AlertNoteText,
    pub captured_at: Timestamp,
}

/// Returns the id of the alert's team. Call it inside a transaction.
pub async fn add_note(
    connection: &mut Connection,
    caller: Caller,
    note: NewAlertNote,
) -> AppResult<Uuid> {
    let (_, alert) =
        authorize_alert(connection, caller, note.alert_id, Permission::Write(Role::Staff)).await?;
    // Account deletion removes the player and erases these notes; a queued note must not follow it.
    if db::players::lock_player(connection, alert.player_id).await?.removed_at.is_some() {
        return Err(Conflict::PlayerArchived.into());
    }
    let notes =
        db::alert_notes::list_notes_of_date(connection, alert.player_id, alert.date).await?;
    if notes.len() >= MAX_NOTE_COUNT {
        return Err(Conflict::NoteLimitReached.into());
    }
    let note = AlertNote {
        id: note.id,
        alert_id: alert.id,
        author_id: Some(caller.user_id),
        text: note.text.into_string(),
        created_at: note.captured_at,
    };
    db::alert_notes::insert_note(connection, &note).await?;
    publish_event(connection, alert.team_id, Topic::Alerts, Audience::Staff).await?;
    Ok(alert.team_id)
}

/// Requires the note's author or the team's owner.
pub async fn delete_note(
    connection: &mut Connection,
    caller: Caller,
    note_id: Uuid,
) -> AppResult<()> {
    connection
        .transaction(async |connection| {
            let note = db::alert_notes::get_note(connection, note_id).await?;
            let is_author = note.author_id == Some(caller.user_id);
            let permission =
                Permission::Administer(if is_author { Role::Staff } else { Role::Owner });
            let (_, alert) = authorize_alert(connection, caller, note.alert_id, permission).await?;
            db::alert_notes::delete_note(connection, note_id).await?;
            publish_event(connection, alert.team_id, Topic::Alerts, Audience::Staff).await
        })
        .await
}
