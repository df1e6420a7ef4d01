//! HTTP handlers with their request and response types. A handler authorizes, queries and responds.

mod account;
mod alert_notes;
mod alerts;
pub mod auth;
mod availability;
mod dashboard;
mod device_tokens;
mod external_training;
pub mod http;
mod imports;
mod invites;
mod live;
mod load;
mod me;
mod media;
mod memberships;
mod notifications;
pub mod openapi;
mod passkeys;
mod plans;
mod player_home;
mod player_profile;
mod player_summary;
mod players;
mod readiness;
mod reports;
mod roster;
mod rpe;
mod sessions;
mod tags;
mod team_settings;
mod teams;
mod weekly_summary;
mod wellness;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .configure(account::configure_routes)
        .configure(alert_notes::configure_routes)
        .configure(alerts::configure_routes)
        .configure(auth::configure_routes)
        .configure(availability::configure_routes)
        .configure(dashboard::configure_routes)
        .configure(device_tokens::configure_routes)
        .configure(external_training::configure_routes)
        .configure(imports::configure_routes)
        .configure(invites::configure_routes)
        .configure(live::configure_routes)
        .configure(load::configure_routes)
        .configure(me::configure_routes)
        .configure(media::configure_routes)
        .configure(memberships::configure_routes)
        .configure(notifications::configure_routes)
        .configure(passkeys::configure_routes)
        .configure(plans::configure_routes)
        .configure(player_home::configure_routes)
        .configure(player_profile::configure_routes)
        .configure(players::configure_routes)
        .configure(readiness::configure_routes)
        .configure(reports::configure_routes)
        .configure(roster::configure_routes)
        .configure(rpe::configure_routes)
        .configure(sessions::configure_routes)
        .configure(tags::configure_routes)
        .configure(team_settings::configure_routes)
        .configure(teams::configure_routes)
        .configure(weekly_summary::configure_routes)
        .configure(wellness::configure_routes);
}

/// The imports that every route module needs.
mod prelude {
    pub use actix_web::web::{Data, Json, Path};
    pub use actix_web::{HttpResponse, get, post, put};
    pub use futures_util::try_join;
    pub use jiff::Timestamp;
    pub use jiff::civil::Date;
    pub use serde::{Deserialize, Serialize};
    pub use utoipa::ToSchema;
    pub use utoipa_actix_web::service_config::ServiceConfig;
    pub use uuid::Uuid;

    pub use super::http::input::{JsonBody, QueryParams};
    pub use crate::domain::membership::Role;
    pub use crate::error::{AppError, AppResult};
    pub use crate::services::access::{Caller, Permission, authorize_player, authorize_team};
    pub use crate::state::AppState;
    pub use crate::{db, services};
}
