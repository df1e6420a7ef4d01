//! Rules and validated values, without I/O.

pub mod alert;
pub mod app_identity;
pub mod body_region;
pub mod bounded;
pub mod calendar;
pub mod completion;
pub mod credentials;
pub mod email_address;
pub mod host;
pub mod import;
pub mod invite_code;
pub mod load;
pub mod membership;
pub mod notification;
pub mod photo;
pub mod plan;
pub mod player;
pub mod public_url;
pub mod report;
pub mod rpe;
pub mod session;
pub mod tag;
pub mod team;
pub mod user;
pub mod wellness;
pub mod wellness_alert;
