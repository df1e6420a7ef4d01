use super::*;
use crate::support::smtp_server::{SmtpBehavior, SmtpServer};
use crate::support::team::create_wellness_body;

const EMAIL: &str = "coach@example.test";
const PLAYER_NAME: &str = "Maya Okafor";
const COMMENT: &str = "My knee is swollen";

struct CompletedFlow {
    dashboard: Value,
    log: String,
    secrets: Vec<String>,
}

/// Signs in over SMTP, creates a team and a player, and submits a low entry.
async fn run_main_flow() -> CompletedFlow {
    let mut smtp_server = SmtpServer::start(SmtpBehavior::Accept).await;
    let (app, process, base_url) = spawn_binary(&[("SMTP_URL", smtp_server.url.as_str())]).await;
    let mut owner = Client::new(&base_url);
    owner.post("/auth/code/request", json!({ "email": EMAIL })).await.expect_success();
    let code = smtp_server.receive_sign_in_code().await;
    let sign_in = owner.post("/auth/code/verify", json!({ "email": EMAIL, "code": code })).await;
    let token = get_string(&sign_in.expect_success(), "token");
    owner.token = Some(token.clone());

    let team = TestTeam { app, id: Uuid::new_v4().to_string(), owner };
    let team_body = json!({ "id": team.id, "name": "U18", "timeZone": "UTC" });
    team.owner.post("/teams", team_body).await.expect_success();
    let player = team.add_player(PLAYER_NAME).await;
    let mut entry_body = create_wellness_body([4, 3, 2, 3, 4]);
    entry_body["comment"] = json!(COMMENT);
    let today = get_string(&team.get_dashboard().await, "date");
    team.owner
        .put(&player.format_path(&format!("wellness/{today}")), entry_body)
        .await
        .expect_success();

    CompletedFlow {
        dashboard: team.get_dashboard().await,
        log: process.read_log(),
        secrets: vec![code, token, player.invite_code],
    }
}

#[actix_web::test]
async fn low_entry_reaches_dashboard_after_smtp_sign_in() {
    let flow = run_main_flow().await;

    assert_eq!(pluck_field(&flow.dashboard["attention"][0]["alerts"], "value"), json!([55.0]));
}

#[actix_web::test]
async fn log_has_requests_but_no_credentials_or_personal_data() {
    let flow = run_main_flow().await;

    assert!(flow.log.contains(r#""route":"/players/{id}/wellness/{date}""#));
    // Timestamps and durations have digits that can contain a code by chance.
    let words: Vec<_> = flow.log.split([' ', '"', '=', ':', ',']).collect();
    for secret in &flow.secrets {
        assert!(!words.contains(&secret.as_str()), "the log contains {secret}");
    }
    for text in [EMAIL, PLAYER_NAME, COMMENT] {
        assert!(!flow.log.contains(text), "the log contains {text}");
    }
}

#[actix_web::test]
async fn dev_routes_do_not_exist() {
    let (_app, _process, base_url) = spawn_binary(&[]).await;
    let client = Client::new(&base_url);

    let statuses = [
        client.get("/dev/logins").await.status,
        client.get("/dev/emails?to=a@example.test").await.status,
        client.post("/dev/sign-in", json!({ "email": EMAIL })).await.status,
        client.put("/dev/clock", json!({ "now": "2027-01-15T07:00:00Z" })).await.status,
    ];

    assert_eq!(statuses, [404; 4]);
}
