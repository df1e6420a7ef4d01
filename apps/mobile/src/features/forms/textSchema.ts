import { z } from 'zod';

import { countCodePoints } from '../../lib/text';

/** Returns a schema that trims the text and limits it in code points, as the server does. */
export function createTextSchema(maxCodePoints: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxCodePoints, {
      error: `Use ${maxCodePoints} characters or fewer.`,
    });
}
