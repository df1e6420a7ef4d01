use std::io;
use std::net::TcpListener;

use actix_web::body::MessageBody;
use actix_web::dev::{Server, ServiceFactory, ServiceRequest, ServiceResponse};
use actix_web::middleware::{DefaultHeaders, from_fn};
use actix_web::{App, HttpServer, web};
use utoipa_actix_web::AppExt;

use crate::routes;
use crate::routes::http::request_context::track_request;
use crate::state::AppState;

/// Builds the API with its middleware.
pub fn create_app(
    state: web::Data<AppState>,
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
        .configure(routes::http::configure_error_handlers)
        .wrap(from_fn(track_request))
        .wrap(
            DefaultHeaders::new()
                .add(("Cache-Control", "no-store"))
                .add(("X-Content-Type-Options", "nosniff")),
        )
}

pub fn start_server(listener: TcpListener, state: AppState) -> io::Result<Server> {
    let state = web::Data::new(state);
    Ok(HttpServer::new(move || create_app(state.clone())).listen(listener)?.run())
}
