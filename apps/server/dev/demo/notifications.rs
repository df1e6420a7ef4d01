use squadwell_server::db::notifications::schedules::list_due_teams;
use squadwell_server::db::prelude::*;
use squadwell_server::db::schema::notifications;
use squadwell_server::db::teams::Team;
use squadwell_server::domain::calendar::add_days;
use squadwell_server::domain::notification::NotificationKind;
use squadwell_server::domain::notification::schedule::list_runs;
use squadwell_server::services::notifications::team_tasks::run_team_tasks;

/// Replays the past week's scheduled notifications on the first start. Earlier days' notifications
/// count as read, so that the warnings of the seeded entries are not emailed.
pub async fn seed_notifications(
    connection: &mut Connection,
    team: &Team,
    now: Timestamp,
) -> anyhow::Result<()> {
    let today = team.time_zone.get_local_date(now);
    let due_teams = list_due_teams(connection, now, i64::MAX).await?;
    if due_teams
        .iter()
        .any(|(due_team, last_run_at)| due_team.id == team.id && last_run_at.is_none())
    {
        for run in list_runs(&team.time_zone, add_days(today, -7), today)? {
            run_team_tasks(connection, run.due_at.min(now)).await?;
        }
    }

    let midnight = team.time_zone.get_day_start(today)?;
    diesel::update(notifications::table)
        .filter(notifications::team_id.eq(team.id).and(notifications::created_at.lt(midnight)))
        .filter(notifications::kind.ne(NotificationKind::WeeklySummary))
        .set(notifications::read_at.eq(now))
        .execute(connection)
        .await?;
    Ok(())
}
