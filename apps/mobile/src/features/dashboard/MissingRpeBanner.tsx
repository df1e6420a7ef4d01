import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { Banner } from '../../ui';

/** Leads to the recent sessions, each of which lists who has not answered. */
export function MissingRpeBanner({ completion }: { completion: Schemas['Completion'] }): ReactNode {
  const navigation = useNavigation();
  const missingCount = completion.expected - completion.completed;
  if (missingCount === 0) return null;

  return (
    <Banner
      tone="neutral"
      icon="flash-outline"
      message={`${formatCount(missingCount, 'RPE form is', 'RPE forms are')} missing`}
      action={{
        label: 'Sessions',
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Sessions', params: { period: 'past' } }),
      }}
    />
  );
}
