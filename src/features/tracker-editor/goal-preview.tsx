import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCardDimensions } from '@/components/cards/use-card-dimensions';
import { MonthChart } from '@/components/chart/month-chart';
import { Surface } from '@/components/surface';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { CARD_PADDING } from '@/theme/metrics';

type GoalPreviewProps = { display: TrackerDisplay; goalValueBase: number | null };

const CHART_HEIGHT = 116;

/** The last month's readings beside the goal that is being entered. */
export const GoalPreview = memo(function GoalPreview({
  display,
  goalValueBase,
}: GoalPreviewProps): ReactElement {
  const { contentWidth } = useCardDimensions('wide');
  const tracker = { ...display.tracker, goalValueBase };
  return (
    <Surface aria-hidden style={styles.surface}>
      <MonthChart display={{ ...display, tracker }} width={contentWidth} height={CHART_HEIGHT} />
    </Surface>
  );
});

const styles = StyleSheet.create({
  surface: { paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
});
