import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import { notificationsKey } from '../../api/queryKeys';
import { useAuth, useSignOutListener } from '../../auth/AuthProvider';
import { useServices } from '../../platform/services';
import { useOutbox } from '../../sync/OutboxProvider';
import { scheduleReminders, showInboxItems } from './delivery';
import { clearDeliveries } from './deliveryLog';
import { listSubmittedFormKeys } from './formKeys';
import { useInboxQuery, useRemindersQuery } from './notificationQueries';
import { toggleStore } from './toggleStore';
import { usePushPermission } from './usePushPermission';

/** Synchronizes the device's notifications with the server while the app runs. */
export function useNotificationDelivery(): void {
  const services = useServices();
  const userId = useAuth().credentials?.userId ?? '';
  useDeviceRegistration();
  useReminderSchedule(userId);
  useInboxDelivery(userId);
  useSignOutListener(() => clearDeliveries(services));
}

/** A query, so that the toggles reach the server again after a failure or a time offline. */
function useDeviceRegistration(): void {
  const api = useApi();
  const { push } = useServices();
  const toggles = useStore(toggleStore);
  useQuery({
    queryKey: ['deviceRegistration', toggles],
    queryFn: async ({ signal }) => {
      const token = await push.getToken();
      await push.register(token);
      const platform = Platform.select({ ios: 'ios', android: 'android', default: 'web' } as const);
      await unwrap(api.POST('/device-tokens', { body: { token, platform, toggles }, signal }));
      return null;
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}

function useReminderSchedule(userId: string): void {
  const services = useServices();
  const toggles = useStore(toggleStore);
  const { permission } = usePushPermission();
  const submittedFormKeys = useStore(
    useOutbox().store,
    useShallow(({ writes }) => listSubmittedFormKeys(writes)),
  );
  const remindersQuery = useRemindersQuery();
  const reminders = getFetchedData(remindersQuery);

  useEffect(() => {
    scheduleReminders(services, userId, { submittedFormKeys }).catch(ignoreFailure);
  }, [permission, services, submittedFormKeys, toggles, userId]);

  useEffect(() => {
    if (reminders !== undefined) {
      scheduleReminders(services, userId, { reminders }).catch(ignoreFailure);
    }
  }, [reminders, remindersQuery.dataUpdatedAt, services, userId]);
}

function useInboxDelivery(userId: string): void {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();
  const inboxQuery = useInboxQuery();
  const items = getFetchedData(inboxQuery);

  useEffect(() => {
    if (items !== undefined) {
      showInboxItems(services, api, userId, items).catch(ignoreFailure);
    }
  }, [api, inboxQuery.dataUpdatedAt, items, services, userId]);

  useEffect(
    () =>
      services.push.onReceive(() => {
        void queryClient.invalidateQueries(
          { queryKey: notificationsKey },
          { cancelRefetch: false },
        );
      }),
    [queryClient, services],
  );
}

/** Ignores restored data, which can be older than what the background task has applied. */
function getFetchedData<Data>(query: {
  data: Data | undefined;
  isFetchedAfterMount: boolean;
  isSuccess: boolean;
}): Data | undefined {
  return query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;
}

/** The next fetch repeats the step, and the server emails a warning that was not shown. */
function ignoreFailure(): void {}
