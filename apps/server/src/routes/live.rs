//! The WebSocket. This is the only module that uses actix-web-actors.

use std::time::Duration;

use actix::prelude::*;
use actix_web::{HttpRequest, web};
use actix_web_actors::ws::{self, CloseCode, ProtocolError, WebsocketContext};
use futures_util::stream;
use tokio::sync::mpsc;

use super::prelude::*;
use crate::adapters::live::LiveMessage;
use crate::services::auth_tokens::authenticate_token;

const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
const MAX_FRAME_BYTES: usize = 1024;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(open_live_socket);
}

#[derive(Deserialize)]
struct AuthenticationMessage {
    token: String,
}

/// Opens the WebSocket for live updates. The client's first and only message is
/// `{"token": "<bearer token>"}`, which keeps the token out of the URL.
#[utoipa::path(
    security(()),
    responses((status = 101, description = "A stream of text frames", body = LiveMessage))
)]
#[get("/live")]
async fn open_live_socket(
    state: Data<AppState>,
    request: HttpRequest,
    payload: web::Payload,
) -> AppResult<HttpResponse> {
    let socket = LiveSocket { state, authentication_timer: None, unanswered_ping: None };
    ws::WsResponseBuilder::new(socket, &request, payload)
        .frame_size(MAX_FRAME_BYTES)
        .start()
        .map_err(|error| AppError::invalid_input("Upgrade", error))
}

struct LiveSocket {
    state: Data<AppState>,
    /// `None` once the client has sent its token.
    authentication_timer: Option<SpawnHandle>,
    /// The payload is random, so only a client that reads the socket can answer.
    unanswered_ping: Option<[u8; 8]>,
}

type SocketContext = WebsocketContext<LiveSocket>;

impl Actor for LiveSocket {
    type Context = SocketContext;

    fn started(&mut self, context: &mut SocketContext) {
        self.authentication_timer =
            Some(context.run_later(AUTHENTICATION_TIMEOUT, |_, context| {
                close_socket(context, CloseCode::Policy);
            }));
        context.run_interval(HEARTBEAT_INTERVAL, Self::send_heartbeat);

        let state = self.state.clone();
        let shutdown = async move { state.live_hub.wait_for_shutdown().await }.into_actor(self);
        context.spawn(shutdown.map(|(), _, context| close_socket(context, CloseCode::Restart)));
    }
}

impl LiveSocket {
    fn send_heartbeat(&mut self, context: &mut SocketContext) {
        let payload = rand::random();
        if self.unanswered_ping.replace(payload).is_some() {
            return close_socket(context, CloseCode::Away);
        }
        context.ping(&payload);
        // JavaScript cannot see ping frames, so the app gets a text frame too.
        send_message(context, LiveMessage::Heartbeat);
    }

    fn authenticate_client(&mut self, text: &str, context: &mut SocketContext) {
        let (Some(timer), Ok(AuthenticationMessage { token })) =
            (self.authentication_timer.take(), serde_json::from_str(text))
        else {
            return close_socket(context, CloseCode::Policy);
        };
        context.cancel_future(timer);
        let subscription = subscribe_token(self.state.clone(), token).into_actor(self);
        context.spawn(subscription.map(|result, _, context| match result {
            Ok(mut receiver) => {
                context.add_stream(stream::poll_fn(move |task| receiver.poll_recv(task)));
            }
            Err(AppError::Unauthenticated) => {
                send_message(context, LiveMessage::Unauthenticated);
                close_socket(context, CloseCode::Policy);
            }
            Err(error) => {
                tracing::error!(?error, "cannot authenticate a socket");
                close_socket(context, CloseCode::Again);
            }
        }));
    }
}

impl StreamHandler<Result<ws::Message, ProtocolError>> for LiveSocket {
    fn handle(&mut self, frame: Result<ws::Message, ProtocolError>, context: &mut SocketContext) {
        match frame {
            Ok(ws::Message::Text(text)) => self.authenticate_client(&text, context),
            Ok(ws::Message::Ping(payload)) => context.pong(&payload),
            Ok(ws::Message::Pong(payload)) => {
                self.unanswered_ping.take_if(|ping| payload == ping.as_slice());
            }
            Ok(ws::Message::Close(_)) => close_socket(context, CloseCode::Normal),
            _ => close_socket(context, CloseCode::Policy),
        }
    }
}

impl StreamHandler<LiveMessage> for LiveSocket {
    fn handle(&mut self, message: LiveMessage, context: &mut SocketContext) {
        send_message(context, message);
    }

    fn finished(&mut self, context: &mut SocketContext) {
        close_socket(context, CloseCode::Again);
    }
}

async fn subscribe_token(
    state: Data<AppState>,
    bearer_token: String,
) -> AppResult<mpsc::Receiver<LiveMessage>> {
    let connection = &mut *state.pool.get().await?;
    let auth_token = authenticate_token(connection, &bearer_token, state.clock.now()).await?;
    Ok(state.live_hub.subscribe_user(auth_token.user_id, auth_token.id))
}

fn send_message(context: &mut SocketContext, message: LiveMessage) {
    context.text(serde_json::json!(message).to_string());
}

fn close_socket(context: &mut SocketContext, code: CloseCode) {
    context.close(Some(code.into()));
    context.stop();
}
