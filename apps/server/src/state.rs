use std::sync::Arc;

use crate::adapters::clock::Clock;
use crate::adapters::mailer::Mailer;
use crate::db::connection::Pool;
use crate::domain::credentials::AuthSecret;

/// The dependencies of routes and jobs. The entry point chooses the adapters.
#[derive(Clone)]
pub struct AppState {
    pub pool: Pool,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub auth_secret: AuthSecret,
}
