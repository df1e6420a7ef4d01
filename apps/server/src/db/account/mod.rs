//! The export and the erasure of one user's personal data.

use serde_json::Value;

use super::prelude::*;
use super::schema::{memberships, players, teams, wellness_entries};

use crate::domain::membership::Role;
use crate::domain::user::FORMER_PLAYER_NAME;
use crate::domain::wellness::EntrySource;

#[derive(QueryableByName)]
struct ExportRow {
    #[diesel(sql_type = sql_types::Jsonb)]
    sections: Value,
}

/// Returns an object with one field per section, read from one snapshot.
pub async fn export_user_data(connection: &mut Connection, user_id: Uuid) -> QueryResult<Value> {
    let row: ExportRow = prepare_sql(include_str!("export.sql"))
        .bind::<sql_types::Uuid, _>(user_id)
        .get_result(connection)
        .await?;
    Ok(row.sections)
}

pub async fn owns_any_team(connection: &mut Connection, user_id: Uuid) -> QueryResult<bool> {
    let owned_teams = teams::table.filter(teams::owner_id.eq(user_id));
    diesel::select(diesel::dsl::exists(owned_teams)).get_result(connection).await
}

/// Lists the players whose latest account is the user, in ascending order.
pub async fn list_own_player_ids(
    connection: &mut Connection,
    user_id: Uuid,
) -> QueryResult<Vec<Uuid>> {
    let rows: Vec<IdRow> = prepare_sql(
        "SELECT player_id AS id FROM (
             SELECT DISTINCT ON (player_id) player_id, user_id
             FROM memberships
             WHERE (team_id, player_id) IN (
                     SELECT team_id, player_id FROM memberships WHERE user_id = $1
                 )
                 AND user_id IS NOT NULL
             ORDER BY player_id, created_at DESC, id DESC
         ) AS latest_accounts
         WHERE user_id = $1
         ORDER BY player_id",
    )
    .bind::<sql_types::Uuid, _>(user_id)
    .load(connection)
    .await?;
    Ok(rows.into_iter().map(|row| row.id).collect())
}

/// Takes an archived player off the roster, and erases the details that identify them.
pub async fn anonymize_player(
    connection: &mut Connection,
    player_id: Uuid,
    removed_at: Timestamp,
) -> QueryResult<usize> {
    diesel::update(players::table.find(player_id))
        .set((
            players::name.eq(FORMER_PLAYER_NAME),
            players::position.eq(None::<String>),
            players::birth_date.eq(None::<Date>),
            players::removed_at.eq(removed_at),
        ))
        .execute(connection)
        .await
}

/// Erases the comments on the entries of `player_ids`, and those that the user wrote as a player.
pub async fn erase_comments(
    connection: &mut Connection,
    user_id: Uuid,
    player_ids: &[Uuid],
) -> QueryResult<usize> {
    let is_own_entry = wellness_entries::entered_by
        .eq(user_id)
        .and(wellness_entries::source.eq(EntrySource::Player));
    diesel::update(wellness_entries::table)
        .filter(wellness_entries::player_id.eq_any(player_ids).or(is_own_entry))
        .filter(wellness_entries::comment.is_not_null())
        .set(wellness_entries::comment.eq(None::<String>))
        .execute(connection)
        .await
}

/// Deletes the responses that were stored for other users and mention one of `player_ids`: they
/// hold copies of names and comments.
pub async fn delete_responses_about_players(
    connection: &mut Connection,
    player_ids: &[Uuid],
) -> QueryResult<usize> {
    prepare_sql(
        "DELETE FROM idempotency_records USING players
         WHERE players.id = ANY($1) AND idempotency_records.team_id = players.team_id
             AND strpos(idempotency_records.response::text, players.id::text) > 0",
    )
    .bind::<sql_types::Array<sql_types::Uuid>, _>(player_ids)
    .execute(connection)
    .await
}

/// Deletes the staff invites to `email`, and takes it off player invites, which work without one.
pub async fn erase_invited_email(connection: &mut Connection, email: &str) -> QueryResult<()> {
    let invites = memberships::table.filter(memberships::invited_email.eq(email));
    diesel::delete(invites.filter(memberships::role.ne(Role::Player))).execute(connection).await?;
    diesel::update(invites)
        .set((
            memberships::invited_email.eq(None::<String>),
            memberships::invite_email_status.eq(None::<String>),
        ))
        .execute(connection)
        .await?;
    Ok(())
}
