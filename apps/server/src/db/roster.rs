use super::players::Player;
use super::prelude::*;

#[derive(QueryableByName)]
pub struct RosterRow {
    #[diesel(embed)]
    pub player: Player,
    #[diesel(sql_type = sql_types::Bool)]
    pub has_account: bool,
    #[diesel(sql_type = sql_types::Array<sql_types::Uuid>)]
    pub tag_ids: Vec<Uuid>,
    /// The dates of the player's latest entries, newest first.
    #[diesel(sql_type = sql_types::Array<sql_types::Date>)]
    pub entry_dates: Vec<Date>,
    /// The scores of `entry_dates`.
    #[diesel(sql_type = sql_types::Array<sql_types::SmallInt>)]
    pub entry_scores: Vec<i16>,
}

/// Lists the team's active and archived players by name, with up to `entry_limit` entries each.
pub async fn list_roster_rows(
    mut connection: &Connection,
    team_id: Uuid,
    entry_limit: i16,
) -> QueryResult<Vec<RosterRow>> {
    prepare_sql(
        "SELECT players.*,
             players.id IN (
                 SELECT player_id FROM memberships
                 WHERE team_id = $1 AND status = 'active' AND player_id IS NOT NULL
             ) AS has_account,
             ARRAY(SELECT tag_id FROM player_tags WHERE player_id = players.id) AS tag_ids,
             coalesce(latest.dates, '{}') AS entry_dates,
             coalesce(latest.scores, '{}') AS entry_scores
         FROM players
         CROSS JOIN LATERAL (
             SELECT array_agg(date ORDER BY date DESC) AS dates,
                 array_agg(score ORDER BY date DESC) AS scores
             FROM (
                 SELECT date, score FROM wellness_entries
                 WHERE player_id = players.id ORDER BY date DESC LIMIT $2
             ) AS entries
         ) AS latest
         WHERE players.team_id = $1 AND players.removed_at IS NULL
         ORDER BY lower(players.name), players.id",
    )
    .bind::<sql_types::Uuid, _>(team_id)
    .bind::<sql_types::SmallInt, _>(entry_limit)
    .load(&mut connection)
    .await
}
