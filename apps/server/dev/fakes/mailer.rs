use async_trait::async_trait;
use squadwell_server::adapters::mailer::{Email, Mailer};
use tokio::sync::Mutex;

/// Keeps email in memory.
pub struct RecordingMailer {
    emails: Mutex<Vec<Email>>,
    listener: fn(&Email),
}

impl RecordingMailer {
    pub fn with_listener(listener: fn(&Email)) -> Self {
        Self { emails: Mutex::default(), listener }
    }

    /// Oldest first.
    pub async fn list_emails_to(&self, address: &str) -> Vec<Email> {
        self.emails
            .lock()
            .await
            .iter()
            .filter(|email| email.to.as_str() == address)
            .cloned()
            .collect()
    }
}

#[async_trait]
impl Mailer for RecordingMailer {
    async fn send_email(&self, email: Email) -> anyhow::Result<()> {
        (self.listener)(&email);
        self.emails.lock().await.push(email);
        Ok(())
    }
}
