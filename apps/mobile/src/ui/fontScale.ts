import type { ReactNode } from 'react';

import { type TextVariant, typography } from '../theme';

const MAX_BODY_SCALE = 2;
/** As on both platforms, text that is already large grows less than body text. */
const MAX_HEADING_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.6,
};
/** A word that does not fit even at this scale breaks across lines. */
const MIN_LONG_WORD_SCALE = 1.2;
/** The text of a list row with an avatar, on the narrowest phone. */
const LINE_WIDTH = 225;
const CHARACTER_WIDTH_EM = 0.6;

/**
 * Returns how far the system's text size may enlarge `content`. A long name or an email address
 * stops growing at the scale where its longest word fills a line.
 */
export function getMaxFontScale(variant: TextVariant, content: ReactNode): number {
  const variantScale = MAX_HEADING_SCALES[variant] ?? MAX_BODY_SCALE;
  if (typeof content !== 'string') return variantScale;

  const wordLength = content.split(/[\s-]/).reduce((max, word) => Math.max(max, word.length), 1);
  const wordWidth = wordLength * CHARACTER_WIDTH_EM * typography[variant].fontSize;
  return Math.min(variantScale, Math.max(MIN_LONG_WORD_SCALE, LINE_WIDTH / wordWidth));
}
