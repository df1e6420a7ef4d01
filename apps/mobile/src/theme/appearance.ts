import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const STORAGE_KEY = 'appearance';

const appearanceSchema = z.object({
  mode: z.enum(['dark', 'light', 'system']),
  accent: z.enum(['sky', 'ocean', 'lagoon', 'steel']),
});

export type Appearance = z.infer<typeof appearanceSchema>;

export const DEFAULT_APPEARANCE: Appearance = { mode: 'dark', accent: 'sky' };

/** Returns `DEFAULT_APPEARANCE` when the stored value is absent or unreadable. */
export async function loadAppearance(): Promise<Appearance> {
  try {
    const json = await AsyncStorage.getItem(STORAGE_KEY);
    return json === null ? DEFAULT_APPEARANCE : appearanceSchema.parse(JSON.parse(json));
  } catch {
    return DEFAULT_APPEARANCE;
  }
}

export function saveAppearance(appearance: Appearance): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(appearance));
}
