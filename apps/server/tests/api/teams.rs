use crate::support::*;

async fn list_team_cards(client: &Client) -> Value {
    client.get("/teams").await.expect_success()["items"].take()
}

#[actix_web::test]
async fn new_team_has_threshold_60() {
    let app = spawn_app().await;
    let body = json!({ "id": Uuid::new_v4(), "name": " U18 ", "timeZone": "europe/oslo" });

    let team = app.create_user().await.post("/teams", body).await.expect_success();

    assert_eq!(
        json!([team["name"], team["timeZone"], team["lowWellnessThreshold"]]),
        json!(["U18", "Europe/Oslo", 60])
    );
}

#[actix_web::test]
async fn retry_with_same_id_creates_one_team() {
    let app = spawn_app().await;
    let coach = app.create_user().await;
    let body = json!({ "id": Uuid::new_v4(), "name": "U18", "timeZone": "UTC" });
    coach.post("/teams", body.clone()).await.expect_success();

    coach.post("/teams", body).await.expect_success();

    assert_eq!(pluck_field(&list_team_cards(&coach).await, "role"), json!(["owner"]));
}

#[actix_web::test]
async fn id_of_another_owners_team_is_refused() {
    let team = spawn_app().await.create_team().await;
    let body = json!({ "id": team.id, "name": "Mine", "timeZone": "UTC" });

    team.app.create_user().await.post("/teams", body).await.assert_error(409, "alreadyExists");
}

#[actix_web::test]
async fn team_card_counts_players_entries_and_alerts() {
    let team = spawn_app().await.create_team().await;
    team.add_player("Amir").await;
    team.add_player("Bea").await.submit_wellness([2; 5]).await;

    let card = &list_team_cards(&team.owner).await[0];

    assert_eq!(
        json!([
            card["playerCount"],
            card["wellnessCompletion"]["completed"],
            card["attentionCount"]
        ]),
        json!([2, 1, 1])
    );
}

#[actix_web::test]
async fn player_gets_no_team_card() {
    let team = spawn_app().await.create_team().await;

    let player = team.add_joined_player("Bea").await;

    assert_eq!(list_team_cards(&player.client).await, json!([]));
}

#[actix_web::test]
async fn time_zone_name_that_only_the_host_knows_is_refused() {
    let app = spawn_app().await;
    let user = app.create_user().await;

    for time_zone in ["localtime", "posixrules"] {
        let body = json!({ "id": Uuid::new_v4(), "name": "U18", "timeZone": time_zone });
        user.post("/teams", body).await.assert_invalid_field("timeZone");
    }
}
