//! Calls every operation as seven callers. A new operation needs one row in `table.rs`.

pub mod fixture;
mod foreign_ids;
mod request;
mod snapshot;
mod table;

use std::collections::BTreeSet;

use self::fixture::Fixture;
use self::snapshot::Snapshot;
use self::table::{OK, list_rows};
use crate::support::*;

#[actix_web::test]
async fn table_has_a_row_for_every_operation() {
    let document: Value = serde_json::from_str(include_str!("../../../openapi.json")).unwrap();
    let mut operations = BTreeSet::new();
    for (path, methods) in document["paths"].as_object().unwrap() {
        let methods = methods.as_object().unwrap().keys();
        operations.extend(methods.map(|method| format!("{} {path}", method.to_uppercase())));
    }

    for (_, request) in list_rows(&Fixture::create().await) {
        operations.remove(request.operation);
    }

    assert_eq!(operations, BTreeSet::new(), "add these operations to authorization/table.rs");
}

#[actix_web::test]
async fn every_operation_gives_each_caller_the_expected_status() {
    let fixture = Fixture::create().await;
    let snapshot = Snapshot::create(&fixture.team.app).await;
    let mut rows = list_rows(&fixture);
    // Reads go first, because the snapshot does not restore deleted media files.
    rows.sort_by_key(|(_, request)| request.is_write());

    let mut mismatches = Vec::new();
    for (expected_statuses, request) in rows {
        for ((caller_name, client), expected) in fixture.list_callers().zip(expected_statuses) {
            let response = request.send(&fixture, &client).await;
            let status = if (200..300).contains(&response.status) { OK } else { response.status };
            if status != expected {
                let (operation, message) = (request.operation, &response.body["message"]);
                mismatches.push(format!(
                    "{operation} as {caller_name}: expected {expected}, got {status} {message}"
                ));
            }
            if request.is_write() && status == OK {
                snapshot.restore().await;
            }
        }
    }

    assert!(mismatches.is_empty(), "\n{}", mismatches.join("\n"));
}
