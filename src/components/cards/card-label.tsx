import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, MONO_CHARACTER_WIDTH_EM, TEXT_STYLES } from '@/theme/text-styles';
import type { ColorName } from '@/theme/themes';

import { Text } from '../text';

type CardLabelProps = {
  children: string;
  color: ColorName;
  /** Keeps the label clear of the illustration or button in the card's corner. */
  maxWidth: number;
};

const CHARACTER_WIDTH = MONO_CHARACTER_WIDTH_EM * TEXT_STYLES.label.fontSize;

export function CardLabel({ children, color, maxWidth }: CardLabelProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const longestWordLength = children
    .split(' ')
    .reduce((length, word) => Math.max(length, word.length), 1);
  const widthPerCharacter = maxWidth / longestWordLength;
  // Letter spacing and then font scale are reduced, so that no word wraps.
  const isCondensed =
    widthPerCharacter < (CHARACTER_WIDTH + TEXT_STYLES.label.letterSpacing) * fontScale;
  const maxScale = Math.max(1, Math.floor((widthPerCharacter / CHARACTER_WIDTH) * 10) / 10);
  return (
    <Text
      variant="label"
      color={color}
      numberOfLines={2}
      maxFontSizeMultiplier={Math.min(maxScale, MAX_FONT_SCALE)}
      style={[{ maxWidth }, isCondensed && styles.condensed]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  condensed: { letterSpacing: 0 },
});
