use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// How many of the expected forms were submitted.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Completion {
    pub completed: usize,
    pub expected: usize,
    /// Rounded down, so that 100 means all. Null when no form is expected.
    #[schema(required)]
    pub percent: Option<usize>,
}

impl Completion {
    pub fn new(completed: usize, expected: usize) -> Self {
        Self { completed, expected, percent: (completed * 100).checked_div(expected) }
    }

    /// For results of SQL's `count`, which are never negative.
    pub fn from_sql_counts(completed: i64, expected: i64) -> Self {
        Self::new(completed.try_into().unwrap_or(0), expected.try_into().unwrap_or(0))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn percent_rounds_down() {
        assert_eq!(Completion::new(199, 200).percent, Some(99));
    }

    #[test]
    fn percent_is_absent_when_nothing_is_expected() {
        assert_eq!(Completion::new(0, 0).percent, None);
    }
}
