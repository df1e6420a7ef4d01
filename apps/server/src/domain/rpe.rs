//! The answers of an RPE form.

use super::bounded::bounded_integer;
use super::session::Minutes;

bounded_integer!(
    /// Perceived exertion on the CR-10 scale.
    Rpe,
    0..=10
);

#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Effort {
    pub rpe: Rpe,
    pub minutes: Minutes,
}

impl Effort {
    /// Returns the session load in arbitrary units (AU).
    pub fn calculate_load(self) -> i32 {
        i32::from(self.rpe.get()) * i32::from(self.minutes.get())
    }
}

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum RpeAnswer {
    Effort(Effort),
    Absent,
}

impl RpeAnswer {
    pub fn get_effort(self) -> Option<Effort> {
        match self {
            Self::Effort(effort) => Some(effort),
            Self::Absent => None,
        }
    }
}
