import { useNavigation } from '@react-navigation/native';

import { useApiErrorListener } from '../../api/ApiContext';

/** Opens the Paywall when the server refuses a request because of a plan limit. */
export function usePaywallOnRefusal(): void {
  const navigation = useNavigation();

  useApiErrorListener(({ details }) => {
    const limit = details?.limit;
    // A queued write meets a read-only team in the background, and its banner links here instead.
    // The limit of a transfer's recipient is not the caller's to lift.
    if (limit !== undefined && limit !== 'readOnlyTeam' && limit !== 'newOwnerTeams') {
      navigation.navigate('Paywall', { limit });
    }
  });
}
