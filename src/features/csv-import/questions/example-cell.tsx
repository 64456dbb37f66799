import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { useIsShortWindow } from '@/components/use-window-layout';
import { getTintColor } from '@/theme/get-tint-color';
import { CARD_PADDING, CARD_RADIUS } from '@/theme/metrics';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';
import type { ColorName } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

type ExampleCellProps = { text: string; color: ColorName };

/** Longer text would not fit on one line at the large size. */
const MAX_LARGE_TEXT_LENGTH = 10;

/** The cell that a question is about, as the file has it. */
export function ExampleCell({ text, color }: ExampleCellProps): ReactElement {
  const theme = useTheme();
  const isShortWindow = useIsShortWindow();
  const isLarge = !isShortWindow && text.length <= MAX_LARGE_TEXT_LENGTH;
  return (
    <View
      accessible
      style={[
        styles.cell,
        !isShortWindow && styles.tallCell,
        { backgroundColor: getTintColor(theme, color) },
      ]}
    >
      <Text variant="label" color={color}>
        In your file
      </Text>
      <Text
        variant="largeTitle"
        maxFontSizeMultiplier={isLarge ? 1 : MAX_FIXED_LAYOUT_FONT_SCALE}
        style={[styles.text, isLarge && styles.largeText]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
  },
  tallCell: { paddingTop: 30, paddingBottom: 24 },
  text: { textAlign: 'center' },
  largeText: { fontSize: 52, lineHeight: 68, letterSpacing: -1.8 },
});
