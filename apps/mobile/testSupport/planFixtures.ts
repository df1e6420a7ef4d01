import type { Schemas } from '../src/api/types';

const PAID_LIMITS = { reportHistoryDayCount: null, allowsExport: true };

const LIMITS: Record<Schemas['Plan'], Schemas['PlanLimits']> = {
  free: { maxTeamCount: 1, maxPlayerCount: 15, reportHistoryDayCount: 56, allowsExport: false },
  pro: { maxTeamCount: 5, maxPlayerCount: 50, ...PAID_LIMITS },
  club: { maxTeamCount: 20, maxPlayerCount: 100, ...PAID_LIMITS },
};

export function buildPlanDetails(plan: Schemas['Plan']): Schemas['PlanDetails'] {
  return { plan, limits: LIMITS[plan] };
}

export function buildSubscription(
  plan: Schemas['Plan'],
  overrides: Partial<Schemas['Subscription']> = {},
): Schemas['Subscription'] {
  return {
    plan,
    status: 'active',
    renewsAt: null,
    graceEndsAt: null,
    effective: buildPlanDetails(plan),
    plans: (['free', 'pro', 'club'] as const).map(buildPlanDetails),
    ...overrides,
  };
}
