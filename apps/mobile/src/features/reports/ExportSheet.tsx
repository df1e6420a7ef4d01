import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { Banner, BottomSheet, Button, Divider, ListRow, ProgressBar, SwitchRow } from '../../ui';
import type { ReportSelection } from './reportQueries';
import { formatPeriodDates } from './reportText';
import { useWorkbookExport } from './useWorkbookExport';

type Props = { report: Schemas['TeamReport']; selection: ReportSelection; onClose: () => void };

export function ExportSheet({ report, selection, onClose }: Props): ReactNode {
  const [includeComments, setIncludeComments] = useState(false);
  const { startExport, isPending, progress, error } = useWorkbookExport(
    selection,
    report.period,
    onClose,
  );

  return (
    <BottomSheet
      visible
      title="Export Excel"
      onClose={onClose}
      footer={
        <Button
          label={error ? 'Try again' : 'Export and share'}
          icon="share-outline"
          loading={isPending}
          onPress={() => startExport(includeComments)}
        />
      }
    >
      <View>
        <ListRow
          icon="document-text-outline"
          title={formatPeriodDates(report.period)}
          subtitle={`${formatCount(report.players.length, 'player')} · Wellness, RPE and Summary sheets, with charts`}
        />
        <Divider />
        <SwitchRow
          icon="chatbubble-outline"
          title="Include comments"
          subtitle="Players wrote these for your staff."
          value={includeComments}
          disabled={isPending}
          onValueChange={setIncludeComments}
        />
      </View>
      {isPending && (
        <ProgressBar
          label={progress === null ? 'Building the workbook' : 'Downloading'}
          valueText={`${Math.floor((progress ?? 0) * 100)}%`}
          progress={progress ?? 0}
        />
      )}
      {error && (
        <Banner tone="error" title="Nothing was exported" message={getErrorMessage(error)} />
      )}
    </BottomSheet>
  );
}
