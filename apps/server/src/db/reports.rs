//! The stored values of a report. Each query covers all of a team's players at once.

use std::collections::HashMap;

use futures_util::TryStreamExt;

use super::players::Player;
use super::prelude::*;
use super::schema::{player_active_periods, rpe_entries, sessions, wellness_entries};
use crate::domain::external_training::ExternalActivity;
use crate::domain::report::period::Period;
use crate::domain::report::records::{RpeRecord, WellnessRecord};
use crate::domain::session::SessionType;
use crate::domain::wellness::ItemScores;

#[derive(QueryableByName)]
pub struct ReportPlayer {
    #[diesel(embed)]
    pub player: Player,
    #[diesel(sql_type = sql_types::Nullable<sql_types::Date>)]
    pub first_wellness_date: Option<Date>,
    #[diesel(sql_type = sql_types::Nullable<sql_types::Date>)]
    pub first_rpe_date: Option<Date>,
    #[diesel(sql_type = sql_types::BigInt)]
    pub alert_count: i64,
}

/// Lists the team's players by name, archived and removed ones included, with the number of
/// their alerts in `period`.
pub async fn list_report_players(
    connection: &mut Connection,
    team_id: Uuid,
    tag_id: Option<Uuid>,
    period: Period,
) -> QueryResult<Vec<ReportPlayer>> {
    prepare_sql(
        "SELECT players.*,
             (SELECT min(date) FROM wellness_entries WHERE player_id = players.id)
                 AS first_wellness_date,
             (SELECT min(date) FROM rpe_entries WHERE player_id = players.id AND load IS NOT NULL)
                 AS first_rpe_date,
             (SELECT count(*) FROM alerts WHERE player_id = players.id AND date BETWEEN $3 AND $4)
                 AS alert_count
         FROM players
         WHERE team_id = $1
             AND ($2 IS NULL OR id IN (SELECT player_id FROM player_tags WHERE tag_id = $2))
         ORDER BY lower(name), id",
    )
    .bind::<sql_types::Uuid, _>(team_id)
    .bind::<sql_types::Nullable<sql_types::Uuid>, _>(tag_id)
    .bind::<sql_types::Date, _>(period.from)
    .bind::<sql_types::Date, _>(period.to)
    .load(connection)
    .await
}

#[derive(HasQuery)]
#[diesel(table_name = player_active_periods)]
pub struct ActivePeriod {
    pub player_id: Uuid,
    pub starts_at: Timestamp,
    pub ends_at: Option<Timestamp>,
}

/// Oldest first.
pub async fn list_active_periods(
    connection: &mut Connection,
    player_ids: &[Uuid],
) -> QueryResult<Vec<ActivePeriod>> {
    ActivePeriod::query()
        .filter(player_active_periods::player_id.eq_any(player_ids))
        .order((player_active_periods::starts_at, player_active_periods::ends_at))
        .load(connection)
        .await
}

/// Returns the records by player id, in no order.
pub async fn list_wellness_records(
    connection: &mut Connection,
    team_id: Uuid,
    period: Period,
) -> QueryResult<HashMap<Uuid, Vec<WellnessRecord>>> {
    use wellness_entries::{date, fatigue, mood, pain, player_id, sleep, stress};
    let mut rows = wellness_entries::table
        .filter(wellness_entries::team_id.eq(team_id).and(date.between(period.from, period.to)))
        .select((player_id, date, (sleep, pain, fatigue, stress, mood)))
        .load_stream::<(Uuid, Date, (i16, i16, i16, i16, i16))>(connection)
        .await?;
    let mut records: HashMap<_, Vec<_>> = HashMap::new();
    while let Some((id, entry_date, items)) = rows.try_next().await? {
        let items = ItemScores::from_array(items.into());
        records.entry(id).or_default().push(WellnessRecord { date: entry_date, items });
    }
    Ok(records)
}

