import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { listTimeZoneOptions } from '../../lib/timeZones';
import { OptionPickerField } from '../../ui';

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  hint: string;
};

export function TimeZoneField<Values extends FieldValues>({
  control,
  name,
  hint,
}: Props<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <OptionPickerField<string>
      label="Time zone"
      hint={hint}
      options={listTimeZoneOptions(field.value)}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
