use std::sync::Arc;

use squadwell_server::adapters::smtp_mailer::SmtpMailer;
use squadwell_server::jobs;
use squadwell_server::state::AppState;

use super::*;
use crate::support::smtp_server::{SmtpBehavior, SmtpServer};

/// Returns a team whose player submitted a low entry at 07:00.
async fn arrange_warning() -> TestTeam {
    let team = spawn_app().await.create_team().await;
    team.add_joined_player("Maya").await.submit_wellness(LOW_ITEMS).await;
    team
}

async fn count_warning_emails(team: &TestTeam) -> usize {
    let emails = team.app.mailer.list_emails_to(&team.owner.email).await;
    emails.iter().filter(|email| email.subject == WARNING_TITLE).count()
}

#[actix_web::test]
async fn unreceived_warning_is_emailed_once_after_2_minutes() {
    let team = arrange_warning().await;

    let mut email_counts = Vec::new();
    for time in ["07:01:59", "07:02:00", "07:30:00"] {
        team.app.run_jobs_at(&format!("2027-01-15T{time}Z")).await;
        email_counts.push(count_warning_emails(&team).await);
    }

    assert_eq!(email_counts, [0, 1, 1]);
}

#[actix_web::test]
async fn warning_email_holds_no_name_or_score() {
    let team = arrange_warning().await;

    team.app.run_jobs_at("2027-01-15T07:02:00Z").await;

    let email = team.app.mailer.list_emails_to(&team.owner.email).await.pop().unwrap();
    assert_eq!(email.subject, WARNING_TITLE);
    assert!(!email.text.contains("Maya") && !email.text.contains("55"), "{}", email.text);
}

#[actix_web::test]
async fn received_warning_is_not_emailed() {
    let team = arrange_warning().await;
    let ids = team.owner.list_message_fields("lowWellness", "id").await;

    team.owner.post("/notifications/received", json!({ "ids": ids })).await.expect_success();
    team.app.run_jobs_at("2027-01-15T07:02:00Z").await;

    assert_eq!(count_warning_emails(&team).await, 0);
}

#[actix_web::test]
async fn toggle_stops_the_email_also_after_sign_out() {
    let team = arrange_warning().await;
    team.owner.register_device("coach", &["lowWellness"]).await;
    team.owner.post("/auth/signout", json!({})).await.expect_success();

    team.app.run_jobs_at("2027-01-15T07:02:00Z").await;

    assert_eq!(count_warning_emails(&team).await, 0);
}

#[actix_web::test]
async fn one_enabled_device_keeps_the_email() {
    let team = arrange_warning().await;
    team.owner.register_device("phone", &[]).await;
    team.owner.register_device("tablet", &["lowWellness"]).await;

    team.app.run_jobs_at("2027-01-15T07:02:00Z").await;

    assert_eq!(count_warning_emails(&team).await, 1);
}

#[actix_web::test]
async fn removed_staff_member_gets_no_email() {
    let team = arrange_warning().await;
    team.app.database.execute_sql("UPDATE memberships SET status = 'removed'").await;

    team.app.run_jobs_at("2027-01-15T07:02:00Z").await;

    assert_eq!(count_warning_emails(&team).await, 0);
}

#[actix_web::test]
async fn two_processes_send_one_email() {
    let team = arrange_warning().await;
    let second_state = team.app.create_second_process_state();
    team.app.advance_minutes(2);

    tokio::try_join!(jobs::run_due_jobs(&team.app.state), jobs::run_due_jobs(&second_state))
        .unwrap();

    assert_eq!(count_warning_emails(&team).await, 1);
}

#[actix_web::test]
async fn smtp_outage_delays_the_email_and_loses_none() {
    let team = arrange_warning().await;
    let smtp_server = SmtpServer::start(SmtpBehavior::RejectRecipient).await;
    let mailer = SmtpMailer::new(&smtp_server.url, "a@example.test".parse().unwrap()).unwrap();
    let outage_state = AppState { mailer: Arc::new(mailer), ..team.app.state.clone() };
    for _ in 0..3 {
        team.app.advance_minutes(15);
        jobs::run_due_jobs(&outage_state).await.unwrap();
    }

    team.app.advance_minutes(15);
    team.app.run_due_jobs().await;

    assert_eq!(count_warning_emails(&team).await, 1);
}