/// Returns the records by player id, in no order. Deleted sessions keep their load.
pub async fn list_rpe_records(
    connection: &mut Connection,
    team_id: Uuid,
    period: Period,
) -> QueryResult<HashMap<Uuid, Vec<RpeRecord>>> {
    // Not a join: a cached plan assumes a few rows, and would repeat the lookup for each entry.
    let session_types: HashMap<Uuid, SessionType> = sessions::table
        .filter(sessions::team_id.eq(team_id))
        .select((sessions::id, sessions::session_type))
        .load(connection)
        .await?
        .into_iter()
        .collect();
    let mut rows = rpe_entries::table
        .filter(rpe_entries::team_id.eq(team_id).and(rpe_entries::load.is_not_null()))
        .filter(rpe_entries::date.between(period.from, period.to))
        .select((
            rpe_entries::player_id,
            rpe_entries::date,
            rpe_entries::session_id,
            rpe_entries::external_activity,
            rpe_entries::rpe.assume_not_null(),
            rpe_entries::minutes.assume_not_null(),
            rpe_entries::load.assume_not_null(),
        ))
        .load_stream::<(Uuid, Date, Option<Uuid>, Option<ExternalActivity>, i16, i16, i32)>(
            connection,
        )
        .await?;
    let mut records: HashMap<_, Vec<_>> = HashMap::new();
    while let Some(row) = rows.try_next().await? {
        let (player_id, date, session_id, external_activity, rpe, minutes, load) = row;
        let session_type = session_id.and_then(|id| session_types.get(&id).copied());
        let record =
            RpeRecord { date, session_id, session_type, external_activity, rpe, minutes, load };
        records.entry(player_id).or_default().push(record);
    }
    Ok(records)
}

#[derive(QueryableByName)]
pub struct RpeFormRow {
    #[diesel(sql_type = sql_types::Uuid)]
    pub player_id: Uuid,
    #[diesel(sql_type = sql_types::BigInt)]
    pub completed_count: i64,
    #[diesel(sql_type = sql_types::BigInt)]
    pub expected_count: i64,
    #[diesel(sql_type = sql_types::BigInt)]
    pub chronic_missing_count: i64,
}

/// The start times of the sessions whose forms are counted.
pub struct RpeFormWindow {
    pub period_start: Timestamp,
    /// The start of the 28 days that end with the period.
    pub chronic_start: Timestamp,
    /// Exclusive.
    pub period_end: Timestamp,
}

/// A form is expected once its session has started, and missing once the session has ended.
pub async fn count_rpe_forms(
    connection: &mut Connection,
    team_id: Uuid,
    window: RpeFormWindow,
    now: Timestamp,
) -> QueryResult<Vec<RpeFormRow>> {
    prepare_sql(
        "SELECT player_id,
             count(*) FILTER (WHERE starts_at >= $2 AND has_entry) AS completed_count,
             count(*) FILTER (WHERE starts_at >= $2) AS expected_count,
             count(*) FILTER (WHERE starts_at >= $3 AND ends_at <= $5 AND NOT has_entry)
                 AS chronic_missing_count
         FROM expected_session_players
         WHERE team_id = $1 AND starts_at >= least($2, $3) AND starts_at < $4 AND starts_at <= $5
         GROUP BY player_id",
    )
    .bind::<sql_types::Uuid, _>(team_id)
    .bind::<sql_types::Timestamptz, _>(window.period_start)
    .bind::<sql_types::Timestamptz, _>(window.chronic_start)
    .bind::<sql_types::Timestamptz, _>(window.period_end)
    .bind::<sql_types::Timestamptz, _>(now)
    .load(connection)
    .await
}

/// Returns the comments by player id and date.
pub async fn list_comments(
    connection: &mut Connection,
    team_id: Uuid,
    period: Period,
) -> QueryResult<HashMap<(Uuid, Date), String>> {
    use wellness_entries::{comment, date, player_id};
    let rows: Vec<((Uuid, Date), String)> = wellness_entries::table
        .filter(wellness_entries::team_id.eq(team_id).and(date.between(period.from, period.to)))
        .filter(comment.is_not_null())
        .select(((player_id, date), comment.assume_not_null()))
        .load(connection)
        .await?;
    Ok(rows.into_iter().collect())
}

/// Returns the titles by session id, those of deleted sessions included.
pub async fn list_session_titles(
    connection: &mut Connection,
    session_ids: &[Uuid],
) -> QueryResult<HashMap<Uuid, String>> {
    let rows: Vec<(Uuid, String)> = sessions::table
        .filter(sessions::id.eq_any(session_ids))
        .select((sessions::id, sessions::title))
        .load(connection)
        .await?;
    Ok(rows.into_iter().collect())
}
