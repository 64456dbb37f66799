import { CATEGORY_IDS } from '@/domain/units/category-id';

import { getTintColor } from './get-tint-color';
import { BRASS, DARK_THEME, LIGHT_THEME } from './themes';

const MIN_TEXT_CONTRAST = 4.5;

/** As WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const [darker, lighter] = hexColors.map(computeLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([LIGHT_THEME, DARK_THEME])('the $colorScheme theme', (theme) => {
  const { colors } = theme;

  describe.each(['text', 'textMuted', 'accent', 'danger', ...CATEGORY_IDS])('%s', (colorName) => {
    test.each(['background', 'surface', 'surfaceSunken'])('is legible on %s', (backgroundName) => {
      expect(computeContrast(colors[colorName], colors[backgroundName])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });

    test('is legible on its own tint', () => {
      expect(
        computeContrast(colors[colorName], getTintColor(theme, colorName)),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });

  test.each([...BRASS.gradientColors, colors.accentFill])(
    'onAccent is legible on brass %s',
    (brassColor) => {
      expect(computeContrast(colors.onAccent, brassColor)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});
