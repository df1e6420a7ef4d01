//! What an import compares its file with, and its bulk writes.

use std::collections::HashMap;
use std::ops::RangeInclusive;

use sql_types::{Array, Bool, Nullable, SmallInt, Text, Timestamptz};

use super::prelude::*;
use super::prepared_sql::PreparedSql;
use super::schema::{rpe_entries, wellness_entries};
use super::teams::Team;
use super::wellness_entries::WellnessEntry;
use crate::domain::import::changes::{Change, StoredPlayer, StoredWellness};
use crate::domain::import::records::{RpeValues, WellnessValues};
use crate::domain::wellness::{EntrySource, ItemScores};

/// What all entries of one import share.
#[derive(Clone, Copy)]
pub struct ImportOrigin<'a> {
    pub team: &'a Team,
    pub user_id: Uuid,
    pub now: Timestamp,
}

#[derive(QueryableByName)]
struct StoredPlayerRow {
    #[diesel(sql_type = sql_types::Uuid)]
    id: Uuid,
    #[diesel(sql_type = Bool)]
    has_position: bool,
    #[diesel(sql_type = Bool)]
    needs_email: bool,
    #[diesel(sql_type = Array<Text>)]
    tag_labels: Vec<String>,
}

pub async fn load_stored_players(
    connection: &mut Connection,
    team_id: Uuid,
) -> QueryResult<HashMap<Uuid, StoredPlayer>> {
    let rows: Vec<StoredPlayerRow> = prepare_sql(
        "SELECT id, position IS NOT NULL AS has_position,
             EXISTS (
                 SELECT FROM memberships
                 WHERE player_id = players.id AND status = 'invited' AND invited_email IS NULL
             ) AS needs_email,
             ARRAY(
                 SELECT label FROM player_tags JOIN tags ON tags.id = tag_id
                 WHERE player_id = players.id
             ) AS tag_labels
         FROM players WHERE team_id = $1",
    )
    .bind::<sql_types::Uuid, _>(team_id)
    .load(connection)
    .await?;
    let players = rows.into_iter().map(|row| {
        let StoredPlayerRow { id, has_position, needs_email, tag_labels } = row;
        (id, StoredPlayer { has_position, needs_email, tag_labels })
    });
    Ok(players.collect())
}

pub async fn load_stored_wellness(
    connection: &mut Connection,
    team_id: Uuid,
    dates: RangeInclusive<Date>,
) -> QueryResult<HashMap<(Uuid, Date), StoredWellness>> {
    let entries = WellnessEntry::query()
        .filter(wellness_entries::team_id.eq(team_id))
        .filter(wellness_entries::date.between(dates.start(), dates.end()))
        .load(connection)
        .await?;
    let entries = entries.into_iter().map(|entry| {
        let (items, source) = (entry.items(), entry.source);
        ((entry.player_id, entry.date), StoredWellness { items, comment: entry.comment, source })
    });
    Ok(entries.collect())
}

/// Omits absences.
pub async fn load_stored_rpe(
    connection: &mut Connection,
    team_id: Uuid,
    dates: RangeInclusive<Date>,
) -> QueryResult<Vec<(Uuid, RpeValues, EntrySource)>> {
    let rows: Vec<(Uuid, Date, i16, i16, EntrySource)> = rpe_entries::table
        .filter(rpe_entries::team_id.eq(team_id))
        .filter(rpe_entries::date.between(dates.start(), dates.end()))
        .filter(rpe_entries::rpe.is_not_null())
        .select((
            rpe_entries::player_id,
            rpe_entries::date,
            rpe_entries::rpe.assume_not_null(),
            rpe_entries::minutes.assume_not_null(),
            rpe_entries::source,
        ))
        .load(connection)
        .await?;
    let entries = rows.into_iter().map(|(player_id, date, rpe, minutes, source)| {
        (player_id, RpeValues { date, rpe, minutes }, source)
    });
    Ok(entries.collect())
}

