//! Training that a player did outside the team.

use diesel::sql_types::Text;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Per player and date. It bounds the size of a load trend.
pub const MAX_DAILY_EXTERNAL_ENTRY_COUNT: usize = 10;

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text, rename_all = "camelCase")]
pub enum ExternalActivity {
    School,
    OtherClub,
    Individual,
    Other,
}
