use crate::support::*;

#[actix_web::test]
async fn update_renames_and_recolours_tag() {
    let team = spawn_app().await.create_team().await;
    let tag_id = team.create_tag("Rehab").await;

    let body = json!({ "label": "Returning", "color": "#ff8fc7" });
    team.owner.put(&format!("/tags/{tag_id}"), body).await.expect_success();

    let tags = team.owner.get(&team.format_path("tags")).await.expect_success();
    assert_eq!(tags["items"], json!([{ "id": tag_id, "label": "Returning", "color": "#FF8FC7" }]));
}

#[actix_web::test]
async fn rename_to_label_of_another_tag_is_refused() {
    let team = spawn_app().await.create_team().await;
    team.create_tag("Starters").await;
    let tag_id = team.create_tag("Rehab").await;

    let body = json!({ "label": "STARTERS", "color": "#3CC8F0" });

    team.owner.put(&format!("/tags/{tag_id}"), body).await.assert_error(409, "alreadyExists");
}

#[actix_web::test]
async fn deleted_tag_is_taken_off_its_players() {
    let team = spawn_app().await.create_team().await;
    let tag_id = team.create_tag("Rehab").await;
    let body = json!({ "id": Uuid::new_v4(), "name": "Bea", "tagIds": [tag_id] });
    team.owner.post(&team.format_path("players"), body).await.expect_success();

    team.owner.delete(&format!("/tags/{tag_id}")).await.expect_success();

    let roster = team.owner.get(&team.format_path("roster")).await.expect_success();
    assert_eq!(pluck_field(&roster["players"], "tagIds"), json!([[]]));
}

#[actix_web::test]
async fn team_has_at_most_50_tags() {
    let team = spawn_app().await.create_team().await;
    for index in 0..50 {
        team.create_tag(&format!("Tag {index}")).await;
    }

    team.post_tag("Rehab").await.assert_error(409, "tagLimitReached");
}
