export type PushPermission = 'undetermined' | 'granted' | 'denied';

/** The Android channels, which match the app's five toggles. */
export type PushChannel = 'wellness' | 'rpe' | 'lowWellness' | 'sessions' | 'weeklySummary';

export interface PushMessage {
  /** A message replaces any scheduled or shown message with the same id. */
  id: string;
  channel: PushChannel;
  title: string;
  body: string;
  /** Passed to the `onTap` handler. */
  payload: string;
}

type Unsubscribe = () => void;

/** The device's notifications. They are all local: no push gateway is involved. */
export interface Push {
  getPermission: () => Promise<PushPermission>;
  /** Shows the system's prompt. */
  requestPermission: () => Promise<PushPermission>;
  /** Opens the system's settings for the app. */
  openSettings: () => Promise<void>;
  /** Returns the registered installation id, or a new random one. */
  getToken: () => Promise<string>;
  /** Stores `token` as the installation id, and starts the background task. */
  register: (token: string) => Promise<void>;
  /** Stops the background task, and removes every scheduled and shown message. */
  unregister: () => Promise<void>;
  show: (message: PushMessage) => Promise<void>;
  /** `date` is on the device's clock. */
  schedule: (message: PushMessage, date: Date) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  /** Removes the message, whether it is scheduled or shown. */
  withdraw: (id: string) => Promise<void>;
  /** Calls `handler` when a message is shown while the app is open. */
  onReceive: (handler: () => void) => Unsubscribe;
  /** Calls `handler` once per tap, including the tap that started the app. */
  onTap: (handler: (payload: string) => void) => Unsubscribe;
}
