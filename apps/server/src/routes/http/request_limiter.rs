//! Request rates per client address, counted in each process's memory.

use std::net::{IpAddr, Ipv6Addr};
use std::num::NonZeroU32;
use std::sync::atomic::{AtomicU64, Ordering};

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header::X_FORWARDED_FOR;
use actix_web::middleware::Next;
use actix_web::web::Data;
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};
use ipnet::IpNet;

use crate::config::RequestLimitConfig;
use crate::error::{AppError, AppResult};

/// A client can spend this many seconds of its rate at once, as a whole team does on one Wi-Fi.
const BURST_SECONDS: NonZeroU32 = NonZeroU32::new(30).unwrap();
const REQUESTS_PER_CLEANUP: u64 = 10_000;
const IPV6_NETWORK_MASK: Ipv6Addr = Ipv6Addr::new(0xffff, 0xffff, 0xffff, 0xffff, 0, 0, 0, 0);

pub struct RequestLimiter {
    requests: DefaultKeyedRateLimiter<IpAddr>,
    /// Stricter, because each of these requests sends an email.
    code_requests: DefaultKeyedRateLimiter<IpAddr>,
    trusted_proxies: Vec<IpNet>,
    request_count: AtomicU64,
}

impl RequestLimiter {
    pub fn new(config: RequestLimitConfig) -> Self {
        let burst_size = config.requests_per_second.saturating_mul(BURST_SECONDS);
        let quota = Quota::per_second(config.requests_per_second).allow_burst(burst_size);
        Self {
            requests: RateLimiter::keyed(quota),
            code_requests: RateLimiter::keyed(Quota::per_hour(config.code_requests_per_hour)),
            trusted_proxies: config.trusted_proxies,
            request_count: AtomicU64::new(0),
        }
    }

    fn check_request(&self, request: &ServiceRequest) -> AppResult<()> {
        if self.request_count.fetch_add(1, Ordering::Relaxed).is_multiple_of(REQUESTS_PER_CLEANUP) {
            self.requests.retain_recent();
            self.code_requests.retain_recent();
        }
        let key = match self.get_client_address(request) {
            // One subscriber controls a whole /64 network.
            Some(IpAddr::V6(address)) => (address & IPV6_NETWORK_MASK).into(),
            Some(address) => address,
            None => return Ok(()),
        };
        check_rate(&self.requests, key)?;
        // `match_info` has the percent-decoded path, which is the one that gets routed.
        if request.match_info().as_str() == "/auth/code/request" {
            check_rate(&self.code_requests, key)?;
        }
        Ok(())
    }

    /// Follows `X-Forwarded-For` from the right for as long as the hop is a trusted proxy, because
    /// the client controls everything to the left of that.
    fn get_client_address(&self, request: &ServiceRequest) -> Option<IpAddr> {
        let header_values = request.headers().get_all(X_FORWARDED_FOR);
        let mut forwarded_addresses =
            header_values.flat_map(|value| value.as_bytes().split(|byte| *byte == b',')).rev();
        let mut address = request.peer_addr()?.ip().to_canonical();
        while self.trusted_proxies.iter().any(|network| network.contains(&address)) {
            match forwarded_addresses.next().and_then(parse_address) {
                Some(forwarded_address) => address = forwarded_address.to_canonical(),
                None => break,
            }
        }
        Some(address)
    }
}

fn parse_address(bytes: &[u8]) -> Option<IpAddr> {
    str::from_utf8(bytes).ok()?.trim().parse().ok()
}

fn check_rate(limiter: &DefaultKeyedRateLimiter<IpAddr>, key: IpAddr) -> AppResult<()> {
    limiter.check_key(&key).map_err(|refusal| AppError::RateLimited {
        retry_after_seconds: refusal.wait_time_from(limiter.clock().now()).as_secs() + 1,
    })
}

pub async fn limit_request_rate(
    limiter: Data<RequestLimiter>,
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    match limiter.check_request(&request) {
        Ok(()) => Ok(next.call(request).await?.map_into_left_body()),
        Err(error) => Ok(request.error_response(error).map_into_right_body()),
    }
}
