import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useCurrentTeam } from '../../auth/currentTeam';
import { OptionPickerField, Stack } from '../../ui';
import { LoadProjectionCard } from '../plannedLoad/LoadProjectionCard';
import { calculateLoad, formatLoad, RPE_LABELS, RPE_VALUES } from '../rpe/rpeAnswer';
import { findRepeatError, type SessionFormControl, toSessionFields } from './sessionForm';
import type { EditedSession } from './sessionWrite';

const OPTIONS = [
  { value: null, label: 'Not planned' },
  ...RPE_VALUES.filter((rpe) => rpe > 0).map((rpe) => ({
    value: rpe,
    label: [rpe, RPE_LABELS[rpe]].filter(Boolean).join(' · '),
  })),
];

type Props = { control: SessionFormControl; session: EditedSession | undefined };

/** The planned RPE, and the projection of the draft once it has one. */
export function PlannedRpeField({ control, session }: Props): ReactNode {
  const { timeZone } = useCurrentTeam();
  const { value: plannedRpe, onChange } = useController({ control, name: 'plannedRpe' }).field;
  const values = useWatch({ control, compute: (formValues) => formValues });
  const { startsAt, plannedMinutes, allPlayers, playerIds } = toSessionFields(values, timeZone);
  const { date, repeat } = values;
  const isValid =
    (allPlayers || playerIds.length > 0) && !(repeat && findRepeatError(date, repeat));

  return (
    <Stack gap="sm">
      <OptionPickerField
        label="Planned RPE"
        hint={
          plannedRpe === null
            ? 'Set it to see who this week would take into high load.'
            : `${formatLoad(calculateLoad({ rpe: plannedRpe, minutes: plannedMinutes }))} for each player. Players don't see it.`
        }
        options={OPTIONS}
        value={plannedRpe}
        onChange={onChange}
      />
      {plannedRpe !== null && isValid && (
        <LoadProjectionCard
          draft={{
            sessionId: session?.id,
            startsAt,
            plannedMinutes,
            plannedRpe,
            allPlayers,
            playerIds,
            repeat,
          }}
          isInSeries={Boolean(session?.seriesId)}
        />
      )}
    </Stack>
  );
}
