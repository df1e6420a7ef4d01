//! Scheduled work. One UTC tick asks PostgreSQL what is due, so every job must be safe to run
//! late, repeatedly, and in several processes at once.

mod expired_records;
mod load_evaluation;
mod notification_emails;
pub mod notifications;
mod subscriptions;

use std::sync::Arc;

use futures_util::future::BoxFuture;
use tokio::sync::Mutex;
use tokio_cron_scheduler::{Job, JobScheduler};

use self::notifications::{Queue, drain_queue};
use crate::error::AppResult;
use crate::services::media::try_delete_detached_files;
use crate::state::AppState;

const EVERY_10_SECONDS: &str = "*/10 * * * * *";

/// Runs every job once. A failed job does not stop the others; the first error is returned.
pub async fn run_due_jobs(state: &AppState) -> AppResult<()> {
    run_database_jobs(state).await.and(run_email_job(state).await)
}

async fn run_database_jobs(state: &AppState) -> AppResult<()> {
    log_failures([
        ("subscriptions", subscriptions::advance_subscriptions(state).await),
        ("session_reminders", drain_queue(state, Queue::SessionReminders).await),
        ("team_tasks", drain_queue(state, Queue::TeamTasks).await),
        ("completion_checks", drain_queue(state, Queue::CompletionChecks).await),
        ("pushes", drain_queue(state, Queue::Pushes).await),
        ("expired_records", expired_records::delete_expired_records(state).await),
        ("load_evaluation", load_evaluation::evaluate_due_players(state).await),
        ("detached_media", try_delete_detached_files(state).await),
    ])
}

async fn run_email_job(state: &AppState) -> AppResult<()> {
    log_failures([("notification_emails", notification_emails::send_due_emails(state).await)])
}

/// Returns the first error.
fn log_failures<const COUNT: usize>(results: [(&str, AppResult<()>); COUNT]) -> AppResult<()> {
    for (job_name, result) in &results {
        if let Err(error) = result {
            tracing::error!(job_name, ?error, "job failed");
        }
    }
    results.into_iter().try_for_each(|(_, result)| result)
}

pub async fn start_scheduler(state: AppState) -> anyhow::Result<JobScheduler> {
    tokio::spawn(notifications::dispatch_pushes(state.clone()));
    let scheduler = JobScheduler::new().await?;
    scheduler.add(create_tick(&state, |state| Box::pin(run_database_jobs(state)))?).await?;
    // Email has its own tick, so that a slow SMTP server delays no reminder.
    scheduler.add(create_tick(&state, |state| Box::pin(run_email_job(state)))?).await?;
    scheduler.start().await?;
    Ok(scheduler)
}

fn create_tick(
    state: &AppState,
    run_jobs: fn(&AppState) -> BoxFuture<'_, AppResult<()>>,
) -> anyhow::Result<Job> {
    let state = Arc::new(Mutex::new(state.clone()));
    Ok(Job::new_async(EVERY_10_SECONDS, move |_, _| {
        let state = Arc::clone(&state);
        Box::pin(async move {
            // Skips this tick while the previous one is running.
            if let Ok(state) = state.try_lock() {
                // `run_jobs` logs each failure, and the next tick retries.
                run_jobs(&state).await.ok();
            }
        })
    })?)
}
