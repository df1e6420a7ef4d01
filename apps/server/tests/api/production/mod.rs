//! Tests of the production binary, which runs as a child process on the real clock.

mod faults;
mod main_flow;
mod request_limits;
mod settings;
mod shutdown;

use crate::support::process::ServerProcess;
use crate::support::*;

/// An in-process app arranges the data, and the binary serves the same database.
async fn spawn_binary(settings: &[(&str, &str)]) -> (TestApp, ServerProcess, String) {
    let app = spawn_app().await;
    app.set_time(&jiff::Timestamp::now().to_string());
    let process = ServerProcess::spawn(&app.database.url, settings);
    let base_url = process.wait_for_url().await;
    (app, process, base_url)
}
