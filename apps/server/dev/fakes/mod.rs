//! Stand-ins for the adapters. The integration tests include these files too.

pub mod clock;
pub mod mailer;
pub mod push_sender;
<<<<<<< HEAD
pub mod receipt_verifier;
=======
pub mod request_limiter;
>>>>>>> 0b3c794 (Limit request rates, and test the production binary)
