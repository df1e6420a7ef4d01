use std::io::Cursor;

use calamine::{Reader, Xlsx};

use super::*;

async fn get_player_name(team: &TestTeam, player: &TestPlayer) -> Value {
    team.get_profile(player).await["player"]["name"].take()
}

/// Has a new user redeem a new code of `player`, and returns that user's view of the player.
async fn join_with_new_account(team: &TestTeam, player: &TestPlayer) -> TestPlayer {
    let invite = team.owner.post(&player.format_path("invite"), json!({})).await.expect_success();
    let (client, invite_code) = (team.app.create_user().await, get_string(&invite, "inviteCode"));
    client.redeem_invite(&invite_code).await.expect_success();
    TestPlayer { app: team.app.clone(), id: player.id.clone(), invite_code, client }
}

#[actix_web::test]
async fn deletion_leaves_no_personal_data_in_any_table() {
    let (team, player) = create_player_with_history().await;
    let texts = ["Okafor", EMAIL, COMMENT, BIRTH_DATE, &player.client.user_id];
    for text in texts {
        assert_ne!(team.app.database.list_tables_containing(&[text]).await, [""; 0], "{text}");
    }

    player.client.delete("/me").await.expect_success();

    for text in texts {
        assert_eq!(team.app.database.list_tables_containing(&[text]).await, [""; 0], "{text}");
    }
}

#[actix_web::test]
async fn deletion_of_staff_leaves_no_personal_data_in_any_table() {
    let (team, player) = create_player_with_history().await;
    let staff_member = team.add_staff_member().await;
    staff_member.put("/me", json!({ "displayName": "Sam Physio" })).await.expect_success();
    put_commented_entry(&staff_member, &player).await;

    staff_member.delete("/me").await.expect_success();

    for text in ["Sam Physio", &staff_member.email, &staff_member.user_id] {
        assert_eq!(team.app.database.list_tables_containing(&[text]).await, [""; 0], "{text}");
    }
}

#[actix_web::test]
async fn deletion_deletes_the_photo_file() {
    let (team, player) = create_player_with_history().await;

    player.client.delete("/me").await.expect_success();

    assert_eq!(team.app.count_media_files(), 0);
}

#[actix_web::test]
async fn deletion_revokes_the_token() {
    let app = spawn_app().await;
    let user = app.create_user().await;

    user.delete("/me").await.expect_success();

    user.get("/me").await.assert_error(401, "unauthenticated");
}

#[actix_web::test]
async fn numbers_stay_under_former_player() {
    let (team, player) = create_player_with_history().await;

    player.client.delete("/me").await.expect_success();

    let profile = team.get_profile(&player).await;
    assert_eq!(profile["player"]["name"], "Former player");
    assert_eq!(pluck_field(&profile["wellness"]["entries"], "score"), json!([55, 55]));
}

#[actix_web::test]
async fn deletion_leaves_todays_team_mean_unchanged() {
    let (team, player) = create_player_with_history().await;

    player.client.delete("/me").await.expect_success();

    assert_eq!(team.get_dashboard().await["averageScore"], 65.0);
}

#[actix_web::test]
async fn deletion_leaves_the_teams_report_unchanged() {
    let (team, player) = create_player_with_history().await;
    team.app.advance_days(3);
    let path = team.format_path("report?range=week");
    let report_before = team.owner.get(&path).await.expect_success();

    player.client.delete("/me").await.expect_success();

    let report_after = team.owner.get(&path).await.expect_success();
    assert_eq!(report_after["team"], report_before["team"]);
}

#[actix_web::test]
async fn workbook_holds_no_personal_data_after_deletion() {
    let (team, player) = create_player_with_history().await;

    player.client.delete("/me").await.expect_success();

    let path = format!("/reports/export.xlsx?teamId={}&range=week&includeComments=true", team.id);
    let bytes = team.owner.get(&path).await.bytes;
    let cells = format!("{:?}", Xlsx::new(Cursor::new(bytes)).unwrap().worksheets());
    let texts = ["Okafor", EMAIL, COMMENT, "Former player"];
    assert_eq!(texts.map(|text| cells.contains(text)), [false, false, false, true]);
}

#[actix_web::test]
async fn former_player_is_not_expected_to_submit() {
    let (team, player) = create_player_with_history().await;

    player.client.delete("/me").await.expect_success();

    assert_eq!(team.get_dashboard().await["playerCount"], 1);
}

#[actix_web::test]
async fn owner_of_a_team_cannot_delete_their_account() {
    let team = spawn_app().await.create_team().await;

    team.owner.delete("/me").await.assert_error(409, "userOwnsTeam");
}

#[actix_web::test]
async fn deletion_keeps_a_player_that_another_account_has_joined_as() {
    let (team, player) = create_player_with_history().await;
    team.leave_as(&player.client).await;
    join_with_new_account(&team, &player).await;

    player.client.delete("/me").await.expect_success();

    assert_eq!(get_player_name(&team, &player).await, NAME);
}

#[actix_web::test]
async fn deletion_keeps_a_player_whose_later_account_has_left_too() {
    let (team, player) = create_player_with_history().await;
    team.leave_as(&player.client).await;
    let successor = join_with_new_account(&team, &player).await;
    successor.submit_wellness([4; 5]).await;
    team.leave_as(&successor.client).await;

    player.client.delete("/me").await.expect_success();

    assert_eq!(get_player_name(&team, &player).await, NAME);
}

#[actix_web::test]
async fn deletion_erases_a_player_who_left_without_an_own_entry() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player(NAME).await;
    player.put_wellness(&team.owner, "2027-01-15", [4; 5]).await.expect_success();
    team.leave_as(&player.client).await;

    player.client.delete("/me").await.expect_success();

    assert_eq!(get_player_name(&team, &player).await, "Former player");
}

#[actix_web::test]
async fn deletion_erases_a_player_who_left_after_an_entry() {
    let (team, player) = create_player_with_history().await;
    team.leave_as(&player.client).await;

    player.client.delete("/me").await.expect_success();

    assert_eq!(get_player_name(&team, &player).await, "Former player");
}

#[actix_web::test]
async fn deletion_erases_a_player_whom_staff_removed() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player(NAME).await;
    team.remove_player(&player).await;

    player.client.delete("/me").await.expect_success();

    assert_eq!(get_player_name(&team, &player).await, "Former player");
}
