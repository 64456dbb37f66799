import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useItemContext } from 'react-native-sortables';

import { ListSeparator } from '@/components/list/list-separator';
import { CARD_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

/** The separator above a row, and its outline while dragged: a shadow is not visible in dark mode. */
export function RowEdges({ hasSeparator }: { hasSeparator: boolean }): ReactElement {
  const borderColor = useTheme().colors.accentFill;
  const { activationAnimationProgress } = useItemContext();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: activationAnimationProgress.get() }));
  return (
    <View style={styles.overlay}>
      {hasSeparator && <ListSeparator />}
      <Animated.View style={[styles.overlay, styles.outline, { borderColor }, opacityStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  outline: { borderWidth: 1, borderRadius: CARD_RADIUS },
});
