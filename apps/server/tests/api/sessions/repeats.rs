use crate::support::*;

/// Schedules Tuesdays and Thursdays at 17:00, on 19, 21, 26 and 28 January.
async fn create_team_with_series() -> TestTeam {
    let (team, _) = create_team_with_player().await;
    let repeat = json!({ "weekdays": [2, 4], "until": "2027-01-28" });
    team.schedule_session(json!({ "startsAt": "2027-01-19T17:00:00Z", "repeat": repeat })).await;
    team
}

/// Returns the starts of a repeat on Sundays in Madrid.
async fn list_madrid_starts(starts_at: &str, until: &str) -> Value {
    let app = spawn_app().await;
    app.set_time("2026-01-01T00:00:00Z");
    let team = app.create_team_in_zone("Europe/Madrid").await;
    let repeat = json!({ "weekdays": [7], "until": until });
    team.schedule_session(json!({ "startsAt": starts_at, "repeat": repeat })).await;
    team.list_upcoming_values("startsAt").await
}

#[actix_web::test]
async fn repeat_covers_chosen_weekdays_until_last_date() {
    let team = create_team_with_series().await;

    assert_eq!(
        team.list_upcoming_values("startsAt").await,
        json!([
            "2027-01-19T17:00:00Z",
            "2027-01-21T17:00:00Z",
            "2027-01-26T17:00:00Z",
            "2027-01-28T17:00:00Z"
        ])
    );
}

#[actix_web::test]
async fn repeat_keeps_local_time_across_dst() {
    let starts = list_madrid_starts("2026-03-22T17:00:00Z", "2026-03-29").await;

    assert_eq!(starts, json!(["2026-03-22T17:00:00Z", "2026-03-29T16:00:00Z"]));
}

#[actix_web::test]
async fn nonexistent_local_time_moves_forward() {
    let starts = list_madrid_starts("2026-03-22T02:30:00+01:00", "2026-03-29").await;

    assert_eq!(starts[1], "2026-03-29T01:30:00Z");
}

#[actix_web::test]
async fn ambiguous_local_time_takes_first_occurrence() {
    let starts = list_madrid_starts("2026-10-18T02:30:00+02:00", "2026-10-25").await;

    assert_eq!(starts[1], "2026-10-25T00:30:00Z");
}

#[actix_web::test]
async fn repeat_is_limited_to_one_year() {
    let (team, _) = create_team_with_player().await;
    let post_until = async |until| {
        let repeat = json!({ "weekdays": [1, 2, 3, 4, 5, 6, 7], "until": until });
        team.post_session_request(json!({ "repeat": repeat })).await.status
    };

    assert_eq!([post_until("2028-01-15").await, post_until("2028-01-16").await], [200, 422]);
}

#[actix_web::test]
async fn occurrence_ids_derive_from_first_id() {
    let (team, _) = create_team_with_player().await;
    let repeat = json!({ "weekdays": [5], "until": "2027-01-29" });

    team.schedule_session(
        json!({ "id": "00000000-0000-4000-8000-0000ffffffff", "repeat": repeat }),
    )
    .await;

    assert_eq!(team.get_upcoming_session(2).await.id, "00000000-0000-4000-8000-0000fffffffd");
}

#[actix_web::test]
async fn editing_one_occurrence_leaves_others() {
    let team = create_team_with_series().await;

    team.get_upcoming_session(1).await.edit(json!({ "plannedMinutes": 60 })).await;

    assert_eq!(team.list_upcoming_values("plannedMinutes").await, json!([90, 60, 90, 90]));
}

#[actix_web::test]
async fn editing_following_occurrences_leaves_earlier_ones() {
    let team = create_team_with_series().await;

    team.get_upcoming_session(1).await.edit_with_following(json!({ "plannedMinutes": 60 })).await;

    assert_eq!(team.list_upcoming_values("plannedMinutes").await, json!([90, 60, 60, 60]));
}

#[actix_web::test]
async fn following_occurrences_keep_fields_that_edit_did_not_change() {
    let team = create_team_with_series().await;
    team.get_upcoming_session(2).await.edit(json!({ "notes": "Bring boots" })).await;

    team.get_upcoming_session(0).await.edit_with_following(json!({ "title": "Passing" })).await;

    assert_eq!(team.list_upcoming_values("notes").await, json!([null, null, "Bring boots", null]));
}

