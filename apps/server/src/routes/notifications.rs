use super::http::pagination::{Page, PageQuery};
use super::prelude::*;
use crate::db::notifications::InboxRow;
use crate::domain::calendar::BoundedTimestamp;
use crate::domain::notification::{NotificationCategory, NotificationId, NotificationKind};
use crate::services::notifications::device_reminders::{DeviceReminder, list_device_reminders};
use crate::services::notifications::remind_missing::{ReminderResult, remind_missing_players};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_notifications)
        .service(mark_notifications_received)
        .service(mark_notifications_read)
        .service(list_reminders)
        .service(remind_missing);
}

/// What a device shows, and where a tap leads.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NotificationMessage {
    /// The same for a reminder and for the notification that the server later records for it.
    id: String,
    team_id: Uuid,
    kind: NotificationKind,
    category: NotificationCategory,
    title: String,
    body: String,
    #[schema(required)]
    session_id: Option<Uuid>,
    #[schema(required)]
    player_id: Option<Uuid>,
    /// The date of a wellness form, or the Monday on which a summarized week starts.
    #[schema(required)]
    date: Option<Date>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct InboxItem {
    #[serde(skip)]
    row_id: i64,
    message: NotificationMessage,
    created_at: Timestamp,
    /// False once it has expired, its session has changed, or its form is in.
    is_current: bool,
    /// Whether any of the user's devices has shown it.
    is_received: bool,
    is_read: bool,
}

impl InboxItem {
    fn new(InboxRow { notification, is_answered }: InboxRow, now: Timestamp) -> Self {
        Self {
            row_id: notification.id,
            message: NotificationMessage {
                id: notification.key,
                team_id: notification.team_id,
                kind: notification.kind,
                category: notification.kind.get_category(),
                title: notification.title,
                body: notification.body,
                session_id: notification.session_id,
                player_id: notification.player_id,
                date: notification.date,
            },
            created_at: notification.created_at,
            is_current: now < notification.expires_at && !is_answered,
            is_received: notification.received_at.is_some(),
            is_read: notification.read_at.is_some() || is_answered,
        }
    }
}

#[utoipa::path(
    params(PageQuery),
    responses((status = 200, description = "The inbox, newest first", body = Page<InboxItem>))
)]
#[get("/notifications")]
async fn list_notifications(
    state: Data<AppState>,
    caller: Caller,
    QueryParams(page): QueryParams<PageQuery>,
) -> AppResult<Json<Page<InboxItem>>> {
    let cursor: Option<(BoundedTimestamp, i64)> = page.decode_cursor()?;
    let before = cursor.map_or((Timestamp::MAX, 0), |(time, id)| (time.get(), id));
    let connection = &mut *state.pool.get().await?;
    let rows =
        db::notifications::list_inbox(connection, caller.user_id, before, page.row_limit()).await?;
    let items = rows.into_iter().map(|row| InboxItem::new(row, caller.now));
    Ok(Json(Page::new(items.collect(), |item| (item.created_at, item.row_id))?))
}

#[derive(Deserialize, ToSchema)]
struct NotificationIdsRequest {
    /// Unknown ids are ignored.
    ids: Vec<NotificationId>,
}

impl NotificationIdsRequest {
    fn into_keys(self) -> Vec<String> {
        self.ids.into_iter().map(NotificationId::into_string).collect()
    }
}

#[utoipa::path(
    request_body = NotificationIdsRequest,
    responses((status = 204, description = "A device showed them, so no warning is emailed"))
)]
#[post("/notifications/received")]
async fn mark_notifications_received(
    state: Data<AppState>,
    caller: Caller,
    JsonBody(body): JsonBody<NotificationIdsRequest>,
) -> AppResult<HttpResponse> {
    let connection = &mut *state.pool.get().await?;
    db::notifications::mark_received(connection, caller.user_id, &body.into_keys(), caller.now)
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(
    request_body = NotificationIdsRequest,
    responses((status = 204, description = "They are marked as read"))
)]
#[post("/notifications/read")]
async fn mark_notifications_read(
    state: Data<AppState>,
    caller: Caller,
    JsonBody(body): JsonBody<NotificationIdsRequest>,
) -> AppResult<HttpResponse> {
    let connection = &mut *state.pool.get().await?;
    db::notifications::mark_read(connection, caller.user_id, &body.into_keys(), caller.now).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Reminder {
    message: NotificationMessage,
    due_at: Timestamp,
}

impl From<DeviceReminder> for Reminder {
    fn from(DeviceReminder { due_at, content }: DeviceReminder) -> Self {
        let message = NotificationMessage {
            id: content.key,
            team_id: content.team_id,
            kind: content.kind,
            category: content.kind.get_category(),
            title: content.title,
            body: content.body,
            session_id: content.session_id,
            player_id: content.player_id,
            date: content.date,
        };
        Self { message, due_at }
    }
}

#[utoipa::path(responses((
    status = 200,
    description = "The reminders to schedule on the device: up to 60 in 14 days, earliest first",
    body = Page<Reminder>
)))]
#[get("/reminders")]
async fn list_reminders(state: Data<AppState>, caller: Caller) -> AppResult<Json<Page<Reminder>>> {
    let reminders = list_device_reminders(&mut *state.pool.get().await?, caller).await?;
    Ok(Json(Page::complete(reminders.into_iter().map(Into::into).collect())))
}

/// Works once an hour per team.
#[utoipa::path(responses((status = 200, description = "Who was reminded", body = ReminderResult)))]
#[post("/teams/{id}/remind-missing")]
async fn remind_missing(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
) -> AppResult<Json<ReminderResult>> {
    Ok(Json(remind_missing_players(&mut *state.pool.get().await?, caller, *id).await?))
}
