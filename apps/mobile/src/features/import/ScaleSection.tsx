import { type ReactNode, useState } from 'react';

import type { Schemas } from '../../api/types';
import { Badge, BadgeRow, ListRow, OptionSheet, RowGroup, SectionLabel } from '../../ui';
import { WELLNESS_ITEMS, type WellnessItem } from '../wellness/wellnessItems';
import { chooseScale, type PreviewPartProps } from './importOptions';

type ItemScale = Schemas['ItemScale'];

const RANGE_LIMITS: Record<Schemas['ScaleRange'], [number, number]> = {
  oneToFive: [1, 5],
  oneToSeven: [1, 7],
  oneToTen: [1, 10],
  zeroToTen: [0, 10],
};

const SCALES: ItemScale[] = (['oneToFive', 'oneToSeven', 'oneToTen', 'zeroToTen'] as const).flatMap(
  (range) => [false, true].map((isReversed) => ({ range, isReversed })),
);

export function ScaleSection({ preview, onChangeOptions }: PreviewPartProps): ReactNode {
  const [openItem, setOpenItem] = useState<WellnessItem | null>(null);
  if (preview.scales.length === 0) return null;

  const findReading = (item: WellnessItem) =>
    preview.scales.find(({ field }) => field === item.key);
  const openScale = openItem && findReading(openItem)?.scale;
  return (
    <>
      <SectionLabel title="What your numbers mean" />
      <RowGroup>
        {WELLNESS_ITEMS.map((item) => {
          const reading = findReading(item);
          if (!reading) return null;
          return (
            <ListRow
              key={item.key}
              icon={item.icon}
              title={item.label}
              subtitle={reading.scale ? describeEnds(item, reading.scale) : undefined}
              onPress={() => setOpenItem(item)}
            >
              {(reading.scale === null || reading.isLikelyReversed) && (
                <BadgeRow>
                  <Badge
                    tone="accent"
                    icon="help-circle"
                    label={reading.scale ? 'Looks the other way round' : 'Choose the scale'}
                  />
                </BadgeRow>
              )}
            </ListRow>
          );
        })}
      </RowGroup>
      {openItem !== null && (
        <OptionSheet
          visible
          onClose={() => setOpenItem(null)}
          title={`${openItem.label} in your file`}
          options={SCALES.map((scale) => ({
            value: scale,
            label: formatScale(scale),
            description: describeEnds(openItem, scale),
          }))}
          value={SCALES.find(
            ({ range, isReversed }) =>
              range === openScale?.range && isReversed === openScale.isReversed,
          )}
          onChange={(scale) =>
            onChangeOptions((options) => chooseScale(options, { field: openItem.key, scale }))
          }
        />
      )}
    </>
  );
}

/** Returns "1 to 5, 5 is best". */
function formatScale({ range, isReversed }: ItemScale): string {
  const [min, max] = RANGE_LIMITS[range];
  return `${min} to ${max}, ${isReversed ? min : max} is best`;
}

/** Returns "1 Severe pain · 5 No pain". */
function describeEnds({ answers }: WellnessItem, { range, isReversed }: ItemScale): string {
  const [min, max] = RANGE_LIMITS[range];
  const [lowest, highest] = isReversed ? [answers[4], answers[0]] : [answers[0], answers[4]];
  return `${min} ${lowest} · ${max} ${highest}`;
}
