import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, CONTROL_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { ErrorText } from './error-text';
import { SectionLabel } from './section-label';
import { TextInput, type TextInputProps } from './text-input';

type TextFieldProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  errorMessage?: string | null;
};

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accentFill : colors.border;
  return (
    <View>
      <SectionLabel>{label}</SectionLabel>
      {/* Above the input, the error is in view whenever the input has been scrolled to. */}
      {errorMessage ? <ErrorText message={errorMessage} style={styles.error} /> : null}
      <TextInput
        aria-label={label}
        returnKeyType="done"
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {
            backgroundColor: colors.surface,
            borderColor: errorMessage ? colors.danger : validBorderColor,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 50,
    paddingHorizontal: CARD_PADDING,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
  error: { marginTop: -4, marginBottom: 6, marginHorizontal: 2 },
});
