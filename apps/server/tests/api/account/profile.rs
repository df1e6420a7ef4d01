use super::*;

#[actix_web::test]
async fn display_name_is_trimmed_and_stored() {
    let app = spawn_app().await;
    let user = app.create_user().await;

    user.put("/me", json!({ "displayName": " Alex Kim " })).await.expect_success();

    assert_eq!(user.get("/me").await.expect_success()["user"]["displayName"], "Alex Kim");
}

#[actix_web::test]
async fn blank_display_name_is_refused() {
    let app = spawn_app().await;
    let user = app.create_user().await;

    user.put("/me", json!({ "displayName": " " })).await.assert_invalid_field("displayName");
}
