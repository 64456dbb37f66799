import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';

import { Text } from '../text';

export function HeaderTitle({ children }: { children: string }): ReactElement {
  return (
    <Text
      role="heading"
      variant="title"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
      style={styles.title}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
