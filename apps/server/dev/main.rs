//! The dev server: the production routes with fakes, `/dev` routes and demo data.

mod database;
mod demo;
mod fakes;
mod routes;

use std::net::IpAddr;
use std::num::NonZeroUsize;
use std::path::PathBuf;
use std::sync::Arc;

use actix_cors::Cors;
use actix_web::{HttpServer, web};
use anyhow::Context;
use clap::Parser;
use squadwell_server::adapters::live::LiveHub;
use squadwell_server::adapters::media_store::DiskMediaStore;
use squadwell_server::db::connection::Connector;
use squadwell_server::db::migrations::run_migrations;
use squadwell_server::domain::app_identity::AppIdentity;
use squadwell_server::domain::host::is_loopback_host;
use squadwell_server::domain::public_url::PublicUrl;
use squadwell_server::services::passkeys::configure_webauthn;
use squadwell_server::state::AppState;
use squadwell_server::{jobs, server};
use tracing_subscriber::EnvFilter;

use crate::fakes::clock::AdjustableClock;
use crate::fakes::mailer::RecordingMailer;
use crate::fakes::push_sender::RecordingPushSender;
use crate::fakes::receipt_verifier::FakeReceiptVerifier;
use crate::fakes::request_limiter::create_permissive_limiter;

#[derive(Parser)]
struct DevConfig {
    #[arg(long, env, default_value = "postgres://postgres@localhost:5432/squadwell_dev")]
    database_url: String,
    #[arg(long, env, default_value = "16")]
    database_pool_size: NonZeroUsize,
    /// Use 0.0.0.0 to serve a phone. Anyone who reaches this server can read its sign-in codes.
    #[arg(long, env, default_value = "127.0.0.1")]
    host: IpAddr,
    #[arg(long, env, default_value_t = 8080)]
    port: u16,
    /// Defaults to http://localhost:PORT. Passkeys on a phone need an HTTPS address.
    #[arg(long, env)]
    public_url: Option<PublicUrl>,
    #[command(flatten)]
    app_identity: AppIdentity,
    #[arg(long, env, default_value = concat!(env!("CARGO_MANIFEST_DIR"), "/.dev-media"))]
    media_directory: PathBuf,
    #[arg(long, env, default_value = "warn")]
    log_filter: String,
    /// Drops the database first.
    #[arg(long)]
    reset: bool,
    #[arg(long)]
    no_demo_data: bool,
}

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    let config = DevConfig::parse();
    tracing_subscriber::fmt().with_env_filter(EnvFilter::try_new(&config.log_filter)?).init();

    let connector = Connector::new(&config.database_url)?;
    database::prepare_database(&connector, config.reset).await?;
    run_migrations(&connector).await?;

    let clock = Arc::new(AdjustableClock::default());
    let mailer = Arc::new(RecordingMailer::with_listener(|email| {
        let first_line = email.text.lines().next().unwrap_or_default();
        println!("Email to {}: {first_line}", email.to.as_str());
    }));
    let push_sender = Arc::new(RecordingPushSender::default());
    let public_url =
        config.public_url.unwrap_or(format!("http://localhost:{}", config.port).parse()?);
    let state = AppState {
        pool: connector.create_pool(config.database_pool_size)?,
        clock: clock.clone(),
        mailer: mailer.clone(),
        push_sender: push_sender.clone(),
        live_hub: LiveHub::start(connector),
        receipt_verifier: Arc::new(FakeReceiptVerifier(clock.clone())),
        auth_secret: "a fixed secret for local development".parse()?,
        media_store: Arc::new(DiskMediaStore::open(&config.media_directory)?),
        // The browser preview has its own port.
        webauthn: configure_webauthn(&public_url, &config.app_identity)?
            .allow_any_port(true)
            .build()?,
        public_url,
        app_identity: config.app_identity,
    };
    if !config.no_demo_data {
        demo::seed_demo_data(&state).await.context("cannot seed the demo data; try --reset")?;
    }

    let mut scheduler = jobs::start_scheduler(state.clone()).await?;
    let state = web::Data::new(state);
    let http_server = HttpServer::new(move || {
        server::create_app(state.clone(), create_permissive_limiter())
            .app_data(web::Data::from(clock.clone()))
            .app_data(web::Data::from(mailer.clone()))
            .app_data(web::Data::from(push_sender.clone()))
            .configure(routes::configure_routes)
            .wrap(create_cors())
    })
    .shutdown_timeout(1)
    .bind((config.host, config.port))
    .with_context(|| format!("cannot listen on {}:{}; set PORT", config.host, config.port))?;
    println!("Dev server ready at http://{}:{}", config.host, config.port);
    http_server.run().await?;
    Ok(scheduler.shutdown().await?)
}

/// Lets the browser preview call the server, from a loopback origin only.
fn create_cors() -> Cors {
    Cors::default()
        .allowed_origin_fn(|origin, _| {
            let origin = origin.to_str().ok().and_then(|origin| url::Url::parse(origin).ok());
            origin.is_some_and(|origin| origin.host_str().is_some_and(is_loopback_host))
        })
        .allow_any_method()
        .allow_any_header()
        .expose_any_header()
        .max_age(3600)
}
