import { unwrap } from '../../api/client';
import type { Schemas } from '../../api/types';
import { formatDate } from '../../lib/format';
import type { WriteKind } from '../../sync/writeKind';
import { describeAnswer } from './rpeAnswer';

export type ExternalTraining = Schemas['ExternalTrainingRequest'];

export interface ExternalTrainingPayload {
  action: 'save' | 'delete';
  playerId: string;
  entryId: string;
  training: ExternalTraining;
}

export const ACTIVITY_LABELS: Record<Schemas['ExternalActivity'], string> = {
  school: 'School',
  otherClub: 'Another club',
  individual: 'Own training',
  other: 'Other sport',
};

const PATH = '/players/{id}/external-training/{entryId}';

/** One kind for both actions, so that the overlay gets them in order. */
export const externalTrainingWrite: WriteKind<ExternalTrainingPayload> = {
  name: 'externalTraining',
  send: (api, { action, playerId, entryId, training }, header) => {
    const params = { path: { id: playerId, entryId }, header };
    return action === 'save'
      ? unwrap(api.PUT(PATH, { params, body: training }))
      : unwrap(api.DELETE(PATH, { params }));
  },
  describe: ({ action, training }) => ({
    title: `${action === 'save' ? 'Training' : 'Delete training'} elsewhere, ${formatDate(training.date)}`,
    content: `${ACTIVITY_LABELS[training.activity]} · ${describeAnswer(training)}`,
  }),
};
