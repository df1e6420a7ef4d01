import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatDate } from '../../lib/format';
import { OptionRow, RowGroup, SectionLabel } from '../../ui';
import type { PreviewPartProps } from './importOptions';

const ORDER_LABELS: Record<Schemas['DateOrder'], string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

export function DateOrderSection({ preview, onChangeOptions }: PreviewPartProps): ReactNode {
  const { dateOrder } = preview;
  if (dateOrder === null) return null;

  const title = `${dateOrder.example} means`;
  return (
    <>
      <SectionLabel title={title} />
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {dateOrder.readings.map(({ order, date }) => (
            <OptionRow
              key={order}
              title={formatDate(date, 'full')}
              subtitle={ORDER_LABELS[order]}
              selected={order === dateOrder.order}
              onPress={() => onChangeOptions((options) => ({ ...options, dateOrder: order }))}
            />
          ))}
        </RowGroup>
      </View>
    </>
  );
}
