use url::Url;
use webauthn_rs::WebauthnBuilder;

use crate::domain::app_identity::AppIdentity;
use crate::domain::public_url::PublicUrl;

/// Accepts ceremonies from `public_url`, which is the origin on iOS, and from the Android builds.
pub fn configure_webauthn<'a>(
    public_url: &'a PublicUrl,
    app_identity: &AppIdentity,
) -> anyhow::Result<WebauthnBuilder<'a>> {
    let mut builder =
        WebauthnBuilder::new(public_url.domain(), public_url.as_url())?.rp_name("Squadwell");
    for fingerprint in &app_identity.android_cert_fingerprints {
        builder = builder.append_allowed_origin(&Url::parse(&fingerprint.format_origin())?);
    }
    Ok(builder)
}
