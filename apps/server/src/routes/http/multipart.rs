use actix_multipart::MultipartError;
use actix_multipart::form::{MultipartCollect, MultipartForm};
use actix_web::dev::Payload;
use actix_web::error::PayloadError;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use futures_util::{FutureExt, TryFutureExt};

use crate::error::{AppError, AppResult};

/// A multipart form whose errors have the API's format. `MAX_FILE_BYTES` is the
/// `#[multipart(limit)]` of its file field, for the error message.
pub struct MultipartBody<Form, const MAX_FILE_BYTES: usize>(pub Form);

impl<Form: MultipartCollect + 'static, const MAX_FILE_BYTES: usize> FromRequest
    for MultipartBody<Form, MAX_FILE_BYTES>
{
    type Error = AppError;
    type Future = LocalBoxFuture<'static, AppResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        MultipartForm::<Form>::from_request(request, payload)
            .map_ok(|form| Self(form.into_inner()))
            .map_err(|error| convert_error(&error, MAX_FILE_BYTES))
            .boxed_local()
    }
}

fn convert_error(error: &actix_web::Error, max_bytes: usize) -> AppError {
    match error.as_error() {
        Some(MultipartError::Payload(PayloadError::Overflow)) => {
            AppError::PayloadTooLarge { max_bytes }
        }
        Some(
            MultipartError::Field { name, .. }
            | MultipartError::MissingField(name)
            | MultipartError::DuplicateField(name),
        ) => AppError::invalid_input(name, error),
        _ => AppError::invalid_input("body", error),
    }
}
