import { type AccentName, ACCENTS, createColors, getToneColorName } from '../colors';

function parseChannels(hexColor: string) {
  return (hexColor.match(/\w\w/g) ?? []).map((channel) => parseInt(channel, 16) / 255);
}

function calculateLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = parseChannels(hexColor).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function blendColors(translucentColor: string, baseColor: string) {
  const channels = parseChannels(translucentColor);
  const alpha = channels[3] ?? 1;
  return parseChannels(baseColor)
    .map((base, index) => Math.round(((channels[index] ?? 0) * alpha + base * (1 - alpha)) * 255))
    .map((channel) => channel.toString(16).padStart(2, '0'))
    .join('');
}

const TEXT_COLOR_NAMES = [
  'text',
  'textMuted',
  'accent',
  'scoreNormal',
  'lowWellness',
  'earlyWarning',
  'highLoad',
] as const;

const TONES = [
  'accent',
  'neutral',
  'scoreNormal',
  'lowWellness',
  'earlyWarning',
  'highLoad',
  'error',
] as const;

const THEMES = (['dark', 'light'] as const).flatMap((scheme) =>
  (Object.keys(ACCENTS) as AccentName[]).map((accentName) => ({
    name: `${scheme} ${accentName}`,
    colors: createColors(scheme, accentName),
  })),
);

describe.each(THEMES)('$name', ({ colors }) => {
  test('text colours have 5:1 contrast on the three surfaces', () => {
    const surfaces = [colors.background, colors.surface, colors.surfaceRaised];

    const failingNames = TEXT_COLOR_NAMES.filter((name) =>
      surfaces.some((surface) => calculateContrast(colors[name], surface) < 5),
    );

    expect(failingNames).toEqual([]);
  });

  test('text colours have 4.5:1 contrast on their own tint', () => {
    const failingNames = TONES.filter((tone) =>
      [colors.background, colors.surface].some(
        (surface) =>
          calculateContrast(
            colors[getToneColorName(tone)],
            blendColors(colors[`${tone}Soft`], surface),
          ) < 4.5,
      ),
    );

    expect(failingNames).toEqual([]);
  });

  test('text on the accent has 5:1 contrast', () => {
    expect(calculateContrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(5);
  });

  test('the accent is a blue, unlike every status colour', () => {
    const [red = 0, green = 0, blue = 0] = parseChannels(colors.accent);

    expect(red < green && green < blue).toBe(true);
  });
});
