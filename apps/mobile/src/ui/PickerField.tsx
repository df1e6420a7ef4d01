import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { fontFamilies, spacing } from '../theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useInputFrameStyle } from './useInputFrameStyle';

type Props = FieldProps & {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
};

/** A field that shows a value and opens a picker for it. */
export function PickerField({
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: Props): ReactNode {
  const frameStyle = useInputFrameStyle({ hasError: Boolean(fieldProps.error) });
  const text = valueText ?? placeholder;

  return (
    <Field {...fieldProps}>
      <Touchable
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        aria-label={`${fieldProps.label}: ${text}`}
        style={frameStyle}
      >
        <Text
          variant="subheading"
          color={valueText === undefined ? 'textMuted' : 'text'}
          style={{ flex: 1, fontFamily: fontFamilies.regular, paddingVertical: spacing.md }}
        >
          {text}
        </Text>
        <Icon name={icon} size={18} />
      </Touchable>
    </Field>
  );
}
