use actix_web::dev::Payload;
use actix_web::http::header::AUTHORIZATION;
use actix_web::web::Data;
use actix_web::{FromRequest, HttpRequest};
use anyhow::Context;
use futures_util::future::LocalBoxFuture;
use futures_util::{FutureExt, TryFutureExt};
use uuid::Uuid;

use crate::error::{AppError, AppResult};
use crate::services::access::Caller;
use crate::services::auth_tokens::authenticate_token;
use crate::state::AppState;

/// A caller with the id of their `AuthToken`. Most handlers extract `Caller` alone.
pub struct Authentication {
    pub caller: Caller,
    pub token_id: Uuid,
}

async fn authenticate_request(request: HttpRequest) -> AppResult<Authentication> {
    let state = request.app_data::<Data<AppState>>().context("AppState is not registered")?;
    let bearer_token = request
        .headers()
        .get(AUTHORIZATION)
        .and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "))
        .ok_or(AppError::Unauthenticated)?;
    let now = state.clock.now();
    let auth_token = authenticate_token(&mut *state.pool.get().await?, bearer_token, now).await?;
    Ok(Authentication {
        caller: Caller { user_id: auth_token.user_id, now },
        token_id: auth_token.id,
    })
}

impl FromRequest for Authentication {
    type Error = AppError;
    type Future = LocalBoxFuture<'static, AppResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        authenticate_request(request.clone()).boxed_local()
    }
}

impl FromRequest for Caller {
    type Error = AppError;
    type Future = LocalBoxFuture<'static, AppResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        authenticate_request(request.clone())
            .map_ok(|authentication| authentication.caller)
            .boxed_local()
    }
}
