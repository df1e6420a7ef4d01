mod limits;
mod subscriptions;

use squadwell_server::domain::plan::{Plan, SubscriptionStatus};

use crate::support::client::Response;
use crate::support::*;

async fn create_team_on_plan(plan: Plan) -> TestTeam {
    let team = spawn_app().await.create_team().await;
    team.change_plan(plan).await;
    team
}

/// Advances the clock first, so that each team is younger than the one before it.
async fn post_team(app: &TestApp, owner: &Client) -> Response {
    app.advance_minutes(1);
    owner.post("/teams", json!({ "id": Uuid::new_v4(), "name": "U16", "timeZone": "UTC" })).await
}

async fn add_younger_team(team: &TestTeam) -> TestTeam {
    let id = get_string(&post_team(&team.app, &team.owner).await.expect_success(), "id");
    TestTeam { app: team.app.clone(), id, owner: team.owner.clone() }
}

/// Oldest team first.
async fn list_read_only_reasons(client: &Client) -> Value {
    let me = client.get("/me").await.expect_success();
    pluck_field(&pluck_field(&me["memberships"], "team"), "readOnlyReason")
}
