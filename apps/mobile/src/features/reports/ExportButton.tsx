import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { Schemas } from '../../api/types';
import { Button } from '../../ui';
import { ExportSheet } from './ExportSheet';
import type { ReportSelection } from './reportQueries';

type Props = { report: Schemas['TeamReport']; selection: ReportSelection };

export function ExportButton({ report, selection }: Props): ReactNode {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openExport(): void {
    if (report.allowsExport) setIsSheetOpen(true);
    else navigation.navigate('Paywall', { limit: 'export' });
  }

  return (
    <>
      <Button
        label="Export Excel"
        variant="secondary"
        compact
        icon={report.allowsExport ? 'share-outline' : 'lock-closed-outline'}
        onPress={openExport}
      />
      {isSheetOpen && (
        <ExportSheet report={report} selection={selection} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
