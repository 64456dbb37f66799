import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES } from '@/theme/text-styles';

import { Text } from '../text';
import { estimateWidthInEm } from './estimate-text-width';

type FittedTextProps = { text: string; variant: 'body' | 'caption'; maxWidth: number };

/** One muted line that holds a number, and so shrinks to fit rather than being cut off. */
export function FittedText({ text, variant, maxWidth }: FittedTextProps): ReactElement {
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(
    fontScale,
    MAX_FONT_SCALE,
    maxWidth / (estimateWidthInEm(text, 0) * fontSize),
  );
  return (
    <Text
      color="textMuted"
      allowFontScaling={false}
      style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
    >
      {text}
    </Text>
  );
}
