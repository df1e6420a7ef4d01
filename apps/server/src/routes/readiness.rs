use diesel_async::SimpleAsyncConnection;

use super::prelude::*;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(check_readiness);
}

#[utoipa::path(security(()), responses((status = 200, description = "The database answers")))]
#[get("/ready")]
async fn check_readiness(state: Data<AppState>) -> AppResult<HttpResponse> {
    state.pool.get().await?.batch_execute("SELECT 1").await?;
    Ok(HttpResponse::Ok().finish())
}