#[actix_web::test]
async fn new_date_moves_same_weekday_and_new_time_moves_all() {
    let team = create_team_with_series().await;

    let first_session = team.get_upcoming_session(0).await;
    first_session.edit_with_following(json!({ "startsAt": "2027-01-20T18:30:00Z" })).await;

    assert_eq!(
        team.list_upcoming_values("startsAt").await,
        json!([
            "2027-01-20T18:30:00Z",
            "2027-01-21T18:30:00Z",
            "2027-01-27T18:30:00Z",
            "2027-01-28T18:30:00Z"
        ])
    );
}

#[actix_web::test]
async fn reassignment_applies_to_following_occurrences() {
    let team = create_team_with_series().await;
    let kofi = team.add_player("Kofi").await;

    let fields = json!({ "allPlayers": false, "playerIds": [kofi.id] });
    team.get_upcoming_session(2).await.edit_with_following(fields).await;

    assert_eq!(team.list_upcoming_values("playerIds").await, json!([[], [], [kofi.id], [kofi.id]]));
}

#[actix_web::test]
async fn deleting_following_occurrences_leaves_earlier_ones() {
    let team = create_team_with_series().await;

    team.get_upcoming_session(1).await.delete("thisAndFollowing").await;

    assert_eq!(team.list_upcoming_values("startsAt").await, json!(["2027-01-19T17:00:00Z"]));
}

#[actix_web::test]
async fn following_scope_of_single_session_touches_no_other() {
    let (team, _) = create_team_with_player().await;
    let session = team.schedule_session(json!({})).await;
    team.schedule_session(json!({ "title": "Later", "startsAt": "2027-01-19T17:00:00Z" })).await;

    session.delete("thisAndFollowing").await;

    assert_eq!(team.list_upcoming_values("title").await, json!(["Later"]));
}

#[actix_web::test]
async fn move_that_takes_following_occurrence_past_2200_is_refused() {
    let team = create_team_with_series().await;
    let session = team.get_upcoming_session(0).await;

    let fields = json!({ "startsAt": "2200-12-30T17:00:00Z" });
    let response = session.put_fields(&team.owner, "thisAndFollowing", fields).await;

    response.assert_invalid_field("startsAt");
}

/// Gives the third occurrence a new title. Returns a client whose writes were captured before that.
async fn edit_third_occurrence_while_offline(team: &TestTeam) -> Client {
    team.app.advance_minutes(10);
    team.get_upcoming_session(2).await.edit(json!({ "title": "Later" })).await;
    team.owner.with_header("X-Queue-Age-Ms", 60_000)
}

#[actix_web::test]
async fn edit_of_following_occurrences_skips_one_with_a_later_edit() {
    let team = create_team_with_series().await;
    let offline_client = edit_third_occurrence_while_offline(&team).await;

    let session = team.get_upcoming_session(0).await;
    let fields = json!({ "title": "Earlier" });
    session.put_fields(&offline_client, "thisAndFollowing", fields).await.expect_success();

    let expected = json!(["Earlier", "Earlier", "Later", "Earlier"]);
    assert_eq!(team.list_upcoming_values("title").await, expected);
}

#[actix_web::test]
async fn deletion_of_following_occurrences_skips_one_with_a_later_edit() {
    let team = create_team_with_series().await;
    let offline_client = edit_third_occurrence_while_offline(&team).await;

    let path = format!("{}?scope=thisAndFollowing", team.get_upcoming_session(0).await.path);
    offline_client.delete(&path).await.expect_success();

    assert_eq!(team.list_upcoming_values("title").await, json!(["Later"]));
}

#[actix_web::test]
async fn deletion_captured_before_an_edit_of_its_session_is_superseded() {
    let team = create_team_with_series().await;
    let offline_client = edit_third_occurrence_while_offline(&team).await;

    let response = offline_client.delete(&team.get_upcoming_session(2).await.path).await;

    response.assert_error(409, "entrySuperseded");
}
