use super::http::authentication::Authentication;
use super::prelude::*;
use crate::db::device_tokens::{Device, NotificationToggles};
use crate::domain::notification::{DevicePlatform, DeviceToken};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(register_device_token);
}

#[derive(Deserialize, ToSchema)]
struct DeviceTokenRequest {
    token: DeviceToken,
    platform: DevicePlatform,
    /// All are on when absent.
    #[serde(default)]
    toggles: NotificationToggles,
}

#[utoipa::path(
    request_body = DeviceTokenRequest,
    responses((status = 204, description = "The device belongs to the caller until they sign out"))
)]
#[post("/device-tokens")]
async fn register_device_token(
    state: Data<AppState>,
    Authentication { caller, token_id }: Authentication,
    JsonBody(body): JsonBody<DeviceTokenRequest>,
) -> AppResult<HttpResponse> {
    let device = Device {
        token: body.token.into_string(),
        user_id: caller.user_id,
        auth_token_id: Some(token_id),
        platform: body.platform,
        toggles: body.toggles,
        updated_at: caller.now,
    };
    db::device_tokens::upsert_device(&mut *state.pool.get().await?, &device).await?;
    Ok(HttpResponse::NoContent().finish())
}
