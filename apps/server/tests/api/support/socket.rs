use std::pin::Pin;
use std::time::Duration;

use awc::error::WsProtocolError;
use awc::ws::{CloseCode, Frame, Message};
use futures_util::{Sink, SinkExt, Stream, StreamExt};
use serde_json::{Value, json};

use super::client::Client;

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(30);

pub struct Socket {
    sink: Pin<Box<dyn Sink<Message, Error = WsProtocolError>>>,
    stream: Pin<Box<dyn Stream<Item = Result<Frame, WsProtocolError>>>>,
}

impl Socket {
    pub async fn open(base_url: &str, first_message: Value) -> Self {
        let http_client = awc::Client::builder().timeout(RECEIVE_TIMEOUT).finish();
        let (_, connection) = http_client.ws(format!("{base_url}/live")).connect().await.unwrap();
        let (sink, stream) = connection.split();
        let mut socket = Self { sink: Box::pin(sink), stream: Box::pin(stream) };
        socket.sink.send(Message::Text(first_message.to_string().into())).await.unwrap();
        socket
    }

    /// Like `wait_for_message`, with a timeout, and "closed" for a closed socket.
    pub async fn receive_message(&mut self) -> Value {
        let message = tokio::time::timeout(RECEIVE_TIMEOUT, self.wait_for_message()).await;
        message.unwrap().unwrap_or(json!("closed"))
    }

    /// Skips other frames. Returns `None` when the connection ends without a close code.
    pub async fn receive_close_code(&mut self) -> Option<CloseCode> {
        loop {
            let frame = tokio::time::timeout(RECEIVE_TIMEOUT, self.stream.next()).await.unwrap();
            if let Frame::Close(reason) = frame?.ok()? {
                return Some(reason?.code);
            }
        }
    }

    /// Returns the next message other than a heartbeat, or `None` when the socket closes.
    pub async fn wait_for_message(&mut self) -> Option<Value> {
        loop {
            match self.stream.next().await?.ok()? {
                Frame::Text(text) if text == r#"{"type":"heartbeat"}"# => {}
                Frame::Text(text) => return Some(serde_json::from_slice(&text).unwrap()),
                Frame::Ping(payload) => self.sink.send(Message::Pong(payload)).await.ok()?,
                _ => return None,
            }
        }
    }
}

impl Client {
    pub async fn open_socket(&self) -> Socket {
        self.try_open_socket().await.expect("the socket did not become ready")
    }

    pub async fn try_open_socket(&self) -> Option<Socket> {
        let mut socket = Socket::open(&self.base_url, json!({ "token": self.token })).await;
        (socket.receive_message().await == json!({ "type": "ready" })).then_some(socket)
    }
}
