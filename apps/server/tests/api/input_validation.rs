use actix_web::http::Method;

use crate::support::team::create_wellness_body;
use crate::support::*;

async fn create_player() -> TestPlayer {
    spawn_app().await.create_team().await.add_player("Bea").await
}

#[actix_web::test]
async fn invalid_wellness_value_names_its_field() {
    let player = create_player().await;
    let invalid_values = [
        ("sleep", json!(0)),
        ("pain", json!(6)),
        ("fatigue", json!(2.5)),
        ("stress", json!("3")),
        ("mood", json!(u64::MAX)),
        ("mood", json!(null)),
        ("comment", json!("a\u{0}b")),
    ];

    for (field, value) in invalid_values {
        let mut body = create_wellness_body([4; 5]);
        body[field] = value;
        let response = player.client.put(&player.format_path("wellness/2027-01-15"), body).await;
        response.assert_invalid_field(field);
    }
}

#[actix_web::test]
async fn invalid_team_value_names_its_field() {
    let app = spawn_app().await;
    let coach = app.create_user().await;
    let invalid_values = [
        ("id", json!("1")),
        ("name", json!("   ")),
        ("name", json!("x".repeat(61))),
        ("name", json!("U18\nBcc: someone")),
        ("timeZone", json!("Mars/Olympus")),
        ("timeZone", json!("Etc/Unknown")),
    ];

    for (field, value) in invalid_values {
        let mut body = json!({ "id": Uuid::new_v4(), "name": "U18", "timeZone": "UTC" });
        body[field] = value;
        coach.post("/teams", body).await.assert_invalid_field(field);
    }
}

#[actix_web::test]
async fn invalid_email_address_is_refused() {
    let app = spawn_app().await;

    for email in ["", "bea", "a@b.test, c@d.test", "a@b.test\r\nBcc: c@d.test", "a\u{0}@b.test"] {
        let client = app.create_anonymous_client();
        client
            .post("/auth/code/request", json!({ "email": email }))
            .await
            .assert_invalid_field("email");
    }
}

#[actix_web::test]
async fn missing_field_is_named() {
    let player = create_player().await;

    let response = player.client.put(&player.format_path("wellness/2027-01-15"), json!({})).await;

    response.assert_invalid_field("sleep");
}

#[actix_web::test]
async fn invalid_path_date_is_named() {
    let player = create_player().await;

    for date in ["2027-02-30", "15.01.2027", "-5000-01-01", "9999-12-31", "2027-01-15T00:00"] {
        player.put_wellness(&player.client, date, [4; 5]).await.assert_invalid_field("date");
    }
}

#[actix_web::test]
async fn malformed_path_id_gets_422() {
    let player = create_player().await;

    player.client.get("/players/bea/home").await.assert_invalid_field("path");
}

#[actix_web::test]
async fn malformed_cursor_is_named() {
    let player = create_player().await;

    player
        .client
        .get(&player.format_path("wellness?cursor=%00"))
        .await
        .assert_invalid_field("cursor");
}

#[actix_web::test]
async fn malformed_json_gets_422() {
    let player = create_player().await;

    let response = player.client.send_bytes(Method::POST, "/teams", b"\xff{".to_vec()).await;

    response.assert_invalid_field("body");
}

#[actix_web::test]
async fn oversized_body_gets_413() {
    let player = create_player().await;

    let response = player.client.post("/teams", json!({ "name": "x".repeat(70_000) })).await;

    response.assert_error(413, "payloadTooLarge");
}

#[actix_web::test]
async fn error_body_has_request_id_of_response_header() {
    let app = spawn_app().await;

    let response = app.create_anonymous_client().get("/no-such-route").await;

    response.assert_error(404, "notFound");
    assert_eq!(response.body["requestId"], response.get_header("X-Request-Id"));
}

#[actix_web::test]
async fn multipart_part_with_empty_name_gets_422() {
    let player = create_player().await;

    let response = player.client.post_file("/media", &[("", "value")], b"").await;

    response.assert_error(422, "invalidInput");
}
