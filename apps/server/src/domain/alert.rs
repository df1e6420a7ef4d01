use diesel::deserialize::FromSqlRow;
use diesel::sql_types::Text;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::body_region::BodyRegions;
use super::bounded::bounded_text;
use super::wellness::{Baseline, ItemScores};

/// Per player and date, because the alerts of one date share their notes.
pub const MAX_NOTE_COUNT: usize = 50;

bounded_text!(AlertNoteText, 1..=500, Multiple);

/// In order of urgency.
#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    diesel::types::Enum,
)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text, rename_all = "camelCase")]
pub enum AlertKind {
    LowWellness,
    EarlyWarning,
    HighLoad,
}

impl AlertKind {
    pub const ALL: [Self; 3] = [Self::LowWellness, Self::EarlyWarning, Self::HighLoad];
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text, rename_all = "camelCase")]
pub enum AlertState {
    Open,
    Seen,
    Resolved,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text, rename_all = "camelCase")]
pub enum AlertResolution {
    /// Later data no longer met the condition.
    Cleared,
    /// A staff member resolved the alert or archived the player.
    Manual,
}

/// The values that opened an alert. Stored as JSON, so a change needs a migration.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema, FromSqlRow)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum AlertTrigger {
    Wellness(WellnessTrigger),
    Load(LoadTrigger),
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WellnessTrigger {
    pub items: ItemScores,
    #[serde(default)]
    #[schema(required)]
    pub pain_regions: BodyRegions,
    pub threshold: i16,
    #[schema(required)]
    pub baseline: Option<Baseline>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LoadTrigger {
    /// AU in the last 7 days.
    pub acute_load: i32,
    /// A quarter of the AU in the last 28 days.
    pub chronic_load: f64,
}
