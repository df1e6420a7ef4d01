//! Who a notification goes to. Each query covers many teams or sessions at once.

use std::collections::HashMap;

use itertools::Itertools;

use super::team_rows::collect_decodable_rows;
use crate::db::prelude::*;
use crate::db::schema::{memberships, sessions, teams};
use crate::db::sessions::Session;
use crate::db::subscriptions::is_over_team_limit;
use crate::db::teams::Team;
use crate::domain::membership::{MembershipStatus, Role};
use crate::domain::session::MAX_RPE_FORM_DURATION;

/// Returns those of the teams that are not read-only, by id.
pub async fn load_writable_teams(
    connection: &mut Connection,
    team_ids: &[Uuid],
) -> QueryResult<HashMap<Uuid, Team>> {
    let rows = Team::query()
        .filter(teams::id.eq_any(team_ids).and(teams::archived_at.is_null()))
        .filter(diesel::dsl::not(is_over_team_limit(teams::id)))
        .load_stream(connection)
        .await?;
    let teams: Vec<Team> = collect_decodable_rows(rows).await?;
    Ok(teams.into_iter().map(|team| (team.id, team)).collect())
}

/// Returns the user ids of the owner and staff, by team id.
pub async fn load_staff_user_ids(
    connection: &mut Connection,
    team_ids: &[Uuid],
) -> QueryResult<HashMap<Uuid, Vec<Uuid>>> {
    let rows: Vec<(Uuid, Uuid)> = memberships::table
        .filter(memberships::team_id.eq_any(team_ids).and(memberships::role.ne(Role::Player)))
        .filter(memberships::status.eq(MembershipStatus::Active))
        .select((memberships::team_id, memberships::user_id.assume_not_null()))
        .load(connection)
        .await?;
    Ok(rows.into_iter().into_group_map())
}

/// A player who is expected to submit a form.
#[derive(Debug, Clone, Copy, QueryableByName)]
pub struct ExpectedPlayer {
    /// The team for wellness, and the session for RPE.
    #[diesel(sql_type = sql_types::Uuid)]
    group_id: Uuid,
    #[diesel(sql_type = sql_types::Uuid)]
    pub player_id: Uuid,
    /// `None` without an account.
    #[diesel(sql_type = sql_types::Nullable<sql_types::Uuid>)]
    pub user_id: Option<Uuid>,
    #[diesel(sql_type = sql_types::Bool)]
    pub is_active: bool,
    #[diesel(sql_type = sql_types::Bool)]
    pub has_entry: bool,
}

impl ExpectedPlayer {
    /// Returns `None` for a player who is archived or has no account.
    pub fn get_recipient_id(&self) -> Option<Uuid> {
        self.user_id.filter(|_| self.is_active)
    }
}

/// Returns the active players by team id, with whether they have an entry on that team's date.
pub async fn load_wellness_players(
    connection: &mut Connection,
    team_dates: Vec<(Uuid, Date)>,
) -> QueryResult<HashMap<Uuid, Vec<ExpectedPlayer>>> {
    let (team_ids, dates): (Vec<_>, Vec<_>) = team_dates.into_iter().unzip();
    let players: Vec<ExpectedPlayer> = prepare_sql(
        "SELECT players.team_id AS group_id, players.id AS player_id, true AS is_active,
             (SELECT user_id FROM memberships
                 WHERE player_id = players.id AND status <> 'removed') AS user_id,
             (SELECT true FROM wellness_entries
                 WHERE player_id = players.id AND date = requested.date) IS NOT NULL AS has_entry
         FROM unnest($1, $2) AS requested (team_id, date)
         JOIN players ON players.team_id = requested.team_id AND players.archived_at IS NULL",
    )
    .bind::<sql_types::Array<sql_types::Uuid>, _>(team_ids)
    .bind::<sql_types::Array<sql_types::Date>, _>(dates)
    .load(connection)
    .await?;
    Ok(players.into_iter().into_group_map_by(|player| player.group_id))
}

/// Returns the expected players by session id. A deleted session has none.
pub async fn load_session_players(
    connection: &mut Connection,
    sessions: &[Session],
) -> QueryResult<HashMap<Uuid, Vec<ExpectedPlayer>>> {
    let session_ids = sessions.iter().map(|session| session.id).collect_vec();
    let players: Vec<ExpectedPlayer> = prepare_sql(
        "SELECT session_id AS group_id, player_id, is_player_active AS is_active, has_entry,
             (SELECT user_id FROM memberships
                 WHERE player_id = expected.player_id AND status <> 'removed') AS user_id
         FROM expected_session_players AS expected WHERE session_id = ANY ($1)",
    )
    .bind::<sql_types::Array<sql_types::Uuid>, _>(session_ids)
    .load(connection)
    .await?;
    Ok(players.into_iter().into_group_map_by(|player| player.group_id))
}

/// Lists the users of the active players that any of the sessions covers, expected or not.
pub async fn list_covered_user_ids(
    connection: &mut Connection,
    session_ids: &[Uuid],
) -> QueryResult<Vec<Uuid>> {
    let rows: Vec<IdRow> = prepare_sql(
        "SELECT user_id AS id FROM memberships
         WHERE status <> 'removed' AND user_id IS NOT NULL AND player_id = ANY (ARRAY(
             SELECT DISTINCT player_id FROM session_players
             WHERE session_id = ANY ($1) AND is_player_active
         ))",
    )
    .bind::<sql_types::Array<sql_types::Uuid>, _>(session_ids)
    .load(connection)
    .await?;
    Ok(rows.into_iter().map(|row| row.id).collect())
}

/// Omits deleted sessions.
pub async fn list_sessions_by_ids(
    connection: &mut Connection,
    session_ids: &[Uuid],
) -> QueryResult<Vec<Session>> {
    Session::query()
        .filter(sessions::id.eq_any(session_ids).and(sessions::deleted_at.is_null()))
        .load(connection)
        .await
}

/// Lists the teams' sessions that have ended and whose RPE form is open, oldest first.
pub async fn list_sessions_awaiting_rpe(
    connection: &mut Connection,
    team_ids: &[Uuid],
    now: Timestamp,
) -> QueryResult<Vec<Session>> {
    Session::query()
        .filter(sessions::team_id.eq_any(team_ids).and(sessions::deleted_at.is_null()))
        .filter(sessions::starts_at.between(now - MAX_RPE_FORM_DURATION, now))
        .filter(sessions::ends_at.le(now).and(sessions::rpe_closes_at.gt(now)))
        .order(sessions::starts_at)
        .load(connection)
        .await
}

/// Lists the sessions that start in `range`, expect the player and lack their RPE entry.
pub async fn list_unanswered_player_sessions(
    connection: &mut Connection,
    team_id: Uuid,
    player_id: Uuid,
    range: std::ops::Range<Timestamp>,
) -> QueryResult<Vec<Session>> {
    prepare_sql(
        "SELECT sessions.* FROM expected_session_players AS expected
         JOIN sessions ON sessions.id = expected.session_id
         WHERE expected.team_id = $1 AND player_id = $2 AND NOT has_entry
             AND expected.starts_at >= $3 AND expected.starts_at < $4",
    )
    .bind::<sql_types::Uuid, _>(team_id)
    .bind::<sql_types::Uuid, _>(player_id)
    .bind::<sql_types::Timestamptz, _>(range.start)
    .bind::<sql_types::Timestamptz, _>(range.end)
    .load(connection)
    .await
}
