import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useOutbox } from '../../sync/OutboxProvider';
import { useRejectedWrites } from '../../sync/useWrites';
import { useSnackbar } from '../../ui';

/** Tells the user, on whichever screen is open, when the server rejects a write. */
export function useRejectedWriteNotice(): void {
  const navigation = useNavigation();
  const outbox = useOutbox();
  const showSnackbar = useSnackbar();
  const rejectedWrites = useRejectedWrites();
  const knownWritesRef = useRef(rejectedWrites);

  useEffect(() => {
    const newWrite = rejectedWrites.find((write) => !knownWritesRef.current.includes(write));
    knownWritesRef.current = rejectedWrites;
    if (newWrite) {
      showSnackbar({
        message: `Not saved: ${outbox.describeWrite(newWrite).title}`,
        action: { label: 'See why', onPress: () => navigation.navigate('NotSaved') },
      });
    }
  }, [navigation, outbox, rejectedWrites, showSnackbar]);
}
