pub mod schedule;

use jiff::SignedDuration;

use super::prelude::*;
use super::schema::{session_assignments, sessions};
use crate::domain::session::{RPE_REMINDER_DELAY, SessionType};

#[derive(Debug, Clone, HasQuery, QueryableByName, Insertable, AsChangeset)]
#[diesel(table_name = sessions, treat_none_as_null = true, treat_none_as_default_value = false)]
pub struct Session {
    pub id: Uuid,
    pub team_id: Uuid,
    pub series_id: Option<Uuid>,
    pub title: String,
    pub session_type: SessionType,
    pub starts_at: Timestamp,
    pub planned_minutes: i16,
    pub ends_at: Timestamp,
    pub rpe_closes_at: Timestamp,
    pub all_players: bool,
    pub reminder_minutes: Option<i16>,
    pub notes: Option<String>,
    pub created_by: Option<Uuid>,
    pub created_at: Timestamp,
    pub captured_at: Timestamp,
    pub deleted_at: Option<Timestamp>,
    pub planned_rpe: Option<i16>,
}

impl Session {
    pub fn get_reminder_time(&self) -> Option<Timestamp> {
        let minutes = self.reminder_minutes?;
        Some(self.starts_at - SignedDuration::from_mins(minutes.into()))
    }

    pub fn get_rpe_reminder_time(&self) -> Timestamp {
        self.ends_at + RPE_REMINDER_DELAY
    }
}

/// Also returns a deleted session.
pub async fn get_session(connection: &mut Connection, session_id: Uuid) -> QueryResult<Session> {
    Session::query().find(session_id).get_result(connection).await
}

/// Serializes changes to the session and its entries. Lock sessions after teams, before players.
pub async fn lock_session(connection: &mut Connection, session_id: Uuid) -> QueryResult<Session> {
    Session::query().find(session_id).for_no_key_update().get_result(connection).await
}

/// Locks the occurrences of the series of `session` that start after it, earliest first.
pub async fn lock_following_sessions(
    connection: &mut Connection,
    session: &Session,
) -> QueryResult<Vec<Session>> {
    Session::query()
        .filter(sessions::series_id.eq(session.series_id).and(sessions::deleted_at.is_null()))
        .filter(sessions::starts_at.gt(session.starts_at))
        .order(sessions::starts_at)
        .for_no_key_update()
        .load(connection)
        .await
}

/// Includes deleted sessions.
pub async fn count_team_sessions(connection: &mut Connection, team_id: Uuid) -> QueryResult<i64> {
    sessions::table.filter(sessions::team_id.eq(team_id)).count().get_result(connection).await
}

pub async fn insert_sessions(connection: &mut Connection, rows: &[Session]) -> QueryResult<usize> {
    diesel::insert_into(sessions::table).values(rows).execute(connection).await
}

pub async fn update_session(connection: &mut Connection, session: &Session) -> QueryResult<usize> {
    diesel::update(sessions::table.find(session.id)).set(session).execute(connection).await
}

pub async fn mark_sessions_deleted(
    connection: &mut Connection,
    session_ids: &[Uuid],
    now: Timestamp,
) -> QueryResult<usize> {
    diesel::update(sessions::table.filter(sessions::id.eq_any(session_ids)))
        .set(sessions::deleted_at.eq(now))
        .execute(connection)
        .await
}

/// Lists the players who are selected for any of `session_ids`, in ascending order.
pub async fn list_selected_player_ids(
    connection: &mut Connection,
    session_ids: &[Uuid],
) -> QueryResult<Vec<Uuid>> {
    session_assignments::table
        .filter(session_assignments::session_id.eq_any(session_ids))
        .select(session_assignments::player_id)
        .distinct()
        .order(session_assignments::player_id)
        .load(connection)
        .await
}

pub async fn replace_assignments(
    connection: &mut Connection,
    session_ids: &[Uuid],
    player_ids: &[Uuid],
) -> QueryResult<usize> {
    diesel::delete(session_assignments::table)
        .filter(session_assignments::session_id.eq_any(session_ids))
        .execute(connection)
        .await?;
    prepare_sql(
        "INSERT INTO session_assignments (session_id, player_id)
         SELECT * FROM unnest($1) AS session_id CROSS JOIN unnest($2) AS player_id",
    )
    .bind::<sql_types::Array<sql_types::Uuid>, _>(session_ids)
    .bind::<sql_types::Array<sql_types::Uuid>, _>(player_ids)
    .execute(connection)
    .await
}

/// Lists the players that the session covers; none once it is deleted.
pub async fn list_covered_player_ids(
    connection: &mut Connection,
    session_id: Uuid,
) -> QueryResult<Vec<Uuid>> {
    let rows: Vec<IdRow> =
        prepare_sql("SELECT player_id AS id FROM session_players WHERE session_id = $1")
            .bind::<sql_types::Uuid, _>(session_id)
            .load(connection)
            .await?;
    Ok(rows.into_iter().map(|row| row.id).collect())
}
