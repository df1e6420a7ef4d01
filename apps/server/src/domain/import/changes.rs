//! Compares a file's records with the stored data, so that an import adds only what is new.

use std::collections::{HashMap, HashSet};

use itertools::Itertools;
use jiff::civil::Date;
use uuid::Uuid;

use super::MAX_DAILY_RPE_ENTRY_COUNT;
use super::players::{PlayerMatch, get_exact_key};
use super::problems::{Problem, ProblemCode, ProblemList};
use super::records::{Record, RecordValues, RosterValues, RpeValues, WellnessValues};
use crate::domain::tag::{MAX_TAGS_PER_TEAM, TagLabel};
use crate::domain::wellness::{EntrySource, ItemScores};

pub struct StoredPlayer {
    pub has_position: bool,
    /// Whether the player has a pending invite without an email address.
    pub needs_email: bool,
    pub tag_labels: Vec<String>,
}

pub struct StoredWellness {
    pub items: ItemScores,
    pub comment: Option<String>,
    pub source: EntrySource,
}

/// The part of the team's data that the file can overlap.
#[derive(Default)]
pub struct StoredData {
    pub players: HashMap<Uuid, StoredPlayer>,
    pub tag_labels: Vec<String>,
    pub wellness_entries: HashMap<(Uuid, Date), StoredWellness>,
    pub rpe_entries: Vec<(Uuid, RpeValues, EntrySource)>,
}

pub struct Change<Values> {
    pub player_id: Uuid,
    pub values: Values,
}

#[derive(Default)]
pub struct Changes {
    /// For an existing player, only the details that they lack.
    pub roster: Vec<Change<RosterValues>>,
    pub new_tags: Vec<TagLabel>,
    pub wellness: Vec<Change<WellnessValues>>,
    pub rpe: Vec<Change<RpeValues>>,
    /// How many of the changes modify a stored row instead of adding one.
    pub updated_count: usize,
    /// Rows that are already stored, or whose date has an entry made in the app.
    pub existing_count: usize,
}

impl Changes {
    pub fn count_added(&self) -> usize {
        self.roster.len() + self.wellness.len() + self.rpe.len() - self.updated_count
    }
}

struct MatchedRecord<'a, Values> {
    player_id: Uuid,
    record: &'a Record,
    values: &'a Values,
}

impl<Values> MatchedRecord<'_, Values> {
    fn create_problem(&self, code: ProblemCode) -> Problem {
        Problem::for_row(self.record.row_number, code, self.record.name.as_str())
    }
}

pub fn plan_changes(
    records: &[Record],
    matches: &[PlayerMatch],
    stored: &StoredData,
    problems: &mut ProblemList,
) -> Changes {
    let player_ids: HashMap<_, _> = (matches.iter())
        .filter_map(|entry| Some((get_exact_key(entry.name.as_str()), entry.player_id?)))
        .collect();
    let (mut roster, mut wellness, mut rpe) = (Vec::new(), Vec::new(), Vec::new());
    for record in records {
        let Some(&player_id) = player_ids.get(&get_exact_key(record.name.as_str())) else {
            continue;
        };
        match &record.values {
            RecordValues::Roster(values) => {
                roster.push(MatchedRecord { player_id, record, values })
            }
            RecordValues::Wellness(values) => {
                wellness.push(MatchedRecord { player_id, record, values });
            }
            RecordValues::Rpe(values) => rpe.push(MatchedRecord { player_id, record, values }),
        }
    }
    let mut changes = Changes::default();
    plan_roster(&roster, stored, &mut changes, problems);
    plan_wellness(wellness, stored, &mut changes, problems);
    plan_rpe(rpe, stored, &mut changes, problems);
    changes
}

