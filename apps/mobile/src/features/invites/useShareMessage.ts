import { Share } from 'react-native';

import { useSnackbar } from '../../ui';

/** Returns a function that opens the system's share sheet with `message`. */
export function useShareMessage(): (message: string) => void {
  const showSnackbar = useSnackbar();
  return (message) => {
    Share.share({ message }).catch(() =>
      showSnackbar({ message: "Couldn't open sharing. Copy the code instead." }),
    );
  };
}
