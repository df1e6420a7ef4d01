import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Schemas } from '../../api/types';
import { useIsOnline } from '../../sync/deviceState';
import { useTheme } from '../../theme';
import { Banner, Card, SegmentedControl, Skeleton, Stack, Text } from '../../ui';
import { ProjectionResult } from './ProjectionResult';
import { useLoadProjectionQuery } from './useLoadProjectionQuery';

const SCOPE_OPTIONS = [
  { value: 'this', label: 'This session' },
  { value: 'thisAndFollowing', label: 'And following' },
] as const;

type Props = { draft: Schemas['LoadProjectionRequest']; isInSeries: boolean };

export function LoadProjectionCard({ draft, isInSeries }: Props): ReactNode {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [scope, setScope] = useState<Schemas['SeriesScope']>('this');
  const query = useLoadProjectionQuery({ ...draft, scope });

  if (!isOnline || query.isError) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        message="Projected load isn't available right now. You can still save the session."
        action={isOnline ? { label: 'Retry', onPress: () => void query.refetch() } : undefined}
      />
    );
  }
  return (
    <Card>
      <Stack direction="row" justify="space-between" style={{ minHeight: 20 }}>
        <Text variant="label" role="heading">
          Projected load · next 7 days
        </Text>
        {query.isPlaceholderData && (
          <ActivityIndicator aria-label="Updating" color={colors.textMuted} />
        )}
      </Stack>
      {isInSeries && (
        <SegmentedControl
          accessibilityLabel="Project the change for"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setScope}
        />
      )}
      {query.data ? <ProjectionResult projection={query.data} /> : <Skeleton height={56} />}
    </Card>
  );
}
