import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatDate } from '../../lib/format';
import { Banner, HeaderIconButton, type Option, SegmentedControl, Stack, Text } from '../../ui';
import type { PeriodSelection } from './reportQueries';
import { formatPeriodDates, getPeriodName } from './reportText';

const RANGE_OPTIONS: readonly Option<Schemas['ReportRange']>[] = [
  { value: 'week', label: 'Week' },
  { value: 'fourWeeks', label: '4 weeks' },
  { value: 'season', label: 'Season' },
];

type Props = {
  selection: PeriodSelection;
  onChange: (selection: PeriodSelection) => void;
  /** Undefined until the selected report has loaded. */
  period: Schemas['ReportPeriod'] | undefined;
};

export function PeriodPicker({ selection, onChange, period }: Props): ReactNode {
  const navigation = useNavigation();
  const { range, offset } = selection;
  const historyStart = period?.historyStart;

  function openPaywall(): void {
    navigation.navigate('Paywall', { limit: 'reportHistory' });
  }

  function selectEarlierPeriod(): void {
    if (period?.from === historyStart) openPaywall();
    else onChange({ range, offset: offset + 1 });
  }

  return (
    <>
      <Stack gap="xs">
        <SegmentedControl
          accessibilityLabel="Range"
          options={RANGE_OPTIONS}
          value={range}
          onChange={(nextRange) => onChange({ range: nextRange, offset: 0 })}
        />
        <Stack direction="row" gap="none">
          <HeaderIconButton
            icon="chevron-back"
            label="Earlier period"
            disabled={!period?.hasEarlierPeriod}
            onPress={selectEarlierPeriod}
          />
          <Stack gap="none" align="center" flex accessible aria-live="polite">
            <Text variant="subheading">{getPeriodName(selection)}</Text>
            {period && (
              <Text variant="caption" color="textMuted" align="center">
                {formatPeriodDates(period)}
              </Text>
            )}
          </Stack>
          <HeaderIconButton
            icon="chevron-forward"
            label="Later period"
            disabled={offset === 0}
            onPress={() => onChange({ range, offset: offset - 1 })}
          />
        </Stack>
      </Stack>
      {period?.isTruncated && historyStart && (
        <Banner
          icon="time-outline"
          message={`The Free plan shows reports from ${formatDate(historyStart, 'short')} on. Older entries are kept.`}
          action={{ label: 'See plans', onPress: openPaywall }}
        />
      )}
    </>
  );
}
