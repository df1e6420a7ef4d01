use std::str::FromStr;

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use jiff::SignedDuration;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::error::{AppError, AppResult};
use crate::services::access::Caller;
use crate::services::queued_write::{IDEMPOTENCY_KEY_HEADER, QUEUE_AGE_HEADER, QueuedWrite};

/// List it under `params` of each handler that extracts a `QueuedWrite`.
#[derive(IntoParams)]
#[into_params(parameter_in = Header)]
pub struct QueuedWriteHeaders {
    /// A request that repeats the key gets the original response.
    #[param(rename = "Idempotency-Key", nullable = false)]
    idempotency_key: Option<Uuid>,
    /// The device's send time minus its capture time, at most 28 days.
    #[param(rename = "X-Queue-Age-Ms", nullable = false)]
    queue_age_ms: Option<i64>,
}

impl FromRequest for QueuedWrite {
    type Error = AppError;
    type Future = LocalBoxFuture<'static, AppResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let caller = Caller::extract(&request).await?;
            let headers = QueuedWriteHeaders {
                idempotency_key: parse_header(&request, IDEMPOTENCY_KEY_HEADER, "a UUID")?,
                queue_age_ms: parse_header(&request, QUEUE_AGE_HEADER, "an integer")?,
            };
            Ok(Self {
                caller,
                idempotency_key: headers.idempotency_key,
                request_target: format!("{} {}", request.method(), request.path()),
                queue_age: SignedDuration::from_millis(headers.queue_age_ms.unwrap_or(0).max(0)),
            })
        })
    }
}

fn parse_header<T: FromStr>(
    request: &HttpRequest,
    name: &str,
    expected_format: &str,
) -> AppResult<Option<T>> {
    let Some(value) = request.headers().get(name) else { return Ok(None) };
    match value.to_str().ok().and_then(|text| text.parse().ok()) {
        Some(parsed_value) => Ok(Some(parsed_value)),
        None => Err(AppError::invalid_input(name, format!("must be {expected_format}"))),
    }
}
