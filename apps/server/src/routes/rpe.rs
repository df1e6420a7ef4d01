use super::prelude::*;

pub fn configure_routes(_config: &mut ServiceConfig) {}
