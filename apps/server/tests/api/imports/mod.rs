mod history;
mod requests;
mod roster;
mod rpe;
mod wellness;

use crate::support::client::Response;
use crate::support::*;

impl TestTeam {
    /// `route` is `imports` or `imports/preview`.
    async fn post_import(&self, route: &str, kind: &str, file: &[u8], options: Value) -> Response {
        let fields = [("kind", kind), ("options", &options.to_string())];
        self.owner.post_file(&self.format_path(route), &fields, file).await
    }

    async fn preview_file(&self, kind: &str, file: impl AsRef<[u8]>) -> Value {
        self.post_import("imports/preview", kind, file.as_ref(), json!({})).await.expect_success()
    }

    /// Returns the summary.
    pub async fn import_file(&self, kind: &str, file: impl AsRef<[u8]>) -> Value {
        self.post_import("imports", kind, file.as_ref(), json!({})).await.expect_success()
    }
}

/// The added, updated, existing and skipped counts.
fn get_counts(summary: &Value) -> [u64; 4] {
    ["addedCount", "updatedCount", "existingCount", "skippedCount"]
        .map(|field| summary[field].as_u64().unwrap())
}
