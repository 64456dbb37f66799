import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createReadingListItems } from '@/domain/trackers/reading-list-items';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { ReadingRow } from './reading-row';

type ReadingListProps = {
  display: TrackerDisplay;
  header: ReactElement;
  onOpenReading: (readingId: string) => void;
};

/** FlashList computes a layout for every item, so a long history joins it as the user scrolls. */
const INITIAL_ITEM_COUNT = 200;
/** By default FlashList keeps the first row in place, which would scroll past a new reading. */
const SCROLL_ANCHORING = { disabled: true };

export function ReadingList({ display, header, onOpenReading }: ReadingListProps): ReactElement {
  // FlashList mounts a screenful of rows before its first frame, even when the header covers them.
  const canMountRows = useDeferredValue(true, false);
  const { readings } = display;
  const [maxItemCount, setMaxItemCount] = useState(INITIAL_ITEM_COUNT);
  const items = useMemo(
    () => (canMountRows ? createReadingListItems(readings, maxItemCount) : []),
    [canMountRows, readings, maxItemCount],
  );
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.reading.id}
      renderItem={({ item }) => <ReadingRow {...item} display={display} onOpen={onOpenReading} />}
      ListHeaderComponent={header}
      // By default the list would take the first tap in the header's unit picker after a search.
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={() => setMaxItemCount(Math.max(2 * items.length, maxItemCount))}
      onEndReachedThreshold={3}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
