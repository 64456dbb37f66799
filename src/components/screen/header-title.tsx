import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';

import { Text } from '../text';

type HeaderTitleProps = { variant?: 'title' | 'heading'; children: string };

export function HeaderTitle({ variant = 'title', children }: HeaderTitleProps): ReactElement {
  return (
    <Text
      role="heading"
      variant={variant}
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
