//! The periods in which a player is out or on modified training.

use std::collections::HashMap;

use super::prelude::*;
use super::schema::availability_periods;
use crate::domain::availability::AvailabilityStatus;

#[derive(Debug, Clone, HasQuery, QueryableByName, Insertable, AsChangeset)]
#[diesel(table_name = availability_periods)]
#[diesel(treat_none_as_null = true, treat_none_as_default_value = false)]
pub struct AvailabilityPeriod {
    pub id: Uuid,
    pub team_id: Uuid,
    pub player_id: Uuid,
    pub status: AvailabilityStatus,
    pub note: Option<String>,
    pub expected_return_date: Option<Date>,
    pub starts_at: Timestamp,
    pub ends_at: Option<Timestamp>,
}

pub type PeriodsByPlayer = HashMap<Uuid, AvailabilityPeriod>;

fn index_by_player(periods: Vec<AvailabilityPeriod>) -> PeriodsByPlayer {
    periods.into_iter().map(|period| (period.player_id, period)).collect()
}

pub async fn find_current_period(
    mut connection: &Connection,
    team_id: Uuid,
    player_id: Uuid,
) -> QueryResult<Option<AvailabilityPeriod>> {
    AvailabilityPeriod::query()
        .filter(availability_periods::team_id.eq(team_id))
        .filter(availability_periods::player_id.eq(player_id))
        .filter(availability_periods::ends_at.is_null())
        .get_result(&mut connection)
        .await
        .optional()
}

pub async fn load_current_periods(
    mut connection: &Connection,
    team_id: Uuid,
) -> QueryResult<PeriodsByPlayer> {
    AvailabilityPeriod::query()
        .filter(availability_periods::team_id.eq(team_id))
        .filter(availability_periods::ends_at.is_null())
        .load(&mut connection)
        .await
        .map(index_by_player)
}

/// Returns the periods that cover the start of the session.
pub async fn load_session_periods(
    connection: &mut Connection,
    session_id: Uuid,
) -> QueryResult<PeriodsByPlayer> {
    prepare_sql("SELECT * FROM session_availability WHERE session_id = $1")
        .bind::<sql_types::Uuid, _>(session_id)
        .load(connection)
        .await
        .map(index_by_player)
}

pub async fn insert_period(
    connection: &mut Connection,
    period: &AvailabilityPeriod,
) -> QueryResult<usize> {
    diesel::insert_into(availability_periods::table).values(period).execute(connection).await
}

pub async fn update_period(
    connection: &mut Connection,
    period: &AvailabilityPeriod,
) -> QueryResult<usize> {
    diesel::update(availability_periods::table.find(period.id))
        .set(period)
        .execute(connection)
        .await
}

/// The periods stay, because past completion depends on them.
pub async fn erase_notes(connection: &mut Connection, player_id: Uuid) -> QueryResult<usize> {
    diesel::update(availability_periods::table)
        .filter(availability_periods::player_id.eq(player_id))
        .set(availability_periods::note.eq(None::<String>))
        .execute(connection)
        .await
}
