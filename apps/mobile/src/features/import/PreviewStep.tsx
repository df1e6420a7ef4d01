import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { ApiError, isRejection } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { EmptyState, QueryContent, Screen, Skeleton, SkeletonList } from '../../ui';
import { ColumnSection } from './ColumnSection';
import { DateOrderSection } from './DateOrderSection';
import { ImportButton } from './ImportButton';
import { type ImportUpload, useImportPreviewQuery } from './importQueries';
import { PlayerSection } from './PlayerSection';
import { PreviewSummary } from './PreviewSummary';
import { ProblemSection } from './ProblemSection';
import { SampleRowSection } from './SampleRowSection';
import { ScaleSection } from './ScaleSection';
import { SourceCard } from './SourceCard';

type Props = {
  kind: Schemas['ImportKind'];
  upload: ImportUpload;
  onChangeSource: () => void;
  onImported: (summary: Schemas['ImportSummary']) => void;
};

export function PreviewStep({ kind, upload, onChangeSource, onImported }: Props): ReactNode {
  const navigation = useNavigation();
  const [options, setOptions] = useState<Schemas['ImportOptions']>({});
  const request = { kind, upload, options };
  const query = useImportPreviewQuery(request);
  const { data: preview, refetch } = query;
  // The player limit can change on the Paywall.
  useEffect(() => navigation.addListener('focus', () => void refetch()), [navigation, refetch]);

  return (
    <Screen
      footer={
        preview && (
          <ImportButton
            request={request}
            preview={preview}
            isPreviewLoading={query.isFetching}
            onImported={onImported}
          />
        )
      }
    >
      <SourceCard
        name={upload.name}
        kind={kind}
        preview={preview}
        onChangeSource={onChangeSource}
        onChangeSheet={(sheetName) => setOptions({ sheetName })}
      />
      {query.isError && !query.isFetching && !preview ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title="Couldn't preview this"
          message={describeError(query.error)}
          action={
            isRejection(query.error)
              ? { label: 'Start again', onPress: onChangeSource }
              : { label: 'Try again', onPress: () => void refetch() }
          }
        />
      ) : (
        <QueryContent
          query={query}
          skeleton={
            <>
              <Skeleton height={132} />
              <SkeletonList rowCount={4} />
            </>
          }
        >
          {(data) => {
            const partProps = { preview: data, onChangeOptions: setOptions };
            return (
              <>
                <PreviewSummary kind={kind} {...partProps} />
                <DateOrderSection {...partProps} />
                <ProblemSection preview={data} />
                <ScaleSection {...partProps} />
                <PlayerSection kind={kind} {...partProps} />
                <ColumnSection {...partProps} />
                <SampleRowSection rows={data.rows} />
              </>
            );
          }}
        </QueryContent>
      )}
    </Screen>
  );
}

function describeError(error: Error): string {
  return error instanceof ApiError && error.code === 'payloadTooLarge'
    ? 'This is over the 10 MB limit. Split it, and import each part.'
    : getErrorMessage(error);
}
