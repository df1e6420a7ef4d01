import type { ReactNode } from 'react';

import { Stack } from './Stack';
import { useIsTextLarge } from './useIsTextLarge';

type Props = { figure: ReactNode; children: ReactNode };

/** A figure, such as a `ScoreRing`, beside its details, or above them at large text sizes. */
export function FigureRow({ figure, children }: Props): ReactNode {
  const isTextLarge = useIsTextLarge();

  return (
    <Stack direction={isTextLarge ? 'column' : 'row'} align="center" gap="lg">
      {figure}
      <Stack flex={!isTextLarge} style={isTextLarge && { alignSelf: 'stretch' }}>
        {children}
      </Stack>
    </Stack>
  );
}
