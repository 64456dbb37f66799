import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { COMMON_FRACTIONS, type CommonFraction } from '@/domain/keypad/keypad-state';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { RulerTrack } from '../ruler/ruler-track';
import { useSurfaceStyle } from '../surface';
import { Text } from '../text';
import { Touchable } from '../touchable';

const FRACTION_GLYPHS: Record<CommonFraction, string> = {
  '1/2': '½',
  '1/3': '⅓',
  '2/3': '⅔',
  '1/4': '¼',
  '3/4': '¾',
  '1/8': '⅛',
  '3/8': '⅜',
  '5/8': '⅝',
  '7/8': '⅞',
};

type FractionChoicesProps = { onPressKey: (key: CommonFraction) => void };

/** Shown instead of the ruler, at the same size, while `isChoosingFraction` is true. */
export function FractionChoices({ onPressKey }: FractionChoicesProps): ReactElement {
  const surfaceStyle = useSurfaceStyle();
  return (
    <RulerTrack>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {COMMON_FRACTIONS.map((fraction) => (
          <Touchable
            key={fraction}
            aria-label={fraction}
            onPress={() => onPressKey(fraction)}
            style={[surfaceStyle, styles.choice]}
          >
            <Text variant="title" allowFontScaling={false}>
              {FRACTION_GLYPHS[fraction]}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </RulerTrack>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', gap: 6, paddingHorizontal: 10 },
  choice: {
    width: 46,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
});
