import { type ReactNode, useState } from 'react';

import type { FieldProps } from './Field';
import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';
import type { Option } from './types';

type Props<Value> = FieldProps & {
  value: Value;
  options: readonly Option<Value>[];
  onChange: (value: Value) => void;
  placeholder?: string;
};

/** A field that opens a sheet of options. */
export function OptionPickerField<Value>({
  value,
  options,
  onChange,
  ...fieldProps
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
