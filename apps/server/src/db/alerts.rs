use diesel::deserialize::{self, FromSql};
use diesel::pg::{Pg, PgValue};

use super::prelude::*;
use super::schema::alerts;
use crate::domain::alert::{AlertKind, AlertResolution, AlertState, AlertTrigger};
use crate::error::AppResult;

#[derive(Debug, Clone, HasQuery, QueryableByName)]
#[diesel(table_name = alerts)]
pub struct Alert {
    pub id: Uuid,
    pub team_id: Uuid,
    pub player_id: Uuid,
    pub kind: AlertKind,
    pub date: Date,
    pub value: f64,
    pub trigger: AlertTrigger,
    pub state: AlertState,
    pub revision: i32,
    pub opened_at: Timestamp,
    pub edited_at: Option<Timestamp>,
    pub seen_at: Option<Timestamp>,
    pub resolved_at: Option<Timestamp>,
    pub resolution: Option<AlertResolution>,
}

impl FromSql<sql_types::Jsonb, Pg> for AlertTrigger {
    fn from_sql(value: PgValue<'_>) -> deserialize::Result<Self> {
        let json = <serde_json::Value as FromSql<sql_types::Jsonb, Pg>>::from_sql(value)?;
        Ok(serde_json::from_value(json)?)
    }
}

pub struct NewAlert {
    pub team_id: Uuid,
    pub player_id: Uuid,
    pub kind: AlertKind,
    pub date: Date,
    pub value: f64,
    pub trigger: AlertTrigger,
}

/// Inserts the alert, or updates and reopens the one with the same player, kind and date.
pub async fn open_alert(
    mut connection: &Connection,
    alert: &NewAlert,
    now: Timestamp,
) -> AppResult<Alert> {
    Ok(prepare_sql(
        "INSERT INTO alerts
             (id, team_id, player_id, kind, date, value, trigger, state, revision, opened_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, 'open', 1, $8)
         ON CONFLICT (player_id, kind, date) DO UPDATE SET
             value = excluded.value, trigger = excluded.trigger, state = 'open',
             revision = alerts.revision + 1, opened_at = $8, edited_at = $8,
             seen_at = NULL, resolved_at = NULL, resolution = NULL
         RETURNING *",
    )
    .bind::<sql_types::Uuid, _>(Uuid::now_v7())
    .bind::<sql_types::Uuid, _>(alert.team_id)
    .bind::<sql_types::Uuid, _>(alert.player_id)
    .bind::<sql_types::Text, _>(alert.kind)
    .bind::<sql_types::Date, _>(alert.date)
    .bind::<sql_types::Double, _>(alert.value)
    .bind::<sql_types::Jsonb, _>(serde_json::to_value(&alert.trigger)?)
    .bind::<sql_types::Timestamptz, _>(now)
    .get_result(&mut connection)
    .await?)
}

pub async fn get_alert(connection: &mut Connection, alert_id: Uuid) -> QueryResult<Alert> {
    Alert::query().find(alert_id).get_result(connection).await
}

pub async fn list_alerts_of_date(
    mut connection: &Connection,
    player_id: Uuid,
    kinds: &[AlertKind],
    date: Date,
) -> QueryResult<Vec<Alert>> {
    Alert::query()
        .filter(alerts::player_id.eq(player_id).and(alerts::kind.eq_any(kinds)))
        .filter(alerts::date.eq(date))
        .load(&mut connection)
        .await
}

/// Lists each player's newest unresolved alert of each kind.
pub async fn list_current_team_alerts(
    mut connection: &Connection,
    team_id: Uuid,
) -> QueryResult<Vec<Alert>> {
    prepare_sql(
        "SELECT DISTINCT ON (player_id, kind) * FROM alerts
         WHERE team_id = $1 AND resolved_at IS NULL
         ORDER BY player_id DESC, kind DESC, date DESC",
    )
    .bind::<sql_types::Uuid, _>(team_id)
    .load(&mut connection)
    .await
}

/// Newest first.
pub async fn list_unresolved_player_alerts(
    mut connection: &Connection,
    team_id: Uuid,
    player_id: Uuid,
) -> QueryResult<Vec<Alert>> {
    Alert::query()
        .filter(alerts::team_id.eq(team_id).and(alerts::player_id.eq(player_id)))
        .filter(alerts::resolved_at.is_null())
        .order(alerts::date.desc())
        .load(&mut connection)
        .await
}

/// Lists the alerts that sort before the given date and id, newest first.
pub async fn list_team_alerts_before(
    connection: &mut Connection,
    team_id: Uuid,
    (before_date, before_id): (Date, Uuid),
    limit: i64,
) -> QueryResult<Vec<Alert>> {
    prepare_sql(
        "SELECT * FROM alerts WHERE team_id = $1 AND (date, id) < ($2, $3)
         ORDER BY date DESC, id DESC LIMIT $4",
    )
    .bind::<sql_types::Uuid, _>(team_id)
    .bind::<sql_types::Date, _>(before_date)
    .bind::<sql_types::Uuid, _>(before_id)
    .bind::<sql_types::BigInt, _>(limit)
    .load(connection)
    .await
}

pub async fn mark_alert_edited(
    mut connection: &Connection,
    alert_id: Uuid,
    now: Timestamp,
) -> QueryResult<usize> {
    diesel::update(alerts::table.find(alert_id))
        .set(alerts::edited_at.eq(now))
        .execute(&mut connection)
        .await
}

pub async fn set_alert_trigger(
    mut connection: &Connection,
    alert_id: Uuid,
    trigger: &AlertTrigger,
) -> AppResult<usize> {
    Ok(diesel::update(alerts::table.find(alert_id))
        .set(alerts::trigger.eq(serde_json::to_value(trigger)?))
        .execute(&mut connection)
        .await?)
}

/// Marks the open alerts among `alert_ids` that were opened no later than `as_of`.
pub async fn mark_alerts_seen(
    connection: &mut Connection,
    alert_ids: &[Uuid],
    as_of: Timestamp,
    now: Timestamp,
) -> QueryResult<usize> {
    diesel::update(alerts::table)
        .filter(alerts::id.eq_any(alert_ids).and(alerts::state.eq(AlertState::Open)))
        .filter(alerts::opened_at.le(as_of))
        .set((alerts::state.eq(AlertState::Seen), alerts::seen_at.eq(now)))
        .execute(connection)
        .await
}

/// Selects a player's unresolved alerts of `kinds` with a date up to and including `last_date`.
pub struct AlertRange<'a> {
    pub team_id: Uuid,
    pub player_id: Uuid,
    pub kinds: &'a [AlertKind],
    pub last_date: Date,
}

pub async fn resolve_alerts(
    mut connection: &Connection,
    range: AlertRange<'_>,
    resolution: AlertResolution,
    now: Timestamp,
) -> QueryResult<usize> {
    prepare_sql(
        "UPDATE alerts SET state = 'resolved', resolution = $5, resolved_at = $6
         WHERE team_id = $1 AND player_id = $2 AND kind = ANY($3) AND date <= $4
             AND resolved_at IS NULL",
    )
    .bind::<sql_types::Uuid, _>(range.team_id)
    .bind::<sql_types::Uuid, _>(range.player_id)
    .bind::<sql_types::Array<sql_types::Text>, _>(range.kinds)
    .bind::<sql_types::Date, _>(range.last_date)
    .bind::<sql_types::Text, _>(resolution)
    .bind::<sql_types::Timestamptz, _>(now)
    .execute(&mut connection)
    .await
}
