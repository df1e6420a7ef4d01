use crate::support::*;

async fn create_tag(team: &TestTeam, label: &str) -> String {
    let body = json!({ "id": Uuid::new_v4(), "label": label, "color": "#3CC8F0" });
    get_string(&team.owner.post(&team.format_path("tags"), body).await.expect_success(), "id")
}

#[actix_web::test]
async fn update_renames_and_recolours_tag() {
    let team = spawn_app().await.create_team().await;
    let tag_id = create_tag(&team, "Rehab").await;

    let body = json!({ "label": "Returning", "color": "#ff8fc7" });
    team.owner.put(&format!("/tags/{tag_id}"), body).await.expect_success();

    let tags = team.owner.get(&team.format_path("tags")).await.expect_success();
    assert_eq!(tags["items"], json!([{ "id": tag_id, "label": "Returning", "color": "#FF8FC7" }]));
}

#[actix_web::test]
async fn rename_to_label_of_another_tag_is_refused() {
    let team = spawn_app().await.create_team().await;
    create_tag(&team, "Starters").await;
    let tag_id = create_tag(&team, "Rehab").await;

    let body = json!({ "label": "STARTERS", "color": "#3CC8F0" });

    team.owner.put(&format!("/tags/{tag_id}"), body).await.assert_error(409, "alreadyExists");
}

#[actix_web::test]
async fn deleted_tag_is_taken_off_its_players() {
    let team = spawn_app().await.create_team().await;
    let tag_id = create_tag(&team, "Rehab").await;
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
        create_tag(&team, &format!("Tag {index}")).await;
    }

    let body = json!({ "id": Uuid::new_v4(), "label": "Rehab", "color": "#3CC8F0" });
    let response = team.owner.post(&team.format_path("tags"), body).await;

    response.assert_error(409, "tagLimitReached");
}
