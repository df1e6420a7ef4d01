import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type OfferStatusByUserId = Record<string, 'due' | 'answered' | undefined>;

/** Remembers, on this device, who is still to be offered a passkey. */
export const passkeyOfferStore = createStore(
  persist<OfferStatusByUserId>(() => ({}), {
    name: 'passkeyOffers',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Has no effect after the user has answered an offer. */
export function schedulePasskeyOffer(userId: string): void {
  void passkeyOfferStore.setState((offers) => ({ [userId]: offers[userId] ?? 'due' }));
}

export function closePasskeyOffer(userId: string): void {
  void passkeyOfferStore.setState({ [userId]: 'answered' });
}
