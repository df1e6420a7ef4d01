use std::sync::Arc;

use squadwell_server::adapters::smtp_mailer::SmtpMailer;

use crate::support::app::spawn_app_with;
use crate::support::client::Response;
use crate::support::smtp_server::{SmtpBehavior, SmtpServer};
use crate::support::*;

fn create_mailer(url: &str) -> anyhow::Result<SmtpMailer> {
    SmtpMailer::new(&url.parse()?, "Squadwell <no-reply@example.test>".parse()?)
}

async fn spawn_app_with_smtp(behavior: SmtpBehavior) -> (TestApp, SmtpServer) {
    let smtp_server = SmtpServer::start(behavior).await;
    let mailer = create_mailer(smtp_server.url.as_str()).unwrap();
    (spawn_app_with(|state| state.mailer = Arc::new(mailer)).await, smtp_server)
}

async fn post_code_request(app: &TestApp) -> Response {
    let body = json!({ "email": "bea@example.test" });
    app.create_anonymous_client().post("/auth/code/request", body).await
}

#[actix_web::test]
async fn code_sent_over_smtp_signs_in() {
    let (app, mut smtp_server) = spawn_app_with_smtp(SmtpBehavior::Accept).await;
    post_code_request(&app).await.expect_success();
    let code = smtp_server.receive_sign_in_code().await;

    let body = json!({ "email": "bea@example.test", "code": code });
    let response = app.create_anonymous_client().post("/auth/code/verify", body).await;

    assert_eq!(response.status, 200);
}

#[actix_web::test]
async fn failed_sends_do_not_count_toward_hourly_code_limit() {
    let (app, _smtp_server) = spawn_app_with_smtp(SmtpBehavior::RejectRecipient).await;

    for _ in 0..6 {
        post_code_request(&app).await.assert_error(503, "emailUnavailable");
    }
}

#[actix_web::test]
async fn stalled_smtp_server_gives_503() {
    let (app, _smtp_server) = spawn_app_with_smtp(SmtpBehavior::Stall).await;

    post_code_request(&app).await.assert_error(503, "emailUnavailable");
}

#[actix_web::test]
async fn remote_smtp_url_without_tls_is_refused() {
    for url in ["smtp://mail.example.test", "smtp://mail.example.test?tls=opportunistic"] {
        let error = create_mailer(url).err().unwrap();

        assert!(error.to_string().starts_with("SMTP_URL must use smtps://"));
    }
}
