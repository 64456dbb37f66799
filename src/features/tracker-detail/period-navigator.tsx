import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import {
  hasReadingsBefore,
  type ChartPeriod,
  type ChartView,
} from '@/domain/trackers/chart/chart-period';
import { formatDateRange } from '@/domain/trackers/format-date';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';

type PeriodNavigatorProps = {
  view: ChartView;
  period: ChartPeriod;
  display: TrackerDisplay;
  onChange: (view: ChartView) => void;
};

export function PeriodNavigator({
  view: { range, periodIndex },
  period,
  display,
  onChange,
}: PeriodNavigatorProps): ReactElement {
  const periodText = formatDateRange(period.firstDay, period.lastDay, display.dateOptions);
  const textProps = { maxFontSizeMultiplier: MAX_FIXED_LAYOUT_FONT_SCALE, style: styles.text };
  const periodLabel = (
    <Text variant="control" {...textProps}>
      {periodText}
    </Text>
  );
  if (range === 'all') {
    return periodLabel;
  }
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label="Earlier period"
        variant="plain"
        color="accent"
        isDisabled={!hasReadingsBefore(display.readings, period.firstDay)}
        onPress={() => onChange({ range, periodIndex: periodIndex + 1 })}
      />
      {periodIndex === 0 ? (
        <View style={styles.center}>{periodLabel}</View>
      ) : (
        <Touchable
          aria-label={`${periodText}. Back to today`}
          onPress={() => onChange({ range, periodIndex: 0 })}
          style={styles.center}
        >
          {periodLabel}
          <Text variant="caption" color="accent" {...textProps}>
            Back to today
          </Text>
        </Touchable>
      )}
      <IconButton
        icon={ChevronRight}
        label="Later period"
        variant="plain"
        color="accent"
        isDisabled={periodIndex === 0}
        onPress={() => onChange({ range, periodIndex: periodIndex - 1 })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -10 },
  center: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  text: { textAlign: 'center' },
});
