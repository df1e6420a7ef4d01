use serde::Deserialize;
use utoipa::ToSchema;

use super::prelude::*;
use super::schema::device_tokens;
use crate::domain::notification::{DevicePlatform, NotificationCategory};

const MAX_DEVICES_PER_USER: i64 = 20;

#[derive(
    Debug, Clone, Copy, Deserialize, ToSchema, HasQuery, QueryableByName, Insertable, AsChangeset,
)]
#[serde(rename_all = "camelCase")]
#[diesel(table_name = device_tokens)]
pub struct NotificationToggles {
    pub wellness: bool,
    pub rpe: bool,
    pub low_wellness: bool,
    pub sessions: bool,
    pub weekly_summary: bool,
}

impl Default for NotificationToggles {
    fn default() -> Self {
        Self { wellness: true, rpe: true, low_wellness: true, sessions: true, weekly_summary: true }
    }
}

impl NotificationToggles {
    pub fn is_enabled(self, category: NotificationCategory) -> bool {
        match category {
            NotificationCategory::Wellness => self.wellness,
            NotificationCategory::Rpe => self.rpe,
            NotificationCategory::LowWellness => self.low_wellness,
            NotificationCategory::Sessions => self.sessions,
            NotificationCategory::WeeklySummary => self.weekly_summary,
        }
    }
}

#[derive(HasQuery, Insertable, AsChangeset)]
#[diesel(table_name = device_tokens, primary_key(token))]
pub struct Device {
    pub token: String,
    pub user_id: Uuid,
    pub auth_token_id: Option<Uuid>,
    pub platform: DevicePlatform,
    #[diesel(embed)]
    pub toggles: NotificationToggles,
    pub updated_at: Timestamp,
}

/// Stores the device, taking it from any other user, and deletes the user's oldest devices beyond
/// `MAX_DEVICES_PER_USER`.
pub async fn upsert_device(connection: &mut Connection, device: &Device) -> QueryResult<usize> {
    diesel::insert_into(device_tokens::table)
        .values(device)
        .on_conflict(device_tokens::token)
        .do_update()
        .set(device)
        .execute(connection)
        .await?;
    prepare_sql(
        "DELETE FROM device_tokens WHERE token IN (
             SELECT token FROM device_tokens WHERE user_id = $1 ORDER BY updated_at DESC OFFSET $2
         )",
    )
    .bind::<sql_types::Uuid, _>(device.user_id)
    .bind::<sql_types::BigInt, _>(MAX_DEVICES_PER_USER)
    .execute(connection)
    .await
}

/// Most recently updated first.
pub async fn list_devices(connection: &mut Connection, user_id: Uuid) -> QueryResult<Vec<Device>> {
    Device::query()
        .filter(device_tokens::user_id.eq(user_id))
        .order(device_tokens::updated_at.desc())
        .load(connection)
        .await
}
