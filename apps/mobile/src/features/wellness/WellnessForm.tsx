import { zodResolver } from '@hookform/resolvers/zod';
import { Fragment, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { useToday } from '../../sync/useNow';
import { spacing } from '../../theme';
import { Card, Divider, FiveStopSlider, FormTextField, Screen } from '../../ui';
import { PrivacyNote } from '../forms/PrivacyNote';
import { ReadOnlyBanner } from '../teams/ReadOnlyBanner';
import { PainRegionRow } from './PainRegionRow';
import { useRecentWellnessEntries } from './useRecentWellnessEntries';
import { MAX_COMMENT_LENGTH, toWellnessFormValues, wellnessFormSchema } from './wellnessFormSchema';
import { WELLNESS_ITEMS } from './wellnessItems';
import { WellnessSubmitBar } from './WellnessSubmitBar';
import type { WellnessPayload } from './wellnessWrite';

type WellnessFormProps = Pick<WellnessPayload, 'playerId' | 'playerName'>;

/**
 * It subscribes to no form state, so a slider change renders only that slider, the submit bar and,
 * for pain, the body map's row.
 */
export function WellnessForm({ playerId, playerName }: WellnessFormProps): ReactElement {
  const today = useToday();
  const entry = useRecentWellnessEntries(playerId).get(today);
  const form = useForm({
    resolver: zodResolver(wellnessFormSchema),
    values: toWellnessFormValues(entry),
    resetOptions: { keepDirtyValues: true },
  });

  return (
    <Screen
      footer={
        <WellnessSubmitBar
          form={form}
          isEditing={!!entry}
          subject={{ playerId, playerName, date: today }}
        />
      }
    >
      <ReadOnlyBanner />
      <Card style={{ flexGrow: 1, gap: 0, paddingHorizontal: 0, paddingVertical: spacing.xs }}>
        {WELLNESS_ITEMS.map(({ key, label, icon, answers }, index) => (
          <Fragment key={key}>
            {index > 0 && <Divider />}
            <Controller
              control={form.control}
              name={key}
              render={({ field }) => (
                <FiveStopSlider
                  label={label}
                  icon={icon}
                  stopLabels={answers}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
            {key === 'pain' && <PainRegionRow control={form.control} />}
          </Fragment>
        ))}
      </Card>
      <FormTextField
        control={form.control}
        name="comment"
        label="Comment"
        hideLabel
        placeholder="Anything to add? (optional)"
        maxCodePoints={MAX_COMMENT_LENGTH}
        multiline
      />
      <PrivacyNote>
        {playerName === undefined
          ? "Your team's staff see this. Teammates never do."
          : `${playerName} and the staff see this, marked as entered by staff.`}
      </PrivacyNote>
    </Screen>
  );
}
