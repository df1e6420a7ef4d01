//! Keyset pagination. A cursor is the sort key of the last item, opaque to clients.

use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::error::{AppError, AppResult};

const PAGE_SIZE: u8 = 50;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    #[param(nullable = false)]
    pub cursor: Option<String>,
}

impl PageQuery {
    /// The number of rows to load: one more than a page, which shows whether another follows.
    pub fn row_limit(&self) -> i64 {
        i64::from(PAGE_SIZE) + 1
    }

    pub fn decode_cursor<SortKey: DeserializeOwned>(&self) -> AppResult<Option<SortKey>> {
        let Some(cursor) = &self.cursor else { return Ok(None) };
        let json = URL_SAFE_NO_PAD.decode(cursor).ok();
        match json.and_then(|json| serde_json::from_slice(&json).ok()) {
            Some(sort_key) => Ok(Some(sort_key)),
            None => Err(AppError::invalid_input("cursor", "must be the nextCursor of a page")),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<Item> {
    items: Vec<Item>,
    #[schema(required)]
    next_cursor: Option<String>,
}

impl<Item> Page<Item> {
    /// `items` are the rows that were loaded with `PageQuery::row_limit`.
    pub fn new<SortKey: Serialize>(
        mut items: Vec<Item>,
        get_sort_key: impl Fn(&Item) -> SortKey,
    ) -> AppResult<Self> {
        let has_next_page = items.len() > usize::from(PAGE_SIZE);
        items.truncate(PAGE_SIZE.into());
        let next_cursor = match items.last() {
            Some(item) if has_next_page => {
                Some(URL_SAFE_NO_PAD.encode(serde_json::to_vec(&get_sort_key(item))?))
            }
            _ => None,
        };
        Ok(Self { items, next_cursor })
    }

    /// For a list whose length has a fixed limit.
    pub fn complete(items: Vec<Item>) -> Self {
        Self { items, next_cursor: None }
    }
}
