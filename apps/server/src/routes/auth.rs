use super::http::authentication::Authentication;
use super::me::UserResponse;
use super::prelude::*;
use crate::domain::email_address::EmailAddress;
use crate::services::sign_in::SignIn;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(request_sign_in_code).service(verify_sign_in_code).service(sign_out);
}

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    email: EmailAddress,
}

#[derive(Deserialize, ToSchema)]
struct CodeVerificationRequest {
    email: EmailAddress,
    code: String,
}

#[derive(Serialize, ToSchema)]
pub struct SignInResponse {
    token: String,
    user: UserResponse,
}

impl From<SignIn> for SignInResponse {
    fn from(sign_in: SignIn) -> Self {
        Self { token: sign_in.token, user: sign_in.user.into() }
    }
}

#[utoipa::path(
    security(()),
    request_body = CodeRequest,
    responses((status = 204, description = "A code was emailed"))
)]
#[post("/auth/code/request")]
async fn request_sign_in_code(
    state: Data<AppState>,
    JsonBody(body): JsonBody<CodeRequest>,
) -> AppResult<HttpResponse> {
    services::sign_in::request_code(&state, body.email).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(
    security(()),
    request_body = CodeVerificationRequest,
    responses((status = 200, description = "The bearer token and its user", body = SignInResponse))
)]
#[post("/auth/code/verify")]
async fn verify_sign_in_code(
    state: Data<AppState>,
    JsonBody(body): JsonBody<CodeVerificationRequest>,
) -> AppResult<Json<SignInResponse>> {
    let sign_in = services::sign_in::verify_code(&state, &body.email, body.code.trim()).await?;
    Ok(Json(sign_in.into()))
}

#[utoipa::path(responses((status = 204, description = "The bearer token was revoked")))]
#[post("/auth/signout")]
async fn sign_out(
    state: Data<AppState>,
    authentication: Authentication,
) -> AppResult<HttpResponse> {
    db::auth_tokens::delete_token(&mut *state.pool.get().await?, authentication.token_id).await?;
    Ok(HttpResponse::NoContent().finish())
}
