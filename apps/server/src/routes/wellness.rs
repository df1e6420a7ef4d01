use super::http::pagination::{Page, PageQuery};
use super::http::queued_write::QueuedWriteHeaders;
use super::prelude::*;
use crate::db::connection::Connection;
use crate::db::wellness_entries::WellnessEntry;
use crate::domain::body_region::BodyRegions;
use crate::domain::calendar::BoundedDate;
use crate::domain::wellness::{
    Baseline, EntrySource, ItemScore, ItemScores, WellnessComment, get_trend_start,
};
use crate::error::Conflict;
use crate::services::access::TeamAccess;
use crate::services::queued_write::{QueuedWrite, WriteOutcome};
use crate::services::wellness::{WellnessSubmission, load_wellness_window};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(submit_wellness).service(list_wellness_entries);
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = WellnessEntry)]
pub struct WellnessEntryResponse {
    id: Uuid,
    player_id: Uuid,
    date: Date,
    sleep: i16,
    pain: i16,
    fatigue: i16,
    stress: i16,
    mood: i16,
    score: i16,
    /// Under the team's current threshold, or with an item of 1.
    is_low: bool,
    pain_regions: BodyRegions,
    #[schema(required)]
    comment: Option<String>,
    source: EntrySource,
    captured_at: Timestamp,
    /// When a staff member first saw these values.
    #[schema(required)]
    read_at: Option<Timestamp>,
}

impl WellnessEntryResponse {
    pub fn new(entry: WellnessEntry, access: &TeamAccess) -> Self {
        Self {
            id: entry.id,
            player_id: entry.player_id,
            date: entry.date,
            sleep: entry.sleep,
            pain: entry.pain,
            fatigue: entry.fatigue,
            stress: entry.stress,
            mood: entry.mood,
            score: entry.score,
            is_low: entry.items().is_low(access.team.low_wellness_threshold),
            pain_regions: entry.pain_regions,
            comment: entry.comment,
            source: entry.source,
            captured_at: entry.captured_at,
            read_at: entry.read_at,
        }
    }
}

/// A player's last 28 days.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WellnessTrend {
    from: Date,
    /// Today in the team's time zone.
    to: Date,
    threshold: i16,
    /// The player's usual values: the means of the 28 days before `to`, from at least 7 entries.
    #[schema(required)]
    baseline: Option<Baseline>,
    /// Oldest first. A day without an entry is absent.
    entries: Vec<WellnessEntryResponse>,
}

impl WellnessTrend {
    pub async fn load(
        connection: &Connection,
        access: &TeamAccess,
        player_id: Uuid,
    ) -> AppResult<Self> {
        let window = load_wellness_window(connection, player_id, access.today).await?;
        let from = get_trend_start(access.today);
        let entries = window
            .previous_entries
            .into_iter()
            .chain(window.current_entry)
            .filter(|entry| entry.date >= from)
            .map(|entry| WellnessEntryResponse::new(entry, access));
        Ok(Self {
            from,
            to: access.today,
            threshold: access.team.low_wellness_threshold,
            baseline: window.baseline,
            entries: entries.collect(),
        })
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct WellnessRequest {
    sleep: ItemScore,
    pain: ItemScore,
    fatigue: ItemScore,
    stress: ItemScore,
    mood: ItemScore,
    /// Must be empty when `pain` is above 3.
    #[serde(default)]
    pain_regions: BodyRegions,
    comment: Option<WellnessComment>,
}

/// Stores the player's entry for `date`, which must be the team-local date of the capture time.
/// When an entry with a later capture time is stored, it stays and the answer is `entrySuperseded`.
#[utoipa::path(
    params(("id" = Uuid, Path), ("date" = String, Path, format = Date), QueuedWriteHeaders),
    request_body = WellnessRequest,
    responses((status = 200, description = "The stored entry", body = WellnessEntryResponse))
)]
#[put("/players/{id}/wellness/{date}")]
async fn submit_wellness(
    state: Data<AppState>,
    write: QueuedWrite,
    path: Path<(Uuid, String)>,
    JsonBody(body): JsonBody<WellnessRequest>,
) -> AppResult<Json<WellnessEntryResponse>> {
    let (player_id, date) = path.into_inner();
    let date: BoundedDate = date.parse().map_err(|error| AppError::invalid_input("date", error))?;
    let items = [body.sleep, body.pain, body.fatigue, body.stress, body.mood].map(ItemScore::get);
    let submission = WellnessSubmission {
        player_id,
        date: date.get(),
        items: ItemScores::from_array(items),
        pain_regions: body.pain_regions,
        comment: body.comment.and_then(WellnessComment::into_non_empty),
        captured_at: write.captured_at(),
    };

    // A superseded write commits too, because it can open an alert.
    let saved_entry = write
        .run_once(&mut *state.pool.get().await?, async |connection| {
            let result =
                services::wellness::submit_wellness(connection, write.caller, submission).await?;
            let response =
                result.saved_entry.map(|entry| WellnessEntryResponse::new(entry, &result.access));
            Ok(WriteOutcome { team_id: result.access.team.id, response })
        })
        .await?;
    Ok(Json(saved_entry.ok_or(Conflict::EntrySuperseded)?))
}

#[utoipa::path(
    params(PageQuery),
    responses((status = 200, description = "Entries, newest first", body = Page<WellnessEntryResponse>))
)]
#[get("/players/{id}/wellness")]
async fn list_wellness_entries(
    state: Data<AppState>,
    caller: Caller,
    id: Path<Uuid>,
    QueryParams(page): QueryParams<PageQuery>,
) -> AppResult<Json<Page<WellnessEntryResponse>>> {
    let connection = &mut *state.pool.get().await?;
    let (access, _) =
        authorize_player(connection, caller, *id, Permission::Read(Role::Player)).await?;
    let before_date = page.decode_cursor()?.map_or(Date::MAX, BoundedDate::get);
    let entries =
        db::wellness_entries::list_entries_before(connection, *id, before_date, page.row_limit())
            .await?;
    let items = entries.into_iter().map(|entry| WellnessEntryResponse::new(entry, &access));
    Ok(Json(Page::new(items.collect(), |entry| entry.date)?))
}
