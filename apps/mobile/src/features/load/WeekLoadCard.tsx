import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { addDays } from '../../lib/dates';
import { useToday } from '../../sync/useNow';
import { NavigationCard } from '../../ui';
import { formatLoad } from '../rpe/rpeAnswer';
import { usePlayerRpeEntries } from '../rpe/rpeOverlay';
import { ACUTE_DAY_COUNT } from './loadText';
import type { LoadTrendProps } from './loadTrendProps';

const COMPARISONS: Record<Schemas['LoadStatus'], string> = {
  underload: 'Lighter than your usual week',
  normal: 'About your usual week',
  high: 'Much more than your usual week',
};

/** The signed-in player's load in the last 7 days. It opens History. */
export function WeekLoadCard({ playerId, trend, updatedAt }: LoadTrendProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const weekLoad = usePlayerRpeEntries(playerId, trend.entries, updatedAt)
    .filter(({ date }) => date > addDays(today, -ACUTE_DAY_COUNT))
    .reduce((sum, { load }) => sum + (load ?? 0), 0);
  const { status, acuteLoad } = trend.metrics;

  return (
    <NavigationCard
      icon="flash-outline"
      title={`${formatLoad(weekLoad)} in 7 days`}
      subtitle={
        status && weekLoad === acuteLoad ? COMPARISONS[status] : 'Load is RPE times minutes'
      }
      onPress={() => navigation.navigate('Tabs', { screen: 'History' })}
    />
  );
}
