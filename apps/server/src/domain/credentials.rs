//! Sign-in codes and bearer tokens. Only their hashes are stored.

use std::str::FromStr;

use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use hmac::{Hmac, KeyInit, Mac};
use jiff::SignedDuration;
use sha2::{Digest, Sha256};

use super::bounded::InvalidValue;
use super::email_address::EmailAddress;

pub const SIGN_IN_CODE_LIFETIME: SignedDuration = SignedDuration::from_mins(10);
pub const MAX_ATTEMPTS_PER_CODE: i16 = 5;
pub const AUTH_TOKEN_IDLE_LIFETIME: SignedDuration = SignedDuration::from_hours(90 * 24);
const MIN_SECRET_LENGTH: usize = 32;

/// The key of the sign-in code HMAC. Without it, a database dump does not reveal the codes.
#[derive(Clone)]
pub struct AuthSecret(Hmac<Sha256>);

impl AuthSecret {
    pub fn calculate_code_hmac(&self, email: &EmailAddress, code: &str) -> Vec<u8> {
        self.create_mac(email, code).finalize().into_bytes().to_vec()
    }

    /// Compares in constant time.
    pub fn verify_code(&self, email: &EmailAddress, code: &str, code_hmac: &[u8]) -> bool {
        self.create_mac(email, code).verify_slice(code_hmac).is_ok()
    }

    fn create_mac(&self, email: &EmailAddress, code: &str) -> Hmac<Sha256> {
        self.0.clone().chain_update(email.as_str()).chain_update([0]).chain_update(code)
    }
}

impl FromStr for AuthSecret {
    type Err = InvalidValue;

    fn from_str(secret: &str) -> Result<Self, Self::Err> {
        match Hmac::new_from_slice(secret.as_bytes()) {
            Ok(mac) if secret.len() >= MIN_SECRET_LENGTH => Ok(Self(mac)),
            _ => Err(InvalidValue(format!("must have at least {MIN_SECRET_LENGTH} characters"))),
        }
    }
}

pub fn generate_sign_in_code() -> String {
    format!("{:06}", rand::random_range(0..1_000_000))
}

pub fn generate_bearer_token() -> String {
    URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>())
}

pub fn hash_bearer_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}
