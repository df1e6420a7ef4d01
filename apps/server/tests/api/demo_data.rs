//! The dev server's demo data, which each start extends up to today.

#[path = "../../dev/demo/mod.rs"]
#[allow(dead_code, reason = "only the dev routes list the test logins")]
mod demo;

use self::demo::logins::PRO_COACH_EMAIL;
use self::demo::seed_demo_data;
use crate::support::*;

/// Seeds the data again `day_count` days after the first start, and returns the dashboard.
async fn restart_after_days(day_count: i64) -> Value {
    let app = spawn_app().await;
    app.set_time("2027-01-15T12:00:00Z");
    seed_demo_data(&app.state).await.unwrap();
    app.advance_days(day_count);
    seed_demo_data(&app.state).await.unwrap();
    app.run_due_jobs().await;

    let coach = app.sign_in(PRO_COACH_EMAIL).await;
    let teams = coach.get("/teams").await.expect_success();
    let team_id = get_string(&teams["items"][0]["team"], "id");
    coach.get(&format!("/teams/{team_id}/dashboard")).await.expect_success()
}

#[track_caller]
fn assert_demo_dashboard(dashboard: &Value) {
    let players = pluck_field(&dashboard["attention"], "player");
    let summary = json!({
        "attention": pluck_field(&players, "name"),
        "entryCount": dashboard["wellnessCompletion"]["completed"],
        "upcomingSessionCount": dashboard["upcomingSessions"].as_array().unwrap().len(),
    });
    let expected = json!({
        "attention": ["Maya Okafor", "Jonas Lind", "Tomás Reyes"],
        "entryCount": 12,
        "upcomingSessionCount": 3,
    });
    assert_eq!(summary, expected);
}

#[actix_web::test]
async fn start_on_the_next_day_gives_the_same_dashboard() {
    assert_demo_dashboard(&restart_after_days(1).await);
}

#[actix_web::test]
async fn start_after_the_end_of_the_first_schedule_gives_the_same_dashboard() {
    assert_demo_dashboard(&restart_after_days(200).await);
}
