use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};
use utoipa_actix_web::AppExt;

use super::http::error_response::ErrorResponse;

#[derive(OpenApi)]
#[openapi(
    info(title = "Squadwell API", description = "Team wellness and training load."),
    components(schemas(ErrorResponse)),
    security(("bearerToken" = []))
)]
struct ApiDocument;

/// Describes every route. Operations need a bearer token unless they declare `security(())`, and
/// all of them can answer with an `ErrorResponse`.
pub fn build_document() -> utoipa::openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(ApiDocument::openapi())
        .configure(super::configure_routes)
        .split_for_parts();
    document.info.license = None;
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document.components.get_or_insert_default().add_security_scheme("bearerToken", bearer_scheme);

    let error_response = ResponseBuilder::new()
        .description("An error")
        .content("application/json", Content::new(Some(Ref::from_schema_name("ErrorResponse"))))
        .build();
    for path in document.paths.paths.values_mut() {
        let operations =
            [&mut path.get, &mut path.put, &mut path.post, &mut path.patch, &mut path.delete];
        for operation in operations.into_iter().flatten() {
            operation.tags = None;
            operation.responses.responses.insert("default".into(), error_response.clone().into());
        }
    }
    document
}
