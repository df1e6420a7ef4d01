import { unwrap } from '../../api/client';
import type { CalendarDate } from '../../lib/dates';
import { formatDate } from '../../lib/format';
import type { WriteKind } from '../../sync/writeKind';
import { type BodyRegion, describeRegions } from '../bodyMap/bodyRegions';
import { WELLNESS_ITEMS, type WellnessAnswers } from './wellnessItems';

export interface WellnessPayload {
  playerId: string;
  /** Set when staff enter the form on the player's behalf. */
  playerName?: string;
  date: CalendarDate;
  body: WellnessAnswers & { painRegions: BodyRegion[]; comment: string | null };
}

export const wellnessWrite: WriteKind<WellnessPayload> = {
  name: 'wellness',
  send: (api, { playerId, date, body }, header) =>
    unwrap(
      api.PUT('/players/{id}/wellness/{date}', {
        params: { path: { id: playerId, date }, header },
        body,
      }),
    ),
  describe: ({ playerName, date, body }) => {
    const answers = WELLNESS_ITEMS.map(({ key, label }) => `${label}\u00A0${body[key]}`).join(
      ' · ',
    );
    const regions = body.painRegions.length > 0 && `Hurts: ${describeRegions(body.painRegions)}`;
    return {
      title: `${playerName ? `Wellness for ${playerName}` : 'Wellness'}, ${formatDate(date)}`,
      content: [answers, regions, body.comment].filter(Boolean).join('\n'),
    };
  },
};
