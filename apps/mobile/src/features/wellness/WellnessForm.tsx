import { zodResolver } from '@hookform/resolvers/zod';
import { Fragment, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { useToday } from '../../sync/useNow';
import { useEnqueueWrite } from '../../sync/useWrites';
import { spacing } from '../../theme';
import { Card, Divider, FiveStopSlider, FormTextField, Screen, useSnackbar } from '../../ui';
import { ReadOnlyBanner } from '../teams/ReadOnlyBanner';
import { PainRegionRow } from './PainRegionRow';
import { PrivacyNote } from './PrivacyNote';
import { useRecentWellnessEntries } from './useRecentWellnessEntries';
import { MAX_COMMENT_LENGTH, toWellnessFormValues, wellnessFormSchema } from './wellnessFormSchema';
import { WELLNESS_ITEMS } from './wellnessItems';
import { WellnessSubmitBar } from './WellnessSubmitBar';
import { type WellnessPayload, wellnessWrite } from './wellnessWrite';

type WellnessFormProps = Pick<WellnessPayload, 'playerId' | 'playerName'>;

/**
 * It subscribes to no form state, so a slider change renders only that slider, the submit bar and,
 * for pain, the body map's row.
 */
export function WellnessForm({ playerId, playerName }: WellnessFormProps): ReactElement {
  const today = useToday();
  const entry = useRecentWellnessEntries(playerId).get(today);
  const enqueueEntry = useEnqueueWrite(wellnessWrite);
  const showSnackbar = useSnackbar();
  const form = useForm({
    resolver: zodResolver(wellnessFormSchema),
    values: toWellnessFormValues(entry),
    resetOptions: { keepDirtyValues: true },
  });

  async function saveEntry(body: WellnessPayload['body']): Promise<void> {
    await enqueueEntry({ playerId, playerName, date: today, body });
    if (playerName !== undefined) {
      showSnackbar({ message: `Wellness entered for ${playerName}` });
    }
  }

  return (
    <Screen footer={<WellnessSubmitBar form={form} isEditing={!!entry} onSave={saveEntry} />}>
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
