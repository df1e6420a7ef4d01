use super::prelude::*;
use super::schema::wellness_entries;
use crate::domain::wellness::{EntrySource, ItemScores};

#[derive(Debug, Clone, HasQuery, QueryableByName, Insertable, AsChangeset)]
#[diesel(table_name = wellness_entries, primary_key(player_id, date))]
#[diesel(treat_none_as_null = true, treat_none_as_default_value = false)]
pub struct WellnessEntry {
    pub id: Uuid,
    pub team_id: Uuid,
    pub player_id: Uuid,
    pub date: Date,
    pub sleep: i16,
    pub pain: i16,
    pub fatigue: i16,
    pub stress: i16,
    pub mood: i16,
    pub score: i16,
    pub comment: Option<String>,
    pub source: EntrySource,
    pub entered_by: Option<Uuid>,
    pub captured_at: Timestamp,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    pub read_at: Option<Timestamp>,
}

impl WellnessEntry {
    pub fn items(&self) -> ItemScores {
        ItemScores::from_array([self.sleep, self.pain, self.fatigue, self.stress, self.mood])
    }
}

pub async fn insert_entry(
    connection: &mut Connection,
    entry: &WellnessEntry,
) -> QueryResult<usize> {
    diesel::insert_into(wellness_entries::table).values(entry).execute(connection).await
}

pub async fn update_entry(
    connection: &mut Connection,
    entry: &WellnessEntry,
) -> QueryResult<usize> {
    diesel::update(wellness_entries::table.find((entry.player_id, entry.date)))
        .set(entry)
        .execute(connection)
        .await
}

/// Lists the entries from `first_date` to `last_date` inclusive, oldest first.
pub async fn list_entries_between(
    connection: &mut Connection,
    player_id: Uuid,
    first_date: Date,
    last_date: Date,
) -> QueryResult<Vec<WellnessEntry>> {
    WellnessEntry::query()
        .filter(wellness_entries::player_id.eq(player_id))
        .filter(wellness_entries::date.between(first_date, last_date))
        .order(wellness_entries::date)
        .load(connection)
        .await
}

/// Newest first.
pub async fn list_entries_before(
    connection: &mut Connection,
    player_id: Uuid,
    before_date: Date,
    limit: i64,
) -> QueryResult<Vec<WellnessEntry>> {
    WellnessEntry::query()
        .filter(wellness_entries::player_id.eq(player_id))
        .filter(wellness_entries::date.lt(before_date))
        .order(wellness_entries::date.desc())
        .limit(limit)
        .load(connection)
        .await
}

/// Marks the entries from `first_date` to `last_date` that have not changed since `as_of`.
pub async fn mark_entries_read(
    connection: &mut Connection,
    player_id: Uuid,
    (first_date, last_date): (Date, Date),
    as_of: Timestamp,
    now: Timestamp,
) -> QueryResult<usize> {
    diesel::update(wellness_entries::table)
        .filter(wellness_entries::player_id.eq(player_id))
        .filter(wellness_entries::date.between(first_date, last_date))
        .filter(wellness_entries::read_at.is_null().and(wellness_entries::updated_at.le(as_of)))
        .set(wellness_entries::read_at.eq(now))
        .execute(connection)
        .await
}

/// Lists each player's newest entry whose comment no staff member has read.
pub async fn list_latest_unread_comments(
    connection: &mut Connection,
    team_id: Uuid,
) -> QueryResult<Vec<WellnessEntry>> {
    prepare_sql(
        "SELECT DISTINCT ON (player_id) * FROM wellness_entries
         WHERE team_id = $1 AND comment IS NOT NULL AND read_at IS NULL
         ORDER BY player_id DESC, date DESC",
    )
    .bind::<sql_types::Uuid, _>(team_id)
    .load(connection)
    .await
}
