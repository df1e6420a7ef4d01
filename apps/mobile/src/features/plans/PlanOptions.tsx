import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PaidPlan, StorePlan } from '../../platform/billing';
import { radius, spacing, useTheme } from '../../theme';
import { Icon, playSelectionHaptic, Stack, Text, Touchable } from '../../ui';
import { formatPrice, PLAN_NAMES } from './planText';

type Props = { offers: readonly StorePlan[]; value: PaidPlan; onChange: (plan: PaidPlan) => void };

export function PlanOptions({ offers, value, onChange }: Props): ReactNode {
  const { colors } = useTheme();

  return (
    <Stack direction="row" align="stretch" role="radiogroup" aria-label="Plan" wrap>
      {offers.map((offer) => {
        const isSelected = offer.plan === value;
        return (
          <Touchable
            key={offer.plan}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${PLAN_NAMES[offer.plan]}, ${formatPrice(offer)}`}
            onPress={() => {
              playSelectionHaptic();
              onChange(offer.plan);
            }}
            style={[
              styles.option,
              isSelected
                ? { backgroundColor: colors.accentSoft, borderColor: colors.accent }
                : { backgroundColor: colors.surface, borderColor: colors.border },
            ]}
          >
            <Stack direction="row" justify="space-between">
              <Text variant="subheading">{PLAN_NAMES[offer.plan]}</Text>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'accent' : 'borderStrong'}
              />
            </Stack>
            <Text color="textMuted">{formatPrice(offer)}</Text>
          </Touchable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexBasis: 140,
    padding: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
});
