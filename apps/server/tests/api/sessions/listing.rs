use crate::support::*;

#[actix_web::test]
async fn session_is_upcoming_until_it_ends() {
    let (team, _) = create_team_with_player().await;
    team.schedule_session(json!({ "title": "Ended", "startsAt": "2027-01-15T05:30:00Z" })).await;
    team.schedule_session(json!({ "title": "Running", "startsAt": "2027-01-15T05:31:00Z" })).await;

    let past_sessions = team.list_sessions_as(&team.owner, "past").await;

    assert_eq!(pluck_field(&past_sessions, "title"), json!(["Ended"]));
    assert_eq!(team.list_upcoming_values("title").await, json!(["Running"]));
}

#[actix_web::test]
async fn second_page_continues_after_first() {
    let (team, _) = create_team_with_player().await;
    let repeat = json!({ "weekdays": [1, 2, 3, 4, 5, 6, 7], "until": "2027-03-06" });
    team.schedule_session(json!({ "repeat": repeat })).await;
    let first_page = team.owner.get(&team.format_path("sessions")).await.expect_success();

    let path =
        team.format_path(&format!("sessions?cursor={}", get_string(&first_page, "nextCursor")));
    let second_page = team.owner.get(&path).await.expect_success();

    assert_eq!(pluck_field(&second_page["items"], "startsAt"), json!(["2027-03-06T07:00:00Z"]));
}

#[actix_web::test]
async fn calendar_uses_team_local_dates() {
    let team = spawn_app().await.create_team_in_zone("Europe/Oslo").await;
    team.schedule_session(json!({ "title": "19th", "startsAt": "2027-01-19T22:59:00Z" })).await;
    team.schedule_session(json!({ "title": "20th", "startsAt": "2027-01-19T23:00:00Z" })).await;

    let path = team.format_path("calendar?from=2027-01-20&to=2027-01-20");
    let page = team.owner.get(&path).await.expect_success();

    assert_eq!(pluck_field(&page["items"], "title"), json!(["20th"]));
}

#[actix_web::test]
async fn calendar_range_over_42_days_is_refused() {
    let (team, _) = create_team_with_player().await;

    let response =
        team.owner.get(&team.format_path("calendar?from=2027-01-01&to=2027-02-12")).await;

    response.assert_invalid_field("to");
}

#[actix_web::test]
async fn whole_team_session_includes_player_added_later() {
    let (team, _) = create_team_with_player().await;
    team.schedule_session(json!({ "startsAt": "2027-01-20T17:00:00Z" })).await;
    team.app.advance_days(1);

    let kofi = team.add_joined_player("Kofi").await;

    let sessions = team.list_sessions_as(&kofi.client, "upcoming").await;
    assert_eq!(pluck_field(&sessions, "title"), json!(["Pressing"]));
}

#[actix_web::test]
async fn player_home_lists_open_forms_and_upcoming_sessions() {
    let (team, bea) = create_team_with_player().await;
    for (title, starts_at) in [("Closed", "15"), ("Open", "17"), ("Upcoming", "20")] {
        let starts_at = format!("2027-01-{starts_at}T17:00:00Z");
        team.schedule_session(json!({ "title": title, "startsAt": starts_at })).await;
    }
    team.app.set_time("2027-01-18T07:00:00Z");

    let home = bea.client.get(&bea.format_path("home")).await.expect_success();

    assert_eq!(pluck_field(&home["sessions"], "title"), json!(["Open", "Upcoming"]));
}

#[actix_web::test]
async fn player_gets_own_entry_with_session() {
    let (team, bea) = create_team_with_player().await;
    team.schedule_session(json!({})).await.submit_rpe(&bea, 7, 90).await;

    let sessions = team.list_sessions_as(&bea.client, "upcoming").await;

    assert_eq!(sessions[0]["ownEntry"]["load"], 630);
}

#[actix_web::test]
async fn detail_lists_answered_and_missing_players() {
    let (team, bea) = create_team_with_player().await;
    team.add_player("Kofi").await;
    let session = team.schedule_session(json!({})).await;
    session.submit_rpe(&bea, 7, 90).await;

    let entries = pluck_field(&session.get_detail().await["participants"], "entry");

    assert_eq!(pluck_field(&entries, "load"), json!([630, null]));
}
