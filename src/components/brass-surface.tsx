import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PILL_RADIUS } from '@/theme/metrics';
import { BRASS } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

type BrassSurfaceProps = { children: ReactNode; contentStyle: StyleProp<ViewStyle> };

/** A brass pill or disc. Its border adds 1 point on each side of `contentStyle`. */
export function BrassSurface({ children, contentStyle }: BrassSurfaceProps): ReactElement {
  const { shadows } = useTheme();
  return (
    <View style={[styles.border, { boxShadow: shadows.floating }]}>
      <LinearGradient colors={BRASS.gradientColors} style={[styles.content, contentStyle]}>
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  border: { padding: 1, borderRadius: PILL_RADIUS, backgroundColor: BRASS.borderColor },
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    overflow: 'hidden',
  },
});
