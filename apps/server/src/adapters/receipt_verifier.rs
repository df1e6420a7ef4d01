use async_trait::async_trait;
use jiff::Timestamp;

use crate::domain::plan::Plan;

/// What a store confirms about a receipt.
#[derive(Debug, Clone, PartialEq)]
pub struct VerifiedPurchase {
    /// The store's id of the subscription, which stays the same across renewals.
    pub id: String,
    pub plan: Plan,
    pub renews_at: Timestamp,
}

#[async_trait]
pub trait ReceiptVerifier: Send + Sync {
    /// Returns `None` when the store does not confirm `receipt`, and an error when the store
    /// cannot be asked.
    async fn verify_receipt(&self, receipt: &str) -> anyhow::Result<Option<VerifiedPurchase>>;
}

/// For a server without a store, whose operator sets plans with the `set-plan` command.
pub struct RejectingReceiptVerifier;

#[async_trait]
impl ReceiptVerifier for RejectingReceiptVerifier {
    async fn verify_receipt(&self, _receipt: &str) -> anyhow::Result<Option<VerifiedPurchase>> {
        Ok(None)
    }
}
