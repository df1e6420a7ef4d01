//! Extractors, middleware and response types that all routes share.

pub mod authentication;
pub mod date_range;
pub mod error_response;
pub mod input;
pub mod multipart;
pub mod pagination;
pub mod queued_write;
pub mod request_context;
pub mod request_limiter;

use actix_web::{HttpResponse, web};

use crate::error::{AppError, AppResult};

/// Gives Actix's own errors the API's error format.
pub fn configure_error_handlers(config: &mut web::ServiceConfig) {
    let path_config = web::PathConfig::default()
        .error_handler(|error, _| AppError::invalid_input("path", error).into());
    config.app_data(path_config).default_service(web::to(reject_unknown_route));
}

async fn reject_unknown_route() -> AppResult<HttpResponse> {
    Err(AppError::NotFound)
}
