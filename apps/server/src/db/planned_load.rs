//! The load that sessions with a planned RPE prescribe.

use std::ops::Range;

use super::prelude::*;
use super::schema::{rpe_entries, sessions};
use crate::domain::load::plan::LoggedPlan;
use crate::domain::session::MAX_RPE_FORM_DURATION;

/// A player's RPE form that has no entry and has not closed.
#[derive(QueryableByName)]
pub struct OutstandingForm {
    #[diesel(sql_type = sql_types::Uuid)]
    pub session_id: Uuid,
    #[diesel(sql_type = sql_types::Uuid)]
    pub player_id: Uuid,
    #[diesel(sql_type = sql_types::Timestamptz)]
    pub starts_at: Timestamp,
    /// `None` without a planned RPE.
    #[diesel(sql_type = sql_types::Nullable<sql_types::Integer>)]
    pub planned_load: Option<i32>,
    #[diesel(sql_type = sql_types::Bool)]
    pub is_out: bool,
    #[diesel(sql_type = sql_types::Nullable<sql_types::Date>)]
    pub expected_return_date: Option<Date>,
}

/// Lists the active players' forms that are open at some time in `range`.
pub async fn list_outstanding_forms(
    connection: &mut Connection,
    team_id: Uuid,
    range: Range<Timestamp>,
) -> QueryResult<Vec<OutstandingForm>> {
    prepare_sql(
        "SELECT covered.session_id, covered.player_id, covered.starts_at,
             planned_rpe::integer * planned_minutes AS planned_load,
             period.id IS NOT NULL AS is_out, period.expected_return_date
         FROM session_players AS covered
         JOIN sessions ON sessions.id = covered.session_id
         LEFT JOIN session_availability AS period ON period.session_id = covered.session_id
             AND period.player_id = covered.player_id AND period.status = 'out'
         WHERE covered.team_id = $1 AND is_player_active AND covered.rpe_closes_at >= $2
             AND covered.starts_at >= $3 AND covered.starts_at < $4
             AND NOT EXISTS (
                 SELECT FROM rpe_entries
                 WHERE session_id = covered.session_id AND player_id = covered.player_id
             )",
    )
    .bind::<sql_types::Uuid, _>(team_id)
    .bind::<sql_types::Timestamptz, _>(range.start)
    .bind::<sql_types::Timestamptz, _>(range.start - MAX_RPE_FORM_DURATION)
    .bind::<sql_types::Timestamptz, _>(range.end)
    .load(connection)
    .await
}

/// Lists the player's loads from `first_date` to `last_date` whose session has a planned RPE.
pub async fn list_logged_plans(
    mut connection: &Connection,
    player_id: Uuid,
    first_date: Date,
    last_date: Date,
) -> QueryResult<Vec<LoggedPlan>> {
    let rows: Vec<(Date, i16, i16, i32)> = rpe_entries::table
        .inner_join(sessions::table.on(sessions::id.nullable().eq(rpe_entries::session_id)))
        .filter(rpe_entries::player_id.eq(player_id))
        .filter(rpe_entries::date.between(first_date, last_date))
        .filter(rpe_entries::load.is_not_null().and(sessions::planned_rpe.is_not_null()))
        .select((
            rpe_entries::date,
            sessions::planned_rpe.assume_not_null(),
            sessions::planned_minutes,
            rpe_entries::load.assume_not_null(),
        ))
        .load(&mut connection)
        .await?;
    let plans = rows.into_iter().map(|(date, rpe, minutes, actual_load)| LoggedPlan {
        date,
        planned_load: i32::from(rpe) * i32::from(minutes),
        actual_load,
    });
    Ok(plans.collect())
}
