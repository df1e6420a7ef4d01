use serde::Deserialize;
use utoipa::ToSchema;

use super::bounded::{InvalidValue, bounded_text};

pub const MAX_TAGS_PER_TEAM: usize = 50;

bounded_text!(TagLabel, 1..=24, Single);

/// A colour in the format `#RRGGBB`.
#[derive(Debug, Clone, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(pattern = "^#[0-9A-Fa-f]{6}$")]
pub struct TagColor(String);

impl TagColor {
    pub fn into_string(self) -> String {
        self.0
    }
}

impl TryFrom<String> for TagColor {
    type Error = InvalidValue;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        match text.strip_prefix('#') {
            Some(digits) if digits.len() == 6 && digits.chars().all(|c| c.is_ascii_hexdigit()) => {
                Ok(Self(text.to_ascii_uppercase()))
            }
            _ => Err(InvalidValue("must be a colour in the format #RRGGBB".to_owned())),
        }
    }
}
