//! Sessions and RPE completion as the screens list them.

use std::ops::Range;

use super::Session;
use crate::db::players::Player;
use crate::db::prelude::*;
use crate::db::prepared_sql::PreparedSql;
use crate::domain::completion::Completion;
use crate::domain::session::{MAX_RPE_FORM_DURATION, MAX_SESSION_DURATION};

#[derive(QueryableByName)]
pub struct ScheduledSession {
    #[diesel(embed)]
    pub session: Session,
    #[diesel(sql_type = sql_types::Array<sql_types::Uuid>)]
    pub player_ids: Vec<Uuid>,
    /// Whether the player of the `Schedule` is out at the start.
    #[diesel(sql_type = sql_types::Bool)]
    pub is_excused: bool,
    #[diesel(embed)]
    pub counts: FormCounts,
}

#[derive(QueryableByName)]
pub struct FormCounts {
    #[diesel(sql_type = sql_types::BigInt)]
    completed_count: i64,
    #[diesel(sql_type = sql_types::BigInt)]
    expected_count: i64,
}

impl FormCounts {
    pub fn to_completion(&self) -> Completion {
        Completion::from_sql_counts(self.completed_count, self.expected_count)
    }
}

/// Whose sessions to list, and when.
#[derive(Clone, Copy)]
pub struct Schedule {
    pub team_id: Uuid,
    /// `None` lists all of the team's sessions.
    pub player_id: Option<Uuid>,
    pub now: Timestamp,
}

/// The start and id of a session, which is the order of every list.
pub type SortKey = (Timestamp, Uuid);

/// Selects `ScheduledSession` rows of the `Schedule` in `$1` to `$3`. `$condition` must bound
/// `starts_at` or `id`. While a form is open, archived players are not counted.
macro_rules! select_sessions {
    ($condition:literal) => {
        concat!(
            "SELECT sessions.*, counts.*, ARRAY(
                 SELECT player_id FROM session_assignments
                 WHERE session_id = sessions.id AND NOT sessions.all_players AND $2 IS NULL
             ) AS player_ids, EXISTS (
                 SELECT FROM session_availability
                 WHERE session_id = sessions.id AND player_id = $2 AND status = 'out'
             ) AS is_excused
             FROM sessions CROSS JOIN LATERAL (
                 SELECT count(*) FILTER (WHERE has_entry) AS completed_count,
                     count(*) AS expected_count
                 FROM expected_session_players
                 WHERE session_id = sessions.id AND sessions.starts_at <= $3 AND $2 IS NULL
                     AND (is_player_active OR rpe_closes_at < $3)
             ) AS counts
             WHERE team_id = $1 AND ($2 IS NULL OR (
                 SELECT true FROM session_players WHERE session_id = sessions.id AND player_id = $2
             )) AND ",
            $condition
        )
    };
}

