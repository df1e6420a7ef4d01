use serde_json::json;

use super::{format_records, parse_bytes, parse_with_options};
use crate::domain::import::ImportKind::{self, Roster, Rpe, Wellness};
use crate::domain::import::fields::ImportField;

/// The field of each column, or `-`.
fn detect_fields(kind: ImportKind, header: &str) -> String {
    let file =
        parse_bytes(kind, format!("{header}\n1{}", ";1".repeat(header.matches(';').count())));
    let fields = file.columns.iter().map(|column| column.field);
    let names = fields.map(|field| field.map_or("-".to_owned(), |field| format!("{field:?}")));
    names.collect::<Vec<_>>().join(" ")
}

#[test]
fn form_questions_are_recognized() {
    let header = "Timestamp;Your name;How did you sleep last night?;Muscle soreness (1-5);\
                  How tired are you?;Stress level;Player mood;Anything else?";

    assert_eq!(detect_fields(Wellness, header), "Date Name Sleep Pain Fatigue Stress Mood Comment");
}

#[test]
fn date_column_wins_over_timestamp() {
    assert_eq!(detect_fields(Rpe, "Timestamp;Player;Date;RPE"), "- Name Date Rpe");
}

#[test]
fn other_quantities_with_the_same_word_are_ignored() {
    let header = "Session name;Athlete;Planned RPE;Actual RPE;Planned minutes;RPE load";

    assert_eq!(detect_fields(Rpe, header), "- Name - Rpe - -");
}

#[test]
fn parent_details_are_not_the_players() {
    let header = "Parent's name;Player's first name;playerLastName;Parent email;E-mail";

    assert_eq!(detect_fields(Roster, header), "- FirstName LastName - Email");
}

#[test]
fn field_with_two_equal_columns_is_asked_for() {
    let file = parse_bytes(Rpe, "name,date,rpe,rpe,minutes\nMaya,2027-01-04,3,8,90");

    assert_eq!(file.missing_fields, [ImportField::Rpe]);
}

#[test]
fn chosen_columns_replace_detected_ones() {
    let text = b"name,date,rpe,felt,minutes\nMaya,2027-01-04,3,8,90";

    let file =
        parse_with_options(Rpe, text, json!({ "columns": [{ "index": 3, "field": "rpe" }] }));

    assert_eq!(format_records(&file), ["Maya|2027-01-04|8|90"]);
}

#[test]
fn name_beside_surname_is_the_first_name() {
    let file = parse_bytes(Roster, "Name,Surname\nMaya,Okafor\nJonas Lind,Lind");

    assert_eq!(format_records(&file), ["Maya Okafor|||", "Jonas Lind|||"]);
}

#[test]
fn pasted_list_keeps_its_first_line_and_loses_its_markers() {
    let file = parse_bytes(Roster, "1. Gary Player\n2) Maya  Okafor\n\n• Sean O'Neil\n");

    assert_eq!(format_records(&file), ["Gary Player|||", "Maya Okafor|||", "Sean O'Neil|||"]);
}

#[test]
fn pasted_columns_are_inferred_from_their_content() {
    let file = parse_bytes(Roster, "7\tMaya Okafor\tMaya@example.test\tWinger\tRehab, Starters");

    assert_eq!(format_records(&file), ["Maya Okafor|Winger|maya@example.test|Rehab+Starters"]);
}

#[test]
fn hours_column_is_converted_to_minutes() {
    let file = parse_bytes(Rpe, "name;date;rpe;Duration (hours)\nMaya;2027-01-04;3;1,5");

    assert_eq!(format_records(&file), ["Maya|2027-01-04|3|90"]);
}
