use std::io::Cursor;

use calamine::{Data, Reader, Xlsx};
use squadwell_server::domain::plan::Plan;

use super::*;
use crate::support::client::Response;

type Workbook = Xlsx<Cursor<Vec<u8>>>;

async fn request_export(team: &TestTeam, query: &str) -> Response {
    team.owner.get(&format!("/reports/export.xlsx?teamId={}&{query}", team.id)).await
}

async fn export_workbook(team: &TestTeam, query: &str) -> Workbook {
    let response = request_export(team, query).await;
    assert_eq!(response.status, 200, "{}", response.body);
    Xlsx::new(Cursor::new(response.bytes.to_vec())).unwrap()
}

/// Returns the rows as JSON. A date is `{ "date": serial number }`, and a blank cell is null.
fn read_sheet(workbook: &mut Workbook, name: &str) -> Vec<Value> {
    let convert_cell = |cell: &Data| match cell {
        Data::Empty => json!(null),
        Data::Float(number) => json!(number),
        Data::String(text) => json!(text),
        Data::DateTime(date) => json!({ "date": date.as_f64() }),
        other => panic!("unexpected cell {other:?}"),
    };
    let range = workbook.worksheet_range(name).unwrap();
    range.rows().map(|row| row.iter().map(convert_cell).collect()).collect()
}

async fn export_sheet(team: &TestTeam, query: &str, name: &str) -> Vec<Value> {
    read_sheet(&mut export_workbook(team, query).await, name)
}

fn find_row<'a>(rows: &'a [Value], first_cell: &Value) -> &'a Value {
    rows.iter().find(|row| row[0] == *first_cell).unwrap()
}

/// Lists the cells that a Summary row has for `figures`, then `extra_cells`.
fn list_expected_cells(label: &Value, figures: &Value, extra_cells: [Value; 5]) -> Value {
    let mut cells = vec![label.clone()];
    let mean_names = ["score", "sleep", "pain", "fatigue", "stress", "mood"];
    cells.extend(mean_names.map(|name| figures["wellness"][name].clone()));
    cells.push(convert_percent(&figures["wellnessCompletion"]));
    cells.extend([figures["meanRpe"].clone(), figures["load"].clone()]);
    cells.extend(extra_cells.map(|cell| json!(cell.as_f64())));
    cells.into()
}

fn convert_percent(completion: &Value) -> Value {
    json!(completion["percent"].as_f64().map(|percent| percent / 100.0))
}

/// Four weeks of entries from Maya, and two entries from Tomás.
async fn create_team_with_history() -> TestTeam {
    let (team, player) = create_team_days_ago(30).await;
    let other_player = run_days_ago(&team.app, 30, team.add_player("Tomás")).await;
    submit_scores(&player, &[(30, 90), (20, 80), (9, 55), (0, 75)]).await;
    submit_scores(&other_player, &[(9, 85), (0, 95)]).await;
    for (day_count, session_type) in [(25, "gym"), (9, "match"), (0, "training")] {
        run_days_ago(&team.app, day_count, log_session(&team, &player, session_type, (7, 90)))
            .await;
    }
    team
}

#[actix_web::test]
async fn workbook_of_empty_team_has_three_sheets() {
    let team = spawn_app().await.create_team().await;

    let workbook = export_workbook(&team, "range=season").await;

    assert_eq!(workbook.sheet_names(), ["Wellness", "RPE", "Summary"]);
}

#[actix_web::test]
async fn export_on_free_is_refused() {
    let (team, _) = create_team_days_ago(0).await;
    team.change_plan(Plan::Free).await;

    request_export(&team, "range=week").await.assert_plan_limit("export");
}

#[actix_web::test]
async fn wellness_sheet_has_numbers_and_local_date_in_auckland() {
    let team = spawn_app().await.create_team_in_zone("Pacific/Auckland").await;
    team.app.set_time("2027-01-14T12:00:00Z");
    let player = team.add_player("Maya").await;
    player.put_wellness(&team.owner, "2027-01-15", [4, 3, 2, 3, 4]).await.expect_success();

    assert_eq!(
        export_sheet(&team, "range=week", "Wellness").await,
        [
            json!(["Date", "Player", "Sleep", "Pain", "Fatigue", "Stress", "Mood", "Score"]),
            json!([{ "date": 46402.0 }, "Maya", 4.0, 3.0, 2.0, 3.0, 4.0, 55.0]),
        ]
    );
}

#[actix_web::test]
async fn wellness_sheet_has_entries_of_period_by_date_and_player() {
    let rows = export_sheet(&create_team_with_history().await, "range=fourWeeks", "Wellness").await;

    let scores: Vec<_> = rows.iter().skip(1).map(|row| row[7].clone()).collect();
    assert_eq!(scores, [80.0, 55.0, 85.0, 75.0, 95.0]);
}

#[actix_web::test]
async fn rpe_sheet_has_row_for_each_effort_and_none_for_absence() {
    let (team, player) = create_team_days_ago(0).await;
    let session = log_session(&team, &player, "training", (7, 90)).await;
    session
        .post_answer(&team.owner, &team.add_player("Tomás").await, json!({ "absent": true }))
        .await
        .expect_success();

    assert_eq!(
        export_sheet(&team, "range=week", "RPE").await,
        [
            json!(["Date", "Player", "Session", "Type", "RPE", "Minutes", "Load"]),
            json!([{ "date": 46402.0 }, "Maya", "Pressing", "Training", 7.0, 90.0, 630.0]),
        ]
    );
}

