//! The notifications that are sent at a fixed time in a team's zone.

use jiff::Timestamp;
use jiff::civil::{Date, Weekday};

use crate::domain::calendar::{TeamTimeZone, add_days, list_dates};

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum TeamTask {
    WellnessReminder,
    WeeklySummary,
    CompletionStatus,
}

/// One occurrence of a task.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct TaskRun {
    pub task: TeamTask,
    pub date: Date,
    pub due_at: Timestamp,
    /// When the notification stops being useful.
    pub expires_at: Timestamp,
}

/// Lists the runs from `first_date` to `last_date`, earliest first.
pub fn list_runs(
    time_zone: &TeamTimeZone,
    first_date: Date,
    last_date: Date,
) -> Result<Vec<TaskRun>, jiff::Error> {
    let get_time = |date: Date, hour| time_zone.zone().to_timestamp(date.at(hour, 0, 0, 0));
    let mut runs = Vec::new();
    for date in list_dates(first_date, last_date) {
        let mut add_run = |task, hour, useful_day_count| {
            let expires_at = get_time(add_days(date, useful_day_count), 0)?;
            runs.push(TaskRun { task, date, due_at: get_time(date, hour)?, expires_at });
            Ok::<_, jiff::Error>(())
        };
        add_run(TeamTask::WellnessReminder, 8, 1)?;
        if date.weekday() == Weekday::Monday {
            add_run(TeamTask::WeeklySummary, 9, 7)?;
        }
        add_run(TeamTask::CompletionStatus, 11, 1)?;
    }
    Ok(runs)
}

pub struct RunPlan {
    pub due_runs: Vec<TaskRun>,
    pub next_run_at: Timestamp,
}

/// Selects the runs after `last_run_at` that are due and still useful. When the clock was set back
/// to before `last_run_at`, it selects all that are useful; their keys prevent duplicates.
pub fn plan_runs(
    time_zone: &TeamTimeZone,
    last_run_at: Timestamp,
    now: Timestamp,
) -> Result<RunPlan, jiff::Error> {
    let today = time_zone.get_local_date(now);
    let (mut due_runs, future_runs): (Vec<_>, Vec<_>) =
        list_runs(time_zone, add_days(today, -6), add_days(today, 1))?
            .into_iter()
            .partition(|run| run.due_at <= now);
    due_runs.retain(|run| now < run.expires_at && (last_run_at < run.due_at || now < last_run_at));
    let next_run_at = future_runs.first().map_or(now, |run| run.due_at);
    Ok(RunPlan { due_runs, next_run_at })
}

#[cfg(test)]
mod tests {
    use super::*;

    fn plan_london_runs(last_run_at: &str, now: &str) -> RunPlan {
        let time_zone = "Europe/London".to_owned().try_into().unwrap();
        plan_runs(&time_zone, last_run_at.parse().unwrap(), now.parse().unwrap()).unwrap()
    }

    fn list_tasks(plan: &RunPlan) -> Vec<TeamTask> {
        plan.due_runs.iter().map(|run| run.task).collect()
    }

    #[test]
    fn next_run_follows_the_change_to_summer_time() {
        let plan = plan_london_runs("2027-03-27T11:00:00Z", "2027-03-27T12:00:00Z");

        assert_eq!(plan.next_run_at.to_string(), "2027-03-28T07:00:00Z");
    }

    #[test]
    fn downtime_from_sunday_to_tuesday_leaves_the_summary_and_one_reminder() {
        let plan = plan_london_runs("2027-01-17T12:00:00Z", "2027-01-19T08:30:00Z");

        assert_eq!(list_tasks(&plan), [TeamTask::WeeklySummary, TeamTask::WellnessReminder]);
    }

    #[test]
    fn clock_set_back_makes_the_earlier_day_due() {
        let plan = plan_london_runs("2027-01-17T12:00:00Z", "2020-01-06T08:00:00Z");

        assert_eq!(list_tasks(&plan), [TeamTask::WellnessReminder]);
    }
}
