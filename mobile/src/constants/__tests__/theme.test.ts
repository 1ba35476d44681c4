import { DARK_THEME, LIGHT_THEME, PLATE_COLORS, type Theme } from '../theme';

// The formulas are WCAG 2's.
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));

  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs({ colors, tones }: Theme): string[][] {
  const pagePairs = ['textPrimary', 'textSecondary', 'link', 'error'].flatMap((name) => [
    [`${name} on background`, colors[name], colors.background],
    [`${name} on surface`, colors[name], colors.surface],
  ]);
  const tonePairs = Object.entries(tones).flatMap(([name, { text, fill }]) => [
    [`${name} text on its fill`, text, fill],
    [`${name} text on surface`, text, colors.surface],
    [`textPrimary on ${name} fill`, colors.textPrimary, fill],
  ]);

  return [
    ...pagePairs,
    ...tonePairs,
    ['onPrimary on primary', colors.onPrimary, colors.primary],
    ['onPrimary on danger', colors.onPrimary, colors.danger],
    ['a number plate', PLATE_COLORS.text, PLATE_COLORS.fill],
  ];
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('%s theme', (_name, theme) => {
  test.each(listColorPairs(theme))('%s has a contrast of at least 4.5', (_pair, text, fill) => {
    expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(4.5);
  });
});
