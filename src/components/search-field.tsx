import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, PILL_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput, type TextInputProps } from './text-input';

type SearchFieldProps = Omit<TextInputProps, 'style'> & {
  /** The placeholder, and the name for a screen reader. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.field, { backgroundColor: colors.surfaceSunken, borderColor: colors.border }]}
    >
      <Icon icon={Search} size={18} color="textMuted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label="Clear text"
          variant="plain"
          color="textMuted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: CARD_PADDING,
    borderWidth: 1,
    borderRadius: PILL_RADIUS,
  },
  input: { flex: 1, paddingHorizontal: 10 },
});
