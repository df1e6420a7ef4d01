use std::time::Instant;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header::{HeaderName, HeaderValue};
use actix_web::middleware::Next;
use actix_web::web::Data;
use tracing::Instrument;
use uuid::Uuid;

use crate::state::AppState;

const REQUEST_ID_HEADER: HeaderName = HeaderName::from_static("x-request-id");
/// The app corrects its clock with this header.
const SERVER_TIME_HEADER: HeaderName = HeaderName::from_static("x-server-time");

tokio::task_local! {
    static REQUEST_ID: Uuid;
}

/// Returns the nil UUID outside a request.
pub fn get_request_id() -> Uuid {
    REQUEST_ID.try_with(|request_id| *request_id).unwrap_or_default()
}

/// Assigns a request id and logs one line per request. The line has the route pattern and never
/// the URL, headers or body, which can hold credentials and health data.
pub async fn track_request(
    state: Data<AppState>,
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let started_at = Instant::now();
    let request_id = Uuid::new_v4();
    let span = tracing::info_span!("request", %request_id);
    let mut response =
        REQUEST_ID.scope(request_id, next.call(request)).instrument(span.clone()).await?;

    tracing::info!(
        parent: &span,
        method = %response.request().method(),
        route = response.request().match_pattern(),
        status = response.status().as_u16(),
        duration_ms = started_at.elapsed().as_secs_f64() * 1000.0,
        "request completed"
    );
    let headers = response.headers_mut();
    headers.insert(REQUEST_ID_HEADER, HeaderValue::try_from(request_id.to_string())?);
    headers.insert(SERVER_TIME_HEADER, HeaderValue::try_from(format!("{:.3}", state.clock.now()))?);
    Ok(response)
}
