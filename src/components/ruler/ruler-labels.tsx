import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Separators } from '@/domain/numbers/format-options';
import { getRulerValue } from '@/domain/ruler/ruler-range';
import { formatRulerLabel } from '@/domain/ruler/ruler-scale';
import type { DisplayUnit } from '@/domain/units/unit-definition';
import { MONO_CHARACTER_WIDTH_EM, TEXT_STYLES } from '@/theme/text-styles';
import { useTheme } from '@/theme/use-theme';

import { Text } from '../text';
import { TICK_SPACING } from './ruler-metrics';

export type RulerLabelsProps = {
  animatedPosition: SharedValue<number>;
  /** The position of the major tick nearest to the marker. */
  centerPosition: number;
  minimumPosition: number;
  patternLength: number;
  unit: DisplayUnit;
  separators: Separators;
  width: number;
};

const LABEL_CHARACTER_WIDTH = MONO_CHARACTER_WIDTH_EM * TEXT_STYLES.scale.fontSize;
const LABEL_GAP = 8;
const LABEL_BOX_WIDTH = 180;
/** Native layout is single precision, so labels are laid out from a nearby origin and not from 0. */
const ORIGIN_INTERVAL = 10_000;

/** Renders a ruler's width of labels on each side of the marker; the UI thread slides them. */
export const RulerLabels = memo(function RulerLabels({
  animatedPosition,
  centerPosition,
  minimumPosition,
  patternLength,
  unit,
  separators,
  width,
}: RulerLabelsProps): ReactElement {
  const { colors } = useTheme();
  const originPosition = Math.round(centerPosition / ORIGIN_INTERVAL) * ORIGIN_INTERVAL;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (originPosition - animatedPosition.get()) * TICK_SPACING }],
  }));

  function formatLabel(position: number): string {
    return formatRulerLabel(getRulerValue(position, unit.rulerStep), unit, separators);
  }

  function getOffsetX(position: number): number {
    return width / 2 + (position - originPosition) * TICK_SPACING;
  }

  const patternWidth = patternLength * TICK_SPACING;
  const patternCountPerSide = Math.ceil(width / patternWidth);
  const majorTicks = Array.from({ length: 2 * patternCountPerSide + 1 }, (_, tickIndex) => {
    const position = centerPosition + (tickIndex - patternCountPerSide) * patternLength;
    return { position, label: position < minimumPosition ? '' : formatLabel(position) };
  });
  const longestLabelLength = majorTicks.reduce(
    (length, { label }) => Math.max(length, label.length),
    0,
  );
  const labelInterval =
    patternLength *
    Math.ceil((longestLabelLength * LABEL_CHARACTER_WIDTH + LABEL_GAP) / patternWidth);
  const isMinimumInView = majorTicks.some(({ position }) => position < minimumPosition);

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.layer, slideStyle]}>
      {isMinimumInView && (
        <View
          style={[
            styles.tickMask,
            {
              width,
              left: getOffsetX(minimumPosition - 0.5) - width,
              backgroundColor: colors.surfaceSunken,
            },
          ]}
        />
      )}
      {majorTicks
        .filter(({ position }) => position % labelInterval === 0)
        .map(({ position, label }) => (
          <Text
            key={position}
            variant="scale"
            color="textMuted"
            allowFontScaling={false}
            style={[styles.label, { left: getOffsetX(position) - LABEL_BOX_WIDTH / 2 }]}
          >
            {label}
          </Text>
        ))}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  tickMask: { position: 'absolute', top: 0, bottom: 0 },
  label: { position: 'absolute', bottom: 4, width: LABEL_BOX_WIDTH, textAlign: 'center' },
});
