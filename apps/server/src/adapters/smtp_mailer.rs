use std::time::Duration;

use anyhow::{Context, anyhow, ensure};
use async_trait::async_trait;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use url::Url;

use super::mailer::{Email, Mailer};
use crate::domain::host::is_loopback_host;

/// Below the app's request timeout of 15 s. lettre's own timeout covers only the connect.
const SEND_TIMEOUT: Duration = Duration::from_secs(10);

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    /// Fails when `smtp_url` would send mail to another host without TLS.
    pub fn new(smtp_url: &Url, sender: Mailbox) -> anyhow::Result<Self> {
        let requires_tls = smtp_url.scheme() == "smtps"
            || smtp_url.query_pairs().any(|(name, value)| name == "tls" && value == "required");
        ensure!(
            requires_tls || smtp_url.host_str().is_some_and(is_loopback_host),
            "SMTP_URL must use smtps:// or ?tls=required unless its host is loopback"
        );
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url.as_str())
            .context("SMTP_URL is invalid")?
            .build();
        Ok(Self { transport, sender })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_email(&self, email: Email) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, email.to.as_str().parse()?))
            .message_id(None)
            .subject(email.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(email.text)?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .with_context(|| format!("the SMTP server did not answer within {SEND_TIMEOUT:?}"))?
            // The text of an SMTP reply can quote the recipient, which must stay out of the logs.
            .map_err(|error| match error.status() {
                Some(status) => anyhow!("the SMTP server answered with status {status}"),
                None => error.into(),
            })?;
        Ok(())
    }
}
