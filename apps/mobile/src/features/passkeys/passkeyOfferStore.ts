import { createPersistedStore } from '../../lib/persistedStore';

type OfferStatusByUserId = Record<string, 'due' | 'answered' | undefined>;

/** Remembers, on this device, who is still to be offered a passkey. */
export const passkeyOfferStore = createPersistedStore<OfferStatusByUserId>('passkeyOffers', {});

/** Has no effect after the user has answered an offer. */
export function schedulePasskeyOffer(userId: string): void {
  void passkeyOfferStore.setState((offers) => ({ [userId]: offers[userId] ?? 'due' }));
}

export function closePasskeyOffer(userId: string): void {
  void passkeyOfferStore.setState({ [userId]: 'answered' });
}
