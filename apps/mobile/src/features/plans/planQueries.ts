import {
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import { getTeamKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { useCurrentTeamId } from '../../auth/currentTeam';
import type { StorePlan } from '../../platform/billing';
import { useServices } from '../../platform/services';

type Subscription = Schemas['Subscription'];

const subscriptionKey: QueryKey = ['subscription'];

/** The signed-in user's own plan, which governs the teams that they own. */
export function useSubscriptionQuery(): UseQueryResult<Subscription> {
  const api = useApi();
  return useQuery({
    queryKey: subscriptionKey,
    queryFn: ({ signal }) => unwrap(api.GET('/me/subscription', { signal })),
    // The operator can change it at any time, and the Paywall must name the current limits.
    staleTime: 0,
  });
}

/** The plan of the current team's owner. */
export function useTeamPlanQuery(): UseQueryResult<Schemas['TeamPlan']> {
  const api = useApi();
  const id = useCurrentTeamId();
  return useQuery({
    queryKey: getTeamKey(id, 'plan'),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/teams/{id}/plan', { params: { path: { id } }, signal })),
  });
}

export function useStorePlansQuery(): UseQueryResult<StorePlan[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: ['storePlans'], queryFn: () => billing.getPlans() });
}

/** Returns a function that has the server verify a store receipt, and applies the result. */
export function useSubmitReceipt(): (receipt: string) => Promise<Subscription> {
  const api = useApi();
  const queryClient = useQueryClient();
  return async (receipt) => {
    const subscription = await unwrap(api.POST('/me/subscription/receipts', { body: { receipt } }));
    const previous = queryClient.getQueryData<Subscription>(subscriptionKey);
    queryClient.setQueryData(subscriptionKey, subscription);
    if (subscription.effective.plan !== previous?.effective.plan) {
      // A plan decides the read-only teams, the report history and the export.
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    }
    return subscription;
  };
}
