use diesel::deserialize::{self, FromSql};
use diesel::pg::{Pg, PgValue};
use diesel::serialize::{self, Output, ToSql};
use diesel::sql_types::{Array, Nullable, Text};

use super::prelude::*;
use super::schema::wellness_entries;
use crate::domain::body_region::{BodyRegion, BodyRegions};
use crate::domain::wellness::{DatedComment, EntrySource, ItemScores};

#[derive(Debug, Clone, HasQuery, QueryableByName, Insertable)]
#[diesel(table_name = wellness_entries, treat_none_as_default_value = false)]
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
    pub pain_regions: BodyRegions,
}

impl WellnessEntry {
    pub fn items(&self) -> ItemScores {
        ItemScores::from_array([self.sleep, self.pain, self.fatigue, self.stress, self.mood])
    }
}

// Diesel's schema declares the elements of every array as nullable. These never are.
impl FromSql<Array<Nullable<Text>>, Pg> for BodyRegions {
    fn from_sql(value: PgValue<'_>) -> deserialize::Result<Self> {
        <Vec<BodyRegion> as FromSql<Array<Text>, Pg>>::from_sql(value).map(Self::from)
    }
}

impl ToSql<Array<Nullable<Text>>, Pg> for BodyRegions {
    fn to_sql<'b>(&'b self, output: &mut Output<'b, '_, Pg>) -> serialize::Result {
        <[BodyRegion] as ToSql<Array<Text>, Pg>>::to_sql(self.as_slice(), output)
    }
}

pub async fn insert_entry(
    mut connection: &Connection,
    entry: &WellnessEntry,
) -> QueryResult<usize> {
    diesel::insert_into(wellness_entries::table).values(entry).execute(&mut connection).await
}

/// Not Diesel's `update`, which prepares its statement on every call.
pub async fn update_entry(
    mut connection: &Connection,
    entry: &WellnessEntry,
) -> QueryResult<usize> {
    prepare_sql(
        "UPDATE wellness_entries SET sleep = $3, pain = $4, fatigue = $5, stress = $6, mood = $7,
             score = $8, comment = $9, pain_regions = $10, source = $11, entered_by = $12,
             captured_at = $13, updated_at = $14, read_at = $15
         WHERE player_id = $1 AND date = $2",
    )
    .bind::<sql_types::Uuid, _>(entry.player_id)
    .bind::<sql_types::Date, _>(entry.date)
    .bind::<sql_types::SmallInt, _>(entry.sleep)
    .bind::<sql_types::SmallInt, _>(entry.pain)
    .bind::<sql_types::SmallInt, _>(entry.fatigue)
    .bind::<sql_types::SmallInt, _>(entry.stress)
    .bind::<sql_types::SmallInt, _>(entry.mood)
    .bind::<sql_types::SmallInt, _>(entry.score)
    .bind::<Nullable<Text>, _>(&entry.comment)
    .bind::<Array<Text>, _>(entry.pain_regions.as_slice())
    .bind::<Text, _>(entry.source)
    .bind::<Nullable<sql_types::Uuid>, _>(entry.entered_by)
    .bind::<sql_types::Timestamptz, _>(entry.captured_at)
    .bind::<sql_types::Timestamptz, _>(entry.updated_at)
    .bind::<Nullable<sql_types::Timestamptz>, _>(entry.read_at)
    .execute(&mut connection)
    .await
}

/// Lists the entries from `first_date` to `last_date` inclusive, oldest first.
pub async fn list_entries_between(
    mut connection: &Connection,
    player_id: Uuid,
    first_date: Date,
    last_date: Date,
) -> QueryResult<Vec<WellnessEntry>> {
    WellnessEntry::query()
        .filter(wellness_entries::player_id.eq(player_id))
        .filter(wellness_entries::date.between(first_date, last_date))
        .order(wellness_entries::date)
        .load(&mut connection)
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

/// What a staff member's screen showed of one player's entries.
pub struct ShownEntries<'a> {
    pub first_date: Date,
    pub last_date: Date,
    pub comments: &'a [DatedComment],
    pub as_of: Timestamp,
}

