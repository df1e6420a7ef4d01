use super::prelude::*;
use super::schema::{alert_notes, alerts};

#[derive(HasQuery, QueryableByName, Insertable)]
#[diesel(table_name = alert_notes, treat_none_as_default_value = false)]
pub struct AlertNote {
    pub id: Uuid,
    pub alert_id: Uuid,
    /// `None` after the author deleted their account.
    pub author_id: Option<Uuid>,
    pub text: String,
    pub created_at: Timestamp,
}

#[derive(QueryableByName)]
pub struct AuthoredNote {
    #[diesel(embed)]
    pub note: AlertNote,
    #[diesel(sql_type = sql_types::Uuid)]
    pub player_id: Uuid,
    #[diesel(sql_type = sql_types::Nullable<sql_types::Text>)]
    pub author_name: Option<String>,
}

pub async fn insert_note(connection: &mut Connection, note: &AlertNote) -> QueryResult<usize> {
    diesel::insert_into(alert_notes::table).values(note).execute(connection).await
}

pub async fn get_note(connection: &mut Connection, note_id: Uuid) -> QueryResult<AlertNote> {
    AlertNote::query().find(note_id).get_result(connection).await
}

pub async fn delete_note(connection: &mut Connection, note_id: Uuid) -> QueryResult<usize> {
    diesel::delete(alert_notes::table.find(note_id)).execute(connection).await
}

pub async fn delete_player_notes(
    connection: &mut Connection,
    player_id: Uuid,
) -> QueryResult<usize> {
    let alert_ids = alerts::table.filter(alerts::player_id.eq(player_id)).select(alerts::id);
    diesel::delete(alert_notes::table.filter(alert_notes::alert_id.eq_any(alert_ids)))
        .execute(connection)
        .await
}

/// Lists the notes on all of the player's alerts of `date`, oldest first.
pub async fn list_notes_of_date(
    connection: &mut Connection,
    player_id: Uuid,
    date: Date,
) -> QueryResult<Vec<AuthoredNote>> {
    prepare_sql(
        "SELECT alert_notes.*, alerts.player_id, users.display_name AS author_name
         FROM alerts JOIN alert_notes ON alert_id = alerts.id
         LEFT JOIN users ON users.id = author_id
         WHERE alerts.player_id = $1 AND alerts.date = $2
         ORDER BY alert_notes.created_at, alert_notes.id",
    )
    .bind::<sql_types::Uuid, _>(player_id)
    .bind::<sql_types::Date, _>(date)
    .load(connection)
    .await
}

/// Lists each player's newest note on an unresolved alert.
pub async fn list_latest_notes(
    mut connection: &Connection,
    team_id: Uuid,
) -> QueryResult<Vec<AuthoredNote>> {
    prepare_sql(
        "SELECT DISTINCT ON (alerts.player_id)
             alert_notes.*, alerts.player_id, users.display_name AS author_name
         FROM alerts JOIN alert_notes ON alert_id = alerts.id
         LEFT JOIN users ON users.id = author_id
         WHERE alerts.team_id = $1 AND alerts.resolved_at IS NULL
         ORDER BY alerts.player_id, alert_notes.created_at DESC, alert_notes.id DESC",
    )
    .bind::<sql_types::Uuid, _>(team_id)
    .load(&mut connection)
    .await
}
