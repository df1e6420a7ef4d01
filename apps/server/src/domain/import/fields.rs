//! The fields that a column can hold, and those that each kind of import takes.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::ImportKind;

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema,
)]
#[serde(rename_all = "camelCase")]
pub enum ImportField {
    FirstName,
    LastName,
    Name,
    Position,
    Email,
    Tags,
    Date,
    Sleep,
    Pain,
    Fatigue,
    Stress,
    Mood,
    Comment,
    Rpe,
    Minutes,
}

use ImportField as Field;

pub const ITEM_FIELDS: [Field; 5] =
    [Field::Sleep, Field::Pain, Field::Fatigue, Field::Stress, Field::Mood];
pub const NAME_FIELDS: [Field; 3] = [Field::Name, Field::FirstName, Field::LastName];

impl ImportKind {
    /// Apart from the name, which every kind requires.
    pub fn list_required_fields(self) -> Vec<Field> {
        match self {
            Self::Roster => Vec::new(),
            Self::Wellness => [[Field::Date].as_slice(), &ITEM_FIELDS].concat(),
            Self::Rpe => vec![Field::Date, Field::Rpe, Field::Minutes],
        }
    }

    pub fn list_fields(self) -> Vec<Field> {
        let optional_fields: &[Field] = match self {
            Self::Roster => &[Field::Position, Field::Email, Field::Tags],
            Self::Wellness => &[Field::Comment],
            Self::Rpe => &[],
        };
        [NAME_FIELDS.as_slice(), &self.list_required_fields(), optional_fields].concat()
    }
}
