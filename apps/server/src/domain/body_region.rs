//! The locations of pain in a wellness entry.

use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use diesel::sql_types::{Array, Nullable, Text};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Left and right are the player's own.
#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Serialize,
    Deserialize,
    ToSchema,
    diesel::types::Enum,
)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text, rename_all = "camelCase")]
pub enum BodyRegion {
    Head,
    Neck,
    Chest,
    Abdomen,
    UpperBack,
    LowerBack,
    LeftShoulder,
    RightShoulder,
    LeftArm,
    RightArm,
    LeftHand,
    RightHand,
    LeftHip,
    RightHip,
    LeftGlute,
    RightGlute,
    LeftThigh,
    RightThigh,
    LeftHamstring,
    RightHamstring,
    LeftKnee,
    RightKnee,
    LeftShin,
    RightShin,
    LeftCalf,
    RightCalf,
    LeftFoot,
    RightFoot,
    LeftHeel,
    RightHeel,
}

/// Distinct regions, in the order of `BodyRegion`.
#[derive(
    Debug, Clone, Default, PartialEq, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow,
)]
#[serde(from = "Vec<BodyRegion>")]
#[diesel(sql_type = Array<Nullable<Text>>)]
pub struct BodyRegions(Vec<BodyRegion>);

impl BodyRegions {
    pub fn as_slice(&self) -> &[BodyRegion] {
        &self.0
    }

    pub fn is_empty(&self) -> bool {
        self.0.is_empty()
    }
}

impl From<Vec<BodyRegion>> for BodyRegions {
    fn from(mut regions: Vec<BodyRegion>) -> Self {
        regions.sort();
        regions.dedup();
        Self(regions)
    }
}
