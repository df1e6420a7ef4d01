use std::net::TcpListener;
use std::sync::Arc;

use anyhow::Context;
use clap::Parser;
use jiff::tz::TimeZone;
use squadwell_server::adapters::clock::{Clock, SystemClock};
use squadwell_server::adapters::live::LiveHub;
use squadwell_server::adapters::media_store::DiskMediaStore;
use squadwell_server::adapters::push_sender::SocketPushSender;
use squadwell_server::adapters::receipt_verifier::RejectingReceiptVerifier;
use squadwell_server::adapters::smtp_mailer::SmtpMailer;
use squadwell_server::config::{DatabaseConfig, ServerConfig, SetPlanConfig};
use squadwell_server::db::connection::Connector;
use squadwell_server::db::migrations::run_migrations;
use squadwell_server::routes::http::request_limiter::RequestLimiter;
use squadwell_server::services::passkeys::configure_webauthn;
use squadwell_server::services::subscriptions::set_plan;
use squadwell_server::state::AppState;
use squadwell_server::{jobs, routes, server};
use tracing_subscriber::EnvFilter;

#[derive(Parser)]
#[command(version, about = "The Squadwell API server")]
enum Command {
    /// Applies pending migrations, then serves the API.
    Serve(Box<ServerConfig>),
    /// Applies pending migrations.
    Migrate(DatabaseConfig),
    /// Sets the plan of a user who has signed in.
    SetPlan(SetPlanConfig),
    /// Prints the OpenAPI document.
    ExportOpenapi,
}

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    match Command::parse() {
        Command::Serve(config) => serve_api(*config).await,
        Command::Migrate(config) => run_migrations(&Connector::new(&config.database_url)?).await,
        Command::SetPlan(config) => set_user_plan(config).await,
        Command::ExportOpenapi => {
            println!("{}", routes::openapi::build_document().to_pretty_json()?);
            Ok(())
        }
    }
}

async fn serve_api(config: ServerConfig) -> anyhow::Result<()> {
    let log_filter = EnvFilter::try_new(&config.log_filter).context("LOG_FILTER is invalid")?;
    tracing_subscriber::fmt().json().with_env_filter(log_filter).init();

    let auth_secret = config.auth_secret.parse().context("AUTH_SECRET is invalid")?;
    let smtp_url = config.smtp_url.parse().context("SMTP_URL is invalid")?;
    let connector = Connector::new(&config.database.database_url)?;
    let state = AppState {
        pool: connector.create_pool(config.database_pool_size)?,
        clock: Arc::new(SystemClock),
        mailer: Arc::new(SmtpMailer::new(&smtp_url, config.mail_from)?),
        media_store: Arc::new(DiskMediaStore::open(&config.media_directory)?),
        push_sender: Arc::new(SocketPushSender),
        live_hub: LiveHub::start(connector.clone()),
        receipt_verifier: Arc::new(RejectingReceiptVerifier),
        auth_secret,
        webauthn: configure_webauthn(&config.public_url, &config.app_identity)?.build()?,
        public_url: config.public_url,
        app_identity: config.app_identity,
    };
    run_migrations(&connector).await?;

    let listener = TcpListener::bind((config.host, config.port))
        .with_context(|| format!("cannot listen on {}:{}", config.host, config.port))?;
    let mut scheduler = jobs::start_scheduler(state.clone()).await?;
    tracing::info!(address = %listener.local_addr()?, "listening");
    server::start_server(listener, state, RequestLimiter::new(config.request_limits))?.await?;
    Ok(scheduler.shutdown().await?)
}

async fn set_user_plan(config: SetPlanConfig) -> anyhow::Result<()> {
    let SetPlanConfig { database, email, plan, renews_on } = config;
    let connection = &mut Connector::new(&database.database_url)?.connect_at_startup().await?;
    let renews_at =
        renews_on.map(|date| TimeZone::UTC.to_timestamp(date.get().into())).transpose()?;
    let subscription = set_plan(connection, &email, plan, renews_at, SystemClock.now())
        .await?
        .with_context(|| format!("no account has the address {}", email.as_str()))?;
    println!("{}: plan {plan:?}, status {:?}", email.as_str(), subscription.status);
    Ok(())
}
