import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, PILL_RADIUS } from '@/theme/metrics';
import type { ColorName } from '@/theme/themes';

import { Icon } from './icon';
import { useSurfaceStyle } from './surface';
import { Touchable } from './touchable';

type IconButtonProps = {
  icon: LucideIcon;
  /** The name that a screen reader speaks. */
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = 'text',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const surfaceStyle = useSurfaceStyle();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[variant === 'outlined' && surfaceStyle, styles.button]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
  },
});
