//! The Squadwell API server. `docs/architecture.md` describes its layers.

pub mod adapters;
pub mod config;
pub mod db;
pub mod domain;
pub mod error;
pub mod jobs;
pub mod routes;
pub mod server;
pub mod services;
pub mod state;
