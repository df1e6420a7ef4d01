import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

import { FormTextField } from '../../ui';

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  hint: string;
  onSubmitEditing: () => void;
};

export function DisplayNameField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  return (
    <FormTextField
      {...props}
      label="Your name"
      placeholder="First and last name"
      autoComplete="name"
      autoCapitalize="words"
      enterKeyHint="done"
    />
  );
}
