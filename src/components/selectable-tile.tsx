import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CARD_RADIUS } from '@/theme/metrics';
import type { ColorName } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

import { SURFACE_BORDER_WIDTH, useSurfaceStyle } from './surface';
import { Touchable } from './touchable';

type SelectableTileProps = {
  /** The name that a screen reader speaks. */
  label: string;
  hint?: string;
  isSelected: boolean;
  selectedColor: ColorName;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** One of several choices, with a ring while it is selected. */
export function SelectableTile({
  label,
  hint,
  isSelected,
  selectedColor,
  onPress,
  style,
  children,
}: SelectableTileProps): ReactElement {
  const { colors } = useTheme();
  const surfaceStyle = useSurfaceStyle();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      accessibilityHint={hint}
      onPress={() => onPress()}
      style={[surfaceStyle, style]}
    >
      {children}
      {isSelected && <View style={[styles.ring, { borderColor: colors[selectedColor] }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: -SURFACE_BORDER_WIDTH,
    borderWidth: 2,
    borderRadius: CARD_RADIUS,
  },
});
