export type ColorScheme = 'dark' | 'light';

/** No accent is red, amber, purple or green: those hues carry a player's status. */
export const ACCENTS = {
  sky: { label: 'Sky', dark: '#3CC8F0', light: '#036C8F' },
  ocean: { label: 'Ocean', dark: '#6CB2FF', light: '#0B5CB8' },
  lagoon: { label: 'Lagoon', dark: '#3AD6DB', light: '#02676D' },
  steel: { label: 'Steel', dark: '#CBD8E6', light: '#2F4256' },
} as const;

export type AccentName = keyof typeof ACCENTS;

const BASE_COLORS = {
  dark: {
    background: '#0A0E13',
    surface: '#131A22',
    surfaceRaised: '#1B2430',
    border: '#263140',
    borderStrong: '#5E6C7E',
    text: '#F2F6FA',
    textMuted: '#9BA8B8',
    onAccent: '#04202A',
    scoreNormal: '#45D494',
    lowWellness: '#FF6B6B',
    earlyWarning: '#F7B84B',
    highLoad: '#B794FF',
    error: '#FF6B6B',
    scrim: '#000000A6',
  },
  light: {
    background: '#F3F6F9',
    surface: '#FFFFFF',
    surfaceRaised: '#E9EEF3',
    border: '#D5DDE6',
    borderStrong: '#8593A3',
    text: '#101820',
    textMuted: '#54616F',
    onAccent: '#FFFFFF',
    scoreNormal: '#0B7347',
    lowWellness: '#C02630',
    earlyWarning: '#8F5700',
    highLoad: '#6D3BD1',
    error: '#C02630',
    scrim: '#10182073',
  },
} as const;

export type ColorName = keyof typeof BASE_COLORS.dark | 'accent' | 'accentBorder' | `${Tone}Soft`;

export type Colors = Record<ColorName, string>;

/** The meaning of a coloured element. */
export type Tone =
  'accent' | 'neutral' | 'scoreNormal' | 'lowWellness' | 'earlyWarning' | 'highLoad' | 'error';

export function getToneColorName(tone: Tone): ColorName {
  return tone === 'neutral' ? 'textMuted' : tone;
}

/** Appends an alpha channel to a `#RRGGBB` colour. `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

/** Returns a translucent fill in the hue of `brightColor`, for the area behind text or an icon. */
export function getSoftColor(brightColor: string, scheme: ColorScheme): string {
  return applyOpacity(brightColor, scheme === 'dark' ? 0.11 : 0.16);
}

/** Returns the outline of an element with a soft fill, whose text is `hexColor`. */
export function getOutlineColor(hexColor: string): string {
  return applyOpacity(hexColor, 0.35);
}

export function createColors(scheme: ColorScheme, accentName: AccentName): Colors {
  const accent = ACCENTS[accentName][scheme];
  // Both schemes tint with the dark scheme's bright colours: the light scheme's would look grey.
  const brightColors = BASE_COLORS.dark;
  return {
    ...BASE_COLORS[scheme],
    accent,
    accentBorder: getOutlineColor(accent),
    accentSoft: getSoftColor(ACCENTS[accentName].dark, scheme),
    neutralSoft: getSoftColor(brightColors.textMuted, scheme),
    scoreNormalSoft: getSoftColor(brightColors.scoreNormal, scheme),
    lowWellnessSoft: getSoftColor(brightColors.lowWellness, scheme),
    earlyWarningSoft: getSoftColor(brightColors.earlyWarning, scheme),
    highLoadSoft: getSoftColor(brightColors.highLoad, scheme),
    errorSoft: getSoftColor(brightColors.error, scheme),
  };
}