#[actix_web::test]
async fn summary_player_rows_equal_report() {
    let team = create_team_with_history().await;
    let report = get_report(&team, "range=fourWeeks").await;

    let rows = export_sheet(&team, "range=fourWeeks", "Summary").await;

    for player in [&report["players"][0], &report["players"][1]] {
        let ratio = &player["loadMetrics"]["ratio"];
        let extra_cells = [
            ratio.clone(),
            if ratio.is_null() { json!(null) } else { player["missingFormCount"].clone() },
            convert_percent(&player["rpeCompletion"]),
            player["scoreChange"].clone(),
            player["alertCount"].clone(),
        ];
        let expected_row = list_expected_cells(&player["name"], &player["figures"], extra_cells);
        assert_eq!(*find_row(&rows, &player["name"]), expected_row);
    }
}

#[actix_web::test]
async fn summary_team_row_has_team_figures() {
    let rows = export_sheet(&create_team_with_history().await, "range=fourWeeks", "Summary").await;

    assert_eq!(
        *find_row(&rows, &json!("Team")),
        json!([
            "Team", 78.0, 3.8, 4.0, 4.0, 4.2, 4.6, 0.08, 7.0, 945.0, null, null, 0.5, -12.0, 1.0
        ])
    );
}

#[actix_web::test]
async fn summary_chart_rows_equal_report_buckets() {
    let team = create_team_with_history().await;
    let report = get_report(&team, "range=season").await;

    let rows = export_sheet(&team, "range=season", "Summary").await;

    let bucket_rows: Vec<_> = rows.iter().filter(|row| row[0].is_object()).collect();
    assert_eq!(bucket_rows.len(), 5);
    for (row, figures) in bucket_rows.into_iter().zip(report["team"]["buckets"].as_array().unwrap())
    {
        let type_loads = ["training", "match", "gym", "recovery", "other"]
            .map(|name| figures["loadByType"][name].clone());
        assert_eq!(*row, list_expected_cells(&row[0], figures, type_loads));
    }
}

#[actix_web::test]
async fn missing_values_are_blank() {
    let (team, _) = create_team_days_ago(0).await;

    let rows = export_sheet(&team, "range=week", "Summary").await;

    assert_eq!(
        *find_row(&rows, &json!("Maya")),
        json!([
            "Maya", null, null, null, null, null, null, 0.0, null, 0.0, null, null, null, null, 0.0
        ])
    );
}

#[actix_web::test]
async fn player_named_like_formula_is_string_cell() {
    let team = spawn_app().await.create_team().await;
    team.add_player("=1+1").await.submit_wellness([4; 5]).await;

    let mut workbook = export_workbook(&team, "range=week").await;

    assert_eq!(read_sheet(&mut workbook, "Wellness")[1][1], "=1+1");
    for name in ["Wellness", "Summary"] {
        assert_eq!(workbook.worksheet_formula(name).unwrap().used_cells().count(), 0, "{name}");
    }
}

#[actix_web::test]
async fn players_with_same_name_are_numbered() {
    let (team, player) = create_team_days_ago(0).await;
    player.submit_wellness([4; 5]).await;
    team.add_player("Maya").await.submit_wellness([5; 5]).await;

    let rows = export_sheet(&team, "range=week", "Wellness").await;

    assert_eq!([&rows[1][1], &rows[2][1]], ["Maya", "Maya (2)"]);
}

#[actix_web::test]
async fn comments_are_left_out_by_default() {
    let (team, player) = create_team_days_ago(0).await;
    player.submit_comment("Left knee").await;

    let rows = export_sheet(&team, "range=week", "Wellness").await;

    assert!(!json!(rows).to_string().contains("Left knee"));
}

#[actix_web::test]
async fn comments_are_exported_on_request() {
    let (team, player) = create_team_days_ago(0).await;
    player.submit_comment("=Left knee\n<b>🦵</b>").await;

    let rows = export_sheet(&team, "range=week&includeComments=true", "Wellness").await;

    assert_eq!([&rows[0][8], &rows[1][8]], ["Comment", "=Left knee\n<b>🦵</b>"]);
}

#[actix_web::test]
async fn tag_filters_workbook_and_appears_in_title() {
    let (team, player) = create_team_days_ago(0).await;
    player.submit_wellness([4; 5]).await;
    let tag_id = add_tagged_player(&team, "Amir").await;

    let mut workbook = export_workbook(&team, &format!("range=week&tagId={tag_id}")).await;

    assert_eq!(read_sheet(&mut workbook, "Wellness").len(), 1);
    assert_eq!(read_sheet(&mut workbook, "Summary")[0][0], "U18 · Keepers");
}

#[actix_web::test]
async fn rpe_sheet_labels_external_training() {
    let team = spawn_app().await.create_team().await;
    team.add_player("Bea").await.log_external_training(json!({})).await;

    let rows = export_sheet(&team, "range=week", "RPE").await;

    let expected = json!([{ "date": 46402.0 }, "Bea", "School", "Elsewhere", 5.0, 60.0, 300.0]);
    assert_eq!(rows[1], expected);
}

#[actix_web::test]
async fn season_before_1900_gives_workbook_without_entries() {
    let team = spawn_app().await.create_team().await;

    let rows = export_sheet(&team, "range=season&offset=520", "Wellness").await;

    assert_eq!(rows.len(), 1);
}
