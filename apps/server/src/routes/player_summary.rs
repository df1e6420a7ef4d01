use super::prelude::*;
use crate::db::players::Player;

/// What a list needs to name a player.
#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlayerSummary {
    pub id: Uuid,
    name: String,
    #[schema(required)]
    photo_url: Option<String>,
}

impl From<&Player> for PlayerSummary {
    fn from(player: &Player) -> Self {
        Self { id: player.id, name: player.name.clone(), photo_url: player.photo_url.clone() }
    }
}
