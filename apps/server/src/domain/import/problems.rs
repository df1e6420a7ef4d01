use serde::Serialize;
use utoipa::ToSchema;

use super::fields::ImportField;

const MAX_LISTED_PROBLEM_COUNT: usize = 200;
const MAX_EXCERPT_LENGTH: usize = 60;

#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ImportProblemCode)]
pub enum ProblemCode {
    /// The player logged a session with other values on this date, which may be the same one.
    ConflictingSession,
    /// A later row has the same player and date.
    DuplicateDate,
    DuplicateName,
    /// The row has more fields than the header, so its values may be shifted.
    ExtraFields,
    FutureDate,
    InvalidDate,
    InvalidEmail,
    /// Too long, or with control characters.
    InvalidText,
    MissingValue,
    NotAName,
    NotANumber,
    NotAWholeNumber,
    OutOfRange,
    /// The player has the maximum number of imported RPE entries on this date.
    TooManySessions,
    TooManyTags,
    /// This row and all later ones are unreadable.
    UnclosedQuote,
}

#[derive(Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ImportProblem)]
pub struct Problem {
    pub row_number: usize,
    #[schema(required)]
    pub column_index: Option<usize>,
    #[schema(required)]
    pub field: Option<ImportField>,
    pub code: ProblemCode,
    /// The start of the cell's text.
    pub value: String,
    /// When false, the row is imported without this value.
    pub is_row_skipped: bool,
}

impl Problem {
    /// A problem of a whole row, which skips it.
    pub fn for_row(row_number: usize, code: ProblemCode, value: &str) -> Self {
        let value = create_excerpt(value);
        Self { row_number, column_index: None, field: None, code, value, is_row_skipped: true }
    }
}

/// Counts every problem, and keeps the first `MAX_LISTED_PROBLEM_COUNT` by row.
#[derive(Debug, Default)]
pub struct ProblemList {
    pub items: Vec<Problem>,
    pub total_count: usize,
}

impl ProblemList {
    pub fn push(&mut self, problem: Problem) {
        self.total_count += 1;
        let index = self.items.partition_point(|item| item.row_number <= problem.row_number);
        self.items.insert(index, problem);
        self.items.truncate(MAX_LISTED_PROBLEM_COUNT);
    }
}

pub fn create_excerpt(text: &str) -> String {
    text.chars().take(MAX_EXCERPT_LENGTH).collect()
}
