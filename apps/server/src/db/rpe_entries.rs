use super::prelude::*;
use super::schema::rpe_entries;
use crate::domain::external_training::ExternalActivity;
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
    pub external_activity: Option<ExternalActivity>,
}

#[derive(QueryableByName)]
pub struct TitledRpeEntry {
    #[diesel(embed)]
    pub entry: RpeEntry,
    #[diesel(sql_type = sql_types::Nullable<sql_types::Text>)]
    pub session_title: Option<String>,
}

pub async fn find_entry(
    connection: &mut Connection,
    entry_id: Uuid,
) -> QueryResult<Option<RpeEntry>> {
    RpeEntry::query().find(entry_id).get_result(connection).await.optional()
}

pub async fn insert_entry(connection: &mut Connection, entry: &RpeEntry) -> QueryResult<usize> {
    diesel::insert_into(rpe_entries::table).values(entry).execute(connection).await
}

pub async fn update_entry(connection: &mut Connection, entry: &RpeEntry) -> QueryResult<usize> {
    diesel::update(rpe_entries::table.find(entry.id)).set(entry).execute(connection).await
}

pub async fn delete_entry(connection: &mut Connection, entry_id: Uuid) -> QueryResult<usize> {
    diesel::delete(rpe_entries::table.find(entry_id)).execute(connection).await
}

pub async fn list_session_entries(
    connection: &mut Connection,
    session_id: Uuid,
) -> QueryResult<Vec<RpeEntry>> {
    RpeEntry::query().filter(rpe_entries::session_id.eq(session_id)).load(connection).await
}

pub async fn list_player_entries_of_sessions(
    mut connection: &Connection,
    player_id: Uuid,
    session_ids: &[Uuid],
) -> QueryResult<Vec<RpeEntry>> {
    RpeEntry::query()
        .filter(rpe_entries::session_id.eq_any(session_ids))
        .filter(rpe_entries::player_id.eq(player_id))
        .load(&mut connection)
        .await
}

/// Sets the date of the session's entries, and returns their players.
pub async fn move_session_entries(
    connection: &mut Connection,
    session_id: Uuid,
    date: Date,
) -> QueryResult<Vec<Uuid>> {
    diesel::update(rpe_entries::table.filter(rpe_entries::session_id.eq(session_id)))
        .set(rpe_entries::date.eq(date))
        .returning(rpe_entries::player_id)
        .load(connection)
        .await
}

/// Lists the entries from `first_date` to `last_date` inclusive, oldest first.
pub async fn list_entries_between(
    mut connection: &Connection,
    player_id: Uuid,
    first_date: Date,
    last_date: Date,
) -> QueryResult<Vec<TitledRpeEntry>> {
    prepare_sql(
        "SELECT *, (SELECT title FROM sessions WHERE id = session_id) AS session_title
         FROM rpe_entries WHERE player_id = $1 AND date BETWEEN $2 AND $3 ORDER BY date, id",
    )
    .bind::<sql_types::Uuid, _>(player_id)
    .bind::<sql_types::Date, _>(first_date)
    .bind::<sql_types::Date, _>(last_date)
    .load(&mut connection)
    .await
}

/// Lists the entries that sort before the given date and id, newest first.
pub async fn list_entries_before(
    connection: &mut Connection,
    player_id: Uuid,
    (before_date, before_id): (Date, Uuid),
    limit: i64,
) -> QueryResult<Vec<TitledRpeEntry>> {
    prepare_sql(
        "SELECT *, (SELECT title FROM sessions WHERE id = session_id) AS session_title
         FROM rpe_entries WHERE player_id = $1 AND (date, id) < ($2, $3)
         ORDER BY date DESC, id DESC LIMIT $4",
    )
    .bind::<sql_types::Uuid, _>(player_id)
    .bind::<sql_types::Date, _>(before_date)
    .bind::<sql_types::Uuid, _>(before_id)
    .bind::<sql_types::BigInt, _>(limit)
    .load(connection)
    .await
}
