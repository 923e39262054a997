import { BUTTON_COLORS, TONE_COLORS, type ColorPair } from '@/components/ui/tone';
import { ON_BADGE_COLORS, REGION_RAMPS, ROUTE_RAMPS } from '@/constants/badgeColors';
import { BANNER_COLORS, BANNER_TONE_COLORS } from '@/constants/bannerColors';
import { DARK_COLORS, LIGHT_COLORS, MAP_COLORS, type ColorName } from '@/constants/theme';

/** WCAG 2 level AA, for text of any size. */
const MIN_CONTRAST_RATIO = 4.5;

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]): ColorPair[] {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => ({ foreground, background })));
}

const TEXT_PAIRS = [
  ...Object.values(TONE_COLORS),
  ...Object.values(BUTTON_COLORS),
  ...combineColors(
    ['text', 'textSecondary', 'accent', 'danger', 'warning', 'success'],
    ['background', 'surface', 'surfaceSecondary'],
  ),
  ...combineColors(
    ['text', 'textSecondary'],
    ['accentSubtle', 'dangerSubtle', 'warningSubtle', 'successSubtle', 'controlTrack'],
  ),
  ...combineColors(['text'], ['controlThumb']),
];

function getRelativeLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));

  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);

  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes the published ratio of 4.54 for #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s scheme', (_schemeName, colors) => {
  it.each(TEXT_PAIRS)('$foreground on $background meets WCAG AA', ({ foreground, background }) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

it.each(Object.entries(BANNER_TONE_COLORS))('text on the %s banner meets WCAG AA', (_tone, background) => {
  expect(getContrastRatio(BANNER_COLORS.foreground, background)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

it.each([
  ['casing', 'route'],
  ['casing', 'parking'],
  ['text', 'land'],
  ['warning', 'land'],
] as const)('on the map, %s on %s meets WCAG AA', (foreground, background) => {
  expect(getContrastRatio(MAP_COLORS[foreground], MAP_COLORS[background])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

it.each(Object.entries({ ...REGION_RAMPS, ...ROUTE_RAMPS }))(
  'text on a %s badge meets WCAG AA',
  (_rampName, [darkestBand]) => {
    expect(getContrastRatio(ON_BADGE_COLORS.text, darkestBand)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);
