import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '../../ui';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';
import type { ReportSelection } from './reportQueries';

type Props = { selection: ReportSelection; onReset: () => void };

/** For a report without any player. */
export function EmptyReport({ selection, onReset }: Props): ReactNode {
  const navigation = useNavigation();
  const isWritable = useIsTeamWritable();

  if (selection.tagId !== undefined || selection.offset > 0) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title="No players here"
        message="Nobody on the team matches this period and tag."
        action={{ label: 'Show everyone today', onPress: onReset }}
      />
    );
  }

  const addAction = { label: 'Add players', onPress: () => navigation.navigate('AddPlayer') };
  return (
    <EmptyState
      icon="bar-chart-outline"
      title="Nothing to report yet"
      message="Wellness, load and completion show here once your players send their first forms."
      action={isWritable ? addAction : undefined}
    />
  );
}
