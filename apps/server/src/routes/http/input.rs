//! Extractors that answer invalid input with 422 and the name of the field.

use std::fmt::Display;
use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest, web};
use futures_util::future::LocalBoxFuture;
use serde::de::DeserializeOwned;

use crate::error::{AppError, AppResult};

const MAX_JSON_BYTES: usize = 64 * 1024;

pub struct JsonBody<T>(pub T);

impl<T: DeserializeOwned> FromRequest for JsonBody<T> {
    type Error = actix_web::Error;
    type Future = LocalBoxFuture<'static, actix_web::Result<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let payload = web::Payload::from_request(request, payload);
        Box::pin(async move {
            let bytes = payload
                .await?
                .to_bytes_limited(MAX_JSON_BYTES)
                .await
                .map_err(|_| AppError::PayloadTooLarge { max_bytes: MAX_JSON_BYTES })?
                .map_err(|error| AppError::invalid_input("body", error))?;
            let mut deserializer = serde_json::Deserializer::from_slice(&bytes);
            let value = serde_path_to_error::deserialize(&mut deserializer)
                .map_err(|error| convert_error(&error, "body"))?;
            deserializer.end().map_err(|error| AppError::invalid_input("body", error))?;
            Ok(Self(value))
        })
    }
}

pub struct QueryParams<T>(pub T);

impl<T: DeserializeOwned> FromRequest for QueryParams<T> {
    type Error = AppError;
    type Future = Ready<AppResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let pairs = url::form_urlencoded::parse(request.query_string().as_bytes());
        let result = serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs));
        ready(result.map(Self).map_err(|error| convert_error(&error, "query")))
    }
}

fn convert_error(error: &serde_path_to_error::Error<impl Display>, root_name: &str) -> AppError {
    let reason = error.inner().to_string();
    // serde reports a missing field at the path of its parent, and names it only in the message.
    let missing_field =
        reason.strip_prefix("missing field `").and_then(|rest| rest.split('`').next());
    let path = error.path().to_string();
    let field = match (path.as_str(), missing_field) {
        ("." | "?", None) => root_name.to_owned(),
        (".", Some(name)) => name.to_owned(),
        (_, Some(name)) => format!("{path}.{name}"),
        (_, None) => path,
    };
    AppError::invalid_input(field, reason)
}
