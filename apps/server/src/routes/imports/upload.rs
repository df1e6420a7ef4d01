use actix_multipart::form::bytes::Bytes;
use actix_multipart::form::text::Text;
use actix_multipart::form::{MultipartForm, MultipartFormConfig};
use utoipa::ToSchema;

use crate::domain::import::options::ImportOptions;
use crate::domain::import::{ImportKind, MAX_FILE_BYTES};
use crate::error::{AppError, AppResult};
use crate::routes::http::multipart::MultipartBody;
use crate::services::imports::Upload;

const MAX_FORM_BYTES: usize = MAX_FILE_BYTES + 1024 * 1024;

pub type ImportBody = MultipartBody<ImportForm, MAX_FILE_BYTES>;

#[derive(MultipartForm, ToSchema)]
#[multipart(duplicate_field = "deny")]
pub struct ImportForm {
    /// Delimited text or an .xlsx workbook, of at most 10 MB and 200,000 rows.
    #[multipart(limit = "10MiB")]
    #[schema(value_type = String, format = Binary)]
    file: Bytes,
    #[schema(value_type = ImportKind)]
    kind: Text<ImportKind>,
    /// As JSON.
    #[multipart(limit = "256KiB")]
    #[schema(value_type = Option<ImportOptions>, nullable = false)]
    options: Option<Text<String>>,
}

impl ImportForm {
    pub fn into_upload(self) -> AppResult<Upload> {
        let options = self.options.as_ref().map_or("{}", |options| options.as_str());
        Ok(Upload {
            kind: self.kind.into_inner(),
            bytes: self.file.data.into(),
            options: serde_json::from_str::<ImportOptions>(options)
                .map_err(|error| AppError::invalid_input("options", error))?,
        })
    }
}

/// The default holds only 2 MiB in memory.
pub fn create_form_config() -> MultipartFormConfig {
    MultipartFormConfig::default().memory_limit(MAX_FORM_BYTES).total_limit(MAX_FORM_BYTES)
}