impl Schedule {
    fn prepare_query(self, sql: &'static str) -> PreparedSql<'static> {
        prepare_sql(sql)
            .bind::<sql_types::Uuid, _>(self.team_id)
            .bind::<sql_types::Nullable<sql_types::Uuid>, _>(self.player_id)
            .bind::<sql_types::Timestamptz, _>(self.now)
    }

    /// For staff, this also returns a deleted session.
    pub async fn get_session(
        self,
        connection: &mut Connection,
        session_id: Uuid,
    ) -> QueryResult<ScheduledSession> {
        self.prepare_query(select_sessions!("id = $4"))
            .bind::<sql_types::Uuid, _>(session_id)
            .get_result(connection)
            .await
    }

    /// Lists the sessions that have not ended, earliest first.
    pub async fn list_upcoming(
        self,
        mut connection: &Connection,
        after: Option<SortKey>,
        limit: i64,
    ) -> QueryResult<Vec<ScheduledSession>> {
        let (starts_at, id) = after.unwrap_or((self.now - MAX_SESSION_DURATION, Uuid::nil()));
        self.prepare_query(select_sessions!(
            "deleted_at IS NULL AND (starts_at, id) > ($4, $5) AND ends_at > $3
             ORDER BY starts_at, id LIMIT $6"
        ))
        .bind::<sql_types::Timestamptz, _>(starts_at)
        .bind::<sql_types::Uuid, _>(id)
        .bind::<sql_types::BigInt, _>(limit)
        .load(&mut connection)
        .await
    }

    /// Lists the sessions that have ended, latest first.
    pub async fn list_past(
        self,
        connection: &mut Connection,
        before: Option<SortKey>,
        limit: i64,
    ) -> QueryResult<Vec<ScheduledSession>> {
        let (starts_at, id) = before.unwrap_or((self.now, Uuid::nil()));
        self.prepare_query(select_sessions!(
            "deleted_at IS NULL AND (starts_at, id) < ($4, $5) AND ends_at <= $3
             ORDER BY starts_at DESC, id DESC LIMIT $6"
        ))
        .bind::<sql_types::Timestamptz, _>(starts_at)
        .bind::<sql_types::Uuid, _>(id)
        .bind::<sql_types::BigInt, _>(limit)
        .load(connection)
        .await
    }

    /// Lists the sessions whose RPE form is open or has yet to open, earliest first.
    pub async fn list_current(
        self,
        mut connection: &Connection,
        limit: i64,
    ) -> QueryResult<Vec<ScheduledSession>> {
        self.prepare_query(select_sessions!(
            "deleted_at IS NULL AND starts_at >= $4 AND rpe_closes_at >= $3
             ORDER BY starts_at, id LIMIT $5"
        ))
        .bind::<sql_types::Timestamptz, _>(self.now - MAX_RPE_FORM_DURATION)
        .bind::<sql_types::BigInt, _>(limit)
        .load(&mut connection)
        .await
    }

    /// Lists the sessions that start in `range`, earliest first.
    pub async fn list_starting_in(
        self,
        connection: &mut Connection,
        range: Range<Timestamp>,
    ) -> QueryResult<Vec<ScheduledSession>> {
        self.prepare_query(select_sessions!(
            "deleted_at IS NULL AND starts_at >= $4 AND starts_at < $5 ORDER BY starts_at, id"
        ))
        .bind::<sql_types::Timestamptz, _>(range.start)
        .bind::<sql_types::Timestamptz, _>(range.end)
        .load(connection)
        .await
    }
}

/// Counts the RPE forms of active players that are open at `now`.
pub async fn count_open_forms(
    mut connection: &Connection,
    team_id: Uuid,
    now: Timestamp,
) -> QueryResult<Completion> {
    let counts: FormCounts = prepare_sql(
        "SELECT count(*) FILTER (WHERE has_entry) AS completed_count, count(*) AS expected_count
         FROM expected_session_players
         WHERE team_id = $1 AND starts_at BETWEEN $2 AND $3 AND rpe_closes_at >= $3
             AND is_player_active",
    )
    .bind::<sql_types::Uuid, _>(team_id)
    .bind::<sql_types::Timestamptz, _>(now - MAX_RPE_FORM_DURATION)
    .bind::<sql_types::Timestamptz, _>(now)
    .get_result(&mut connection)
    .await?;
    Ok(counts.to_completion())
}

/// Counts a player's RPE forms of the sessions that started at or after `since` and have ended.
pub async fn count_player_forms(
    mut connection: &Connection,
    (team_id, player_id): (Uuid, Uuid),
    since: Timestamp,
    now: Timestamp,
) -> QueryResult<Completion> {
    let counts: FormCounts = prepare_sql(
        "SELECT count(*) FILTER (WHERE has_entry) AS completed_count, count(*) AS expected_count
         FROM expected_session_players
         WHERE team_id = $1 AND player_id = $2 AND starts_at BETWEEN $3 AND $4 AND ends_at <= $4",
    )
    .bind::<sql_types::Uuid, _>(team_id)
    .bind::<sql_types::Uuid, _>(player_id)
    .bind::<sql_types::Timestamptz, _>(since)
    .bind::<sql_types::Timestamptz, _>(now)
    .get_result(&mut connection)
    .await?;
    Ok(counts.to_completion())
}

/// Lists by name the players that the session covers, and those with an entry for it.
pub async fn list_participants(
    connection: &mut Connection,
    session_id: Uuid,
    now: Timestamp,
) -> QueryResult<Vec<Player>> {
    prepare_sql(
        "SELECT * FROM players WHERE id IN (
             SELECT player_id FROM session_players
             WHERE session_id = $1 AND (is_player_active OR rpe_closes_at < $2)
             UNION SELECT player_id FROM rpe_entries WHERE session_id = $1
         )
         ORDER BY lower(name), id",
    )
    .bind::<sql_types::Uuid, _>(session_id)
    .bind::<sql_types::Timestamptz, _>(now)
    .load(connection)
    .await
}
