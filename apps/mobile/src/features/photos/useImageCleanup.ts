import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getTeamKey, meKey } from '../../api/queryKeys';
import { useSignOutListener } from '../../auth/AuthProvider';
import { useLostTeamListener } from '../../auth/useLostTeamListener';
import { useSnackbar } from '../../ui';
import { useImageOutbox } from './ImageOutboxProvider';
import { useDiscardImageWrite } from './useImageWrites';

/** Deletes the images that this device no longer needs, or that its user may no longer see. */
export function useImageCleanup(): void {
  useSettledWriteCleanup();
  useLostTeamListener(clearImageCache);
  useSignOutListener(clearImageCache);
}

/** Keeps a synced image until the queries hold its URL, and explains a rejected one. */
function useSettledWriteCleanup(): void {
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const outbox = useImageOutbox();
  const discardWrite = useDiscardImageWrite();
  const write = useStore(outbox.store, ({ writes }) =>
    writes.find(({ status }) => status !== 'pending'),
  );
  useSignOutListener(() => {
    const settledWrites = outbox.store
      .getState()
      .writes.filter(({ status }) => status !== 'pending');
    return Promise.all(settledWrites.map(discardWrite));
  });

  useEffect(() => {
    if (write === undefined) {
      return;
    }
    if (write.status === 'rejected') {
      showSnackbar({
        message: `${outbox.describeWrite(write).title} wasn't saved. ${write.reason}`,
      });
    }
    const refetches = [meKey, getTeamKey(write.teamId)].map((queryKey) =>
      queryClient.invalidateQueries({ queryKey }),
    );
    void Promise.all(refetches).then(() => discardWrite(write));
  }, [discardWrite, outbox, queryClient, showSnackbar, write]);
}

function clearImageCache(): Promise<unknown> {
  return Promise.allSettled([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
