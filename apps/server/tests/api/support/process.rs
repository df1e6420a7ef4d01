//! The production binary as a child process. The benchmark includes this file too.

use std::fs::File;
use std::process::{Child, Command, ExitStatus};
use std::time::{Duration, Instant};

use tempfile::TempDir;

const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

/// Polls `find_value` until it returns `Some`.
pub async fn wait_until<T>(mut find_value: impl AsyncFnMut() -> Option<T>) -> T {
    let started_at = Instant::now();
    loop {
        if let Some(value) = find_value().await {
            return value;
        }
        assert!(started_at.elapsed() < WAIT_TIMEOUT, "no value within {WAIT_TIMEOUT:?}");
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

/// Runs in a temporary directory, with no inherited environment. Killed when dropped.
pub struct ServerProcess {
    pub child: Child,
    directory: TempDir,
}

impl ServerProcess {
    /// `settings` are environment variables that replace or extend a valid configuration.
    pub fn spawn(database_url: &str, settings: &[(&str, &str)]) -> Self {
        let directory = TempDir::new().unwrap();
        let log_file = File::create(directory.path().join("server.log")).unwrap();
        let child = Command::new(env!("CARGO_BIN_EXE_squadwell-server"))
            .arg("serve")
            .current_dir(directory.path())
            .env_clear()
            .envs([
                ("DATABASE_URL", database_url),
                ("DATABASE_POOL_SIZE", "4"),
                ("PORT", "0"),
                ("PUBLIC_URL", "https://squadwell.example.test"),
                ("MEDIA_DIRECTORY", "."),
                ("AUTH_SECRET", "a secret of at least 32 characters"),
                // Port 0 refuses every connection.
                ("SMTP_URL", "smtp://127.0.0.1:0"),
                ("MAIL_FROM", "Squadwell <no-reply@example.test>"),
            ])
            .envs(settings.iter().copied())
            .stdout(log_file.try_clone().unwrap())
            .stderr(log_file)
            .spawn()
            .unwrap();
        Self { child, directory }
    }

    /// Returns the base URL once the server listens.
    pub async fn wait_for_url(&self) -> String {
        wait_until(async || {
            let log = self.read_log();
            let line = log.lines().find(|line| line.contains(r#""message":"listening""#))?;
            let entry: serde_json::Value = serde_json::from_str(line).ok()?;
            Some(format!("http://{}", entry["fields"]["address"].as_str()?))
        })
        .await
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        wait_until(async || self.child.try_wait().unwrap()).await
    }

    pub fn send_sigterm(&self) {
        let command = format!("kill -TERM {}", self.child.id());
        assert!(Command::new("sh").args(["-c", &command]).status().unwrap().success());
    }

    pub fn read_log(&self) -> String {
        std::fs::read_to_string(self.directory.path().join("server.log")).unwrap()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}
