//! The user's corrections to a preview. Whatever is absent is detected from the file.

use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::dates::DateOrder;
use super::fields::ImportField;
use super::scales::ItemScale;

#[derive(Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct ImportOptions {
    pub sheet_name: Option<String>,
    /// Applied in order, after detection.
    #[serde(default)]
    pub columns: Vec<ColumnChoice>,
    pub date_order: Option<DateOrder>,
    #[serde(default)]
    pub scales: Vec<ScaleChoice>,
    #[serde(default)]
    pub players: Vec<PlayerChoice>,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct ColumnChoice {
    pub index: usize,
    /// `null` ignores the column.
    pub field: Option<ImportField>,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct ScaleChoice {
    pub field: ImportField,
    pub scale: ItemScale,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct PlayerChoice {
    /// The name as the preview lists it.
    pub name: String,
    pub target: PlayerTarget,
}

#[derive(Debug, Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", tag = "type")]
pub enum PlayerTarget {
    Existing { id: Uuid },
    New,
    Skip,
}
