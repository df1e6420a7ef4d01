import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { radius, spacing, useTheme } from '../../theme';
import { Card, Icon, Stack, Text } from '../../ui';
import { formatHistoryLimit, type Plan, PLAN_NAMES } from './planText';

const MAX_FONT_SCALE = 1.3;

type Feature = { label: string; getValue: (limits: Schemas['PlanLimits']) => string | boolean };

const FEATURES: readonly Feature[] = [
  { label: 'Teams', getValue: (limits) => String(limits.maxTeamCount) },
  { label: 'Team size', getValue: (limits) => String(limits.maxPlayerCount) },
  {
    label: 'Report history',
    getValue: (limits) => formatHistoryLimit(limits.reportHistoryDayCount),
  },
  { label: 'Excel export', getValue: (limits) => limits.allowsExport },
];

type Props = {
  plans: readonly Schemas['PlanDetails'][];
  currentPlan: Plan;
  highlightedPlan?: Plan;
};

export function PlanComparison({
  plans,
  currentPlan,
  highlightedPlan = currentPlan,
}: Props): ReactNode {
  const { colors } = useTheme();

  return (
    <Card style={styles.card}>
      <Stack direction="row" gap="none" align="flex-end">
        <View aria-hidden style={styles.labelColumn}>
          {FEATURES.map(({ label }) => (
            <View key={label} style={[styles.cell, { borderTopColor: colors.border }]}>
              <Text color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {label}
              </Text>
            </View>
          ))}
        </View>
        {plans.map((details) => (
          <PlanColumn
            key={details.plan}
            {...details}
            isCurrent={details.plan === currentPlan}
            isHighlighted={details.plan === highlightedPlan}
          />
        ))}
      </Stack>
    </Card>
  );
}

type ColumnProps = Schemas['PlanDetails'] & { isCurrent: boolean; isHighlighted: boolean };

function PlanColumn({ plan, limits, isCurrent, isHighlighted }: ColumnProps): ReactNode {
  const { colors } = useTheme();
  const spokenValues = FEATURES.map(({ label, getValue }) => {
    const value = getValue(limits);
    return `${label}: ${typeof value === 'string' ? value : value ? 'yes' : 'no'}`;
  });
  const spokenName = `${PLAN_NAMES[plan]}${isCurrent ? ', current plan' : ''}`;

  return (
    <View
      accessible
      role="group"
      aria-label={[spokenName, ...spokenValues].join('. ')}
      style={[styles.planColumn, isHighlighted && { backgroundColor: colors.accentSoft }]}
    >
      <View style={styles.header}>
        <Text
          variant="subheading"
          color={isHighlighted ? 'accent' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {PLAN_NAMES[plan]}
        </Text>
        {isCurrent && (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            Current
          </Text>
        )}
      </View>
      {FEATURES.map(({ label, getValue }) => (
        <View key={label} style={[styles.cell, styles.value, { borderTopColor: colors.border }]}>
          <FeatureValue value={getValue(limits)} />
        </View>
      ))}
    </View>
  );
}

function FeatureValue({ value }: { value: string | boolean }): ReactNode {
  if (typeof value === 'boolean') {
    return <Icon name={value ? 'checkmark' : 'remove'} color={value ? 'accent' : 'textMuted'} />;
  }
  return (
    <Text variant="bodyStrong" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {value}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, paddingLeft: spacing.lg },
  labelColumn: { flex: 1.6 },
  planColumn: { flex: 1, borderRadius: radius.md },
  header: { minHeight: 50, alignItems: 'center', paddingTop: spacing.sm },
  cell: { height: 44, justifyContent: 'center', borderTopWidth: 1 },
  value: { alignItems: 'center' },
});
