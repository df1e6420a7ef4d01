import { z } from 'zod';

import { createTextSchema } from '../forms/textSchema';

const MAX_TEAM_NAME_LENGTH = 60;
const MAX_SPORT_LENGTH = 40;

export const newTeamSchema = z.object({
  name: createTextSchema(MAX_TEAM_NAME_LENGTH).min(1, 'Enter a name for the team.'),
  timeZone: z.string(),
});

export const teamDetailsSchema = newTeamSchema.extend({
  sport: createTextSchema(MAX_SPORT_LENGTH),
  seasonStart: z.string().nullable(),
});

/** Scores are multiples of `step`, so only such thresholds differ in effect. */
export const THRESHOLD_RANGE = { min: 30, max: 80, step: 5 } as const;
