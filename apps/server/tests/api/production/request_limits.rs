use futures_util::future::join_all;

use super::*;
use crate::support::smtp_server::{SmtpBehavior, SmtpServer};

const ONE_CODE_AN_HOUR: (&str, &str) = ("CODE_REQUESTS_PER_HOUR", "1");

/// Sends one code request per `X-Forwarded-For` value, and returns which of them got 429.
async fn list_refusals(settings: &[(&str, &str)], forwarded_values: &[&str]) -> Vec<bool> {
    let (_app, _process, base_url) = spawn_binary(settings).await;
    let mut refusals = Vec::new();
    for value in forwarded_values {
        let client = Client::new(&base_url).with_header("X-Forwarded-For", value);
        refusals.push(client.post("/auth/code/request", json!({})).await.status == 429);
    }
    refusals
}

#[actix_web::test]
async fn team_of_100_signs_in_from_one_address() {
    let smtp_server = SmtpServer::start(SmtpBehavior::Accept).await;
    let (_app, _process, base_url) = spawn_binary(&[("SMTP_URL", smtp_server.url.as_str())]).await;
    let client = Client::new(&base_url);

    let responses = join_all((0..100).map(|index| {
        client.post("/auth/code/request", json!({ "email": format!("player{index}@example.test") }))
    }))
    .await;

    assert_eq!(responses.iter().filter(|response| response.status == 204).count(), 100);
}

#[actix_web::test]
async fn requests_past_burst_get_429() {
    let (_app, _process, base_url) = spawn_binary(&[("REQUESTS_PER_SECOND", "1")]).await;
    let client = Client::new(&base_url);

    let responses = join_all((0..100).map(|_| client.get("/me"))).await;

    let refusal = responses.iter().find(|response| response.status != 401).unwrap();
    refusal.assert_error(429, "rateLimited");
}

#[actix_web::test]
async fn forwarded_address_is_ignored_without_trusted_proxy() {
    let refusals = list_refusals(&[ONE_CODE_AN_HOUR], &["192.0.2.1", "192.0.2.2"]).await;

    assert_eq!(refusals, [false, true]);
}

#[actix_web::test]
async fn clients_behind_trusted_proxy_are_counted_by_last_forwarded_address() {
    let settings = [ONE_CODE_AN_HOUR, ("TRUSTED_PROXIES", "127.0.0.1/32")];

    let refusals =
        list_refusals(&settings, &["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"]).await;

    assert_eq!(refusals, [false, false, true]);
}

#[actix_web::test]
async fn addresses_of_one_ipv6_network_share_limit() {
    let settings = [ONE_CODE_AN_HOUR, ("TRUSTED_PROXIES", "127.0.0.1/32")];

    let refusals = list_refusals(&settings, &["2001:db8::1", "2001:db8::2"]).await;

    assert_eq!(refusals, [false, true]);
}
