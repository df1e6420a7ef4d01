import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';

import {
  isAwaitingFirstResponse,
  usePlayerHomeQuery,
} from '../features/playerHome/usePlayerHomeQuery';
import { WellnessForm } from '../features/wellness/WellnessForm';
import { WELLNESS_ITEMS } from '../features/wellness/wellnessItems';
import { getFirstName } from '../lib/text';
import { Screen, Skeleton } from '../ui';

/** `playerName` is set when staff enter the form on the player's behalf. */
type Props = StaticScreenProps<{ playerId: string; playerName?: string }>;

export function WellnessFormScreen({ route }: Props): ReactElement {
  const { playerId, playerName } = route.params;
  const navigation = useNavigation();
  const homeQuery = usePlayerHomeQuery(playerId);

  useLayoutEffect(() => {
    if (playerName !== undefined) {
      navigation.setOptions({ title: `How is ${getFirstName(playerName)} today?` });
    }
  }, [navigation, playerName]);

  // Only the first request is awaited, to learn of a stored entry: the form also works offline.
  if (isAwaitingFirstResponse(homeQuery)) {
    return (
      <Screen>
        {WELLNESS_ITEMS.map(({ key }) => (
          <Skeleton key={key} height={96} />
        ))}
      </Screen>
    );
  }
  return <WellnessForm playerId={playerId} playerName={playerName} />;
}
