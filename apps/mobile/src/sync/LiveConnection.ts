import type { Schemas } from '../api/types';
import { calculateRetryDelay } from '../lib/backoff';

const READY_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat every 25 s. */
const SILENCE_TIMEOUT_MS = 60_000;
const MAX_RETRY_DELAY_MS = 30_000;

interface LiveConnectionOptions {
  apiUrl: string;
  token: string;
  onMessage: (message: Schemas['LiveMessage']) => void;
}

/** Keeps a WebSocket to the server open from `connect` until `disconnect`. */
export class LiveConnection {
  private readonly options: LiveConnectionOptions;
  private socket: WebSocket | undefined;
  /** Reconnects: after a timeout while `socket` is set, and after the retry delay otherwise. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(options: LiveConnectionOptions) {
    this.options = options;
  }

  /** Opens the socket now, unless it is open or opening. */
  connect(): void {
    if (this.socket !== undefined) {
      return;
    }
    const { apiUrl, token } = this.options;
    const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => this.handleMessage(String(data));
    socket.onclose = () => this.scheduleReconnect();
    this.socket = socket;
    this.setTimer(() => this.scheduleReconnect(), READY_TIMEOUT_MS);
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (this.socket !== undefined) {
      Object.assign(this.socket, { onopen: null, onmessage: null, onclose: null });
      this.socket.close();
      this.socket = undefined;
    }
  }

  private handleMessage(text: string): void {
    const message = JSON.parse(text) as Schemas['LiveMessage'];
    if (message.type === 'ready') {
      this.failureCount = 0;
    }
    this.setTimer(() => this.scheduleReconnect(), SILENCE_TIMEOUT_MS);
    this.options.onMessage(message);
  }

  private scheduleReconnect(): void {
    this.disconnect();
    this.setTimer(() => this.connect(), calculateRetryDelay(this.failureCount, MAX_RETRY_DELAY_MS));
    this.failureCount += 1;
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
