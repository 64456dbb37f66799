import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuantityText } from '@/components/quantity/quantity-text';
import { Text } from '@/components/text';
import { formatSignedChange } from '@/domain/trackers/change';
import type { ChartPlot } from '@/domain/trackers/chart-model';
import { formatDisplayValue } from '@/domain/trackers/format-tracker-value';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { getSpokenText, UNDEFINED_QUANTITY } from '@/domain/units/formatted-quantity';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';
import { useTheme } from '@/theme/use-theme';

type PeriodStatisticsProps = { plot: ChartPlot | null; display: TrackerDisplay; width: number };

const MIN_COLUMN_GAP = 4;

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
  const columnWidth = width / statistics.length - MIN_COLUMN_GAP;
  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      {statistics.map(({ label, value, formatValue }) => {
        const quantity =
          typeof value === 'number'
            ? formatValue(value, tracker, formatOptions)
            : UNDEFINED_QUANTITY;
        return (
          <View key={label} accessible aria-label={`${label}: ${getSpokenText(quantity)}`}>
            <Text
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
            >
              {label}
            </Text>
            <QuantityText quantity={quantity} fontSize={21} maxWidth={columnWidth} />
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 10,
    paddingTop: 9,
    paddingHorizontal: 2,
    borderTopWidth: 1,
  },
});
