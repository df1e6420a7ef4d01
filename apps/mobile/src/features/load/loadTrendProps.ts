import type { Schemas } from '../../api/types';

/** `updatedAt` is the `dataUpdatedAt` of the query that fetched `trend`. */
export type LoadTrendProps = { playerId: string; trend: Schemas['LoadTrend']; updatedAt: number };
