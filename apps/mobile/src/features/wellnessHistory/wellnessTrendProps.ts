import type { Schemas } from '../../api/types';

/** `updatedAt` is the `dataUpdatedAt` of the query that fetched `trend`. */
export type WellnessTrendProps = {
  playerId: string;
  trend: Schemas['WellnessTrend'];
  updatedAt: number;
};
