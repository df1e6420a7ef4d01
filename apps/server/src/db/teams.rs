use diesel::deserialize::{self, FromSql};
use diesel::pg::{Pg, PgValue};
use diesel::serialize::{self, Output, ToSql};

use super::prelude::*;
use super::schema::teams;
use crate::domain::calendar::TeamTimeZone;

#[derive(Debug, Clone, HasQuery, Insertable)]
#[diesel(table_name = teams)]
pub struct Team {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub name: String,
    pub sport: Option<String>,
    pub logo_url: Option<String>,
    pub time_zone: TeamTimeZone,
    pub season_start: Option<Date>,
    pub low_wellness_threshold: i16,
    pub created_at: Timestamp,
    pub archived_at: Option<Timestamp>,
}

impl FromSql<sql_types::Text, Pg> for TeamTimeZone {
    fn from_sql(value: PgValue<'_>) -> deserialize::Result<Self> {
        Ok(<String as FromSql<sql_types::Text, Pg>>::from_sql(value)?.try_into()?)
    }
}

impl ToSql<sql_types::Text, Pg> for TeamTimeZone {
    fn to_sql<'b>(&'b self, output: &mut Output<'b, '_, Pg>) -> serialize::Result {
        <str as ToSql<sql_types::Text, Pg>>::to_sql(self.name(), output)
    }
}

pub async fn find_team(connection: &mut Connection, team_id: Uuid) -> QueryResult<Option<Team>> {
    Team::query().find(team_id).get_result(connection).await.optional()
}

pub async fn insert_team(connection: &mut Connection, team: &Team) -> QueryResult<usize> {
    diesel::insert_into(teams::table).values(team).execute(connection).await
}

/// Serializes changes to the team's roster and tags until the transaction ends.
pub async fn lock_team(connection: &mut Connection, team_id: Uuid) -> QueryResult<Uuid> {
    teams::table.find(team_id).select(teams::id).for_no_key_update().get_result(connection).await
}
