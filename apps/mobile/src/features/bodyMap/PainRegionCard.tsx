import type { ReactNode } from 'react';

import { capitalize } from '../../lib/text';
import { Card, Stack, Text } from '../../ui';
import { BodyFigure } from './BodyFigure';
import { type BodyRegion, describeRegions } from './bodyRegions';

const FIGURE_SCALE = 0.34;

export function PainRegionCard({ regions }: { regions: readonly BodyRegion[] }): ReactNode {
  if (regions.length === 0) return null;

  return (
    <Card>
      <Stack direction="row" gap="lg">
        <Stack direction="row" gap="none">
          <BodyFigure view="front" regions={regions} scale={FIGURE_SCALE} />
          <BodyFigure view="back" regions={regions} scale={FIGURE_SCALE} />
        </Stack>
        <Stack gap="xs" flex accessible>
          <Text variant="label">Where it hurts</Text>
          <Text variant="subheading">{capitalize(describeRegions(regions))}</Text>
        </Stack>
      </Stack>
    </Card>
  );
}
