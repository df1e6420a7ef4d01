pub mod schedule;

use diesel::sql_types::Text;
use jiff::civil::Date;
use jiff::{SignedDuration, Timestamp};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::bounded::bounded_text;

/// How long the inbox keeps a notification.
pub const NOTIFICATION_LIFETIME: SignedDuration = SignedDuration::from_hours(30 * 24);

bounded_text!(
    /// A random installation id.
    DeviceToken,
    1..=255,
    Single
);
bounded_text!(NotificationId, 1..=255, Single);

#[derive(Debug, Clone, Copy, Deserialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text, rename_all = "camelCase")]
pub enum DevicePlatform {
    Android,
    Ios,
    Web,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text, rename_all = "camelCase")]
pub enum NotificationKind {
    LowWellness,
    RpeCompletion,
    RpeReminder,
    SessionCancelled,
    SessionMoved,
    SessionReminder,
    WeeklySummary,
    WellnessCompletion,
    WellnessReminder,
}

/// The toggle that controls a notification.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum NotificationCategory {
    LowWellness,
    Rpe,
    Sessions,
    WeeklySummary,
    Wellness,
}

impl NotificationKind {
    pub fn get_category(self) -> NotificationCategory {
        match self {
            Self::LowWellness => NotificationCategory::LowWellness,
            Self::RpeCompletion | Self::RpeReminder => NotificationCategory::Rpe,
            Self::SessionCancelled | Self::SessionMoved | Self::SessionReminder => {
                NotificationCategory::Sessions
            }
            Self::WeeklySummary => NotificationCategory::WeeklySummary,
            Self::WellnessCompletion | Self::WellnessReminder => NotificationCategory::Wellness,
        }
    }

    /// Returns how long after recording the email is due, for the kinds that have one.
    pub fn get_email_delay(self) -> Option<SignedDuration> {
        match self {
            Self::LowWellness => Some(SignedDuration::from_mins(2)),
            Self::WeeklySummary => Some(SignedDuration::ZERO),
            _ => None,
        }
    }
}

/// A notification without its recipients. `title` and `body` never hold a player's name.
#[derive(Debug, Clone, Serialize)]
pub struct NotificationContent {
    pub key: String,
    pub team_id: Uuid,
    pub kind: NotificationKind,
    pub title: String,
    pub body: String,
    pub session_id: Option<Uuid>,
    pub player_id: Option<Uuid>,
    pub date: Option<Date>,
    pub expires_at: Timestamp,
}
