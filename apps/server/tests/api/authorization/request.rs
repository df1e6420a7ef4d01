use actix_web::http::Method;

use super::fixture::Fixture;
use crate::support::client::Response;
use crate::support::*;

/// One call of an operation. `Fixture::fill_path` supplies its path parameters.
pub struct Request {
    /// The method and path as in `openapi.json`, such as `GET /teams/{id}/roster`.
    pub operation: &'static str,
    query: String,
    body: Body,
}

enum Body {
    Empty,
    Json(Value),
    Multipart { fields: Vec<(&'static str, String)>, file: Vec<u8> },
}

pub fn call(operation: &'static str) -> Request {
    Request { operation, query: String::new(), body: Body::Empty }
}

impl Request {
    pub fn with_query(self, query: &str) -> Self {
        Self { query: format!("?{query}"), ..self }
    }

    pub fn with_json(self, body: Value) -> Self {
        Self { body: Body::Json(body), ..self }
    }

    pub fn with_file(self, fields: &[(&'static str, &str)], file: impl Into<Vec<u8>>) -> Self {
        let fields = fields.iter().map(|(name, value)| (*name, (*value).to_owned())).collect();
        Self { body: Body::Multipart { fields, file: file.into() }, ..self }
    }

    pub fn is_write(&self) -> bool {
        !self.operation.starts_with("GET ")
    }

    pub async fn send(&self, fixture: &Fixture, client: &Client) -> Response {
        let (method, path_template) = self.operation.split_once(' ').unwrap();
        let method: Method = method.parse().unwrap();
        let path = fixture.fill_path(path_template) + &self.query;
        match &self.body {
            Body::Empty => client.send_bytes(method, &path, Vec::new()).await,
            Body::Json(body) => client.send_json(method, &path, body.clone()).await,
            Body::Multipart { fields, file } => {
                let fields: Vec<_> =
                    fields.iter().map(|(name, value)| (*name, value.as_str())).collect();
                client.post_file(&path, &fields, file).await
            }
        }
    }
}
