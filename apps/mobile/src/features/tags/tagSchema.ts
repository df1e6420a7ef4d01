import { z } from 'zod';

import { createTextSchema } from '../forms/textSchema';

export const MAX_TAG_LABEL_LENGTH = 24;

export const tagSchema = z.object({
  label: createTextSchema(MAX_TAG_LABEL_LENGTH).min(1, 'Enter a name for the tag.'),
  color: z.string(),
});
