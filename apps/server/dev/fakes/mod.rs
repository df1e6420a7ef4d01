//! Stand-ins for the adapters. The integration tests include these files too.

pub mod clock;
pub mod mailer;
pub mod push_sender;
pub mod receipt_verifier;
pub mod request_limiter;
