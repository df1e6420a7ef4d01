use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::request_context::get_request_id;
use crate::domain::import::ImportFileError;
use crate::domain::plan::PlanLimit;
use crate::error::{AppError, Conflict};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorResponse {
    code: ErrorCode,
    /// For developers. The app shows its own text for each `code`.
    message: String,
    request_id: Uuid,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    details: Option<ErrorDetails>,
}

#[derive(Serialize, ToSchema)]
#[serde(untagged)]
enum ErrorCode {
    General(GeneralErrorCode),
    Conflict(Conflict),
    ImportFile(ImportFileError),
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum GeneralErrorCode {
    CodeNotValid,
    EmailUnavailable,
    Forbidden,
    Internal,
    InvalidInput,
    MediaUnavailable,
    MembershipRemoved,
    NotFound,
    PasskeyNotValid,
    PayloadTooLarge,
    PlanLimitReached,
    RateLimited,
    Unauthenticated,
    Unavailable,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ErrorDetails {
    /// The invalid field, parameter or header.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    field: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    retry_after_seconds: Option<u64>,
    /// The plan limit behind a 402.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    limit: Option<PlanLimit>,
}

fn classify_error(error: &AppError) -> (StatusCode, ErrorCode) {
    use GeneralErrorCode as Code;
    let (status, code) = match error {
        AppError::Unauthenticated => (StatusCode::UNAUTHORIZED, Code::Unauthenticated),
        AppError::SignInCodeNotValid => (StatusCode::UNAUTHORIZED, Code::CodeNotValid),
        AppError::PlanLimitReached(_) => (StatusCode::PAYMENT_REQUIRED, Code::PlanLimitReached),
        AppError::PasskeyNotValid => (StatusCode::UNAUTHORIZED, Code::PasskeyNotValid),
        AppError::Forbidden => (StatusCode::FORBIDDEN, Code::Forbidden),
        AppError::MembershipRemoved => (StatusCode::FORBIDDEN, Code::MembershipRemoved),
        AppError::NotFound => (StatusCode::NOT_FOUND, Code::NotFound),
        AppError::InviteCodeNotValid => (StatusCode::NOT_FOUND, Code::CodeNotValid),
        AppError::Conflict(conflict) => {
            return (StatusCode::CONFLICT, ErrorCode::Conflict(*conflict));
        }
        AppError::ImportFile(error) => {
            return (StatusCode::UNPROCESSABLE_ENTITY, ErrorCode::ImportFile(*error));
        }
        AppError::PayloadTooLarge { .. } => (StatusCode::PAYLOAD_TOO_LARGE, Code::PayloadTooLarge),
        AppError::InvalidInput { .. } => (StatusCode::UNPROCESSABLE_ENTITY, Code::InvalidInput),
        AppError::RateLimited { .. } => (StatusCode::TOO_MANY_REQUESTS, Code::RateLimited),
        AppError::Internal(_) => (StatusCode::INTERNAL_SERVER_ERROR, Code::Internal),
        AppError::EmailUnavailable(_) => (StatusCode::SERVICE_UNAVAILABLE, Code::EmailUnavailable),
        AppError::MediaUnavailable(_) => (StatusCode::SERVICE_UNAVAILABLE, Code::MediaUnavailable),
        AppError::DatabaseUnavailable(_) | AppError::TransactionConflict(_) => {
            (StatusCode::SERVICE_UNAVAILABLE, Code::Unavailable)
        }
    };
    (status, ErrorCode::General(code))
}

fn get_error_details(error: &AppError) -> Option<ErrorDetails> {
    match error {
        AppError::InvalidInput { field, .. } => {
            Some(ErrorDetails { field: Some(field.clone()), ..Default::default() })
        }
        AppError::RateLimited { retry_after_seconds } => Some(ErrorDetails {
            retry_after_seconds: Some(*retry_after_seconds),
            ..Default::default()
        }),
        AppError::PlanLimitReached(limit) => {
            Some(ErrorDetails { limit: Some(*limit), ..Default::default() })
        }
        _ => None,
    }
}

impl ResponseError for AppError {
    fn status_code(&self) -> StatusCode {
        classify_error(self).0
    }

    fn error_response(&self) -> HttpResponse {
        let (status, code) = classify_error(self);
        if status.is_server_error() {
            let error: &dyn std::error::Error = self;
            tracing::error!(
                error,
                cause = error.source().map(ToString::to_string),
                "request failed"
            );
        }
        let mut response = HttpResponse::build(status);
        if let Self::RateLimited { retry_after_seconds } = self {
            response.insert_header((header::RETRY_AFTER, *retry_after_seconds));
        }
        response.json(ErrorResponse {
            code,
            message: self.to_string(),
            request_id: get_request_id(),
            details: get_error_details(self),
        })
    }
}
