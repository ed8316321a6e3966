import { type ColorName, DARK_PALETTE, LIGHT_PALETTE } from '../palette';

type ColorPair = [foreground: ColorName, background: ColorName];

const TONES = ['primary', 'accent', 'success', 'danger'] as const;
const PAGE_COLORS: ColorName[] = ['background', 'surface'];

const TEXT_PAIRS: ColorPair[] = [
  ...(['text', 'textMuted', ...TONES] as const).flatMap((foreground) =>
    PAGE_COLORS.map((background): ColorPair => [foreground, background]),
  ),
  ...TONES.flatMap((tone): ColorPair[] => [
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
  ]),
  ['textMuted', 'primaryTint'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onBrand', 'brandBlue'],
  ['onBrand', 'brandNavy'],
];

/** Relative luminance of a #RRGGBB colour, as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  test.each(TEXT_PAIRS)('%s text on %s meets AA', (foreground, background) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(PAGE_COLORS)('graphics on %s meet AA', (background) => {
    expect(getContrastRatio(palette.graphic, palette[background])).toBeGreaterThanOrEqual(3);
  });
});
