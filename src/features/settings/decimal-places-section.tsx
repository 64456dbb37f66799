import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SectionLabel } from '@/components/section-label';
import { SegmentedControl, type SegmentOption } from '@/components/segmented-control';
import { useContentWidth } from '@/components/use-window-layout';
import { MAX_DECIMAL_PLACES, type Settings } from '@/domain/settings';
import { useNumberFormat } from '@/hooks/use-number-format';
import { updateSettings } from '@/store/settings-slice';
import { useAppDispatch } from '@/store/store-hooks';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { DecimalPlacesExample } from './decimal-places-example';

const OPTIONS: SegmentOption<Settings['decimalPlaces']>[] = [
  { value: 'auto', label: 'Auto', spokenLabel: 'Automatic decimal places' },
  ...Array.from({ length: MAX_DECIMAL_PLACES + 1 }, (_, count) => ({
    value: count,
    label: String(count),
    spokenLabel: count === 1 ? '1 decimal place' : `${count} decimal places`,
  })),
];
const SPLIT_INDEX = OPTIONS.length / 2;

export function DecimalPlacesSection(): ReactElement {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const formatOptions = useNumberFormat();
  const segmentWidth = MIN_TOUCH_SIZE * Math.max(useWindowDimensions().fontScale, 1);
  const canFitOneRow = useContentWidth() >= OPTIONS.length * segmentWidth;
  const rows = canFitOneRow
    ? [OPTIONS]
    : [OPTIONS.slice(0, SPLIT_INDEX), OPTIONS.slice(SPLIT_INDEX)];

  return (
    <View>
      <SectionLabel>Decimal places</SectionLabel>
      <View style={[styles.track, { backgroundColor: colors.surfaceSunken }]}>
        {rows.map((options, rowIndex) => (
          <SegmentedControl
            key={rowIndex}
            label="Decimal places"
            options={options}
            selectedValue={formatOptions.decimalPlaces}
            onChange={(decimalPlaces) => dispatch(updateSettings({ decimalPlaces }))}
          />
        ))}
      </View>
      <DecimalPlacesExample formatOptions={formatOptions} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginBottom: 8, borderRadius: CONTROL_RADIUS },
});
