import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { TickRank } from '@/domain/ruler/ruler-scale';
import { useTheme } from '@/theme/use-theme';

import { TICK_SPACING } from './ruler-metrics';

type RulerTicksProps = {
  animatedPosition: SharedValue<number>;
  tickPattern: readonly TickRank[];
  width: number;
};

const TICK_HEIGHTS: Record<TickRank, number> = { 0: 26, 1: 18, 2: 12, 3: 7 };

/** The pattern repeats, so a strip slightly wider than the ruler serves every position. */
export const RulerTicks = memo(function RulerTicks({
  animatedPosition,
  tickPattern,
  width,
}: RulerTicksProps): ReactElement {
  const { colors } = useTheme();
  const patternLength = tickPattern.length;
  const patternWidth = patternLength * TICK_SPACING;
  const patternCountPerSide = Math.ceil(width / 2 / patternWidth) + 1;
  const stripWidth = 2 * patternCountPerSide * patternWidth;

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -(animatedPosition.get() % patternLength) * TICK_SPACING }],
  }));

  const ticks = Array.from({ length: 2 * patternCountPerSide }, () => tickPattern)
    .flat()
    .map((rank, tickIndex) => ({
      rank,
      path: `M${tickIndex * TICK_SPACING} 0v${TICK_HEIGHTS[rank]}`,
    }));
  const majorPath = ticks.map(({ rank, path }) => (rank === 0 ? path : '')).join('');
  const minorPath = ticks.map(({ rank, path }) => (rank === 0 ? '' : path)).join('');

  return (
    <Animated.View style={[styles.strip, { left: (width - stripWidth) / 2 }, slideStyle]}>
      <Svg width={stripWidth} height={TICK_HEIGHTS[0]}>
        <Path d={minorPath} stroke={colors.textMuted} strokeWidth={1} strokeOpacity={0.75} />
        <Path d={majorPath} stroke={colors.text} strokeWidth={1.5} />
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  strip: { position: 'absolute', top: 0, pointerEvents: 'none' },
});
