use std::time::Duration;

use actix_web::http::Method;
use actix_web::http::header::HeaderMap;
use actix_web::web::Bytes;
use serde_json::Value;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(60);
const MAX_RESPONSE_BYTES: usize = 64 * 1024 * 1024;

/// An HTTP client for one user. `user_id` and `email` are empty when it is anonymous.
#[derive(Clone, Default)]
pub struct Client {
    pub base_url: String,
    pub token: Option<String>,
    pub user_id: String,
    pub email: String,
    headers: Vec<(String, String)>,
}

pub struct Response {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Bytes,
    /// Null when the body is not JSON.
    pub body: Value,
}

impl Client {
    pub fn new(base_url: &str) -> Self {
        Self { base_url: base_url.to_owned(), ..Self::default() }
    }

    /// Returns the same user's client for another server.
    pub fn with_base_url(&self, base_url: &str) -> Self {
        Self { base_url: base_url.to_owned(), ..self.clone() }
    }

    pub fn with_header(&self, name: &str, value: impl ToString) -> Self {
        let mut client = self.clone();
        client.headers.push((name.to_owned(), value.to_string()));
        client
    }

    pub async fn get(&self, path: &str) -> Response {
        self.send_bytes(Method::GET, path, Vec::new()).await
    }

    pub async fn delete(&self, path: &str) -> Response {
        self.send_bytes(Method::DELETE, path, Vec::new()).await
    }

    pub async fn post(&self, path: &str, body: Value) -> Response {
        self.send_json(Method::POST, path, body).await
    }

    pub async fn put(&self, path: &str, body: Value) -> Response {
        self.send_json(Method::PUT, path, body).await
    }

    pub async fn send_json(&self, method: Method, path: &str, body: Value) -> Response {
        let client = self.with_header("Content-Type", "application/json");
        client.send_bytes(method, path, body.to_string().into()).await
    }

    /// Posts a multipart form with text `fields`, and `file` in the part called "file".
    pub async fn post_file(&self, path: &str, fields: &[(&str, &str)], file: &[u8]) -> Response {
        let part_start = "--boundary\r\nContent-Disposition: form-data; name=";
        let mut body = Vec::new();
        for (name, value) in fields {
            body.extend(format!("{part_start}\"{name}\"\r\n\r\n{value}\r\n").bytes());
        }
        body.extend(format!("{part_start}\"file\"; filename=\"upload\"\r\n\r\n").bytes());
        body.extend(file.iter().chain(b"\r\n--boundary--\r\n"));
        let client = self.with_header("Content-Type", "multipart/form-data; boundary=boundary");
        client.send_bytes(Method::POST, path, body).await
    }

    pub async fn send_bytes(&self, method: Method, path: &str, body: Vec<u8>) -> Response {
        let http_client = awc::Client::builder().timeout(REQUEST_TIMEOUT).finish();
        let mut request = http_client.request(method, format!("{}{path}", self.base_url));
        if let Some(token) = &self.token {
            request = request.bearer_auth(token);
        }
        for (name, value) in &self.headers {
            request = request.insert_header((name.as_str(), value.as_str()));
        }
        let mut response = request.send_body(body).await.unwrap();
        let bytes = response.body().limit(MAX_RESPONSE_BYTES).await.unwrap();
        Response {
            status: response.status().as_u16(),
            headers: response.headers().clone(),
            body: serde_json::from_slice(&bytes).unwrap_or_default(),
            bytes,
        }
    }
}

impl Response {
    /// Returns the body of a 2xx response.
    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!((200..300).contains(&self.status), "status {}: {:?}", self.status, self.bytes);
        self.body
    }

    #[track_caller]
    pub fn assert_error(&self, status: u16, code: &str) {
        assert_eq!(
            (self.status, self.body["code"].as_str()),
            (status, Some(code)),
            "{}",
            self.body
        );
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, field: &str) {
        self.assert_error(422, "invalidInput");
        assert_eq!(self.body["details"]["field"], field, "{}", self.body);
    }

    #[track_caller]
    pub fn assert_plan_limit(&self, limit: &str) {
        self.assert_error(402, "planLimitReached");
        assert_eq!(self.body["details"]["limit"], limit);
    }

    pub fn get_header(&self, name: &str) -> &str {
        self.headers.get(name).unwrap().to_str().unwrap()
    }
}
