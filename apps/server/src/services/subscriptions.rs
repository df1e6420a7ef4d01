//! Changes to a user's plan: by a store receipt, by the operator, and by the passing of time.

use diesel_async::AsyncConnection;
use jiff::Timestamp;
use uuid::Uuid;

use super::access::Caller;
use crate::adapters::receipt_verifier::VerifiedPurchase;
use crate::db;
use crate::db::connection::Connection;
use crate::db::events::{Audience, Topic, publish_event};
use crate::db::subscriptions::Subscription;
use crate::domain::email_address::EmailAddress;
use crate::domain::plan::{GRACE_PERIOD, Plan, SubscriptionStatus};
use crate::error::{AppResult, Conflict};

/// Binds the purchase to the caller. It never replaces a subscription that gives them more.
pub async fn apply_purchase(
    connection: &mut Connection,
    caller: Caller,
    purchase: VerifiedPurchase,
) -> AppResult<()> {
    let Caller { user_id, now } = caller;
    connection
        .transaction(async |connection| {
            db::locks::acquire_transaction_lock(connection, &format!("subscription {user_id}"))
                .await?;
            if db::subscriptions::claim_purchase(connection, &purchase.id, user_id).await?
                != user_id
            {
                return Err(Conflict::PurchaseInUse.into());
            }
            let purchased =
                Subscription::new(user_id, purchase.plan, Some(purchase.renews_at), now);
            let stored = db::subscriptions::find_subscription(connection, user_id).await?;
            if stored.is_none_or(|stored| is_improvement(&purchased, &stored)) {
                save_subscription(connection, &purchased).await?;
            }
            Ok(())
        })
        .await
}

/// An active subscription ranks first, then the larger plan, then the later renewal.
fn is_improvement(purchased: &Subscription, stored: &Subscription) -> bool {
    let get_rank = |subscription: &Subscription| {
        let plan = subscription.get_effective_plan();
        let is_active = plan != Plan::Free && subscription.status == SubscriptionStatus::Active;
        (is_active, plan, subscription.renews_at.unwrap_or(Timestamp::MAX))
    };
    get_rank(purchased) > get_rank(stored)
}

/// Replaces the subscription of the user with `email`, or returns `None` when there is no such
/// user. Without `renews_at` the plan has no end.
pub async fn set_plan(
    connection: &mut Connection,
    email: &EmailAddress,
    plan: Plan,
    renews_at: Option<Timestamp>,
    now: Timestamp,
) -> AppResult<Option<Subscription>> {
    let Some(user) = db::users::find_user_by_email(connection, email).await? else {
        return Ok(None);
    };
    let subscription = Subscription::new(user.id, plan, renews_at, now);
    save_subscription(connection, &subscription).await?;
    Ok(Some(subscription))
}

pub async fn save_subscription(
    connection: &mut Connection,
    subscription: &Subscription,
) -> AppResult<()> {
    db::subscriptions::upsert_subscription(connection, subscription).await?;
    publish_plan_change(connection, subscription.user_id).await
}

/// Moves each subscription that was not renewed into its grace period, and later to expired.
pub async fn advance_statuses(connection: &mut Connection, now: Timestamp) -> AppResult<()> {
    use SubscriptionStatus::{Active, Expired, Grace};
    for (status, next_status, cutoff) in
        [(Active, Grace, now), (Grace, Expired, now - GRACE_PERIOD)]
    {
        let user_ids =
            db::subscriptions::update_overdue_status(connection, status, next_status, cutoff)
                .await?;
        for user_id in user_ids {
            publish_plan_change(connection, user_id).await?;
        }
    }
    Ok(())
}

/// A plan decides which of the owner's teams are read-only, so all their members reload.
async fn publish_plan_change(connection: &mut Connection, owner_id: Uuid) -> AppResult<()> {
    for team_id in db::teams::list_unarchived_team_ids(connection, owner_id).await? {
        publish_event(connection, team_id, Topic::Team, Audience::WholeTeam).await?;
    }
    Ok(())
}