/// Fills in what an existing player lacks, and replaces nothing.
fn plan_roster(
    rows: &[MatchedRecord<'_, RosterValues>],
    stored: &StoredData,
    changes: &mut Changes,
    problems: &mut ProblemList,
) {
    let mut seen_player_ids = HashSet::new();
    let mut tag_keys: HashSet<_> = stored.tag_labels.iter().map(|tag| get_exact_key(tag)).collect();
    for row in rows {
        if !seen_player_ids.insert(row.player_id) {
            problems.push(row.create_problem(ProblemCode::DuplicateName));
            continue;
        }
        let mut values = row.values.clone();
        values.tags.retain(|tag| {
            let key = get_exact_key(tag.as_str());
            if tag_keys.len() >= MAX_TAGS_PER_TEAM && !tag_keys.contains(&key) {
                let problem =
                    Problem::for_row(row.record.row_number, ProblemCode::TooManyTags, tag.as_str());
                problems.push(Problem { is_row_skipped: false, ..problem });
                return false;
            }
            if tag_keys.insert(key) {
                changes.new_tags.push(tag.clone());
            }
            true
        });
        if let Some(player) = stored.players.get(&row.player_id) {
            let own_keys: Vec<_> = player.tag_labels.iter().map(|tag| get_exact_key(tag)).collect();
            values.position.take_if(|_| player.has_position);
            values.email.take_if(|_| !player.needs_email);
            values.tags.retain(|tag| !own_keys.contains(&get_exact_key(tag.as_str())));
            if values == RosterValues::default() {
                changes.existing_count += 1;
                continue;
            }
            changes.updated_count += 1;
        }
        changes.roster.push(Change { player_id: row.player_id, values });
    }
}

/// Of one player's rows for one date, the latest wins. It replaces only an imported entry, so
/// importing again corrects a wrong scale.
fn plan_wellness(
    mut rows: Vec<MatchedRecord<'_, WellnessValues>>,
    stored: &StoredData,
    changes: &mut Changes,
    problems: &mut ProblemList,
) {
    let get_key =
        |row: &MatchedRecord<'_, WellnessValues>| (row.player_id, row.values.date_time.date());
    rows.sort_by_key(|row| (row.player_id, row.values.date_time));
    for same_date_rows in rows.chunk_by(|row, next_row| get_key(row) == get_key(next_row)) {
        let Some((row, earlier_rows)) = same_date_rows.split_last() else { continue };
        for earlier_row in earlier_rows {
            problems.push(earlier_row.create_problem(ProblemCode::DuplicateDate));
        }
        let mut values = row.values.clone();
        if let Some(entry) = stored.wellness_entries.get(&get_key(row)) {
            values.comment = values.comment.or_else(|| entry.comment.clone());
            let is_same = entry.items == values.items && entry.comment == values.comment;
            if is_same || entry.source != EntrySource::Import {
                changes.existing_count += 1;
                continue;
            }
            changes.updated_count += 1;
        }
        changes.wellness.push(Change { player_id: row.player_id, values });
    }
}

/// Each stored entry accounts for one row, so identical rows in one file are separate sessions and
/// a second import adds nothing.
fn plan_rpe(
    rows: Vec<MatchedRecord<'_, RpeValues>>,
    stored: &StoredData,
    changes: &mut Changes,
    problems: &mut ProblemList,
) {
    let mut unmatched_sources = (stored.rpe_entries.iter())
        .map(|(player_id, values, source)| ((*player_id, *values), *source))
        .sorted_by_key(|(_, source)| *source != EntrySource::Import)
        .into_group_map();
    let (existing_rows, new_rows): (Vec<_>, Vec<_>) = rows.into_iter().partition(|row| {
        unmatched_sources.get_mut(&(row.player_id, *row.values)).and_then(Vec::pop).is_some()
    });
    changes.existing_count += existing_rows.len();

    // A row beside an unmatched entry from the app may be the same session, counted twice.
    let mut unmatched_app_entries = unmatched_sources
        .into_iter()
        .flat_map(|((player_id, values), sources)| {
            sources.into_iter().map(move |source| ((player_id, values.date), source))
        })
        .filter(|(_, source)| *source != EntrySource::Import)
        .into_group_map();
    let mut imported_counts = (stored.rpe_entries.iter())
        .filter(|(_, _, source)| *source == EntrySource::Import)
        .counts_by(|(player_id, values, _)| (*player_id, values.date));
    for row in new_rows {
        let key = (row.player_id, row.values.date);
        let imported_count = imported_counts.entry(key).or_default();
        if unmatched_app_entries.get_mut(&key).and_then(Vec::pop).is_some() {
            problems.push(row.create_problem(ProblemCode::ConflictingSession));
        } else if *imported_count >= MAX_DAILY_RPE_ENTRY_COUNT {
            problems.push(row.create_problem(ProblemCode::TooManySessions));
        } else {
            *imported_count += 1;
            changes.rpe.push(Change { player_id: row.player_id, values: *row.values });
        }
    }
}
