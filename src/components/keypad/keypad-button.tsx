import type { LucideIcon } from 'lucide-react-native';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Delete from 'lucide-react-native/icons/delete';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DigitKey, FunctionKey, KeypadKey } from '@/domain/keypad/keypad-state';
import { FONT_FAMILIES } from '@/theme/fonts';
import { useTheme } from '@/theme/use-theme';

import { Icon } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';

type KeypadButtonProps = {
  keypadKey: DigitKey | FunctionKey;
  decimalSeparator: string;
  isDisabled: boolean;
  onPressKey: (key: KeypadKey) => void;
};

type KeyContent = { label: string; text?: string; icon?: LucideIcon };

const FUNCTION_KEY_CONTENTS: Partial<Record<KeypadKey, KeyContent>> = {
  backspace: { label: 'Backspace', icon: Delete },
  clear: { label: 'Clear', text: 'C' },
  sign: { label: 'Plus or minus', text: '±' },
  fraction: { label: 'Fraction', text: 'a/b' },
  'next-field': { label: 'Next field', icon: ArrowRightToLine },
};

export const KeypadButton = memo(function KeypadButton({
  keypadKey,
  decimalSeparator,
  isDisabled,
  onPressKey,
}: KeypadButtonProps): ReactElement {
  const { colors, shadows } = useTheme();
  const functionContent = FUNCTION_KEY_CONTENTS[keypadKey];
  const digitContent =
    keypadKey === 'decimal'
      ? { label: 'Decimal point', text: decimalSeparator }
      : { label: keypadKey, text: keypadKey };
  const content: KeyContent = functionContent ?? digitContent;
  return (
    <Touchable
      aria-label={content.label}
      disabled={isDisabled}
      onPress={() => onPressKey(keypadKey)}
      style={[
        styles.key,
        {
          backgroundColor: functionContent ? colors.surfaceSunken : colors.surface,
          borderColor: colors.border,
          boxShadow: shadows.key,
        },
      ]}
      pressedStyle={[styles.pressedKey, { backgroundColor: colors.border }]}
    >
      {content.icon ? (
        <Icon icon={content.icon} size={24} color="accent" />
      ) : (
        <Text
          allowFontScaling={false}
          color={functionContent ? 'accent' : 'text'}
          style={functionContent ? styles.functionText : styles.digitText}
        >
          {content.text}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 16,
  },
  pressedKey: { transform: [{ translateY: 1.5 }] },
  digitText: { fontFamily: FONT_FAMILIES.serif, fontSize: 28, lineHeight: 36 },
  functionText: { fontFamily: FONT_FAMILIES.sansMedium, fontSize: 21, lineHeight: 28 },
});
