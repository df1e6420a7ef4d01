//! The Diesel schema and all queries, one module per table or screen.

pub mod account;
pub mod alert_notes;
pub mod alerts;
pub mod auth_tokens;
pub mod availability;
pub mod connection;
pub mod dashboard;
pub mod device_tokens;
pub mod events;
pub mod idempotency_records;
pub mod imports;
pub mod invites;
pub mod listener;
pub mod load;
pub mod locks;
pub mod media;
pub mod memberships;
pub mod migrations;
pub mod notifications;
pub mod passkeys;
pub mod planned_load;
pub mod players;
pub mod prepared_sql;
pub mod rate_limit_events;
pub mod reports;
pub mod roster;
pub mod rpe_entries;
pub mod schema;
pub mod sessions;
pub mod sign_in_codes;
pub mod subscriptions;
pub mod tags;
pub mod teams;
pub mod user_events;
pub mod users;
pub mod wellness_entries;

/// The imports that every query module needs.
pub mod prelude {
    pub use diesel::prelude::*;
    pub use diesel::sql_types;
    pub use diesel_async::RunQueryDsl;
    pub use jiff::Timestamp;
    pub use jiff::civil::Date;
    pub use uuid::Uuid;

    pub use super::connection::Connection;
    pub use super::prepared_sql::prepare_sql;

    /// A row of a `prepare_sql` query that selects only `id`.
    #[derive(QueryableByName)]
    pub struct IdRow {
        #[diesel(sql_type = sql_types::Uuid)]
        pub id: Uuid,
    }
}
