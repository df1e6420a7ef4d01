use std::sync::Arc;

use webauthn_rs::Webauthn;

use crate::adapters::clock::Clock;
use crate::adapters::live::LiveHub;
use crate::adapters::mailer::Mailer;
use crate::adapters::media_store::MediaStore;
use crate::adapters::push_sender::PushSender;
use crate::adapters::receipt_verifier::ReceiptVerifier;
use crate::db::connection::Pool;
use crate::domain::app_identity::AppIdentity;
use crate::domain::credentials::AuthSecret;
use crate::domain::public_url::PublicUrl;

/// The dependencies of routes and jobs. The entry point chooses the adapters.
#[derive(Clone)]
pub struct AppState {
    pub pool: Pool,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub media_store: Arc<dyn MediaStore>,
    pub push_sender: Arc<dyn PushSender>,
    pub live_hub: LiveHub,
    pub receipt_verifier: Arc<dyn ReceiptVerifier>,
    pub auth_secret: AuthSecret,
    pub public_url: PublicUrl,
    pub app_identity: AppIdentity,
    pub webauthn: Webauthn,
}