/// Marks the entries that have not changed since `shown.as_of`: one with a comment when
/// `shown.comments` has its date and text, and one without when it is in the date range.
pub async fn mark_entries_read(
    connection: &mut Connection,
    player_id: Uuid,
    shown: ShownEntries<'_>,
    now: Timestamp,
) -> QueryResult<usize> {
    let (dates, texts): (Vec<_>, Vec<_>) =
        shown.comments.iter().map(|comment| (comment.date, comment.comment.as_str())).unzip();
    prepare_sql(
        "UPDATE wellness_entries SET read_at = $7
         WHERE player_id = $1 AND read_at IS NULL AND updated_at <= $6
             AND (date BETWEEN $2 AND $3 OR date = ANY($4))
             AND (comment IS NULL OR (date, comment) IN (SELECT * FROM unnest($4, $5)))",
    )
    .bind::<sql_types::Uuid, _>(player_id)
    .bind::<sql_types::Date, _>(shown.first_date)
    .bind::<sql_types::Date, _>(shown.last_date)
    .bind::<Array<sql_types::Date>, _>(dates)
    .bind::<Array<Text>, _>(texts)
    .bind::<sql_types::Timestamptz, _>(shown.as_of)
    .bind::<sql_types::Timestamptz, _>(now)
    .execute(connection)
    .await
}

/// Lists the player's comments that no staff member has read, newest first.
pub async fn list_unread_player_comments(
    mut connection: &Connection,
    team_id: Uuid,
    player_id: Uuid,
    limit: i64,
) -> QueryResult<Vec<DatedComment>> {
    let rows: Vec<(Date, String)> = wellness_entries::table
        .filter(wellness_entries::team_id.eq(team_id))
        .filter(wellness_entries::player_id.eq(player_id))
        .filter(wellness_entries::comment.is_not_null().and(wellness_entries::read_at.is_null()))
        .order(wellness_entries::date.desc())
        .select((wellness_entries::date, wellness_entries::comment.assume_not_null()))
        .limit(limit)
        .load(&mut connection)
        .await?;
    Ok(rows.into_iter().map(|(date, comment)| DatedComment { date, comment }).collect())
}

/// Erases the pain regions in the player's entries, and their copies in alerts.
pub async fn erase_pain_regions(
    connection: &mut Connection,
    player_id: Uuid,
) -> QueryResult<usize> {
    prepare_sql(
        "WITH erased_triggers AS (
             UPDATE alerts SET trigger = trigger - 'painRegions' WHERE player_id = $1
         )
         UPDATE wellness_entries SET pain_regions = '{}'
         WHERE player_id = $1 AND pain_regions <> '{}'",
    )
    .bind::<sql_types::Uuid, _>(player_id)
    .execute(connection)
    .await
}

/// Lists each player's newest entry whose comment no staff member has read.
pub async fn list_latest_unread_comments(
    mut connection: &Connection,
    team_id: Uuid,
) -> QueryResult<Vec<WellnessEntry>> {
    prepare_sql(
        "SELECT DISTINCT ON (player_id) * FROM wellness_entries
         WHERE team_id = $1 AND comment IS NOT NULL AND read_at IS NULL
         ORDER BY player_id DESC, date DESC",
    )
    .bind::<sql_types::Uuid, _>(team_id)
    .load(&mut connection)
    .await
}

/// Lists the answers of the team's wellness entries from `first_date` to `last_date`, inclusive.
pub async fn list_item_scores(
    connection: &mut Connection,
    team_id: Uuid,
    first_date: Date,
    last_date: Date,
) -> QueryResult<Vec<ItemScores>> {
    use wellness_entries::{date, fatigue, mood, pain, sleep, stress};
    let rows: Vec<(i16, i16, i16, i16, i16)> = wellness_entries::table
        .filter(wellness_entries::team_id.eq(team_id).and(date.between(first_date, last_date)))
        .select((sleep, pain, fatigue, stress, mood))
        .load(connection)
        .await?;
    Ok(rows.into_iter().map(|row| ItemScores::from_array(row.into())).collect())
}
