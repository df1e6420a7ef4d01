import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { Badge, ListRow, OptionSheet, RowGroup, SectionLabel, Text } from '../../ui';
import { chooseColumn, type PreviewPartProps } from './importOptions';
import { FIELD_LABELS, formatColumnLetters, getColumnTitle } from './importText';

export function ColumnSection({ preview, onChangeOptions }: PreviewPartProps): ReactNode {
  const [openColumn, setOpenColumn] = useState<Schemas['ImportColumn'] | null>(null);
  if (preview.columns.length === 0) return null;

  return (
    <>
      <SectionLabel title="Columns" />
      <RowGroup>
        {preview.columns.map((column) => {
          const fieldLabel = column.field === null ? 'Not used' : FIELD_LABELS[column.field];
          return (
            <ListRow
              key={column.index}
              leading={
                <Text variant="label" style={styles.letters}>
                  {formatColumnLetters(column.index)}
                </Text>
              }
              title={getColumnTitle(column)}
              trailing={<Badge label={fieldLabel} tone={column.field ? 'accent' : 'neutral'} />}
              accessibilityLabel={`${getColumnTitle(column)}: ${fieldLabel}`}
              showChevron
              onPress={() => setOpenColumn(column)}
            >
              <Text color="textMuted" numberOfLines={1}>
                {column.examples.join(', ') || 'Empty'}
              </Text>
            </ListRow>
          );
        })}
      </RowGroup>
      {openColumn !== null && (
        <OptionSheet<Schemas['ImportField'] | null>
          visible
          onClose={() => setOpenColumn(null)}
          title={getColumnTitle(openColumn)}
          options={[
            { value: null, label: 'Not used' },
            ...preview.availableFields.map((value) => ({ value, label: FIELD_LABELS[value] })),
          ]}
          value={openColumn.field}
          onChange={(field) =>
            onChangeOptions((options) => chooseColumn(options, { index: openColumn.index, field }))
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  letters: { minWidth: 12, flexShrink: 0 },
});
