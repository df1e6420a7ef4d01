use async_trait::async_trait;

use crate::domain::email_address::EmailAddress;

#[derive(Debug, Clone)]
pub struct Email {
    pub to: EmailAddress,
    pub subject: String,
    pub text: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    /// Returns once the mail server has accepted `email`, or fails within a bounded time.
    async fn send_email(&self, email: Email) -> anyhow::Result<()>;
}
