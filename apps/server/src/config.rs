//! Settings of the production server, read from the environment and validated at start-up.

use std::net::IpAddr;
use std::num::NonZeroUsize;

use clap::Args;
use lettre::message::Mailbox;
use url::Url;

use crate::domain::credentials::AuthSecret;

#[derive(Args)]
pub struct DatabaseConfig {
    /// PostgreSQL address, such as postgres://user:password@host/squadwell.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,
}

#[derive(Args)]
pub struct ServerConfig {
    #[command(flatten)]
    pub database: DatabaseConfig,
    /// Maximum number of pooled PostgreSQL connections.
    #[arg(long, env, default_value = "16")]
    pub database_pool_size: NonZeroUsize,
    /// IP address to listen on.
    #[arg(long, env, default_value = "127.0.0.1")]
    pub host: IpAddr,
    /// TCP port to listen on.
    #[arg(long, env, default_value_t = 8080)]
    pub port: u16,
    /// Random key of at least 32 characters for the HMAC of sign-in codes.
    #[arg(long, env, hide_env_values = true)]
    pub auth_secret: AuthSecret,
    /// smtps://user:password@host, or smtp://user:password@host?tls=required for STARTTLS.
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: Url,
    /// Sender of all email, such as "Squadwell <no-reply@example.com>".
    #[arg(long, env)]
    pub mail_from: Mailbox,
    /// Log filter in the syntax of `tracing_subscriber::EnvFilter`.
    #[arg(long, env, default_value = "info")]
    pub log_filter: String,
}
