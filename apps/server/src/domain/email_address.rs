use std::str::FromStr;

use serde::Deserialize;
use utoipa::ToSchema;

use super::bounded::InvalidValue;

const MAX_LENGTH: usize = 254;

/// An email address, trimmed and in lower case.
#[derive(Debug, Clone, PartialEq, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(format = Email, max_length = 254)]
pub struct EmailAddress(String);

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl FromStr for EmailAddress {
    type Err = InvalidValue;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let address = text.trim().to_lowercase();
        // A quoted local part is valid in SMTP, but gives one mailbox several spellings.
        let has_forbidden_character = address.chars().any(|c| c == '"' || c.is_control());
        if address.len() > MAX_LENGTH
            || has_forbidden_character
            || address.parse::<lettre::Address>().is_err()
        {
            return Err(InvalidValue("must be an email address".to_owned()));
        }
        Ok(Self(address))
    }
}

impl TryFrom<String> for EmailAddress {
    type Error = InvalidValue;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        text.parse()
    }
}
