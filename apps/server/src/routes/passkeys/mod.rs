mod well_known;

use actix_web::delete;
use serde_json::Value;
use webauthn_rs::prelude::{PublicKeyCredential, RegisterPublicKeyCredential};

use super::auth::SignInResponse;
use super::http::pagination::Page;
use super::prelude::*;
use crate::db::passkeys::StoredPasskey;
use crate::domain::user::PasskeyName;
use crate::services::passkeys::IssuedChallenge;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_passkey_registration_challenge)
        .service(register_passkey)
        .service(create_passkey_assertion_challenge)
        .service(assert_passkey)
        .service(list_passkeys)
        .service(delete_passkey)
        .configure(well_known::configure_routes);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PasskeyChallenge {
    /// Valid for one answer, within 5 minutes.
    challenge_id: Uuid,
    /// WebAuthn's creation or request options, in their JSON form.
    options: Value,
}

impl From<IssuedChallenge> for PasskeyChallenge {
    fn from(challenge: IssuedChallenge) -> Self {
        Self { challenge_id: challenge.id, options: challenge.options }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PasskeyRegistrationRequest {
    challenge_id: Uuid,
    /// WebAuthn's `RegistrationResponseJSON`.
    #[schema(value_type = Value)]
    credential: RegisterPublicKeyCredential,
    name: PasskeyName,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PasskeyAssertionRequest {
    challenge_id: Uuid,
    /// WebAuthn's `AuthenticationResponseJSON`.
    #[schema(value_type = Value)]
    credential: PublicKeyCredential,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Passkey)]
struct PasskeyResponse {
    id: Uuid,
    name: String,
    created_at: Timestamp,
    #[schema(required)]
    last_used_at: Option<Timestamp>,
}

impl From<StoredPasskey> for PasskeyResponse {
    fn from(passkey: StoredPasskey) -> Self {
        Self {
            id: passkey.id,
            name: passkey.name,
            created_at: passkey.created_at,
            last_used_at: passkey.last_used_at,
        }
    }
}

#[utoipa::path(responses((status = 200, description = "The challenge", body = PasskeyChallenge)))]
#[post("/auth/passkey/register/challenge")]
async fn create_passkey_registration_challenge(
    state: Data<AppState>,
    caller: Caller,
) -> AppResult<Json<PasskeyChallenge>> {
    Ok(Json(services::passkeys::start_registration(&state, caller).await?.into()))
}

#[utoipa::path(
    request_body = PasskeyRegistrationRequest,
    responses((status = 200, description = "The new passkey", body = PasskeyResponse))
)]
#[post("/auth/passkey/register")]
async fn register_passkey(
    state: Data<AppState>,
    caller: Caller,
    JsonBody(body): JsonBody<PasskeyRegistrationRequest>,
) -> AppResult<Json<PasskeyResponse>> {
    let PasskeyRegistrationRequest { challenge_id, credential, name } = body;
    let passkey =
        services::passkeys::finish_registration(&state, caller, challenge_id, &credential, name)
            .await?;
    Ok(Json(passkey.into()))
}

#[utoipa::path(
    security(()),
    responses((status = 200, description = "The challenge", body = PasskeyChallenge))
)]
#[post("/auth/passkey/assert/challenge")]
async fn create_passkey_assertion_challenge(
    state: Data<AppState>,
) -> AppResult<Json<PasskeyChallenge>> {
    Ok(Json(services::passkeys::start_sign_in(&state).await?.into()))
}

#[utoipa::path(
    security(()),
    request_body = PasskeyAssertionRequest,
    responses((status = 200, description = "The bearer token and its user", body = SignInResponse))
)]
#[post("/auth/passkey/assert")]
async fn assert_passkey(
    state: Data<AppState>,
    JsonBody(body): JsonBody<PasskeyAssertionRequest>,
) -> AppResult<Json<SignInResponse>> {
    let sign_in =
        services::passkeys::finish_sign_in(&state, body.challenge_id, &body.credential).await?;
    Ok(Json(sign_in.into()))
}

#[utoipa::path(responses(
    (status = 200, description = "The caller's passkeys, oldest first", body = Page<PasskeyResponse>)
))]
#[get("/me/passkeys")]
async fn list_passkeys(
    state: Data<AppState>,
    caller: Caller,
) -> AppResult<Json<Page<PasskeyResponse>>> {
    let passkeys =
        db::passkeys::list_passkeys(&mut *state.pool.get().await?, caller.user_id).await?;
    Ok(Json(Page::complete(passkeys.into_iter().map(Into::into).collect())))
}

#[utoipa::path(responses((status = 204, description = "The passkey no longer signs in")))]
#[delete("/me/passkeys/{id}")]
async fn delete_passkey(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<HttpResponse> {
    db::passkeys::delete_passkey(&mut *state.pool.get().await?, caller.user_id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}
