use std::io;
use std::net::TcpListener;

use actix_web::body::MessageBody;
use actix_web::dev::{Server, ServiceFactory, ServiceRequest, ServiceResponse};
use actix_web::middleware::{DefaultHeaders, from_fn};
use actix_web::{App, HttpServer, web};
use utoipa_actix_web::AppExt;

use crate::routes;
use crate::routes::http::request_context::track_request;
use crate::routes::http::request_limiter::{RequestLimiter, limit_request_rate};
use crate::state::AppState;

/// Equals the app's request timeout.
const SHUTDOWN_TIMEOUT_SECONDS: u64 = 15;

/// Builds the API with its middleware.
pub fn create_app(
    state: web::Data<AppState>,
    limiter: web::Data<RequestLimiter>,
) -> App<
    impl ServiceFactory<
        ServiceRequest,
        Config = (),
        Response = ServiceResponse<impl MessageBody>,
        Error = actix_web::Error,
        InitError = (),
    >,
> {
    App::new()
        .into_utoipa_app()
        .configure(routes::configure_routes)
        .into_app()
        .app_data(state)
        .app_data(limiter)
        .configure(routes::http::configure_error_handlers)
        .wrap(from_fn(limit_request_rate))
        .wrap(from_fn(track_request))
        .wrap(
            DefaultHeaders::new()
                .add(("Cache-Control", "no-store"))
                .add(("X-Content-Type-Options", "nosniff")),
        )
}

/// On SIGTERM the server stops accepting connections, closes its WebSockets and lets running
/// requests finish.
pub fn start_server(
    listener: TcpListener,
    state: AppState,
    limiter: RequestLimiter,
) -> io::Result<Server> {
    #[cfg(unix)]
    close_sockets_on_sigterm(&state)?;
    let (state, limiter) = (web::Data::new(state), web::Data::new(limiter));
    Ok(HttpServer::new(move || create_app(state.clone(), limiter.clone()))
        .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
        .listen(listener)?
        .run())
}

/// Actix waits for every open connection, and a WebSocket never ends by itself.
#[cfg(unix)]
fn close_sockets_on_sigterm(state: &AppState) -> io::Result<()> {
    use tokio::signal::unix::{SignalKind, signal};

    let mut sigterm = signal(SignalKind::terminate())?;
    let live_hub = state.live_hub.clone();
    tokio::spawn(async move {
        sigterm.recv().await;
        live_hub.begin_shutdown();
    });
    Ok(())
}
