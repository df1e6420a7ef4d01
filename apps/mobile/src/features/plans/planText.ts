import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import type { StorePlan } from '../../platform/billing';
import type { IconName } from '../../ui';

export type Plan = Schemas['Plan'];
type PlanDetails = Schemas['PlanDetails'];

/** The limits that a larger plan of the team's owner lifts. */
export type PaywallLimit = Exclude<Schemas['PlanLimit'], 'newOwnerTeams'>;

export const PLAN_NAMES: Record<Plan, string> = { free: 'Free', pro: 'Pro', club: 'Club' };

export function formatHistoryLimit(dayCount: number | null): string {
  return dayCount === null ? 'All' : formatCount(dayCount / 7, 'week');
}

export function formatPrice({ price, billingPeriod }: StorePlan): string {
  return `${price} a ${billingPeriod}`;
}

export interface LimitDescription {
  icon: IconName;
  title: string;
  message: string;
}

/** Returns the Paywall's heading: which limit of `plan` was reached, if any. */
export function describeLimit(
  limit: PaywallLimit | undefined,
  { plan, limits }: PlanDetails,
): LimitDescription {
  const name = PLAN_NAMES[plan];
  const teamLimit = `${name} includes ${formatCount(limits.maxTeamCount, 'team')}.`;
  switch (limit) {
    case 'teams':
      return {
        icon: 'shield-outline',
        title: 'Team limit reached',
        message: `${teamLimit} Archived teams don't count.`,
      };
    case 'readOnlyTeam':
      return {
        icon: 'lock-closed-outline',
        title: 'This team is read-only',
        message: `${teamLimit} Newer teams keep their data, and reopen on a larger plan.`,
      };
    case 'players':
      return {
        icon: 'people-outline',
        title: 'Player limit reached',
        message: `${name} includes ${limits.maxPlayerCount} players in a team. Archived players don't count.`,
      };
    case 'reportHistory':
      return {
        icon: 'time-outline',
        title: 'Report history limit reached',
        message: 'Older entries are kept, and show in reports on Pro and Club.',
      };
    case 'export':
      return {
        icon: 'download-outline',
        title: 'Excel export needs Pro',
        message: 'Hand your club a finished workbook, with charts and every entry.',
      };
    case undefined:
      return {
        icon: 'ribbon-outline',
        title: `${name} plan`,
        message: `Includes ${formatCount(limits.maxTeamCount, 'team')} of up to ${limits.maxPlayerCount} players.`,
      };
  }
}
