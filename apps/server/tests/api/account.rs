use std::collections::BTreeSet;
use std::io::Cursor;

use calamine::{Reader, Xlsx};
use diesel::QueryableByName;
use diesel::sql_types::Text;
use diesel_async::RunQueryDsl;

use crate::support::team::create_items;
use crate::support::*;

const NAME: &str = "Maya Okafor";
const EMAIL: &str = "maya.okafor@example.test";
const COMMENT: &str = "Left knee is swollen";
const BIRTH_DATE: &str = "2010-04-23";

#[derive(QueryableByName)]
struct TableRow {
    #[diesel(sql_type = Text)]
    table_name: String,
}

async fn query_table_names(app: &TestApp, sql: &str, parameter: &str) -> Vec<String> {
    let connection = &mut *app.state.pool.get().await.unwrap();
    let rows = diesel::sql_query(sql).bind::<Text, _>(parameter).load::<TableRow>(connection);
    rows.await.unwrap().into_iter().map(|row| row.table_name).collect()
}

/// Searches every column of every table, ignoring case.
async fn list_tables_containing(app: &TestApp, text: &str) -> Vec<String> {
    let sql = "SELECT table_name::text FROM information_schema.tables
        WHERE table_schema = 'public' AND table_type = 'BASE TABLE'
            AND query_to_xml(format('TABLE %I', table_name), false, false, '')::text
                ILIKE '%' || $1 || '%'
        ORDER BY 1";
    query_table_names(app, sql, text).await
}

async fn put_commented_entry(client: &Client, player: &TestPlayer) {
    let path = player.format_path(&format!("wellness/{}", player.app.today()));
    let body =
        json!({ "sleep": 4, "pain": 3, "fatigue": 2, "stress": 3, "mood": 4, "comment": COMMENT });
    client.with_header("Idempotency-Key", Uuid::new_v4()).put(&path, body).await.expect_success();
}

/// Returns a player whose name, address, comments and birth date have reached every table that can
/// hold them. They have the scores 55 yesterday and today, and 630 AU; a teammate has 75 today.
async fn create_player_with_history() -> (TestTeam, TestPlayer) {
    let app = spawn_app().await;
    let team = app.create_team().await;
    let player = TestPlayer { client: app.sign_in(EMAIL).await, ..team.add_player(NAME).await };
    let details = json!({ "name": NAME, "birthDate": BIRTH_DATE, "tagIds": [] });
    team.owner.put(&format!("/players/{}", player.id), details).await.expect_success();
    player.client.redeem_invite(&player.invite_code).await.expect_success();
    player.client.put("/me", json!({ "displayName": NAME })).await.expect_success();
    player.client.register_passkey().await;
    player.upload_photo().await;

    put_commented_entry(&team.owner, &player).await;
    let device = json!({ "token": "installation-1", "platform": "ios" });
    player.client.post("/device-tokens", device).await.expect_success();
    app.advance_days(1);
    team.owner.post(&team.format_path("remind-missing"), json!({})).await.expect_success();
    let assignment = json!({ "allPlayers": false, "playerIds": [player.id] });
    let queued_owner = team.owner.with_header("Idempotency-Key", Uuid::new_v4());
    let request = team.build_session_request(assignment);
    queued_owner.post(&team.format_path("sessions"), request).await.expect_success();
    team.schedule_session(json!({ "title": "Gym" })).await.submit_rpe(&player, 7, 90).await;
    put_commented_entry(&player.client, &player).await;
    team.add_player("Teammate").await.submit_wellness(create_items(75)).await;

    let other_team = app.create_team().await;
    other_team.invite_staff_member(EMAIL).await;
    let invited_player = json!({ "id": Uuid::new_v4(), "name": "Trialist", "email": EMAIL });
    other_team
        .owner
        .post(&other_team.format_path("players"), invited_player)
        .await
        .expect_success();
    app.request_code(EMAIL).await;
    app.run_due_jobs().await;
    (team, player)
}

async fn export_data(client: &Client) -> Value {
    client.get("/me/export").await.expect_success()["data"].take()
}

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

#[actix_web::test]
async fn sign_out_on_all_devices_revokes_only_the_callers_tokens() {
    let app = spawn_app().await;
    let clients = [app.sign_in(EMAIL).await, app.sign_in(EMAIL).await, app.create_user().await];

    clients[0].post("/auth/signout/all", json!({})).await.expect_success();

    let mut statuses = Vec::new();
    for client in clients {
        statuses.push(client.get("/me").await.status);
    }
    assert_eq!(statuses, [401, 401, 200]);
}

#[actix_web::test]
async fn export_holds_the_players_own_data() {
    let (_, player) = create_player_with_history().await;

    let data = export_data(&player.client).await;

    assert_eq!(data["account"]["email"], EMAIL);
    assert_eq!(pluck_field(&data["players"], "birthDate"), json!([BIRTH_DATE]));
    assert_eq!(pluck_field(&data["wellnessEntries"], "comment"), json!([COMMENT, COMMENT]));
    assert_eq!(pluck_field(&data["rpeEntries"], "load"), json!([630]));
    assert_eq!(pluck_field(&data["sessions"], "plannedMinutes"), json!([90, 90]));
    assert_eq!(pluck_field(&data["notifications"], "kind"), json!(["wellnessReminder"]));
    assert_eq!(pluck_field(&data["devices"], "platform"), json!(["ios"]));
    assert_eq!(pluck_field(&data["passkeys"], "name"), json!(["iPhone"]));
    assert_eq!(pluck_field(&data["pendingInvites"], "role"), json!(["staff", "player"]));
}

