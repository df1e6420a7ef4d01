import type { Schemas } from '../../api/types';
import { createTextSchema } from '../forms/textSchema';

const MAX_DISPLAY_NAME_LENGTH = 60;

export const displayNameSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH);

/** Returns undefined while the name is the server's default: the local part of the address. */
export function getChosenName({ displayName, email }: Schemas['User']): string | undefined {
  return email.startsWith(`${displayName}@`) ? undefined : displayName;
}
