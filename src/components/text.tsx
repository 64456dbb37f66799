import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  MAX_FONT_SCALE,
  MAX_SCALED_FONT_SIZE,
  TEXT_STYLES,
  type TextVariant,
} from '@/theme/text-styles';
import type { ColorName } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorName };

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_SCALED_FONT_SIZE / TEXT_STYLES[variant].fontSize,
      )}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
    />
  );
}
