//! Whether a player can take part in sessions.

use diesel::sql_types::Text;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::bounded::bounded_text;

bounded_text!(AvailabilityNote, 0..=280, Multiple);

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text, rename_all = "camelCase")]
pub enum AvailabilityStatus {
    /// Never stored: it is the absence of a period.
    Available,
    /// Takes part with limits, and submits RPE forms.
    Modified,
    /// Is not expected at sessions.
    Out,
}
