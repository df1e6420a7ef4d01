import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useApi } from '../../api/ApiContext';
import { ApiError } from '../../api/ApiError';
import type { Schemas } from '../../api/types';
import { useCurrentTeam } from '../../auth/currentTeam';
import { useServices } from '../../platform/services';
import type { ReportSelection } from './reportQueries';
import { getWorkbookName, readBody, XLSX_MIME_TYPE } from './workbookFile';

interface WorkbookExport {
  startExport: (includeComments: boolean) => void;
  isPending: boolean;
  /** The downloaded fraction, or null while the server builds the workbook. */
  progress: number | null;
  error: Error | null;
}

/**
 * Downloads the whole workbook before any file is written, then opens the share sheet.
 * Unmounting cancels the download.
 */
export function useWorkbookExport(
  selection: ReportSelection,
  period: Schemas['Period'],
  onFinish: () => void,
): WorkbookExport {
  const api = useApi();
  const team = useCurrentTeam();
  const { fileSharing } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const { mutate, isPending, error } = useMutation({
    mutationFn: async (includeComments: boolean) => {
      setProgress(null);
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      const { response } = await api.GET('/reports/export.xlsx', {
        params: { query: { ...selection, teamId: team.id, includeComments } },
        parseAs: 'stream',
        signal,
      });
      const bytes = await readBody(response, setProgress).catch((cause: unknown) => {
        throw new ApiError({ code: 'network', message: String(cause) });
      });
      if (signal.aborted) return;
      const name = getWorkbookName(team.name, period);
      await fileSharing.shareFile({ name, mimeType: XLSX_MIME_TYPE, bytes });
    },
  });

  function startExport(includeComments: boolean): void {
    mutate(includeComments, {
      onSuccess: onFinish,
      // A plan refusal opens the Paywall, which the export's sheet must not cover.
      onError: (failure) => {
        if (failure instanceof ApiError && failure.code === 'planLimitReached') onFinish();
      },
    });
  }

  return { startExport, isPending, progress, error };
}
