import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { BODY_REGIONS } from '../bodyMap/bodyRegions';
import { createTextSchema } from '../forms/textSchema';
import type { WellnessPayload } from './wellnessWrite';

export const MAX_COMMENT_LENGTH = 280;
const MAX_PAIN_WITH_REGIONS = 3;

export function allowsPainRegions(pain: number | null): boolean {
  return pain !== null && pain <= MAX_PAIN_WITH_REGIONS;
}

/** Null while unanswered. */
const answerSchema = z.number().nullable().pipe(z.number().min(1).max(5));

/** The form keeps the regions while pain is above the limit, but does not submit them. */
export const wellnessFormSchema = z
  .object({
    sleep: answerSchema,
    pain: answerSchema,
    fatigue: answerSchema,
    stress: answerSchema,
    mood: answerSchema,
    painRegions: z.array(z.enum(BODY_REGIONS)),
    comment: createTextSchema(MAX_COMMENT_LENGTH).transform((comment) => comment || null),
  })
  .transform((values) =>
    allowsPainRegions(values.pain) ? values : { ...values, painRegions: [] },
  );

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
    painRegions: entry?.painRegions ?? [],
    comment: entry?.comment ?? '',
  };
}
