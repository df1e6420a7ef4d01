import { focusManager, onlineManager, type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getTeamKey, meKey, notificationsKey, teamListKey } from '../api/queryKeys';
import type { Schemas } from '../api/types';
import { useAuth } from '../auth/AuthProvider';
import { useServices } from '../platform/services';
import { LiveConnection } from './LiveConnection';
import { RefetchThrottle } from './RefetchThrottle';

const ALL_QUERIES_KEY: QueryKey = [];

/** Refetches the queries that the server reports as changed. */
export function useLiveUpdates(): void {
  const { apiUrl } = useServices();
  const token = useAuth().credentials?.token;
  const queryClient = useQueryClient();

  useEffect(() => {
    if (token === undefined) {
      return;
    }
    const throttle = new RefetchThrottle(queryClient);
    const connection = new LiveConnection({
      apiUrl,
      token,
      onMessage: (message) =>
        listChangedKeys(message).forEach((key) => throttle.requestRefetch(key)),
    });
    const followNetwork = () =>
      onlineManager.isOnline() ? connection.connect() : connection.disconnect();
    followNetwork();
    const unsubscribeFromNetwork = onlineManager.subscribe(followNetwork);
    const unsubscribeFromFocus = focusManager.subscribe(followNetwork);
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      connection.disconnect();
    };
  }, [apiUrl, queryClient, token]);
}

function listChangedKeys(message: Schemas['LiveMessage']): QueryKey[] {
  switch (message.type) {
    // Changes from before `ready` were not reported.
    case 'ready':
      return [ALL_QUERIES_KEY];
    case 'teamChanged': {
      const keys = [getTeamKey(message.teamId), teamListKey, notificationsKey];
      return message.topic === 'team' || message.topic === 'memberships' ? [...keys, meKey] : keys;
    }
    case 'membershipsChanged':
      return [meKey, teamListKey, notificationsKey];
    case 'inboxChanged':
      return [notificationsKey];
    // The 401 of this request signs the user out.
    case 'unauthenticated':
      return [meKey];
    default:
      return [];
  }
}
