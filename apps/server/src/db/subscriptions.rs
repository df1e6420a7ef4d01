use super::prelude::*;
use super::schema::subscriptions;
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
