import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { CARD_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

export const SURFACE_BORDER_WIDTH = 1;

/** The look of `Surface`, for a component that is not a plain `View`. */
export function useSurfaceStyle(): ViewStyle {
  const { colors, shadows } = useTheme();
  return {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: CARD_RADIUS,
    borderWidth: SURFACE_BORDER_WIDTH,
    boxShadow: shadows.card,
  };
}

export function Surface({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useSurfaceStyle(), style]} />;
}