/// Replaces only imported entries. The capture time is the start of the date, so that an entry
/// that is still in a player's outbox replaces it. Comments count as read.
pub async fn upsert_wellness_entries(
    connection: &mut Connection,
    origin: ImportOrigin<'_>,
    changes: &[Change<WellnessValues>],
) -> QueryResult<usize> {
    let collect_item = |get_item: fn(ItemScores) -> i16| {
        collect_column(changes, |change| get_item(change.values.items))
    };
    start_insert(
        "INSERT INTO wellness_entries (team_id, entered_by, created_at, updated_at, read_at, source,
             captured_at, id, player_id, date, sleep, pain, fatigue, stress, mood, score, comment)
         SELECT $1, $2, $3, $3, $3, 'import', rows.*
         FROM unnest($4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14) AS rows
         ON CONFLICT (player_id, date) DO UPDATE
         SET (sleep, pain, fatigue, stress, mood, score, comment, entered_by, updated_at) = (
             excluded.sleep, excluded.pain, excluded.fatigue, excluded.stress, excluded.mood,
             excluded.score, excluded.comment, excluded.entered_by, excluded.updated_at
         )
         WHERE wellness_entries.source = 'import'",
        origin,
        changes,
        |values| values.date_time.date(),
    )
    .bind::<Array<SmallInt>, _>(collect_item(|items| items.sleep))
    .bind::<Array<SmallInt>, _>(collect_item(|items| items.pain))
    .bind::<Array<SmallInt>, _>(collect_item(|items| items.fatigue))
    .bind::<Array<SmallInt>, _>(collect_item(|items| items.stress))
    .bind::<Array<SmallInt>, _>(collect_item(|items| items.mood))
    .bind::<Array<SmallInt>, _>(collect_item(ItemScores::calculate_score))
    .bind::<Array<Nullable<Text>>, _>(collect_column(changes, |row| row.values.comment.clone()))
    .execute(connection)
    .await
}

pub async fn insert_rpe_entries(
    connection: &mut Connection,
    origin: ImportOrigin<'_>,
    changes: &[Change<RpeValues>],
) -> QueryResult<usize> {
    start_insert(
        "INSERT INTO rpe_entries (team_id, entered_by, created_at, updated_at, source, absent, load,
             captured_at, id, player_id, date, rpe, minutes)
         SELECT $1, $2, $3, $3, 'import', false, rpe * minutes, rows.*
         FROM unnest($4, $5, $6, $7, $8, $9)
             AS rows (captured_at, id, player_id, date, rpe, minutes)",
        origin,
        changes,
        |values| values.date,
    )
    .bind::<Array<SmallInt>, _>(collect_column(changes, |change| change.values.rpe))
    .bind::<Array<SmallInt>, _>(collect_column(changes, |change| change.values.minutes))
    .execute(connection)
    .await
}

/// Binds `$1` to `$7`: the team, the user and the time, then arrays of the capture times, entry
/// ids, player ids and dates.
fn start_insert<Values>(
    sql: &'static str,
    origin: ImportOrigin<'_>,
    changes: &[Change<Values>],
    get_date: fn(&Values) -> Date,
) -> PreparedSql<'static> {
    let dates = collect_column(changes, |change| get_date(&change.values));
    let time_zone = &origin.team.time_zone;
    let capture_times =
        collect_column(&dates, |date| time_zone.get_day_start(*date).unwrap_or(origin.now));
    prepare_sql(sql)
        .bind::<sql_types::Uuid, _>(origin.team.id)
        .bind::<sql_types::Uuid, _>(origin.user_id)
        .bind::<Timestamptz, _>(origin.now)
        .bind::<Array<Timestamptz>, _>(capture_times)
        .bind::<Array<sql_types::Uuid>, _>(collect_column(changes, |_| Uuid::now_v7()))
        .bind::<Array<sql_types::Uuid>, _>(collect_column(changes, |change| change.player_id))
        .bind::<Array<sql_types::Date>, _>(dates)
}

fn collect_column<Row, Value>(rows: &[Row], get_value: impl Fn(&Row) -> Value) -> Vec<Value> {
    rows.iter().map(get_value).collect()
}
