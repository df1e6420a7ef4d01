use crate::domain::import::ImportKind;
use crate::domain::import::dates::DateOrderChoice;
use crate::domain::import::fields::ImportField;
use crate::domain::import::parse::{Column, ScaleReading, Sheets};
use crate::domain::import::players::{KnownPlayer, MatchStatus, PlayerMatch};
use crate::domain::import::problems::Problem;
use crate::domain::import::records::{Record, RecordValues};
use crate::domain::wellness::ItemScores;
use crate::routes::prelude::*;
use crate::services::imports::ImportPlan;

const MAX_LISTED_ROW_COUNT: usize = 200;

/// The four outcomes add up to `rowCount`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportSummary {
    row_count: usize,
    added_count: usize,
    /// Earlier imported entries with other answers, and players who gain a detail.
    updated_count: usize,
    /// Already stored, or on a date that has an entry made in the app.
    existing_count: usize,
    /// Rows with a problem, and rows of skipped players.
    skipped_count: usize,
    new_player_count: usize,
    #[schema(required)]
    first_date: Option<Date>,
    #[schema(required)]
    last_date: Option<Date>,
}

impl ImportSummary {
    pub fn new(plan: &ImportPlan) -> Self {
        let changes = &plan.changes;
        let added_count = changes.count_added();
        let accepted_count = added_count + changes.updated_count + changes.existing_count;
        let (first_date, last_date) = plan.date_range.unzip();
        Self {
            row_count: plan.file.row_count,
            added_count,
            updated_count: changes.updated_count,
            existing_count: changes.existing_count,
            skipped_count: plan.file.row_count - accepted_count,
            new_player_count: plan.list_new_players().len(),
            first_date,
            last_date,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportPreview {
    /// An import is refused until `options` settles the missing fields, the date order, the scales
    /// and the ambiguous players.
    has_open_question: bool,
    summary: ImportSummary,
    #[schema(required)]
    sheets: Option<Sheets>,
    columns: Vec<Column>,
    /// The fields that a column can hold in this kind of import.
    available_fields: Vec<ImportField>,
    missing_fields: Vec<ImportField>,
    #[schema(required)]
    date_order: Option<DateOrderChoice>,
    scales: Vec<ScaleReading>,
    /// With more than 500 different names, `players` is empty.
    has_too_many_names: bool,
    players: Vec<ImportPlayer>,
    /// How many more players the plan allows.
    remaining_player_capacity: usize,
    /// The first 200 valid rows.
    rows: Vec<ImportRow>,
    /// The first 200 problems.
    problems: Vec<Problem>,
    problem_count: usize,
}

impl ImportPreview {
    pub fn new(kind: ImportKind, plan: ImportPlan, remaining_player_capacity: usize) -> Self {
        let (has_open_question, summary) = (plan.has_open_question(), ImportSummary::new(&plan));
        let ImportPlan { file, matches, known_players, has_too_many_names, .. } = plan;
        Self {
            has_open_question,
            summary,
            sheets: file.sheets,
            columns: file.columns,
            available_fields: kind.list_fields(),
            missing_fields: file.missing_fields,
            date_order: file.date_order,
            scales: file.scales,
            has_too_many_names,
            players: matches.iter().map(|entry| ImportPlayer::new(entry, &known_players)).collect(),
            remaining_player_capacity,
            rows: file.records.iter().take(MAX_LISTED_ROW_COUNT).map(ImportRow::new).collect(),
            problems: file.problems.items,
            problem_count: file.problems.total_count,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ImportPlayer {
    /// As the file spells it.
    name: String,
    status: MatchStatus,
    #[schema(required)]
    matched_player_id: Option<Uuid>,
    #[schema(required)]
    matched_player_name: Option<String>,
    row_count: usize,
}

impl ImportPlayer {
    fn new(entry: &PlayerMatch, known_players: &[KnownPlayer]) -> Self {
        let player = known_players.iter().find(|player| Some(player.id) == entry.player_id);
        Self {
            name: entry.name.as_str().to_owned(),
            status: entry.status,
            matched_player_id: player.map(|player| player.id),
            matched_player_name: player.map(|player| player.name.clone()),
            row_count: entry.row_count,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ImportRow {
    row_number: usize,
    name: String,
    values: ImportRowValues,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase", tag = "kind")]
enum ImportRowValues {
    Roster {
        #[schema(required)]
        position: Option<String>,
        #[schema(required)]
        email: Option<String>,
        tags: Vec<String>,
    },
    Wellness {
        date: Date,
        items: ItemScores,
        score: i16,
        #[schema(required)]
        comment: Option<String>,
    },
    Rpe {
        date: Date,
        rpe: i16,
        minutes: i16,
    },
}

impl ImportRow {
    fn new(record: &Record) -> Self {
        let values = match &record.values {
            RecordValues::Roster(values) => ImportRowValues::Roster {
                position: values.position.as_ref().map(|position| position.as_str().to_owned()),
                email: values.email.as_ref().map(|email| email.as_str().to_owned()),
                tags: values.tags.iter().map(|tag| tag.as_str().to_owned()).collect(),
            },
            RecordValues::Wellness(values) => ImportRowValues::Wellness {
                date: values.date_time.date(),
                items: values.items,
                score: values.items.calculate_score(),
                comment: values.comment.clone(),
            },
            RecordValues::Rpe(values) => {
                ImportRowValues::Rpe { date: values.date, rpe: values.rpe, minutes: values.minutes }
            }
        };
        Self { row_number: record.row_number, name: record.name.as_str().to_owned(), values }
    }
}
