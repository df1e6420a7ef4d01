use diesel::sql_types::Text;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text, rename_all = "camelCase")]
pub enum Plan {
    Free,
    Pro,
    Club,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text, rename_all = "camelCase")]
pub enum SubscriptionStatus {
    Active,
    Grace,
    Expired,
}
