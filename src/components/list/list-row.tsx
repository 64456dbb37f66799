import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { CARD_PADDING } from '@/theme/metrics';
import type { ColorName } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

import { Text } from '../text';
import { Touchable } from '../touchable';

type ListRowProps = AccessibilityProps & {
  title: string;
  titleColor?: ColorName;
  /** Follows the title on its line. */
  titleIcon?: ReactNode;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Without it the row is not a control, and `trailing` can be one. */
  onPress?: () => void;
};

export function ListRow({
  title,
  titleColor,
  titleIcon,
  subtitle,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text color={titleColor} style={styles.title}>
            {title}
          </Text>
          {titleIcon}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (onPress === undefined) {
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...accessibilityProps}
      onPress={() => onPress()}
      style={styles.row}
      pressedStyle={{ backgroundColor: colors.surfaceSunken }}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 53,
    paddingHorizontal: CARD_PADDING,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1 },
  texts: { flex: 1, paddingVertical: 10 },
});
