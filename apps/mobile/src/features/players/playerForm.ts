import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { optionalEmailSchema } from '../forms/emailSchema';
import { createTextSchema } from '../forms/textSchema';

const MAX_NAME_LENGTH = 60;
const MAX_POSITION_LENGTH = 40;

const playerSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, "Enter the player's name."),
  position: createTextSchema(MAX_POSITION_LENGTH).transform((position) => position || null),
  email: optionalEmailSchema,
  birthDate: z.string().nullable(),
  tagIds: z.array(z.string()),
});

export type PlayerForm = UseFormReturn<
  z.input<typeof playerSchema>,
  unknown,
  z.output<typeof playerSchema>
>;

/** Starts empty, or from `player`. A refetched `player` updates only the untouched fields. */
export function usePlayerForm(player?: Schemas['Player']): PlayerForm {
  return useForm({
    resolver: zodResolver(playerSchema),
    values: {
      name: player?.name ?? '',
      position: player?.position ?? '',
      email: player?.invite?.email ?? '',
      birthDate: player?.birthDate ?? null,
      tagIds: player?.tags.map(({ id }) => id) ?? [],
    },
    resetOptions: { keepDirtyValues: true },
  });
}
