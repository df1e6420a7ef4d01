//! Settings of the production server, read from the environment and validated at start-up.
//!
//! A setting that holds a secret is a `String` and is parsed later, because clap prints a value
//! that it rejects.

use std::net::IpAddr;
use std::num::{NonZeroU32, NonZeroUsize};
use std::path::PathBuf;

use clap::Args;
use ipnet::IpNet;
use lettre::message::Mailbox;

use crate::domain::app_identity::AppIdentity;
use crate::domain::calendar::BoundedDate;

use crate::domain::email_address::EmailAddress;
use crate::domain::plan::Plan;
use crate::domain::public_url::PublicUrl;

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
    /// The HTTPS address at which phones reach this server, such as https://api.example.com.
    /// Passkeys are bound to its domain, and invite links start with it.
    #[arg(long, env)]
    pub public_url: PublicUrl,
    #[command(flatten)]
    pub app_identity: AppIdentity,
    /// Directory for photos and logos, on a persistent volume that all server processes share.
    #[arg(long, env)]
    pub media_directory: PathBuf,
    /// Random key of at least 32 characters for the HMAC of sign-in codes.
    #[arg(long, env, hide_env_values = true)]
    pub auth_secret: String,
    /// smtps://user:password@host, or smtp://user:password@host?tls=required for STARTTLS.
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,
    /// Sender of all email, such as "Squadwell <no-reply@example.com>".
    #[arg(long, env)]
    pub mail_from: Mailbox,
    #[command(flatten)]
    pub request_limits: RequestLimitConfig,
    /// Log filter in the syntax of `tracing_subscriber::EnvFilter`.
    #[arg(long, env, default_value = "info")]
    pub log_filter: String,
}

#[derive(Args)]
pub struct SetPlanConfig {
    #[command(flatten)]
    pub database: DatabaseConfig,
    /// The address that the team owner signs in with.
    pub email: EmailAddress,
    pub plan: Plan,
    /// The date (YYYY-MM-DD, UTC) on which the 7-day grace period starts. Default: never.
    #[arg(long)]
    pub renews_on: Option<BoundedDate>,
}

#[derive(Args)]
pub struct RequestLimitConfig {
    /// Sustained request rate per client address. A burst of 30 seconds' worth is allowed.
    #[arg(long, env, default_value = "100")]
    pub requests_per_second: NonZeroU32,
    /// Sign-in code emails per client address.
    #[arg(long, env, default_value = "300")]
    pub code_requests_per_hour: NonZeroU32,
    /// Networks of the reverse proxies whose X-Forwarded-For is trusted, such as 10.0.0.0/8.
    #[arg(long, env, value_delimiter = ',', value_parser = parse_proxy_network)]
    pub trusted_proxies: Vec<IpNet>,
}

fn parse_proxy_network(text: &str) -> anyhow::Result<IpNet> {
    let network: IpNet = text.trim().parse()?;
    anyhow::ensure!(network.prefix_len() > 0, "must not cover every address");
    Ok(network)
}
