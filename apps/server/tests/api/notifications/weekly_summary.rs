use super::*;
use crate::support::team::create_items;

const SUMMARY_TITLE: &str = "U18: your weekly summary";

#[actix_web::test]
async fn summary_reaches_staff_once_on_monday_at_09_00() {
    let team = spawn_app().await.create_team().await;
    team.add_joined_player("Maya").await;

    for time in ["18T08:59", "18T09:00", "19T09:00"] {
        team.app.run_jobs_at(&format!("2027-01-{time}:00Z")).await;
    }

    let items = team.owner.list_inbox("weeklySummary").await;
    assert_eq!(pluck_field(&json!(items), "createdAt"), json!(["2027-01-18T09:00:00Z"]));
    assert_eq!(items[0]["message"]["date"], "2027-01-11");
}

#[actix_web::test]
async fn summary_is_emailed_to_staff_whose_toggle_is_on() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Maya").await;
    let physio = team.add_staff_member().await;
    physio.register_device("physio", &["weeklySummary"]).await;

    team.app.run_jobs_at("2027-01-18T09:00:00Z").await;

    let mut email_counts = Vec::new();
    for client in [&team.owner, &physio, &player.client] {
        let emails = team.app.mailer.list_emails_to(&client.email).await;
        email_counts.push(emails.iter().filter(|email| email.subject == SUMMARY_TITLE).count());
    }
    assert_eq!(email_counts, [1, 0, 0]);
}

/// Returns a team with scores of 100 on Sunday 10 January, 80 on the 11th, 60 on the 17th and 100
/// on Monday the 18th.
async fn arrange_week() -> TestTeam {
    let app = spawn_app().await;
    app.set_time("2027-01-10T06:00:00Z");
    let team = app.create_team().await;
    let player = team.add_joined_player("Maya").await;
    for (day, score) in [(10, 100), (11, 80), (17, 60), (18, 100)] {
        app.set_time(&format!("2027-01-{day}T07:00:00Z"));
        player.submit_wellness(create_items(score)).await;
    }
    team
}

#[actix_web::test]
async fn summary_covers_the_previous_monday_to_sunday() {
    let team = arrange_week().await;

    let summary =
        team.owner.get(&team.format_path("weekly-summaries/2027-01-11")).await.expect_success();

    assert_eq!(summary["period"], json!({ "from": "2027-01-11", "to": "2027-01-17" }));
    assert_eq!(summary["team"]["current"]["wellness"]["score"], 70.0);
    assert_eq!(summary["team"]["previous"]["wellness"]["score"], 100.0);
}

#[actix_web::test]
async fn summary_email_has_team_figures_and_no_name() {
    let team = arrange_week().await;

    team.app.run_jobs_at("2027-01-18T09:00:00Z").await;

    let text = team.app.mailer.list_emails_to(&team.owner.email).await.pop().unwrap().text;
    assert!(text.contains("Average wellness: 70\nWellness forms: 2/7\n"), "{text}");
    assert!(!text.contains("Maya"), "{text}");
}

#[actix_web::test]
async fn date_that_starts_no_recent_finished_week_is_refused() {
    let team = spawn_app().await.create_team().await;

    for date in ["2027-01-05", "2027-01-11", "2026-11-23"] {
        let path = team.format_path(&format!("weekly-summaries/{date}"));
        team.owner.get(&path).await.assert_invalid_field("monday");
    }
}

#[actix_web::test]
async fn player_cannot_read_the_summary() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Maya").await;

    let response = player.client.get(&team.format_path("weekly-summaries/2027-01-04")).await;

    response.assert_error(403, "forbidden");
}
