use diesel::sql_types::Text;
use jiff::{SignedDuration, Timestamp};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::bounded::bounded_text;

/// How long a plan keeps working after its renewal time has passed without a renewal.
pub const GRACE_PERIOD: SignedDuration = SignedDuration::from_hours(7 * 24);

bounded_text!(
    /// A store's proof of purchase.
    Receipt,
    1..=32000,
    Multiple
);

/// Each plan includes those before it.
#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    PartialOrd,
    Serialize,
    Deserialize,
    ToSchema,
    clap::ValueEnum,
    diesel::types::Enum,
)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text, rename_all = "camelCase")]
pub enum Plan {
    Free,
    Pro,
    Club,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text, rename_all = "camelCase")]
pub enum SubscriptionStatus {
    Active,
    Grace,
    Expired,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlanLimits {
    /// Unarchived teams. The SQL function `is_over_team_limit` has the same values.
    pub max_team_count: u16,
    /// Unarchived players of one team.
    pub max_player_count: u16,
    /// Null for the full history.
    #[schema(required)]
    pub report_history_day_count: Option<i16>,
    pub allows_export: bool,
}

/// The limit that refused an operation.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum PlanLimit {
    Teams,
    Players,
    ReportHistory,
    Export,
    /// A write to a team beyond `max_team_count`, after a downgrade.
    ReadOnlyTeam,
    /// A transfer to a user who has the `max_team_count` of their own plan.
    NewOwnerTeams,
}

impl Plan {
    pub const ALL: [Self; 3] = [Self::Free, Self::Pro, Self::Club];

    pub fn get_limits(self) -> PlanLimits {
        let (max_team_count, max_player_count, report_history_day_count, allows_export) = match self
        {
            Self::Free => (1, 15, Some(56), false),
            Self::Pro => (5, 50, None, true),
            Self::Club => (20, 100, None, true),
        };
        PlanLimits { max_team_count, max_player_count, report_history_day_count, allows_export }
    }
}

impl SubscriptionStatus {
    /// Returns the status at `now` of a subscription whose renewal is due at `renews_at`.
    pub fn from_renewal(renews_at: Option<Timestamp>, now: Timestamp) -> Self {
        match renews_at {
            Some(renews_at) if renews_at <= now - GRACE_PERIOD => Self::Expired,
            Some(renews_at) if renews_at <= now => Self::Grace,
            _ => Self::Active,
        }
    }
}
