import type { ReactElement, Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/theme/text-styles';
import { useTheme } from '@/theme/use-theme';

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** A themed input with no frame. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <NativeTextInput
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accentFill}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it moves the text of a single-line input off center.
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
