//! The files with which iOS and Android associate the app with this domain, for passkeys and for
//! invite links.

use serde_json::{Value, json};

use crate::domain::app_identity::CertFingerprint;
use crate::routes::prelude::*;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_apple_app_site_association).service(get_asset_links);
}

#[utoipa::path(
    security(()),
    responses((status = 200, description = "The associated iOS apps", body = Value))
)]
#[get("/.well-known/apple-app-site-association")]
async fn get_apple_app_site_association(state: Data<AppState>) -> Json<Value> {
    let app_ids = &state.app_identity.apple_app_ids;
    Json(json!({
        "webcredentials": { "apps": app_ids },
        "applinks": { "details": [{ "appIDs": app_ids, "components": [{ "/": "/join/*" }] }] },
    }))
}

#[utoipa::path(
    security(()),
    responses((status = 200, description = "The associated Android app", body = Value))
)]
#[get("/.well-known/assetlinks.json")]
async fn get_asset_links(state: Data<AppState>) -> Json<Value> {
    let identity = &state.app_identity;
    let fingerprints: Vec<_> =
        identity.android_cert_fingerprints.iter().map(CertFingerprint::format_hex).collect();
    Json(json!([{
        "relation": [
            "delegate_permission/common.handle_all_urls",
            "delegate_permission/common.get_login_creds",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": identity.android_package,
            "sha256_cert_fingerprints": fingerprints,
        },
    }]))
}
