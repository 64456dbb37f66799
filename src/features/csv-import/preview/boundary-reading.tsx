import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/quantity/fitted-text';
import { QuantityText } from '@/components/quantity/quantity-text';
import { Text } from '@/components/text';
import { formatFullDate } from '@/domain/trackers/format-date';
import { formatReadingValue } from '@/domain/trackers/format-tracker-value';
import { getReadingDay } from '@/domain/trackers/local-time';
import type { Measurement } from '@/domain/trackers/reading';
import type { Tracker } from '@/domain/trackers/tracker';
import { getSpokenText } from '@/domain/units/formatted-quantity';
import { useDateOptions } from '@/hooks/use-date-options';
import { useNumberFormat } from '@/hooks/use-number-format';

type BoundaryReadingProps = {
  label: 'First' | 'Last' | 'New';
  reading: Measurement;
  tracker: Tracker;
  maxWidth: number;
};

export function BoundaryReading({
  label,
  reading,
  tracker,
  maxWidth,
}: BoundaryReadingProps): ReactElement {
  const quantity = formatReadingValue(reading.valueBase, tracker, useNumberFormat());
  const dateText = formatFullDate(getReadingDay(reading), useDateOptions());
  return (
    <View
      accessible
      aria-label={`${label} reading: ${getSpokenText(quantity)}, ${dateText}`}
      style={{ alignItems: label === 'Last' ? 'flex-end' : 'flex-start' }}
    >
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <QuantityText quantity={quantity} fontSize={22} maxWidth={maxWidth} />
      <FittedText text={dateText} variant="caption" maxWidth={maxWidth} />
    </View>
  );
}
