//! Macros for input types whose limits are declared once, for validation and for OpenAPI.

use std::ops::RangeInclusive;

#[derive(Clone, Copy, PartialEq)]
pub enum Lines {
    Single,
    Multiple,
}

/// Trims `text`, then checks its characters and its length in Unicode code points.
pub fn parse_text(
    text: &str,
    length_range: RangeInclusive<usize>,
    lines: Lines,
) -> Result<String, String> {
    let text = text.trim();
    let is_allowed = |character: char| {
        !character.is_control()
            || (lines == Lines::Multiple && matches!(character, '\n' | '\r' | '\t'))
    };
    if !text.chars().all(is_allowed) {
        return Err("must not contain control characters".to_owned());
    }
    if !length_range.contains(&text.chars().count()) {
        let (min_length, max_length) = length_range.into_inner();
        return Err(format!("must have {min_length} to {max_length} characters"));
    }
    Ok(text.to_owned())
}

/// Declares a trimmed string type with a length range.
macro_rules! bounded_text {
    ($(#[$attribute:meta])* $name:ident, $min:tt..=$max:tt, $lines:ident) => {
        $(#[$attribute])*
        #[derive(Debug, Clone, PartialEq, serde::Deserialize, utoipa::ToSchema)]
        #[serde(try_from = "String")]
        #[schema(min_length = $min, max_length = $max)]
        pub struct $name(String);

        impl $name {
            pub fn as_str(&self) -> &str {
                &self.0
            }

            pub fn into_string(self) -> String {
                self.0
            }

            /// Returns `None` for empty text, which is stored as NULL.
            pub fn into_non_empty(self) -> Option<String> {
                Some(self.0).filter(|text| !text.is_empty())
            }
        }

        impl std::str::FromStr for $name {
            type Err = $crate::domain::bounded::InvalidValue;

            fn from_str(text: &str) -> Result<Self, Self::Err> {
                use $crate::domain::bounded::{InvalidValue, Lines, parse_text};
                parse_text(text, $min..=$max, Lines::$lines).map(Self).map_err(InvalidValue)
            }
        }

        impl TryFrom<String> for $name {
            type Error = $crate::domain::bounded::InvalidValue;

            fn try_from(text: String) -> Result<Self, Self::Error> {
                text.parse()
            }
        }
    };
}

/// Declares an integer type with a range, stored as `smallint`.
macro_rules! bounded_integer {
    ($(#[$attribute:meta])* $name:ident, $min:tt..=$max:tt) => {
        $(#[$attribute])*
        #[derive(Debug, Clone, Copy, PartialEq, serde::Deserialize, utoipa::ToSchema)]
        #[serde(try_from = "i64")]
        #[schema(minimum = $min, maximum = $max)]
        pub struct $name(i16);

        impl $name {
            pub fn get(self) -> i16 {
                self.0
            }
        }

        impl TryFrom<i64> for $name {
            type Error = $crate::domain::bounded::InvalidValue;

            fn try_from(value: i64) -> Result<Self, Self::Error> {
                match i16::try_from(value) {
                    Ok(value) if ($min..=$max).contains(&value) => Ok(Self(value)),
                    _ => Err($crate::domain::bounded::InvalidValue(format!(
                        "must be an integer from {} to {}",
                        $min, $max
                    ))),
                }
            }
        }
    };
}

pub(crate) use {bounded_integer, bounded_text};

/// The reason why a value was rejected, without the value itself.
#[derive(Debug, PartialEq, thiserror::Error)]
#[error("{0}")]
pub struct InvalidValue(pub String);
