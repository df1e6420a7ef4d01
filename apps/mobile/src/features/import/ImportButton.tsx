import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { Button, playSuccessHaptic, useConfirm } from '../../ui';
import { useErrorSnackbar } from '../forms/useErrorSnackbar';
import { type ImportRequest, useImportMutation } from './importQueries';
import { formatRowCount } from './importText';

type Props = {
  request: ImportRequest;
  preview: Schemas['ImportPreview'];
  /** While true, `preview` may describe other options than those of `request`. */
  isPreviewLoading: boolean;
  onImported: (summary: Schemas['ImportSummary']) => void;
};

export function ImportButton({ request, preview, isPreviewLoading, onImported }: Props): ReactNode {
  const confirm = useConfirm();
  const showError = useErrorSnackbar();
  const importMutation = useImportMutation();
  const { addedCount, updatedCount, skippedCount } = preview.summary;
  const changeCount = addedCount + updatedCount;

  async function runImport(): Promise<void> {
    const isConfirmed =
      skippedCount === 0 ||
      (await confirm({
        title: `Leave out ${formatCount(skippedCount, 'row')}?`,
        message: 'You can fix the file and import it again later. Nothing is added twice.',
        confirmLabel: 'Import the rest',
      }));
    if (!isConfirmed) return;
    importMutation.mutate(request, {
      onSuccess: (summary) => {
        playSuccessHaptic();
        onImported(summary);
      },
      onError: showError,
    });
  }

  function getLabel(): string {
    if (preview.hasOpenQuestion) return 'Answer above to continue';
    if (changeCount === 0) return 'Nothing new to import';
    return `Import ${formatRowCount(request.kind, changeCount)}`;
  }

  return (
    <Button
      label={getLabel()}
      disabled={preview.hasOpenQuestion || changeCount === 0}
      loading={isPreviewLoading || importMutation.isPending}
      onPress={() => void runImport()}
    />
  );
}
