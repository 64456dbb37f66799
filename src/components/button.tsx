import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, PILL_RADIUS } from '@/theme/metrics';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';
import type { ColorName } from '@/theme/themes';

import { BrassSurface } from './brass-surface';
import { Icon } from './icon';
import { Surface } from './surface';
import { Text } from './text';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

type ButtonProps = {
  label: string;
  onPress: () => void;
  /** A screen has one primary button. "text" and "danger" have no background. */
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  text: 'accent',
  danger: 'danger',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const color = LABEL_COLORS[variant];
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      <Text
        variant="button"
        color={color}
        maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </>
  );
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={style}>
      {variant === 'primary' && (
        <BrassSurface contentStyle={[styles.content, styles.pill]}>{content}</BrassSurface>
      )}
      {variant === 'secondary' && (
        <Surface style={[styles.content, styles.pill]}>{content}</Surface>
      )}
      {(variant === 'text' || variant === 'danger') && (
        <View style={styles.content}>{content}</View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 8,
  },
  pill: { minHeight: 50, paddingHorizontal: 20, paddingVertical: 6, borderRadius: PILL_RADIUS },
  label: { flexShrink: 1, textAlign: 'center' },
});
