import { type ColorName, COLORS } from '../tokens';

const TEXT_ON_BACKGROUND: [ColorName, ColorName][] = [
  ['textPrimary', 'brandTint'],
  ['textSecondary', 'screen'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'surfaceInset'],
  ['textSecondary', 'brandTint'],
  ['brand', 'screen'],
  ['brand', 'brandTint'],
  ['positive', 'positiveTint'],
  ['positive', 'surfaceInset'],
  ['dangerText', 'surface'],
  ['dangerText', 'dangerTint'],
  ['onFill', 'brandFill'],
  ['onFill', 'danger'],
  ['onWarning', 'warning'],
  ['inverseBrand', 'inverseSurface'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['light', 'dark'] as const)('the %s palette', scheme => {
  it.each(TEXT_ON_BACKGROUND)('gives %s on %s a contrast of at least 4.5', (text, background) => {
    const luminances = [text, background].map(name => getLuminance(COLORS[scheme][name]) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
