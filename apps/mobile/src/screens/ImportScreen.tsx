import { type ReactNode, useEffect, useState } from 'react';

import type { Schemas } from '../api/types';
import type { ImportUpload } from '../features/import/importQueries';
import { PreviewStep } from '../features/import/PreviewStep';
import { ResultStep } from '../features/import/ResultStep';
import { SourceStep } from '../features/import/SourceStep';
import { useUnsavedChangesGuard } from '../ui';

/** Three steps in one route, because a picked file cannot travel in route params. */
export function ImportScreen(): ReactNode {
  const [kind, setKind] = useState<Schemas['ImportKind']>('roster');
  const [pastedText, setPastedText] = useState('');
  const [upload, setUpload] = useState<ImportUpload | null>(null);
  const [summary, setSummary] = useState<Schemas['ImportSummary'] | null>(null);
  useUnsavedChangesGuard(upload !== null || pastedText.trim() !== '');
  useEffect(() => upload?.discard, [upload]);

  if (summary) {
    const startNextImport = (nextKind: Schemas['ImportKind']): void => {
      setKind(nextKind);
      setSummary(null);
    };
    return <ResultStep kind={kind} summary={summary} onImportMore={startNextImport} />;
  }

  if (upload) {
    const showResult = (result: Schemas['ImportSummary']): void => {
      setSummary(result);
      setUpload(null);
      setPastedText('');
    };
    return (
      <PreviewStep
        kind={kind}
        upload={upload}
        onChangeSource={() => setUpload(null)}
        onImported={showResult}
      />
    );
  }

  return (
    <SourceStep
      kind={kind}
      onChangeKind={setKind}
      pastedText={pastedText}
      onChangePastedText={setPastedText}
      onUpload={setUpload}
    />
  );
}
