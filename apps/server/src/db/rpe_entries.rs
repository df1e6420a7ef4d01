use super::prelude::*;
use super::schema::rpe_entries;
use crate::domain::wellness::EntrySource;

/// `rpe`, `minutes` and `load` are `None` exactly when `absent` is true.
#[derive(Debug, Clone, HasQuery, QueryableByName, Insertable, AsChangeset)]
#[diesel(table_name = rpe_entries, treat_none_as_null = true, treat_none_as_default_value = false)]
pub struct RpeEntry {
    pub id: Uuid,
    pub team_id: Uuid,
    pub player_id: Uuid,
    pub session_id: Option<Uuid>,
    pub date: Date,
    pub absent: bool,
    pub rpe: Option<i16>,
    pub minutes: Option<i16>,
    pub load: Option<i32>,
    pub source: EntrySource,
    pub entered_by: Option<Uuid>,
    pub captured_at: Timestamp,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
}
