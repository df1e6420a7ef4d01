import type { Schemas } from '../src/api/types';

/** Replaces `WebSocket` in Jest. It stays in the connecting state until a test drives it. */
export class FakeWebSocket {
  /** Oldest first. */
  static instances: FakeWebSocket[] = [];

  readonly url: string;
  readonly sentMessages: string[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;

  constructor(url: string) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (socket === undefined) {
      throw new Error('No WebSocket has been opened');
    }
    return socket;
  }

  send(text: string): void {
    this.sentMessages.push(text);
  }

  close(): void {
    this.isClosed = true;
    this.onclose?.();
  }

  receiveMessage(message: Schemas['LiveMessage']): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}
