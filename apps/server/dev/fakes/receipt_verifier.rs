use std::sync::Arc;

use async_trait::async_trait;
use jiff::SignedDuration;
use squadwell_server::adapters::clock::Clock;
use squadwell_server::adapters::receipt_verifier::{ReceiptVerifier, VerifiedPurchase};
use squadwell_server::domain::plan::Plan;

const BILLING_PERIOD: SignedDuration = SignedDuration::from_hours(30 * 24);

/// Accepts the receipts of the app's fake `Billing`, `fake:<plan>:<purchase id>`, as just renewed.
pub struct FakeReceiptVerifier(pub Arc<dyn Clock>);

#[async_trait]
impl ReceiptVerifier for FakeReceiptVerifier {
    async fn verify_receipt(&self, receipt: &str) -> anyhow::Result<Option<VerifiedPurchase>> {
        let (plan, id) = match receipt.split(':').collect::<Vec<_>>()[..] {
            ["fake", "pro", id] => (Plan::Pro, id),
            ["fake", "club", id] => (Plan::Club, id),
            _ => return Ok(None),
        };
        Ok(Some(VerifiedPurchase {
            id: id.to_owned(),
            plan,
            renews_at: self.0.now() + BILLING_PERIOD,
        }))
    }
}
