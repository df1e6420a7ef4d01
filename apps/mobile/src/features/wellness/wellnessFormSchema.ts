import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createTextSchema } from '../forms/textSchema';
import type { WellnessPayload } from './wellnessWrite';

export const MAX_COMMENT_LENGTH = 280;

/** Null while unanswered. */
const answerSchema = z.number().nullable().pipe(z.number().min(1).max(5));

export const wellnessFormSchema = z.object({
  sleep: answerSchema,
  pain: answerSchema,
  fatigue: answerSchema,
  stress: answerSchema,
  mood: answerSchema,
  comment: createTextSchema(MAX_COMMENT_LENGTH).transform((comment) => comment || null),
});

type WellnessFormValues = z.input<typeof wellnessFormSchema>;

export type WellnessFormState = UseFormReturn<WellnessFormValues, unknown, WellnessPayload['body']>;

export function toWellnessFormValues(
  entry: WellnessPayload['body'] | undefined,
): WellnessFormValues {
  return {
    sleep: entry?.sleep ?? null,
    pain: entry?.pain ?? null,
    fatigue: entry?.fatigue ?? null,
    stress: entry?.stress ?? null,
    mood: entry?.mood ?? null,
    comment: entry?.comment ?? '',
  };
}
