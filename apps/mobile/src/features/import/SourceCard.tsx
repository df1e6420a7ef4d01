import { type ReactNode, useState } from 'react';

import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { Button, ListRow, OptionSheet, RowGroup } from '../../ui';
import { KIND_TEXT } from './importText';

type Props = {
  name: string;
  kind: Schemas['ImportKind'];
  preview: Schemas['ImportPreview'] | undefined;
  onChangeSource: () => void;
  onChangeSheet: (sheetName: string) => void;
};

export function SourceCard({
  name,
  kind,
  preview,
  onChangeSource,
  onChangeSheet,
}: Props): ReactNode {
  const [isSheetListOpen, setIsSheetListOpen] = useState(false);
  const { label } = KIND_TEXT[kind];
  const sheetNames = preview?.sheets?.names ?? [];
  const selectedName = preview?.sheets?.selectedName;

  return (
    <>
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={name}
          subtitle={preview ? `${label} · ${formatCount(preview.summary.rowCount, 'row')}` : label}
          trailing={<Button variant="text" compact label="Change" onPress={onChangeSource} />}
        />
        {sheetNames.length > 1 && (
          <ListRow title="Sheet" value={selectedName} onPress={() => setIsSheetListOpen(true)} />
        )}
      </RowGroup>
      <OptionSheet
        visible={isSheetListOpen}
        onClose={() => setIsSheetListOpen(false)}
        title="Sheet"
        options={sheetNames.map((sheetName) => ({ value: sheetName, label: sheetName }))}
        value={selectedName}
        onChange={onChangeSheet}
      />
    </>
  );
}
