import { DARK_PALETTE, LIGHT_PALETTE, TINT_OPACITY } from '@/constants/palette';

const TONES = [
  'text',
  'secondaryText',
  'accent',
  'neutral',
  'info',
  'warning',
  'success',
  'danger',
  'reverted',
];

function parseChannels(color) {
  return [...Buffer.from(color.slice(1), 'hex')];
}

/** WCAG 2 relative luminance. */
function calculateLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The contrast of `foreground` on `background` tinted with it at `tintOpacity`. */
function calculateContrast(foreground, background, tintOpacity = 0) {
  const foregroundChannels = parseChannels(foreground);
  const backgroundChannels = parseChannels(background).map(
    (channel, index) => channel * (1 - tintOpacity) + foregroundChannels[index] * tintOpacity,
  );
  const luminances = [foregroundChannels, backgroundChannels].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([LIGHT_PALETTE, DARK_PALETTE])('$colorScheme palette', (palette) => {
  describe.each(['page', 'card'])('on the %s', (surface) => {
    it.each(TONES)('gives %s text a contrast of at least 5:1', (tone) => {
      expect(calculateContrast(palette[tone], palette[surface])).toBeGreaterThanOrEqual(5);
    });

    it.each(TONES)('gives a %s badge a contrast of at least 4.5:1', (tone) => {
      expect(
        calculateContrast(palette[tone], palette[surface], TINT_OPACITY),
      ).toBeGreaterThanOrEqual(4.5);
    });

    it('gives control outlines a contrast of at least 3:1', () => {
      expect(calculateContrast(palette.outline, palette[surface])).toBeGreaterThanOrEqual(3);
    });
  });

  it.each(TONES)('gives the label of a filled %s button a contrast of at least 4.5:1', (tone) => {
    expect(calculateContrast(palette.onAccent, palette[tone])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(TONES)('gives %s text on the inverse panel a contrast of at least 5:1', (tone) => {
    expect(calculateContrast(DARK_PALETTE[tone], palette.inverse)).toBeGreaterThanOrEqual(5);
  });
});
