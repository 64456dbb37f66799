import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getDefaultTrackerColor } from '@/domain/trackers/create-tracker';
import {
  TRACKER_TYPE_NAMES,
  TRACKER_TYPES,
  type TrackerType,
} from '@/domain/trackers/tracker-type';
import type { CategoryId } from '@/domain/units/category-id';

import { TrackerIllustration } from '../illustrations/tracker-illustration';
import { SectionLabel } from '../section-label';
import { TileGrid } from '../tile-grid';

type TrackerTypeGridProps = {
  selectedType: TrackerType;
  selectedColor: CategoryId;
  onSelect: (type: TrackerType) => void;
};

export function TrackerTypeGrid({
  selectedType,
  selectedColor,
  onSelect,
}: TrackerTypeGridProps): ReactElement {
  const tiles = TRACKER_TYPES.map((type) => ({
    id: type,
    name: TRACKER_TYPE_NAMES[type],
    color: type === selectedType ? selectedColor : getDefaultTrackerColor(type),
  }));
  return (
    <View>
      <SectionLabel>What do you track?</SectionLabel>
      <TileGrid
        tiles={tiles}
        selectedId={selectedType}
        onSelect={onSelect}
        renderIllustration={({ id, color }, size) => (
          <TrackerIllustration trackerType={id} color={color} size={size} />
        )}
      />
    </View>
  );
}
