use super::prelude::*;
use super::schema::{players, subscriptions, teams};
use crate::domain::plan::{Plan, SubscriptionStatus};

/// A user without a row is on the Free plan.
#[derive(Debug, Clone, HasQuery, Insertable, AsChangeset)]
#[diesel(table_name = subscriptions, primary_key(user_id), treat_none_as_null = true)]
pub struct Subscription {
    pub user_id: Uuid,
    pub plan: Plan,
    pub status: SubscriptionStatus,
    pub renews_at: Option<Timestamp>,
}

pub async fn upsert_subscription(
    connection: &mut Connection,
    subscription: &Subscription,
) -> QueryResult<usize> {
    diesel::insert_into(subscriptions::table)
        .values(subscription)
        .on_conflict(subscriptions::user_id)
        .do_update()
        .set(subscription)
        .execute(connection)
        .await
}

pub async fn find_subscription(
    connection: &mut Connection,
    user_id: Uuid,
) -> QueryResult<Option<Subscription>> {
    Subscription::query().find(user_id).get_result(connection).await.optional()
}

#[diesel::declare_sql_function]
extern "SQL" {
    /// Whether the team is read-only because its owner's older teams fill their plan.
    fn is_over_team_limit(team_id: sql_types::Uuid) -> sql_types::Bool;
}

pub async fn list_unarchived_team_ids(
    connection: &mut Connection,
    owner_id: Uuid,
) -> QueryResult<Vec<Uuid>> {
    teams::table
        .filter(teams::owner_id.eq(owner_id).and(teams::archived_at.is_null()))
        .select(teams::id)
        .load(connection)
        .await
}

pub async fn count_active_players(connection: &mut Connection, team_id: Uuid) -> QueryResult<i64> {
    players::table
        .filter(players::team_id.eq(team_id).and(players::archived_at.is_null()))
        .count()
        .get_result(connection)
        .await
}
