import type { Tone } from '../../theme';
import type { LocalWellnessEntry } from '../wellness/wellnessOverlay';

/** Never green: an entry that is not low can still have opened an early warning. */
export function getEntryTone({ isLow }: LocalWellnessEntry): Tone {
  return isLow ? 'lowWellness' : 'accent';
}