#[actix_web::test]
async fn export_holds_the_players_photo() {
    let (_, player) = create_player_with_history().await;

    let export = player.client.get("/me/export").await.expect_success();

    assert!(export["photos"][0].as_str().unwrap().starts_with("data:image/jpeg;base64,/9j/"));
}

#[actix_web::test]
async fn staff_export_holds_no_player_data() {
    let (team, _) = create_player_with_history().await;

    let export = team.owner.get("/me/export").await.expect_success().to_string();

    assert_eq!([NAME, COMMENT, BIRTH_DATE].map(|text| export.contains(text)), [false; 3]);
}

#[actix_web::test]
async fn export_of_a_former_member_holds_only_their_own_submissions() {
    let (team, player) = create_player_with_history().await;
    let sql =
        "UPDATE memberships SET status = 'removed' WHERE role = 'player' AND status = 'active'";
    team.app.database.execute_sql(sql).await;

    let data = export_data(&player.client).await;

    assert_eq!(pluck_field(&data["wellnessEntries"], "source"), json!(["player"]));
    assert_eq!(data["players"], json!([]));
}

/// A new table that refers to a user or a player must be added to `export.sql`, or listed here.
#[actix_web::test]
async fn export_reads_every_table_with_personal_data() {
    let excluded_tables = [
        // Visible to staff only.
        "alerts",
        "player_tags",
        // Exported through the view session_players, and as photos.
        "session_assignments",
        "media_files",
        // Transient state of the server.
        "idempotency_records",
        "load_evaluations",
        "passkey_challenges",
    ];
    let export_words: BTreeSet<_> =
        include_str!("../../src/db/account/export.sql").split_whitespace().collect();
    let sql = "SELECT DISTINCT conrelid::regclass::text AS table_name FROM pg_constraint
        WHERE confrelid::regclass::text = ANY(string_to_array($1, ','))";

    let mut tables = query_table_names(&spawn_app().await, sql, "users,players").await;

    tables.retain(|table| !export_words.contains(&**table) && !excluded_tables.contains(&&**table));
    assert_eq!(tables, [""; 0]);
}

#[actix_web::test]
async fn deletion_leaves_no_personal_data_in_any_table() {
    let (team, player) = create_player_with_history().await;
    let texts = ["Okafor", EMAIL, COMMENT, BIRTH_DATE, &player.client.user_id];
    for text in texts {
        assert_ne!(list_tables_containing(&team.app, text).await, [""; 0], "{text}");
    }

    player.client.delete("/me").await.expect_success();

    for text in texts {
        assert_eq!(list_tables_containing(&team.app, text).await, [""; 0], "{text}");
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
        assert_eq!(list_tables_containing(&team.app, text).await, [""; 0], "{text}");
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

    let profile = team.owner.get(&player.format_path("profile")).await.expect_success();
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

async fn get_player_name(team: &TestTeam, player: &TestPlayer) -> Value {
    team.owner.get(&player.format_path("profile")).await.expect_success()["player"]["name"].take()
}

/// Has a new user redeem a new code of `player`, and returns that user's view of the player.
async fn join_with_new_account(team: &TestTeam, player: &TestPlayer) -> TestPlayer {
    let invite = team.owner.post(&player.format_path("invite"), json!({})).await.expect_success();
    let (client, invite_code) = (team.app.create_user().await, get_string(&invite, "inviteCode"));
    client.redeem_invite(&invite_code).await.expect_success();
    TestPlayer { app: team.app.clone(), id: player.id.clone(), invite_code, client }
}

#[actix_web::test]
async fn deletion_keeps_a_player_that_another_account_has_joined_as() {
    let (team, player) = create_player_with_history().await;
    player.client.post(&team.format_path("leave"), json!({})).await.expect_success();
    join_with_new_account(&team, &player).await;

    player.client.delete("/me").await.expect_success();

    assert_eq!(get_player_name(&team, &player).await, NAME);
}

#[actix_web::test]
async fn deletion_keeps_a_player_whose_later_account_has_left_too() {
    let (team, player) = create_player_with_history().await;
    player.client.post(&team.format_path("leave"), json!({})).await.expect_success();
    let successor = join_with_new_account(&team, &player).await;
    successor.submit_wellness([4; 5]).await;
    successor.client.post(&team.format_path("leave"), json!({})).await.expect_success();

    player.client.delete("/me").await.expect_success();

    assert_eq!(get_player_name(&team, &player).await, NAME);
}

#[actix_web::test]
async fn deletion_keeps_a_player_that_the_account_left_without_an_entry() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player(NAME).await;
    player.put_wellness(&team.owner, "2027-01-15", [4; 5]).await.expect_success();
    player.client.post(&team.format_path("leave"), json!({})).await.expect_success();

    player.client.delete("/me").await.expect_success();

    assert_eq!(get_player_name(&team, &player).await, NAME);
}

#[actix_web::test]
async fn deletion_erases_a_player_who_left_after_an_entry() {
    let (team, player) = create_player_with_history().await;
    player.client.post(&team.format_path("leave"), json!({})).await.expect_success();

    player.client.delete("/me").await.expect_success();

    assert_eq!(get_player_name(&team, &player).await, "Former player");
}

#[actix_web::test]
async fn deletion_erases_a_player_whom_staff_removed() {
    let team = spawn_app().await.create_team().await;
    let player = team.add_joined_player(NAME).await;
    team.owner.delete(&format!("/players/{}", player.id)).await.expect_success();

    player.client.delete("/me").await.expect_success();

    assert_eq!(get_player_name(&team, &player).await, "Former player");
}
