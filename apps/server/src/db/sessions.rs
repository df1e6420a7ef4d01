use jiff::SignedDuration;

use super::prelude::*;
use super::schema::sessions;
use crate::domain::session::{RPE_REMINDER_DELAY, SessionType};

#[derive(Debug, Clone, HasQuery, QueryableByName, Insertable, AsChangeset)]
#[diesel(table_name = sessions, treat_none_as_null = true, treat_none_as_default_value = false)]
pub struct Session {
    pub id: Uuid,
    pub team_id: Uuid,
    pub series_id: Option<Uuid>,
    pub title: String,
    pub session_type: SessionType,
    pub starts_at: Timestamp,
    pub planned_minutes: i16,
    pub ends_at: Timestamp,
    pub rpe_closes_at: Timestamp,
    pub all_players: bool,
    pub reminder_minutes: Option<i16>,
    pub notes: Option<String>,
    pub created_by: Option<Uuid>,
    pub created_at: Timestamp,
    pub captured_at: Timestamp,
    pub deleted_at: Option<Timestamp>,
}

impl Session {
    pub fn get_reminder_time(&self) -> Option<Timestamp> {
        let minutes = self.reminder_minutes?;
        Some(self.starts_at - SignedDuration::from_mins(minutes.into()))
    }

    pub fn get_rpe_reminder_time(&self) -> Timestamp {
        self.ends_at + RPE_REMINDER_DELAY
    }
}
