//! Operations of several steps. Each authorizes its caller and runs in one transaction.

pub mod access;
pub mod account;
pub mod alert_notes;
pub mod alerts;
pub mod auth_tokens;
pub mod imports;
pub mod invites;
pub mod load;
pub mod media;
pub mod notifications;
pub mod passkeys;
pub mod plans;
pub mod players;
pub mod queued_write;
pub mod rate_limit;
pub mod reports;
pub mod rpe;
pub mod sessions;
pub mod sign_in;
pub mod staff;
pub mod subscriptions;
pub mod tags;
pub mod team_settings;
pub mod teams;
pub mod wellness;
pub mod wellness_alerts;
