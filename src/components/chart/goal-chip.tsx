import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartGoal } from '@/domain/trackers/chart/chart-goal';
import { getTintColor } from '@/theme/get-tint-color';
import { PILL_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { Text } from '../text';
import type { ChartLayout } from './chart-layout';
import { convertValueToY } from './plot-frame';

type GoalChipProps = { goal: ChartGoal; goalText: string; layout: ChartLayout };

const CHIP_HEIGHT = 20;
const PREFIXES: Record<ChartGoal['position'], string> = {
  'on-scale': 'Goal',
  above: '↑ Goal',
  below: '↓ Goal',
};

/** Labels the goal line or, for a goal off the scale, points to it from the nearest edge. */
export function GoalChip({ goal, goalText, layout: { frame, plot } }: GoalChipProps): ReactElement {
  const theme = useTheme();
  const maxTop = frame.height - frame.padding.bottom - CHIP_HEIGHT - 2;
  const top = Math.min(Math.max(convertValueToY(goal.value, frame) - CHIP_HEIGHT / 2, 0), maxTop);

  // The chip is aligned to the side where the line is further from the goal, so that it covers no reading.
  const leftValue = plot.points[0]?.value ?? goal.value;
  const rightValue = (plot.projection?.end ?? plot.points.at(-1))?.value ?? goal.value;
  const isOnLeft = Math.abs(leftValue - goal.value) >= Math.abs(rightValue - goal.value);
  return (
    <View
      style={[
        styles.chip,
        isOnLeft ? { top, left: frame.padding.left } : { top, right: frame.padding.right },
        {
          backgroundColor: getTintColor(theme, 'accentFill'),
          borderColor: theme.colors.accentFill,
        },
      ]}
    >
      <Text variant="scale" color="accent" allowFontScaling={false}>
        {PREFIXES[goal.position]} {goalText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    position: 'absolute',
    minHeight: CHIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderWidth: 1,
    borderRadius: PILL_RADIUS,
  },
});
