import { type ReactNode, useState } from 'react';

import type { Schemas } from '../../api/types';
import { Banner, ListRow, OptionSheet, RowGroup } from '../../ui';
import { chooseColumn, type PreviewPartProps } from './importOptions';
import { FIELD_LABELS, getColumnTitle } from './importText';

export function MissingColumnSection({ preview, onChangeOptions }: PreviewPartProps): ReactNode {
  const [openField, setOpenField] = useState<Schemas['ImportField'] | null>(null);

  return (
    <>
      <Banner
        icon="help-circle-outline"
        title="Which column is which?"
        message="Squadwell needs these, and couldn't tell from the headings."
      />
      <RowGroup>
        {preview.missingFields.map((field) => (
          <ListRow
            key={field}
            title={FIELD_LABELS[field]}
            value="Choose"
            onPress={() => setOpenField(field)}
          />
        ))}
      </RowGroup>
      {openField !== null && (
        <OptionSheet
          visible
          onClose={() => setOpenField(null)}
          title={FIELD_LABELS[openField]}
          options={preview.columns.map((column) => ({
            value: column.index,
            label: getColumnTitle(column),
            description: column.examples.join(', '),
          }))}
          value={undefined}
          onChange={(index) =>
            onChangeOptions((options) => chooseColumn(options, { index, field: openField }))
          }
        />
      )}
    </>
  );
}
