//! Scheduled work. One UTC tick asks PostgreSQL what is due, so every job must be safe to run
//! late, repeatedly, and in several processes at once.

mod expired_records;
mod load_evaluation;

use std::sync::Arc;

use tokio::sync::Mutex;
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::error::AppResult;
use crate::services::media::try_delete_detached_files;
use crate::state::AppState;

const EVERY_10_SECONDS: &str = "*/10 * * * * *";

/// Runs every job once. A failed job does not stop the others; the first error is returned.
pub async fn run_due_jobs(state: &AppState) -> AppResult<()> {
    let results = [
        ("expired_records", expired_records::delete_expired_records(state).await),
        ("load_evaluation", load_evaluation::evaluate_due_players(state).await),
        ("detached_media", try_delete_detached_files(state).await),
    ];
    for (job_name, result) in &results {
        if let Err(error) = result {
            tracing::error!(job_name, ?error, "job failed");
        }
    }
    results.into_iter().try_for_each(|(_, result)| result)
}

pub async fn start_scheduler(state: AppState) -> anyhow::Result<JobScheduler> {
    let state = Arc::new(Mutex::new(state));
    let tick = Job::new_async(EVERY_10_SECONDS, move |_, _| {
        let state = Arc::clone(&state);
        Box::pin(async move {
            // Skips this tick while the previous one is running.
            if let Ok(state) = state.try_lock() {
                // `run_due_jobs` logs each failure, and the next tick retries.
                run_due_jobs(&state).await.ok();
            }
        })
    })?;
    let scheduler = JobScheduler::new().await?;
    scheduler.add(tick).await?;
    scheduler.start().await?;
    Ok(scheduler)
}
