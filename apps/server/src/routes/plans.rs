use super::prelude::*;
use crate::db::connection::Connection;
use crate::domain::plan::{GRACE_PERIOD, Plan, PlanLimits, Receipt, SubscriptionStatus};
use crate::error::Conflict;
use crate::services::plans::get_effective_plan;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_subscription).service(submit_receipt).service(get_team_plan);
}

#[derive(Serialize, ToSchema)]
struct PlanDetails {
    plan: Plan,
    limits: PlanLimits,
}

impl From<Plan> for PlanDetails {
    fn from(plan: Plan) -> Self {
        Self { plan, limits: plan.get_limits() }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Subscription)]
struct SubscriptionResponse {
    plan: Plan,
    status: SubscriptionStatus,
    /// Null for a plan without an end.
    #[schema(required)]
    renews_at: Option<Timestamp>,
    /// When the plan expires unless it is renewed.
    #[schema(required)]
    grace_ends_at: Option<Timestamp>,
    /// The plan that applies now: Free once `plan` has expired.
    effective: PlanDetails,
    /// Every plan, smallest first.
    plans: Vec<PlanDetails>,
}

impl SubscriptionResponse {
    async fn load(connection: &mut Connection, caller: Caller) -> AppResult<Self> {
        use db::subscriptions::{Subscription, find_subscription};
        let subscription = find_subscription(connection, caller.user_id)
            .await?
            .unwrap_or_else(|| Subscription::new(caller.user_id, Plan::Free, None, caller.now));
        Ok(Self {
            plan: subscription.plan,
            status: subscription.status,
            renews_at: subscription.renews_at,
            grace_ends_at: subscription.renews_at.map(|renews_at| renews_at + GRACE_PERIOD),
            effective: subscription.get_effective_plan().into(),
            plans: Plan::ALL.map(Into::into).into(),
        })
    }
}

#[derive(Deserialize, ToSchema)]
struct ReceiptRequest {
    receipt: Receipt,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TeamPlan {
    owner_name: String,
    effective: PlanDetails,
}

#[utoipa::path(responses(
    (status = 200, description = "The caller's plan, which governs the teams that they own", body = SubscriptionResponse)
))]
#[get("/me/subscription")]
async fn get_subscription(
    state: Data<AppState>,
    caller: Caller,
) -> AppResult<Json<SubscriptionResponse>> {
    Ok(Json(SubscriptionResponse::load(&mut *state.pool.get().await?, caller).await?))
}

#[utoipa::path(
    request_body = ReceiptRequest,
    responses((status = 200, description = "The caller's plan with the purchase", body = SubscriptionResponse))
)]
#[post("/me/subscription/receipts")]
async fn submit_receipt(
    state: Data<AppState>,
    caller: Caller,
    JsonBody(body): JsonBody<ReceiptRequest>,
) -> AppResult<Json<SubscriptionResponse>> {
    let purchase = state.receipt_verifier.verify_receipt(body.receipt.as_str()).await?;
    let purchase = purchase.ok_or(Conflict::ReceiptNotValid)?;

    let connection = &mut *state.pool.get().await?;
    services::subscriptions::apply_purchase(connection, caller, purchase).await?;
    Ok(Json(SubscriptionResponse::load(connection, caller).await?))
}

#[utoipa::path(responses((status = 200, description = "The plan of the team's owner", body = TeamPlan)))]
#[get("/teams/{id}/plan")]
async fn get_team_plan(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<Json<TeamPlan>> {
    let connection = &mut *state.pool.get().await?;
    let access = authorize_team(connection, caller, *id, Permission::Read(Role::Staff)).await?;
    let owner = db::users::get_user(connection, access.team.owner_id).await?;
    let plan = get_effective_plan(connection, owner.id).await?;
    Ok(Json(TeamPlan { owner_name: owner.display_name, effective: plan.into() }))
}
