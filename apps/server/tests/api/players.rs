use crate::support::team::create_items;
use crate::support::*;

#[actix_web::test]
async fn retry_with_same_id_returns_same_invite_code() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_player("Bea").await;

    let body = json!({ "id": player.id, "name": "Bea" });
    let retry = team.owner.post(&team.format_path("players"), body).await.expect_success();

    assert_eq!(retry["inviteCode"], player.invite_code);
}

#[actix_web::test]
async fn update_replaces_details_and_tags() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_player("Bea").await;
    let tag = team.post_tag("Starters").await.expect_success();
    let body =
        json!({ "name": "Bea Ibáñez", "position": "Winger", "tagIds": [tag["id"], tag["id"]] });

    let updated = team.owner.put(&format!("/players/{}", player.id), body).await.expect_success();

    assert_eq!(
        json!([updated["name"], updated["position"], pluck_field(&updated["tags"], "label")]),
        json!(["Bea Ibáñez", "Winger", ["Starters"]])
    );
}

#[actix_web::test]
async fn player_with_invalid_tag_is_not_added() {
    let team = spawn_app().await.create_team().await;
    let body = json!({ "id": Uuid::new_v4(), "name": "Bea", "tagIds": [Uuid::new_v4()] });

    team.owner.post(&team.format_path("players"), body).await.assert_invalid_field("tagIds");

    assert_eq!(team.list_roster_players().await, json!([]));
}

#[actix_web::test]
async fn tag_label_is_unique_in_any_case() {
    let team = spawn_app().await.create_team().await;
    team.post_tag("Starters").await.expect_success();

    team.post_tag("STARTERS").await.assert_error(409, "alreadyExists");
}

#[actix_web::test]
async fn restored_player_is_counted_again() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_player("Bea").await;
    team.archive_player(&player).await;

    team.owner.post(&player.format_path("restore"), json!({})).await.expect_success();

    assert_eq!(team.get_dashboard().await["playerCount"], 1);
}

#[actix_web::test]
async fn roster_has_gaps_for_missing_days() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_player("Bea").await;
    player.submit_daily_wellness(&[create_items(80), create_items(60)]).await;

    let roster_player = &team.list_roster_players().await[0];

    assert_eq!(roster_player["recentScores"], json!([null, null, null, null, 80, 60, null]));
}

#[actix_web::test]
async fn roster_shows_old_score_with_its_date() {
    let team = spawn_app().await.create_team().await;
    team.add_player("Bea").await.submit_wellness(create_items(80)).await;

    team.app.advance_days(40);

    let roster_player = &team.list_roster_players().await[0];
    assert_eq!(roster_player["latestScore"], json!({ "date": "2027-01-15", "score": 80 }));
}

#[actix_web::test]
async fn player_home_reveals_no_tags_alerts_or_teammates() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player("Bea").await;
    let teammate = team.add_player("Teammate").await;
    let tag = team.post_tag("Rehab").await.expect_success();
    let body = json!({ "name": "Bea", "tagIds": [tag["id"]] });
    team.owner.put(&format!("/players/{}", player.id), body).await.expect_success();
    player.submit_wellness([2; 5]).await;
    let alert_id = get_string(&team.list_alerts().await[0], "id");

    let home = player.client.get(&player.format_path("home")).await.expect_success().to_string();

    for secret in ["Rehab", "Teammate", &teammate.id, &teammate.invite_code, &alert_id] {
        assert!(!home.contains(secret), "home contains {secret}");
    }
}
