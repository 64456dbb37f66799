import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { applyOpacity } from '@/theme/apply-opacity';
import { BRASS } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

/** The fixed parts above the scale: the fade at both ends, and the marker. */
export const RulerOverlay = memo(function RulerOverlay(): ReactElement {
  const { colors } = useTheme();
  const transparentColor = applyOpacity(colors.surfaceSunken, 0);
  return (
    <LinearGradient
      colors={[colors.surfaceSunken, transparentColor, transparentColor, colors.surfaceSunken]}
      locations={[0, 0.2, 0.8, 1]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Svg width={18} height={37}>
        <Path d="M9 12v23" stroke={colors.accentFill} strokeWidth={2.5} strokeLinecap="round" />
        <Path d="M1-1h16v8l-8 7-8-7z" fill={colors.accentFill} stroke={BRASS.borderColor} />
      </Svg>
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', pointerEvents: 'none' },
});
