import { type ApiClient, createApiClient, unwrap } from '../../api/client';
import { serverClockStore } from '../../api/serverClock';
import type { Schemas } from '../../api/types';
import { loadCredentials } from '../../auth/credentials';
import type { Push, PushMessage } from '../../platform/push';
import type { Services } from '../../platform/services';
import { type DeliveryLog, updateDeliveryLog } from './deliveryLog';
import { getRemindedFormKey } from './formKeys';
import { toggleStore } from './toggleStore';

type Message = Schemas['NotificationMessage'];

/** The server's copy delivers a reminder that is too close to schedule. */
const MIN_LEAD_TIME_MS = 2_000;

/**
 * Makes the device's scheduled reminders match the log after `changes`, the toggles and the
 * permission. It needs no network.
 */
export function scheduleReminders(
  services: Services,
  userId: string,
  changes: Partial<Pick<DeliveryLog, 'reminders' | 'submittedFormKeys'>> = {},
): Promise<void> {
  const { push } = services;
  return updateDeliveryLog(services, userId, async (log) => {
    Object.assign(log, changes);
    await withdrawSubmittedForms(push, log);

    const isEnabled = await createEnabledCheck(push, log);
    const reminders = log.reminders.filter(({ message }) => isEnabled(message));
    const scheduledIds = await push.listScheduledIds();
    for (const id of scheduledIds) {
      if (!reminders.some(({ message }) => message.id === id)) {
        await push.withdraw(id);
        delete log.entries[id];
      }
    }

    for (const { message, dueAt } of reminders) {
      const entry = log.entries[message.id];
      const time = Date.parse(dueAt) - serverClockStore.getState().offsetMs;
      const text = `${message.title}\n${message.body}`;
      const isUnchanged =
        scheduledIds.includes(message.id) && entry?.time === time && entry.text === text;
      const isHandled = entry !== undefined && entry.status !== 'scheduled';
      if (!isUnchanged && !isHandled && time > Date.now() + MIN_LEAD_TIME_MS) {
        await push.schedule(convertMessage(message), new Date(time));
        const formKey = getRemindedFormKey(message);
        log.entries[message.id] = { status: 'scheduled', formKey, time, text };
      }
    }
  });
}

/** Shows each of `items` that this device has not handled, and tells the server which it showed. */
export async function showInboxItems(
  services: Services,
  api: ApiClient,
  userId: string,
  items: Schemas['InboxItem'][],
): Promise<void> {
  const { push } = services;
  const ids: string[] = [];
  await updateDeliveryLog(services, userId, async (log) => {
    const isEnabled = await createEnabledCheck(push, log);
    const scheduledIds = await push.listScheduledIds();
    for (const { message, isCurrent, isRead, isReceived } of [...items].reverse()) {
      const entry = log.entries[message.id];
      if (entry?.status === 'skipped') {
        continue;
      }
      const wasShown = entry !== undefined && !scheduledIds.includes(message.id);
      const isRelevant =
        isCurrent && !isRead && (wasShown || (log.hasSeenInbox && isEnabled(message)));
      if (!isRelevant && entry !== undefined) {
        await push.withdraw(message.id);
      } else if (isRelevant && !wasShown) {
        await push.show(convertMessage(message));
      }
      const status = isRelevant ? 'shown' : 'skipped';
      log.entries[message.id] = { status, formKey: getRemindedFormKey(message), time: Date.now() };
      if (isRelevant && !isReceived) {
        ids.push(message.id);
      }
    }
    log.hasSeenInbox = true;
  });
  if (ids.length > 0) {
    await unwrap(api.POST('/notifications/received', { body: { ids } }));
  }
}

/** For the background task: shows what is new in the inbox, and refreshes the reminders. */
export async function checkInbox(services: Services): Promise<void> {
  const credentials = await loadCredentials(services.secureStorage);
  if (credentials === null) {
    return;
  }
  if (!toggleStore.persist.hasHydrated()) {
    await toggleStore.persist.rehydrate();
  }
  const api = createApiClient({ baseUrl: services.apiUrl, token: credentials.token });
  const [inbox, reminders] = await Promise.all([
    unwrap(api.GET('/notifications')),
    unwrap(api.GET('/reminders')),
  ]);
  await scheduleReminders(services, credentials.userId, { reminders: reminders.items });
  await showInboxItems(services, api, credentials.userId, inbox.items);
}

async function withdrawSubmittedForms(push: Push, log: DeliveryLog): Promise<void> {
  for (const [id, entry] of Object.entries(log.entries)) {
    if (entry.status !== 'skipped' && isSubmitted(log, entry.formKey)) {
      await push.withdraw(id);
      entry.status = 'skipped';
    }
  }
}

async function createEnabledCheck(
  push: Push,
  log: DeliveryLog,
): Promise<(message: Message) => boolean> {
  const isPermitted = (await push.getPermission()) === 'granted';
  const toggles = toggleStore.getState();
  return (message) =>
    isPermitted && toggles[message.category] && !isSubmitted(log, getRemindedFormKey(message));
}

function isSubmitted(log: DeliveryLog, formKey: string | null): boolean {
  return formKey !== null && log.submittedFormKeys.includes(formKey);
}

function convertMessage(message: Message): PushMessage {
  const { id, category, title, body } = message;
  return { id, channel: category, title, body, payload: JSON.stringify(message) };
}
