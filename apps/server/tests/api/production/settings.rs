use super::*;
use crate::support::database::TestDatabase;

/// Returns the output of a process that refuses to start with `setting`.
async fn read_startup_error(setting: (&str, &str)) -> String {
    let database = TestDatabase::create_empty().await;
    let mut process = ServerProcess::spawn(&database.url, &[setting]);
    assert!(!process.wait_for_exit().await.success());
    process.read_log()
}

#[actix_web::test]
async fn short_auth_secret_is_refused() {
    let output = read_startup_error(("AUTH_SECRET", "secret")).await;

    assert!(output.contains("must have at least 32 characters"), "{output}");
}

#[actix_web::test]
async fn remote_smtp_without_tls_is_refused() {
    let output = read_startup_error(("SMTP_URL", "smtp://mail.example.test")).await;

    assert!(output.contains("SMTP_URL must use smtps://"), "{output}");
}

#[actix_web::test]
async fn public_url_without_https_is_refused() {
    let output = read_startup_error(("PUBLIC_URL", "http://squadwell.example.test")).await;

    assert!(output.contains("PUBLIC_URL"), "{output}");
}

#[actix_web::test]
async fn trusting_every_address_as_proxy_is_refused() {
    let output = read_startup_error(("TRUSTED_PROXIES", "0.0.0.0/0")).await;

    assert!(output.contains("must not cover every address"), "{output}");
}

#[actix_web::test]
async fn two_processes_start_together_on_empty_database() {
    let database = TestDatabase::create_empty().await;

    let processes = [(); 2].map(|()| ServerProcess::spawn(&database.url, &[]));

    for process in &processes {
        assert_eq!(Client::new(&process.wait_for_url().await).get("/ready").await.status, 200);
    }
}

#[actix_web::test]
async fn startup_error_omits_the_rejected_secret() {
    for (name, value) in [
        ("AUTH_SECRET", "hunter2"),
        ("SMTP_URL", "smtps://user:hunter2@localhost:no-port"),
        ("SMTP_URL", "imap://user:hunter2@localhost"),
        ("DATABASE_URL", "postgres://user:hunter2@localhost:no-port/squadwell"),
    ] {
        let output = read_startup_error((name, value)).await;

        assert!(output.contains(name) && !output.contains("hunter2"), "{output}");
    }
}
