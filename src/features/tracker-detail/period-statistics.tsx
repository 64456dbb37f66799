import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuantityText } from '@/components/quantity/quantity-text';
import { Text } from '@/components/text';
import { useIsLargeText } from '@/components/use-window-layout';
import { formatSignedChange } from '@/domain/trackers/change';
import type { ChartPlot } from '@/domain/trackers/chart/chart-model';
import { formatDisplayValue } from '@/domain/trackers/format-tracker-value';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { getSpokenText, UNDEFINED_QUANTITY } from '@/domain/units/formatted-quantity';
import { useTheme } from '@/theme/use-theme';

type PeriodStatisticsProps = { plot: ChartPlot | null; display: TrackerDisplay; width: number };

const MIN_COLUMN_GAP = 4;
const STACKED_VALUE_WIDTH_RATIO = 0.56;

export const PeriodStatistics = memo(function PeriodStatistics({
  plot,
  display: { tracker, formatOptions },
  width,
}: PeriodStatisticsProps): ReactElement {
  const { colors } = useTheme();
  const statistics = [
    { label: 'Lowest', value: plot?.lowest.value, formatValue: formatDisplayValue },
    { label: 'Highest', value: plot?.highest.value, formatValue: formatDisplayValue },
    { label: 'Per week', value: plot?.weeklyRate, formatValue: formatSignedChange },
  ];
  const isStacked = useIsLargeText();
  const valueWidth = isStacked
    ? width * STACKED_VALUE_WIDTH_RATIO
    : width / statistics.length - MIN_COLUMN_GAP;
  return (
    <View style={[styles.container, !isStacked && styles.row, { borderColor: colors.border }]}>
      {statistics.map(({ label, value, formatValue }) => {
        const quantity =
          typeof value === 'number'
            ? formatValue(value, tracker, formatOptions)
            : UNDEFINED_QUANTITY;
        return (
          <View
            key={label}
            style={isStacked && styles.row}
            accessible
            aria-label={`${label}: ${getSpokenText(quantity)}`}
          >
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <QuantityText quantity={quantity} fontSize={21} maxWidth={valueWidth} />
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  container: { marginTop: 10, paddingTop: 9, paddingHorizontal: 2, borderTopWidth: 1 },
});
