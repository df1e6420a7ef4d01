use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::mpsc::{UnboundedReceiver, UnboundedSender, unbounded_channel};
use url::Url;

#[derive(Clone, Copy, PartialEq)]
pub enum SmtpBehavior {
    Accept,
    RejectRecipient,
    /// Accepts the connection and never answers.
    Stall,
}

/// An SMTP server on loopback.
pub struct SmtpServer {
    pub url: Url,
    messages: UnboundedReceiver<String>,
}

impl SmtpServer {
    pub async fn start(behavior: SmtpBehavior) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap()).parse().unwrap();
        let (sender, messages) = unbounded_channel();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, behavior, sender.clone()));
            }
        });
        Self { url, messages }
    }

    /// Returns the headers and body of the next message.
    pub async fn receive_message(&mut self) -> String {
        self.messages.recv().await.unwrap()
    }

    /// Skips other messages.
    pub async fn receive_sign_in_code(&mut self) -> String {
        loop {
            if let Some((_, text)) = self.receive_message().await.split_once("Squadwell code is ") {
                return text[..6].to_owned();
            }
        }
    }
}

async fn serve_connection(
    mut stream: TcpStream,
    behavior: SmtpBehavior,
    messages: UnboundedSender<String>,
) -> std::io::Result<()> {
    if behavior == SmtpBehavior::Stall {
        return std::future::pending().await;
    }
    let (reader, mut writer) = stream.split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command == "DATA" {
            writer.write_all(b"354 send the message\r\n").await?;
            let mut message = Vec::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                message.push(line);
            }
            messages.send(message.join("\n")).ok();
        }
        let is_rejected = behavior == SmtpBehavior::RejectRecipient && command.starts_with("RCPT");
        writer.write_all(if is_rejected { b"550 no\r\n" } else { b"250 ok\r\n" }).await?;
    }
    Ok(())
}
