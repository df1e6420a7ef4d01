import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { Button, Card, EmptyState, ListRow, RowGroup, Screen, SectionLabel } from '../../ui';
import { formatDateRange, formatRowCount, KIND_TEXT } from './importText';
import { SummaryCounts } from './SummaryCounts';

const HISTORY_KINDS = [
  { kind: 'wellness', title: 'Import wellness history' },
  { kind: 'rpe', title: 'Import RPE history' },
] as const;

type Props = {
  kind: Schemas['ImportKind'];
  summary: Schemas['ImportSummary'];
  onImportMore: (kind: Schemas['ImportKind']) => void;
};

export function ResultStep({ kind, summary, onImportMore }: Props): ReactNode {
  const navigation = useNavigation();

  return (
    <Screen footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <EmptyState
        icon="checkmark"
        tone="scoreNormal"
        title={`${formatRowCount(kind, summary.addedCount + summary.updatedCount)} imported`}
        message={formatDateRange(summary) ?? 'Nobody has been notified.'}
      />
      <Card>
        <SummaryCounts summary={summary} />
      </Card>
      <SectionLabel title="Next" />
      <RowGroup>
        {summary.newPlayerCount > 0 && (
          <ListRow
            icon="ticket-outline"
            title={`Invite ${formatCount(summary.newPlayerCount, 'new player')}`}
            onPress={() => navigation.dispatch(StackActions.replace('InvitePlayers'))}
          />
        )}
        {HISTORY_KINDS.filter((next) => next.kind !== kind).map((next) => (
          <ListRow
            key={next.kind}
            icon={KIND_TEXT[next.kind].icon}
            title={next.title}
            onPress={() => onImportMore(next.kind)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
