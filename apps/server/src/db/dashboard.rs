use super::players::Player;
use super::prelude::*;

#[derive(QueryableByName)]
pub struct PlayerDay {
    #[diesel(embed)]
    pub player: Player,
    #[diesel(sql_type = sql_types::Bool)]
    pub has_account: bool,
    #[diesel(sql_type = sql_types::Nullable<sql_types::SmallInt>)]
    pub score: Option<i16>,
}

/// Lists all of the team's players by name, archived ones included, with their score on `date`.
pub async fn list_player_days(
    mut connection: &Connection,
    team_id: Uuid,
    date: Date,
) -> QueryResult<Vec<PlayerDay>> {
    prepare_sql(
        "SELECT players.*, wellness_entries.score,
             players.id IN (
                 SELECT player_id FROM memberships
                 WHERE team_id = $1 AND status = 'active' AND player_id IS NOT NULL
             ) AS has_account
         FROM players
         LEFT JOIN wellness_entries ON wellness_entries.player_id = players.id
             AND wellness_entries.team_id = $1 AND wellness_entries.date = $2
         WHERE players.team_id = $1
         ORDER BY lower(players.name), players.id",
    )
    .bind::<sql_types::Uuid, _>(team_id)
    .bind::<sql_types::Date, _>(date)
    .load(&mut connection)
    .await
}

#[derive(QueryableByName)]
pub struct TeamCounts {
    #[diesel(sql_type = sql_types::BigInt)]
    pub player_count: i64,
    #[diesel(sql_type = sql_types::BigInt)]
    pub entry_count: i64,
    #[diesel(sql_type = sql_types::BigInt)]
    pub attention_count: i64,
}

/// Counts active players, their entries on the matching element of `dates`, and players with an
/// unresolved alert. Returns one row per element of `team_ids`, in the same order.
pub async fn list_team_counts(
    connection: &mut Connection,
    team_ids: &[Uuid],
    dates: &[Date],
) -> QueryResult<Vec<TeamCounts>> {
    prepare_sql(
        "SELECT counts.*, (
             SELECT count(DISTINCT player_id) FROM alerts
             WHERE team_id = requested.team_id AND resolved_at IS NULL
         ) AS attention_count
         FROM unnest($1, $2) WITH ORDINALITY AS requested (team_id, date, index)
         CROSS JOIN LATERAL (
             SELECT count(*) AS player_count, count(wellness_entries.id) AS entry_count
             FROM players
             LEFT JOIN wellness_entries ON wellness_entries.player_id = players.id
                 AND wellness_entries.date = requested.date
             WHERE players.team_id = requested.team_id AND players.archived_at IS NULL
         ) AS counts
         ORDER BY requested.index",
    )
    .bind::<sql_types::Array<sql_types::Uuid>, _>(team_ids)
    .bind::<sql_types::Array<sql_types::Date>, _>(dates)
    .load(connection)
    .await
}
