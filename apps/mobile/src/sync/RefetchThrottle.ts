import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

/** The pause after a refetch, during which further requests for its key merge into one. */
const COOLDOWN_MS = 1_000;

/** Refetches a key at once, and at most once more for all the requests that arrive meanwhile. */
export class RefetchThrottle {
  private readonly queryClient: QueryClient;
  /** The keys being refetched, each with whether it was requested again since. */
  private readonly activeKeys = new Map<string, { isRequested: boolean }>();

  constructor(queryClient: QueryClient) {
    this.queryClient = queryClient;
  }

  requestRefetch(queryKey: QueryKey): void {
    const activeKey = this.activeKeys.get(hashKey(queryKey));
    if (activeKey === undefined) {
      void this.refetchWhileRequested(queryKey);
    } else {
      activeKey.isRequested = true;
    }
  }

  private async refetchWhileRequested(queryKey: QueryKey): Promise<void> {
    const activeKey = { isRequested: true };
    this.activeKeys.set(hashKey(queryKey), activeKey);
    while (activeKey.isRequested) {
      // A request in flight can predate the change. Cancelling it would starve a slow network.
      const options = { cancelRefetch: false };
      await this.queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, options);
      activeKey.isRequested = false;
      await this.queryClient.invalidateQueries({ queryKey }, options);
      await new Promise((resolve) => setTimeout(resolve, COOLDOWN_MS));
    }
    this.activeKeys.delete(hashKey(queryKey));
  }
}
