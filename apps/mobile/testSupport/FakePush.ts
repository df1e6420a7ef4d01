import type { Push, PushMessage, PushPermission } from '../src/platform/push';

/** The phone's notification system. A scheduled message is shown when the fake timers reach it. */
export class FakePush implements Push {
  /** What the user chooses in the system's prompt or settings. */
  userChoice: PushPermission = 'granted';
  /** The id of each message, every time that it is shown. */
  readonly shownIds: string[] = [];
  readonly tray = new Map<string, PushMessage>();
  readonly schedules = new Map<string, { date: Date; timer: ReturnType<typeof setTimeout> }>();
  private permission: PushPermission;
  private tapHandler: ((payload: string) => void) | undefined;
  private launchPayload: string | undefined;

  constructor(permission: PushPermission = 'granted') {
    this.permission = permission;
  }

  getPermission = () => Promise.resolve(this.permission);
  requestPermission = jest.fn(() => Promise.resolve((this.permission = this.userChoice)));
  openSettings = jest.fn(() => Promise.resolve(void (this.permission = this.userChoice)));
  getToken = () => Promise.resolve('device-1');
  register = () => Promise.resolve();
  listScheduledIds = () => Promise.resolve([...this.schedules.keys()]);
  onReceive = () => () => undefined;

  unregister = async () => {
    await Promise.all([...this.schedules.keys(), ...this.tray.keys()].map(this.withdraw));
  };

  show = async (message: PushMessage) => {
    await this.withdraw(message.id);
    this.shownIds.push(message.id);
    this.tray.set(message.id, message);
  };

  schedule = async (message: PushMessage, date: Date) => {
    await this.withdraw(message.id);
    const timer = setTimeout(() => void this.show(message), date.getTime() - Date.now());
    this.schedules.set(message.id, { date, timer });
  };

  withdraw = (id: string) => {
    clearTimeout(this.schedules.get(id)?.timer);
    this.schedules.delete(id);
    this.tray.delete(id);
    return Promise.resolve();
  };

  onTap = (handler: (payload: string) => void) => {
    this.tapHandler = handler;
    if (this.launchPayload !== undefined) {
      handler(this.launchPayload);
      this.launchPayload = undefined;
    }
    return () => (this.tapHandler = undefined);
  };

  /** While the app is not running, the tap is kept for its start. */
  tapMessage(payload: string): void {
    if (this.tapHandler === undefined) {
      this.launchPayload = payload;
    } else {
      this.tapHandler(payload);
    }
  }
}
