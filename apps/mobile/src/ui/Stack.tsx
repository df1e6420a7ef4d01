import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../theme';

type Props = ViewProps & {
  direction?: 'row' | 'column';
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  flex?: boolean;
};

/** Lays out its children with a gap from the spacing scale. A row centres them vertically. */
export function Stack({
  direction = 'column',
  gap = 'md',
  align = direction === 'row' ? 'center' : 'stretch',
  justify,
  wrap = false,
  flex = false,
  style,
  ...viewProps
}: Props): ReactNode {
  return (
    <View
      style={[
        {
          flexDirection: direction,
          gap: gap === 'none' ? 0 : spacing[gap],
          alignItems: align,
          justifyContent: justify,
          flexWrap: wrap ? 'wrap' : 'nowrap',
        },
        flex && { flex: 1 },
        style,
      ]}
      {...viewProps}
    />
  );
}
