import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A pressable area that dims while pressed. Its role defaults to `button`. */
export function Touchable({ style, role = 'button', ...pressableProps }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
      {...pressableProps}
    />
  );
}
