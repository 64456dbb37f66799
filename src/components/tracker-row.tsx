import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { formatCount } from '@/domain/numbers/format-count';
import type { FormatOptions } from '@/domain/numbers/format-options';
import { formatReadingValue } from '@/domain/trackers/format-tracker-value';
import type { Reading } from '@/domain/trackers/reading';
import type { Tracker } from '@/domain/trackers/tracker';
import { getDisplayText, getSpokenText } from '@/domain/units/formatted-quantity';

import { Icon } from './icon';
import { TrackerIllustration } from './illustrations/tracker-illustration';
import { ListRow } from './list/list-row';
import { RowChevron } from './list/row-chevron';

type TrackerRowProps = {
  tracker: Tracker;
  readings: readonly Reading[];
  formatOptions: FormatOptions;
  onPress: () => void;
  /** True or false makes the row one of a set of choices. Without it the row is a link. */
  isSelected?: boolean;
};

/** A row of a `ListSection`, with the tracker's latest value and number of readings. */
export function TrackerRow({
  tracker,
  readings,
  formatOptions,
  onPress,
  isSelected,
}: TrackerRowProps): ReactElement {
  const latestReading = readings.at(-1);
  const quantity =
    latestReading && formatReadingValue(latestReading.valueBase, tracker, formatOptions);
  const countText = formatCount(readings.length, 'reading', formatOptions);
  const spokenDetail = quantity ? `${getSpokenText(quantity)}, ${countText}` : 'no readings yet';
  const isChoice = isSelected !== undefined;
  return (
    <ListRow
      role={isChoice ? 'radio' : 'button'}
      aria-label={`${tracker.name}, ${spokenDetail}`}
      aria-checked={isSelected}
      title={tracker.name}
      titleColor={isSelected ? tracker.color : 'text'}
      subtitle={quantity ? `${getDisplayText(quantity)} · ${countText}` : 'No readings yet'}
      leading={<TrackerIllustration trackerType={tracker.type} color={tracker.color} size={40} />}
      trailing={
        isChoice ? isSelected && <Icon icon={Check} color={tracker.color} /> : <RowChevron />
      }
      onPress={onPress}
    />
  );
}
