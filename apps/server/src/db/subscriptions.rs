use super::prelude::*;
use super::schema::{purchases, subscriptions};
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

impl Subscription {
    pub fn new(user_id: Uuid, plan: Plan, renews_at: Option<Timestamp>, now: Timestamp) -> Self {
        Self { user_id, plan, status: SubscriptionStatus::from_renewal(renews_at, now), renews_at }
    }

    /// Returns the plan whose limits apply: grace counts as paid, and expired as Free.
    pub fn get_effective_plan(&self) -> Plan {
        match self.status {
            SubscriptionStatus::Active | SubscriptionStatus::Grace => self.plan,
            SubscriptionStatus::Expired => Plan::Free,
        }
    }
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

/// Binds an unclaimed purchase to `user_id`. Returns the id of the user that it is bound to.
pub async fn claim_purchase(
    connection: &mut Connection,
    purchase_id: &str,
    user_id: Uuid,
) -> QueryResult<Uuid> {
    diesel::insert_into(purchases::table)
        .values((purchases::id.eq(purchase_id), purchases::user_id.eq(user_id)))
        .on_conflict(purchases::id)
        .do_update()
        .set(purchases::id.eq(purchase_id))
        .returning(purchases::user_id)
        .get_result(connection)
        .await
}

/// Updates the subscriptions in `status` whose renewal was due by `cutoff`. Returns their user ids.
pub async fn update_overdue_status(
    connection: &mut Connection,
    status: SubscriptionStatus,
    next_status: SubscriptionStatus,
    cutoff: Timestamp,
) -> QueryResult<Vec<Uuid>> {
    diesel::update(subscriptions::table)
        .filter(subscriptions::status.eq(status).and(subscriptions::renews_at.le(cutoff)))
        .set(subscriptions::status.eq(next_status))
        .returning(subscriptions::user_id)
        .get_results(connection)
        .await
}
