//! The builds of the app that may use this server's passkeys and open its links.

use std::str::FromStr;

use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use clap::Args;
use itertools::Itertools;

use super::bounded::InvalidValue;

const APPLE_TEAM_ID_LENGTH: usize = 10;

#[derive(Debug, Clone, Args)]
pub struct AppIdentity {
    /// Comma-separated Apple team id and bundle id of each iOS build, such as
    /// ABCDE12345.app.squadwell. Without it, iOS has no passkeys and opens no invite link.
    #[arg(long, env, value_delimiter = ',')]
    pub apple_app_ids: Vec<AppleAppId>,
    /// Package name of the Android app.
    #[arg(long, env, default_value = "app.squadwell")]
    pub android_package: String,
    /// Comma-separated SHA-256 fingerprints of the Android signing certificates, as AB:CD:...
    /// Without it, Android has no passkeys and opens no invite link.
    #[arg(long, env, value_delimiter = ',')]
    pub android_cert_fingerprints: Vec<CertFingerprint>,
}

#[derive(Debug, Clone, serde::Serialize)]
pub struct AppleAppId(String);

impl FromStr for AppleAppId {
    type Err = InvalidValue;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let text = text.trim();
        let is_valid = text.split_once('.').is_some_and(|(team_id, bundle_id)| {
            team_id.len() == APPLE_TEAM_ID_LENGTH
                && team_id.chars().all(|c| c.is_ascii_uppercase() || c.is_ascii_digit())
                && !bundle_id.is_empty()
        });
        if !is_valid {
            let reason = "must be a 10-character team id, a dot and a bundle id";
            return Err(InvalidValue(reason.to_owned()));
        }
        Ok(Self(text.to_owned()))
    }
}

#[derive(Debug, Clone)]
pub struct CertFingerprint([u8; 32]);

impl CertFingerprint {
    /// The notation of `assetlinks.json`.
    pub fn format_hex(&self) -> String {
        self.0.iter().map(|byte| format!("{byte:02X}")).join(":")
    }

    /// The WebAuthn origin of an app that is signed with this certificate.
    pub fn format_origin(&self) -> String {
        format!("android:apk-key-hash:{}", URL_SAFE_NO_PAD.encode(self.0))
    }
}

impl FromStr for CertFingerprint {
    type Err = InvalidValue;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let bytes: Option<Vec<u8>> =
            text.trim().split(':').map(|pair| u8::from_str_radix(pair, 16).ok()).collect();
        bytes.and_then(|bytes| bytes.try_into().ok()).map(Self).ok_or_else(|| {
            InvalidValue("must be 32 hexadecimal bytes separated by colons".to_owned())
        })
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn rejects_bundle_id_without_team_id() {
        assert!("app.squadwell".parse::<AppleAppId>().is_err());
    }

    #[test]
    fn rejects_sha1_fingerprint() {
        assert!(["AB"; 20].join(":").parse::<CertFingerprint>().is_err());
    }
}
