//! What is due: team schedules, session reminders and completion checks.

use diesel::upsert::excluded;

use super::team_rows::collect_decodable_rows;
use crate::db::prelude::*;
use crate::db::schema::{
    completion_checks, scheduled_session_reminders, team_notification_schedules, teams,
};
use crate::db::teams::Team;
use crate::domain::notification::NotificationKind;

#[derive(Insertable)]
#[diesel(table_name = team_notification_schedules)]
pub struct TeamSchedule {
    pub team_id: Uuid,
    pub time_zone: String,
    pub last_run_at: Timestamp,
    pub next_run_at: Timestamp,
}

/// Lists the teams whose schedule is due, absent, for another zone or ahead of the clock, each
/// with the time of its last run.
pub async fn list_due_teams(
    connection: &mut Connection,
    now: Timestamp,
    limit: i64,
) -> QueryResult<Vec<(Team, Option<Timestamp>)>> {
    use team_notification_schedules::{last_run_at, next_run_at, team_id, time_zone};
    let rows = teams::table
        .left_join(team_notification_schedules::table)
        .filter(
            team_id
                .is_null()
                .or(next_run_at.le(now))
                .or(last_run_at.gt(now))
                .or(time_zone.ne(teams::time_zone)),
        )
        .select((Team::as_select(), last_run_at.nullable()))
        .limit(limit)
        .load_stream(connection)
        .await?;
    collect_decodable_rows(rows).await
}

pub async fn upsert_team_schedules(
    connection: &mut Connection,
    schedules: &[TeamSchedule],
) -> QueryResult<usize> {
    use team_notification_schedules::{last_run_at, next_run_at, team_id, time_zone};
    diesel::insert_into(team_notification_schedules::table)
        .values(schedules)
        .on_conflict(team_id)
        .do_update()
        .set((
            time_zone.eq(excluded(time_zone)),
            last_run_at.eq(excluded(last_run_at)),
            next_run_at.eq(excluded(next_run_at)),
        ))
        .execute(connection)
        .await
}

#[derive(Insertable, QueryableByName)]
#[diesel(table_name = scheduled_session_reminders)]
pub struct ScheduledReminder {
    pub session_id: Uuid,
    pub kind: NotificationKind,
    pub due_at: Timestamp,
}

pub async fn replace_session_reminders(
    connection: &mut Connection,
    session_ids: &[Uuid],
    reminders: &[ScheduledReminder],
) -> QueryResult<usize> {
    diesel::delete(scheduled_session_reminders::table)
        .filter(scheduled_session_reminders::session_id.eq_any(session_ids))
        .execute(connection)
        .await?;
    diesel::insert_into(scheduled_session_reminders::table)
        .values(reminders)
        .execute(connection)
        .await
}

pub async fn take_due_reminders(
    connection: &mut Connection,
    now: Timestamp,
    limit: i64,
) -> QueryResult<Vec<ScheduledReminder>> {
    prepare_sql(
        "DELETE FROM scheduled_session_reminders WHERE ctid = ANY (ARRAY(
             SELECT ctid FROM scheduled_session_reminders WHERE due_at <= $1
             ORDER BY due_at LIMIT $2 FOR UPDATE SKIP LOCKED
         ))
         RETURNING *",
    )
    .bind::<sql_types::Timestamptz, _>(now)
    .bind::<sql_types::BigInt, _>(limit)
    .load(connection)
    .await
}

#[derive(PartialEq, Eq, Hash, Clone, Copy, Insertable, QueryableByName)]
#[diesel(table_name = completion_checks, treat_none_as_default_value = false)]
pub struct CompletionCheck {
    pub team_id: Uuid,
    /// `None` checks today's wellness entries.
    pub session_id: Option<Uuid>,
}

/// Queues a check, which a job runs after the commit, of whether all forms are submitted.
pub async fn queue_completion_check(
    mut connection: &Connection,
    team_id: Uuid,
    session_id: Option<Uuid>,
) -> QueryResult<usize> {
    let check = CompletionCheck { team_id, session_id };
    diesel::insert_into(completion_checks::table).values(check).execute(&mut connection).await
}

pub async fn take_completion_checks(
    connection: &mut Connection,
    limit: i64,
) -> QueryResult<Vec<CompletionCheck>> {
    prepare_sql(
        "DELETE FROM completion_checks WHERE id = ANY (ARRAY(
             SELECT id FROM completion_checks ORDER BY id LIMIT $1 FOR UPDATE SKIP LOCKED
         ))
         RETURNING team_id, session_id",
    )
    .bind::<sql_types::BigInt, _>(limit)
    .load(connection)
    .await
}
