//! Integration tests. Each test has a real HTTP server and its own PostgreSQL database.

#![allow(clippy::expect_used, clippy::indexing_slicing, clippy::unwrap_used)]

mod account;
mod alerts;
mod authorization;
mod concurrency;
mod dashboard;
mod database_errors;
mod demo_data;
mod imports;
mod input_validation;
mod invites;
mod limits;
mod live;
mod load;
mod media;
mod memberships;
mod notifications;
mod passkeys;
mod planning;
mod plans;
mod players;
mod production;
mod queued_writes;
mod reports;
mod rpe;
mod sessions;
mod sign_in;
mod smtp;

mod startup;
mod support;
mod team_settings;
mod teams;
mod wellness;
