import { createContext, type ReactElement, type ReactNode, useMemo } from 'react';

import { useRequiredContext } from '../../lib/useRequiredContext';
import { useServices } from '../../platform/services';
import type { Outbox } from '../../sync/Outbox';
import { useRunningOutbox } from '../../sync/useRunningOutbox';
import { createImageWrite } from './imageWrite';

const ImageOutboxContext = createContext<Outbox | null>(null);

type Props = { userId: string; children: ReactNode };

/** Images have an outbox of their own, so that a slow or failing upload never delays a form. */
export function ImageOutboxProvider({ userId, children }: Props): ReactElement | null {
  const { photoFiles } = useServices();
  const kinds = useMemo(() => [createImageWrite(photoFiles)], [photoFiles]);
  const outbox = useRunningOutbox(`${userId}/images`, kinds);

  return outbox && <ImageOutboxContext value={outbox}>{children}</ImageOutboxContext>;
}

export function useImageOutbox(): Outbox {
  return useRequiredContext(ImageOutboxContext, 'ImageOutboxContext');
}
