import type { ReactElement, Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { truncateText } from '@/domain/truncate-text';
import { applyOpacity } from '@/theme/apply-opacity';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/theme/text-styles';
import { useTheme } from '@/theme/use-theme';

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** iOS makes the highlight translucent by itself. Android draws the color as given. */
const SELECTION_OPACITY = Platform.OS === 'android' ? 0.35 : 1;

/** A themed input with no frame. */
export function TextInput({ style, onChangeText, ...inputProps }: TextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();

  // iOS applies maxLength only to edits that UIKit asks it to approve, and loading rejects a
  // record whose text is too long.
  function handleChangeText(text: string): void {
    onChangeText?.(truncateText(text, inputProps.maxLength ?? Infinity));
  }

  return (
    <NativeTextInput
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accentFill}
      selectionHandleColor={colors.accentFill}
      selectionColor={applyOpacity(colors.accentFill, SELECTION_OPACITY)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      onChangeText={handleChangeText}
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
