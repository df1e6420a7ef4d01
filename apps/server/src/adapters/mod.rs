//! Interfaces to the outside world, each with its production implementation.

pub mod clock;
pub mod live;
pub mod mailer;
pub mod media_store;
pub mod push_sender;
pub mod receipt_verifier;
pub mod smtp_mailer;
pub mod workbook;
