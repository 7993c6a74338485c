import { AVATAR_COLORS, THEME_COLORS, TONE_COLORS, type ColorToken } from './colors';

const TOKENS = Object.keys(THEME_COLORS.light) as ColorToken[];

function combineTokens(textTokens: ColorToken[], backgroundTokens: ColorToken[]) {
  return textTokens.flatMap((text) => backgroundTokens.map((background) => ({ text, background })));
}

const TEXT_PAIRS = [
  ...combineTokens(
    ['foreground', 'secondary', 'muted', 'accent', 'activeTab', 'danger', 'success', 'warning'],
    ['background', 'surface'],
  ),
  ...combineTokens(
    ['foreground', 'secondary'],
    [
      'subtle',
      'neutral',
      ...TOKENS.filter((token) => token.endsWith('Tint') && !token.startsWith('on')),
    ],
  ),
  ...combineTokens(
    ['onFill'],
    [
      'accentFill',
      'dangerFill',
      ...TOKENS.filter((token) => /^status|^event|Gradient/.test(token)),
    ],
  ),
  ...Object.values(TONE_COLORS),
  ...AVATAR_COLORS,
];

/** WCAG 2's relative luminance. */
function computeLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeContrast(firstColor: string, secondColor: string): number {
  const ratio = (computeLuminance(firstColor) + 0.05) / (computeLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test('the contrast formula gives the published ratio of #767676 on white', () => {
  expect(computeContrast('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each(Object.entries(THEME_COLORS))('%s theme', (_name, colors) => {
  test('every text token reaches 4.5:1 on its backgrounds', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ({ text, background }) => computeContrast(colors[text], colors[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  test('the outline of a control reaches 3:1 on a surface', () => {
    expect(computeContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
