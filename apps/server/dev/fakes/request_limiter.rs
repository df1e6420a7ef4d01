use std::num::NonZeroU32;

use actix_web::web::Data;
use squadwell_server::config::RequestLimitConfig;
use squadwell_server::routes::http::request_limiter::RequestLimiter;

const HIGH_LIMIT: NonZeroU32 = NonZeroU32::new(1_000_000).unwrap();

/// Returns a limiter that no local client reaches.
pub fn create_permissive_limiter() -> Data<RequestLimiter> {
    Data::new(RequestLimiter::new(RequestLimitConfig {
        requests_per_second: HIGH_LIMIT,
        code_requests_per_hour: HIGH_LIMIT,
        trusted_proxies: Vec::new(),
    }))
}
