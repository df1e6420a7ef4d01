//! Daily loads, and the schedule of their evaluation at local midnight.

use diesel::upsert::excluded;

use super::alerts::Alert;
use super::players::Player;
use super::prelude::*;
use super::schema::{alerts, load_evaluations};
use crate::domain::alert::{AlertKind, AlertTrigger};
use crate::domain::load::{LoadHistory, get_chronic_start};
use crate::error::AppResult;

#[derive(QueryableByName)]
struct DailyLoad {
    #[diesel(sql_type = sql_types::Date)]
    date: Date,
    #[diesel(sql_type = sql_types::Integer)]
    load: i32,
    #[diesel(sql_type = sql_types::Date)]
    first_entry_date: Date,
}

/// Returns the history that the metrics from `first_date` to `last_date` require.
pub async fn get_load_history(
    mut connection: &Connection,
    player_id: Uuid,
    first_date: Date,
    last_date: Date,
) -> QueryResult<LoadHistory> {
    // The second branch returns the first entry's date also when the range has no entry.
    let rows: Vec<DailyLoad> = prepare_sql(
        "WITH first_entry AS (
             SELECT date FROM rpe_entries WHERE player_id = $1 AND load IS NOT NULL
             ORDER BY date LIMIT 1
         )
         SELECT date, load, (SELECT date FROM first_entry) AS first_entry_date FROM rpe_entries
         WHERE player_id = $1 AND date BETWEEN $2 AND $3 AND load IS NOT NULL
         UNION ALL
         SELECT date, 0, date FROM first_entry",
    )
    .bind::<sql_types::Uuid, _>(player_id)
    .bind::<sql_types::Date, _>(get_chronic_start(first_date))
    .bind::<sql_types::Date, _>(last_date)
    .load(&mut connection)
    .await?;
    let first_entry_date = rows.first().map(|row| row.first_entry_date);
    Ok(LoadHistory::new(first_entry_date, rows.iter().map(|row| (row.date, row.load))))
}

pub async fn find_latest_high_load_alert(
    connection: &mut Connection,
    player_id: Uuid,
) -> QueryResult<Option<Alert>> {
    Alert::query()
        .filter(alerts::player_id.eq(player_id).and(alerts::kind.eq(AlertKind::HighLoad)))
        .order(alerts::date.desc())
        .first(connection)
        .await
        .optional()
}

pub async fn update_alert_values(
    connection: &mut Connection,
    alert_id: Uuid,
    value: f64,
    trigger: &AlertTrigger,
) -> AppResult<()> {
    diesel::update(alerts::table.find(alert_id))
        .set((alerts::value.eq(value), alerts::trigger.eq(serde_json::to_value(trigger)?)))
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn schedule_evaluation(
    connection: &mut Connection,
    player_id: Uuid,
    due_at: Timestamp,
) -> QueryResult<usize> {
    diesel::insert_into(load_evaluations::table)
        .values((load_evaluations::player_id.eq(player_id), load_evaluations::due_at.eq(due_at)))
        .on_conflict(load_evaluations::player_id)
        .do_update()
        .set(load_evaluations::due_at.eq(excluded(load_evaluations::due_at)))
        .execute(connection)
        .await
}

pub async fn cancel_evaluation(connection: &mut Connection, player_id: Uuid) -> QueryResult<usize> {
    diesel::delete(load_evaluations::table.find(player_id)).execute(connection).await
}

/// Locks one player whose evaluation is due, and skips those that another transaction has locked.
pub async fn lock_next_due_player(
    connection: &mut Connection,
    now: Timestamp,
) -> QueryResult<Option<Player>> {
    prepare_sql(
        "SELECT players.* FROM load_evaluations
         JOIN players ON players.id = load_evaluations.player_id
         WHERE due_at <= $1 ORDER BY due_at LIMIT 1
         FOR NO KEY UPDATE SKIP LOCKED",
    )
    .bind::<sql_types::Timestamptz, _>(now)
    .get_result(connection)
    .await
    .optional()
}
