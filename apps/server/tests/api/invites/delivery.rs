use std::sync::Arc;

use squadwell_server::adapters::mailer::{Email, Mailer};

use crate::support::app::start_http_server;
use crate::support::*;

const ADDRESS: &str = "bea@example.test";

struct FailingMailer;

#[async_trait::async_trait]
impl Mailer for FailingMailer {
    async fn send_email(&self, _: Email) -> anyhow::Result<()> {
        anyhow::bail!("connection refused")
    }
}

/// Returns the owner's client for a second server, on the same database, whose email fails.
fn connect_with_failing_mailer(team: &TestTeam) -> Client {
    let mut state = team.app.state.clone();
    state.mailer = Arc::new(FailingMailer);
    team.owner.with_base_url(&start_http_server(&state))
}

async fn add_player_with_email(team: &TestTeam, client: &Client, email: &str) -> Value {
    let body = json!({ "id": Uuid::new_v4(), "name": "Bea", "email": email });
    client.post(&team.format_path("players"), body).await.expect_success()
}

async fn put_player_email(team: &TestTeam, player: &Value, email: &str) -> Value {
    let body = json!({ "name": "Bea", "email": email, "tagIds": [] });
    team.owner.put(&format!("/players/{}", get_string(player, "id")), body).await.expect_success()
}

async fn list_pending(team: &TestTeam) -> Value {
    team.owner.get(&team.format_path("invites")).await.expect_success()["pending"].take()
}

async fn resend_first_invite(team: &TestTeam) -> client::Response {
    let invite_id = get_string(&list_pending(team).await[0]["invite"], "id");
    team.owner.post(&format!("/invites/{invite_id}/email"), json!({})).await
}

#[actix_web::test]
async fn adding_player_with_address_emails_invite_link() {
    let team = spawn_app().await.create_team().await;

    let player = add_player_with_email(&team, &team.owner, ADDRESS).await;

    let emails = team.app.mailer.list_emails_to(ADDRESS).await;
    assert_eq!(emails[0].subject, "Join U18 on Squadwell");
    assert!(emails[0].text.contains(&format!("/join/{}\n", get_string(&player, "inviteCode"))));
    assert_eq!(player["invite"]["emailStatus"], "sent");
}

#[actix_web::test]
async fn staff_invite_is_emailed() {
    let team = spawn_app().await.create_team().await;

    let code = team.invite_staff_member(ADDRESS).await;

    assert!(team.app.mailer.list_emails_to(ADDRESS).await[0].text.contains(&code));
}

#[actix_web::test]
async fn failed_email_keeps_player_and_invite() {
    let team = spawn_app().await.create_team().await;

    let player = add_player_with_email(&team, &connect_with_failing_mailer(&team), ADDRESS).await;

    assert_eq!(player["invite"]["emailStatus"], "failed");
    let user = team.app.create_user().await;
    assert_eq!(user.redeem_invite(&get_string(&player, "inviteCode")).await.status, 200);
}

#[actix_web::test]
async fn failed_email_can_be_resent_with_same_code() {
    let team = spawn_app().await.create_team().await;
    let player = add_player_with_email(&team, &connect_with_failing_mailer(&team), ADDRESS).await;

    let invite = resend_first_invite(&team).await.expect_success();

    assert_eq!(invite["emailStatus"], "sent");
    assert_eq!(invite["inviteCode"], player["inviteCode"]);
}

#[actix_web::test]
async fn address_gets_at_most_5_invite_emails_a_day() {
    let team = spawn_app().await.create_team().await;
    for _ in 0..5 {
        add_player_with_email(&team, &team.owner, ADDRESS).await;
    }

    let player = add_player_with_email(&team, &team.owner, ADDRESS).await;

    assert_eq!(player["invite"]["emailStatus"], "rateLimited");
    assert_eq!(team.app.mailer.list_emails_to(ADDRESS).await.len(), 5);
}

#[actix_web::test]
async fn editing_player_sends_no_second_email() {
    let team = spawn_app().await.create_team().await;
    let player = add_player_with_email(&team, &team.owner, ADDRESS).await;

    put_player_email(&team, &player, ADDRESS).await;

    assert_eq!(team.app.mailer.list_emails_to(ADDRESS).await.len(), 1);
}

#[actix_web::test]
async fn correcting_address_revokes_emailed_code() {
    let team = spawn_app().await.create_team().await;
    let player = add_player_with_email(&team, &team.owner, "typo@example.test").await;

    put_player_email(&team, &player, ADDRESS).await;

    let user = team.app.create_user().await;
    user.redeem_invite(&get_string(&player, "inviteCode")).await.assert_error(404, "codeNotValid");
    assert_eq!(team.app.mailer.list_emails_to(ADDRESS).await.len(), 1);
}

#[actix_web::test]
async fn expired_invite_is_not_emailed() {
    let team = spawn_app().await.create_team().await;
    add_player_with_email(&team, &team.owner, ADDRESS).await;

    team.app.advance_days(14);

    resend_first_invite(&team).await.assert_error(404, "codeNotValid");
}

#[actix_web::test]
async fn pending_list_omits_joined_and_archived_players() {
    let team = spawn_app().await.create_team().await;
    team.add_joined_player("Amir").await;
    team.add_player("Bea").await;
    team.archive_player(&team.add_player("Gia").await).await;

    let players = pluck_field(&list_pending(&team).await, "player");

    assert_eq!(pluck_field(&players, "name"), json!(["Bea"]));
}

#[actix_web::test]
async fn renewal_replaces_only_expired_codes() {
    let team = spawn_app().await.create_team().await;
    team.add_player("Amir").await;
    team.app.advance_days(10);
    team.add_player("Bea").await;
    team.app.advance_days(5);

    team.owner.post(&team.format_path("invites/renew"), json!({})).await.expect_success();

    let expiry_times = pluck_field(&pluck_field(&list_pending(&team).await, "invite"), "expiresAt");
    assert_eq!(expiry_times, json!(["2027-02-13T07:00:00Z", "2027-02-08T07:00:00Z"]));
}

#[actix_web::test]
async fn landing_page_links_to_app() {
    let client = spawn_app().await.create_anonymous_client();

    let response = client.get("/join/abcd-2345").await;

    assert!(
        String::from_utf8_lossy(&response.bytes).contains("href=\"squadwell://join/ABCD2345\"")
    );
}

#[actix_web::test]
async fn landing_page_refuses_malformed_code() {
    let client = spawn_app().await.create_anonymous_client();

    client.get("/join/%3Cb%3EABC").await.assert_error(404, "codeNotValid");
}
