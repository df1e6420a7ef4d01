import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import {
  type Billing,
  type BillingStatus,
  NO_PURCHASE,
  type StorePlan,
} from '../../src/platform/billing';

const MODE_KEY = 'fakeBilling/mode';
const STATUS_KEY = 'fakeBilling/status';
const SLOW_DELAY_MS = 5000;

const PLANS: StorePlan[] = [
  { plan: 'pro', price: '€12.99', billingPeriod: 'month' },
  { plan: 'club', price: '€39.99', billingPeriod: 'month' },
];

/**
 * Returns `fail`, `slow`, `pending`, `cancel` or `noStore`; anything else succeeds at once. The
 * stored value, which a browser can change while the app runs, overrides the environment's.
 */
async function getMode(): Promise<unknown> {
  return (await AsyncStorage.getItem(MODE_KEY)) ?? process.env.EXPO_PUBLIC_FAKE_BILLING_MODE;
}

async function simulateStoreRequest(): Promise<void> {
  const mode = await getMode();
  if (mode === 'fail') throw new Error('The fake store is in mode "fail"');
  if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
}

async function getStatus(): Promise<BillingStatus> {
  const storedStatus = await AsyncStorage.getItem(STATUS_KEY);
  return storedStatus === null ? NO_PURCHASE : (JSON.parse(storedStatus) as BillingStatus);
}

/** Only the dev server accepts its receipts. A purchase survives a restart. */
export const fakeBilling: Billing = {
  getPlans: async () => ((await getMode()) === 'noStore' ? [] : PLANS),
  purchase: async (plan) => {
    await simulateStoreRequest();
    const mode = await getMode();
    if (mode === 'pending') return 'pending';
    if (mode === 'cancel') return 'cancelled';
    const receipt = `fake:${plan}:${randomUUID()}`;
    const status: BillingStatus = { plan, status: 'active', receipt };
    await AsyncStorage.setItem(STATUS_KEY, JSON.stringify(status));
    return status;
  },
  restore: async () => {
    await simulateStoreRequest();
    return getStatus();
  },
  getStatus,
};
