use std::net::TcpListener;
use std::sync::{Arc, Mutex};

use actix_web::{HttpServer, web};
use jiff::civil::Date;
use jiff::{SignedDuration, Timestamp};
use serde_json::json;
use squadwell_server::adapters::clock::Clock;
use squadwell_server::adapters::live::LiveHub;
use squadwell_server::adapters::media_store::DiskMediaStore;
use squadwell_server::db::subscriptions::Subscription;
use squadwell_server::domain::app_identity::AppIdentity;
use squadwell_server::domain::plan::{Plan, SubscriptionStatus};
use squadwell_server::domain::public_url::PublicUrl;
use squadwell_server::services::passkeys::configure_webauthn;
use squadwell_server::state::AppState;
use squadwell_server::{db, jobs, server};
use tempfile::TempDir;
use uuid::Uuid;

use super::client::Client;
use super::database::TestDatabase;
use super::get_string;
use super::mailer::RecordingMailer;
use super::push_sender::RecordingPushSender;
use super::receipt_verifier::FakeReceiptVerifier;
use super::request_limiter::create_permissive_limiter;

/// A Friday. Teams are in UTC unless a test chooses a zone.
pub const START_TIME: &str = "2027-01-15T07:00:00Z";
pub const PUBLIC_URL: &str = "https://squadwell.example.test";

/// A clock that moves only when a test sets it.
struct FrozenClock(Mutex<Timestamp>);

impl Clock for FrozenClock {
    fn now(&self) -> Timestamp {
        *self.0.lock().unwrap()
    }
}

/// Clones share one server.
#[derive(Clone)]
pub struct TestApp {
    pub base_url: String,
    pub state: AppState,
    pub mailer: Arc<RecordingMailer>,
    pub push_sender: Arc<RecordingPushSender>,
    pub database: Arc<TestDatabase>,
    pub media_directory: Arc<TempDir>,
    clock: Arc<FrozenClock>,
}

pub async fn spawn_app() -> TestApp {
    spawn_app_with(|_| {}).await
}

/// `configure_state` can replace adapters before the server starts.
pub async fn spawn_app_with(configure_state: impl FnOnce(&mut AppState)) -> TestApp {
    let database = TestDatabase::create().await;
    let clock = Arc::new(FrozenClock(Mutex::new(START_TIME.parse().unwrap())));
    let mailer = Arc::new(RecordingMailer::with_listener(|_| {}));
    let push_sender = Arc::new(RecordingPushSender::default());
    let media_directory = Arc::new(TempDir::new().unwrap());
    let public_url: PublicUrl = PUBLIC_URL.parse().unwrap();
    let app_identity = AppIdentity {
        apple_app_ids: vec!["ABCDE12345.app.squadwell".parse().unwrap()],
        android_package: "app.squadwell".to_owned(),
        android_cert_fingerprints: vec![["AB"; 32].join(":").parse().unwrap()],
    };
    let mut state = AppState {
        pool: database.connector.create_pool(4.try_into().unwrap()).unwrap(),
        clock: clock.clone(),
        mailer: mailer.clone(),
        push_sender: push_sender.clone(),
        live_hub: LiveHub::start(database.connector.clone()),
        receipt_verifier: Arc::new(FakeReceiptVerifier(clock.clone())),
        auth_secret: "a secret of at least 32 characters".parse().unwrap(),
        media_store: Arc::new(DiskMediaStore::open(media_directory.path()).unwrap()),
        webauthn: configure_webauthn(&public_url, &app_identity).unwrap().build().unwrap(),
        public_url,
        app_identity,
    };
    configure_state(&mut state);
    let base_url = start_http_server(&state);
    TestApp {
        base_url,
        state,
        mailer,
        push_sender,
        database: Arc::new(database),
        media_directory,
        clock,
    }
}

/// Returns the base URL.
pub fn start_http_server(state: &AppState) -> String {
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let base_url = format!("http://{}", listener.local_addr().unwrap());
    let state = web::Data::new(state.clone());
    let http_server =
        HttpServer::new(move || server::create_app(state.clone(), create_permissive_limiter()));
    actix_web::rt::spawn(http_server.workers(1).disable_signals().listen(listener).unwrap().run());
    base_url
}

impl TestApp {
    pub fn now(&self) -> Timestamp {
        self.clock.now()
    }

    /// The current date in UTC.
    pub fn today(&self) -> Date {
        jiff::tz::TimeZone::UTC.to_datetime(self.now()).date()
    }

    pub fn set_time(&self, timestamp: &str) {
        *self.clock.0.lock().unwrap() = timestamp.parse().unwrap();
    }

    pub fn advance_minutes(&self, minute_count: i64) {
        *self.clock.0.lock().unwrap() += SignedDuration::from_mins(minute_count);
    }

    pub fn advance_days(&self, day_count: i64) {
        self.advance_minutes(day_count * 24 * 60);
    }

    pub async fn run_due_jobs(&self) {
        jobs::run_due_jobs(&self.state).await.unwrap();
    }

    pub fn create_anonymous_client(&self) -> Client {
        Client::new(&self.base_url)
    }

    /// Requests a sign-in code and reads it from the email.
    pub async fn request_code(&self, email: &str) -> String {
        let client = self.create_anonymous_client();
        client.post("/auth/code/request", json!({ "email": email })).await.expect_success();
        let emails = self.mailer.list_emails_to(&email.trim().to_lowercase()).await;
        emails.last().unwrap().text.chars().filter(char::is_ascii_digit).take(6).collect()
    }

    pub async fn sign_in(&self, email: &str) -> Client {
        let body = json!({ "email": email, "code": self.request_code(email).await });
        let mut client = self.create_anonymous_client();
        let sign_in = client.post("/auth/code/verify", body).await.expect_success();
        client.token = Some(get_string(&sign_in, "token"));
        client.user_id = get_string(&sign_in["user"], "id");
        client.email = get_string(&sign_in["user"], "email");
        client
    }

    /// Signs in a new user on the Free plan.
    pub async fn create_user(&self) -> Client {
        self.sign_in(&format!("{}@example.test", Uuid::new_v4().simple())).await
    }

    pub async fn set_subscription(&self, user: &Client, plan: Plan, status: SubscriptionStatus) {
        let user_id = user.user_id.parse().unwrap();
        let subscription = Subscription { user_id, plan, status, renews_at: None };
        let connection = &mut *self.state.pool.get().await.unwrap();
        db::subscriptions::upsert_subscription(connection, &subscription).await.unwrap();
    }

    /// Returns the state of a second server process, which shares no connection or hub with this.
    pub fn create_second_process_state(&self) -> AppState {
        let connector = self.database.connector.clone();
        AppState {
            pool: connector.create_pool(4.try_into().unwrap()).unwrap(),
            live_hub: LiveHub::start(connector),
            ..self.state.clone()
        }
    }
}
