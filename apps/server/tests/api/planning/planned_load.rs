use crate::support::*;

/// Today is Friday 15 January. Bea has 1,000 AU on this and each of the last three Fridays, and on
/// 19 December, which starts her history.
async fn create_trained_player() -> (TestTeam, TestPlayer) {
    let (team, bea) = create_team_with_player().await;
    for date in ["2026-12-19", "2026-12-25", "2027-01-01", "2027-01-08", "2027-01-15"] {
        bea.log_external_training(json!({ "date": date, "rpe": 10, "minutes": 100 })).await;
    }
    (team, bea)
}

/// 1,000 AU for the whole team on Saturday 16 January, unless `fields` differ.
fn build_plan(fields: Value) -> Value {
    let defaults = json!({
        "startsAt": "2027-01-16T10:00:00Z", "plannedMinutes": 100, "plannedRpe": 10,
        "allPlayers": true,
    });
    merge_fields(defaults, fields)
}

fn build_weekend_repeat() -> Value {
    json!({ "repeat": { "weekdays": [6, 7], "until": "2027-03-01" } })
}

async fn project_plan(team: &TestTeam, fields: Value) -> Value {
    team.owner.post(&team.format_path("load-projection"), build_plan(fields)).await.expect_success()
}

async fn project_peak(team: &TestTeam, fields: Value) -> Value {
    project_plan(team, fields).await["players"][0]["peak"].take()
}

#[actix_web::test]
async fn projection_equals_real_figures_once_sessions_are_logged_as_planned() {
    let (team, bea) = create_trained_player().await;
    let gym = json!({ "startsAt": "2027-01-19T17:00:00Z", "plannedMinutes": 45, "plannedRpe": 7 });
    team.schedule_session(gym).await;
    let projected_peak = project_peak(&team, build_weekend_repeat()).await;

    team.schedule_session(build_plan(build_weekend_repeat())).await;
    for (time, rpe, minutes) in [("16T10", 10, 100), ("17T10", 10, 100), ("19T17", 7, 45)] {
        team.app.set_time(&format!("2027-01-{time}:00:00Z"));
        team.get_upcoming_session(0).await.submit_rpe(&bea, rpe, minutes).await;
    }

    let load = bea.client.get(&bea.format_path("load?from=2027-01-19&to=2027-01-19")).await;
    assert_eq!(projected_peak["acuteLoad"], 3315);
    assert_eq!(load.expect_success()["days"][0], projected_peak);
}

#[actix_web::test]
async fn projection_gives_the_current_ratio_and_the_first_date_of_the_peak() {
    let (team, _) = create_trained_player().await;

    let player = project_plan(&team, json!({})).await["players"][0].take();

    let peak = &player["peak"];
    assert_eq!(
        json!([player["currentRatio"], peak["date"], peak["ratio"], peak["status"]]),
        json!([0.8, "2027-01-16", 1.6, "high"])
    );
}

#[actix_web::test]
async fn projection_stores_nothing() {
    let (team, _) = create_trained_player().await;

    project_plan(&team, build_weekend_repeat()).await;

    assert_eq!(team.list_upcoming_values("id").await, json!([]));
}

#[actix_web::test]
async fn edit_replaces_the_stored_plan_in_its_scope() {
    let (team, _) = create_trained_player().await;
    let session = team.schedule_session(build_plan(build_weekend_repeat())).await;
    let mut acute_loads = Vec::new();

    for scope in ["this", "thisAndFollowing"] {
        let fields = json!({ "sessionId": session.id, "scope": scope, "plannedRpe": 5 });
        acute_loads.push(project_peak(&team, fields).await["acuteLoad"].take());
    }

    assert_eq!(acute_loads, [2500, 2000]);
}

#[actix_web::test]
async fn logged_entry_replaces_the_plan_of_its_session() {
    let (team, bea) = create_trained_player().await;
    team.schedule_session(json!({ "plannedRpe": 10 })).await.submit_rpe(&bea, 1, 10).await;

    assert_eq!(project_peak(&team, json!({})).await["acuteLoad"], 2010);
}

#[actix_web::test]
async fn player_who_is_out_takes_part_from_the_expected_return_date() {
    let (team, bea) = create_trained_player().await;
    let body = json!({ "status": "out", "expectedReturnDate": "2027-01-17" });
    team.put_availability(&bea, body).await.expect_success();

    let peak = project_peak(&team, build_weekend_repeat()).await;

    assert_eq!(json!([peak["date"], peak["acuteLoad"]]), json!(["2027-01-17", 2000]));
}

#[actix_web::test]
async fn projection_lists_only_the_assigned_players() {
    let (team, _) = create_trained_player().await;
    let amir = team.add_player("Amir").await;

    let projection =
        project_plan(&team, json!({ "allPlayers": false, "playerIds": [amir.id] })).await;

    let players = pluck_field(&projection["players"], "player");
    assert_eq!(pluck_field(&players, "name"), json!(["Amir"]));
}

#[actix_web::test]
async fn projection_counts_the_sessions_without_a_planned_rpe() {
    let (team, _) = create_trained_player().await;
    team.schedule_session(json!({ "startsAt": "2027-01-18T10:00:00Z" })).await;

    assert_eq!(project_plan(&team, json!({})).await["unplannedSessionCount"], 1);
}

#[actix_web::test]
async fn only_staff_get_the_planned_rpe() {
    let (team, bea) = create_team_with_player().await;
    team.schedule_session(json!({ "plannedRpe": 6 })).await;

    let player_sessions = team.list_sessions_as(&bea.client, "upcoming").await;

    assert_eq!(team.list_upcoming_values("plannedRpe").await, json!([6]));
    assert_eq!(pluck_field(&player_sessions, "plannedRpe"), json!([null]));
}

#[actix_web::test]
async fn profile_compares_only_sessions_with_both_a_plan_and_an_entry() {
    let (team, bea) = create_trained_player().await;
    team.schedule_session(json!({ "plannedRpe": 6 })).await.submit_rpe(&bea, 7, 90).await;
    team.schedule_session(json!({ "plannedRpe": 6 })).await;
    team.schedule_session(json!({})).await.submit_rpe(&bea, 7, 90).await;

    let profile = team.get_profile(&bea).await;

    let expected = json!([{
        "from": "2027-01-09", "to": "2027-01-15", "sessionCount": 1,
        "plannedLoad": 540, "actualLoad": 630,
    }]);
    assert_eq!(profile["planWeeks"], expected);
}
