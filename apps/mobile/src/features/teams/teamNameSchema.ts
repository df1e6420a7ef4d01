import { z } from 'zod';

import { countCodePoints } from '../../lib/text';

const MAX_TEAM_NAME_LENGTH = 60;

export const teamNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name for the team.')
  .refine((name) => countCodePoints(name) <= MAX_TEAM_NAME_LENGTH, {
    error: `Use ${MAX_TEAM_NAME_LENGTH} characters or fewer.`,
  });
