use diesel::sql_types::Text;
use serde::Serialize;
use utoipa::ToSchema;

/// Per team: the owner, staff members and pending staff invites.
pub const MAX_STAFF_COUNT: usize = 50;

#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text, rename_all = "camelCase")]
pub enum Role {
    Owner,
    Staff,
    Player,
}

impl Role {
    pub fn is_staff(self) -> bool {
        self != Self::Player
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text, rename_all = "camelCase")]
pub enum MembershipStatus {
    Invited,
    Active,
    Removed,
}

/// The outcome of the latest attempt to email an invite.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text, rename_all = "camelCase")]
pub enum InviteEmailStatus {
    Sent,
    Failed,
    RateLimited,
}
