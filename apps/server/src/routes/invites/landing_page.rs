use actix_web::http::header::{self, ContentType};

use crate::domain::invite_code::{
    format_invite_code, has_invite_code_format, normalize_invite_code,
};
use crate::routes::prelude::*;

const PAGE_TEMPLATE: &str = include_str!("landing_page.html");
const CONTENT_SECURITY_POLICY: &str =
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'";

/// What an invite link shows when it opens in a browser instead of the app. The code is not looked
/// up, so the page reveals nothing about it.
#[utoipa::path(
    security(()),
    responses((status = 200, description = "A web page", body = String, content_type = "text/html"))
)]
#[get("/join/{code}")]
pub async fn get_invite_landing_page(code: Path<String>) -> AppResult<HttpResponse> {
    // Only letters and digits remain, so the code needs no HTML escaping.
    let code = normalize_invite_code(&code);
    if !has_invite_code_format(&code) {
        return Err(AppError::InviteCodeNotValid);
    }
    let page = PAGE_TEMPLATE
        .replace("{{code}}", &code)
        .replace("{{formatted_code}}", &format_invite_code(&code));
    Ok(HttpResponse::Ok()
        .content_type(ContentType::html())
        .insert_header((header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY))
        .insert_header((header::REFERRER_POLICY, "no-referrer"))
        .body(page))
}
