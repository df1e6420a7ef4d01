import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { useCurrentTeam } from '../../auth/currentTeam';
import { useNow } from '../../sync/useNow';
import {
  Field,
  FormTextField,
  OptionPickerField,
  SegmentedControl,
  Stack,
  useIsTextLarge,
} from '../../ui';
import { DateField, TimeField } from '../../ui/pickers';
import { AssignmentField } from './AssignmentField';
import { MinutesCard } from './MinutesCard';
import { PlannedRpeField } from './PlannedRpeField';
import { RepeatField } from './RepeatField';
import {
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  type SessionFormControl,
  sessionFormSchema,
} from './sessionForm';
import { describeForeignZone, describeReminder } from './sessionText';
import { SESSION_TYPES } from './sessionTypes';
import type { EditedSession } from './sessionWrite';

const TYPE_OPTIONS = sessionFormSchema.shape.type.options.map((value) => ({
  value,
  label: SESSION_TYPES[value].label,
}));
const REMINDER_OPTIONS = [null, 15, 30, 60, 120].map((value) => ({
  value,
  label: describeReminder(value),
}));

type Props = { control: SessionFormControl; session: EditedSession | undefined };

export function SessionEditorFields({ control, session }: Props): ReactNode {
  const isTextLarge = useIsTextLarge();
  const zoneHint = describeForeignZone(useNow(), useCurrentTeam().timeZone);

  return (
    <Stack gap="lg">
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Pressing and transitions"
        maxCodePoints={MAX_TITLE_LENGTH}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="type"
        render={({ field: { value, onChange } }) => (
          <Field label="Type">
            <SegmentedControl
              accessibilityLabel="Type"
              options={TYPE_OPTIONS}
              value={value}
              onChange={onChange}
            />
          </Field>
        )}
      />
      <Stack direction="row" align="flex-start" wrap>
        <Stack style={{ flexGrow: 1, flexBasis: isTextLarge ? '100%' : 170 }}>
          <Controller
            control={control}
            name="date"
            render={({ field: { value, onChange } }) => (
              <DateField label="Date" value={value} onChange={onChange} />
            )}
          />
        </Stack>
        <Stack style={{ flexGrow: 1, flexBasis: 130 }}>
          <Controller
            control={control}
            name="time"
            render={({ field: { value, onChange } }) => (
              <TimeField label="Start" hint={zoneHint} value={value} onChange={onChange} />
            )}
          />
        </Stack>
      </Stack>
      <Controller
        control={control}
        name="plannedMinutes"
        render={({ field: { value, onChange } }) => (
          <MinutesCard label="Planned minutes" value={value} onChange={onChange} />
        )}
      />
      {!session && <RepeatField control={control} />}
      <AssignmentField control={control} />
      <PlannedRpeField control={control} session={session} />
      <Controller
        control={control}
        name="reminderMinutes"
        render={({ field: { value, onChange } }) => (
          <OptionPickerField
            label="Reminder"
            options={REMINDER_OPTIONS}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Where to meet, what to bring (optional)"
        hint="The session's players see these notes."
        maxCodePoints={MAX_NOTES_LENGTH}
        multiline
      />
    </Stack>
  );
}
