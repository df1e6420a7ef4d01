//! Matches the names in a file to the team's players.

use std::collections::HashMap;

use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::options::{PlayerChoice, PlayerTarget};
use super::records::Record;
use super::text::{is_digits, normalize_line, split_folded_words};
use crate::domain::player::PlayerName;

pub struct KnownPlayer {
    pub id: Uuid,
    pub name: String,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ImportMatchStatus)]
pub enum MatchStatus {
    Matched,
    New,
    /// Several players have this name, and the user must choose.
    Ambiguous,
    Skipped,
}

#[derive(Debug)]
pub struct PlayerMatch {
    /// The first spelling in the file.
    pub name: PlayerName,
    pub status: MatchStatus,
    /// The matched player, or the id that a new player gets. New spellings that differ only in
    /// accents or punctuation share one id.
    pub player_id: Option<Uuid>,
    pub row_count: usize,
}

/// Equal for names that differ only in case and spacing.
pub fn get_exact_key(name: &str) -> String {
    normalize_line(name).to_lowercase()
}

/// Also equal for names that differ in accents or punctuation, and for "Last, First".
fn get_loose_key(name: &str) -> String {
    let words = name.rsplit(',').flat_map(split_folded_words).join(" ");
    if words.is_empty() { get_exact_key(name) } else { words }
}

/// Returns the first spelling and the row count of each name, in the order of the file.
pub fn count_names(records: &[Record]) -> Vec<(&PlayerName, usize)> {
    let row_counts = records.iter().map(|record| get_exact_key(record.name.as_str())).counts();
    records
        .iter()
        .map(|record| &record.name)
        .unique_by(|name| name.as_str())
        .map(|name| (name, get_exact_key(name.as_str())))
        .unique_by(|(_, key)| key.clone())
        .map(|(name, key)| (name, row_counts.get(&key).copied().unwrap_or_default()))
        .collect()
}

/// Each player in `choices` must be one of `known_players`.
pub fn match_players(
    names: &[(&PlayerName, usize)],
    known_players: &[KnownPlayer],
    choices: &[PlayerChoice],
) -> Vec<PlayerMatch> {
    let index_players = |get_key: fn(&str) -> String| {
        known_players.iter().map(|player| (get_key(&player.name), player.id)).into_group_map()
    };
    let (ids_by_exact_key, ids_by_loose_key) =
        (index_players(get_exact_key), index_players(get_loose_key));
    let targets: HashMap<_, _> =
        choices.iter().map(|choice| (get_exact_key(&choice.name), choice.target)).collect();
    let find_candidates = |name: &str| {
        let namesakes = ids_by_exact_key.get(&get_exact_key(strip_namesake_number(name)));
        (ids_by_exact_key.get(&get_exact_key(name)))
            .or_else(|| ids_by_loose_key.get(&get_loose_key(name)))
            .or(namesakes.filter(|ids| ids.len() > 1))
            .map_or([].as_slice(), Vec::as_slice)
    };

    let mut new_ids = HashMap::new();
    let match_name = |&(name, row_count): &(&PlayerName, usize)| {
        let target = targets.get(&get_exact_key(name.as_str()));
        let (status, player_id) = match (target, find_candidates(name.as_str())) {
            (Some(PlayerTarget::Skip), _) => (MatchStatus::Skipped, None),
            (Some(PlayerTarget::New), _) => (MatchStatus::New, Some(Uuid::now_v7())),
            (Some(PlayerTarget::Existing { id }), _) | (None, [id]) => {
                (MatchStatus::Matched, Some(*id))
            }
            (None, []) => {
                let id = new_ids.entry(get_loose_key(name.as_str())).or_insert_with(Uuid::now_v7);
                (MatchStatus::New, Some(*id))
            }
            _ => (MatchStatus::Ambiguous, None),
        };
        PlayerMatch { name: name.clone(), status, player_id, row_count }
    };
    names.iter().map(match_name).collect()
}

/// An export tells namesakes apart as "Alex Kim" and "Alex Kim (2)".
fn strip_namesake_number(name: &str) -> &str {
    let parts = name.strip_suffix(')').and_then(|name| name.rsplit_once(" ("));
    parts.filter(|(_, number)| is_digits(number)).map_or(name, |(name, _)| name)
}
