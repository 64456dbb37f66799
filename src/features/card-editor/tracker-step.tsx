import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { ListSection } from '@/components/list/list-section';
import { ActionBar } from '@/components/screen/action-bar';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { Text } from '@/components/text';
import { TrackerRow } from '@/components/tracker-row';
import { TRACKER_LIMIT_MESSAGE, type Tracker } from '@/domain/trackers/tracker';
import { useNumberFormat } from '@/hooks/use-number-format';
import { selectReadingsByTrackerId } from '@/store/readings-slice';
import { useAppSelector } from '@/store/store-hooks';
import { selectCanAddTracker, selectTrackers } from '@/store/trackers-slice';

type TrackerStepProps = {
  header: ReactNode;
  onSelect: (tracker: Tracker) => void;
  onCreate: () => void;
};

export function TrackerStep({ header, onSelect, onCreate }: TrackerStepProps): ReactElement {
  const trackers = useAppSelector(selectTrackers);
  const readingsByTrackerId = useAppSelector(selectReadingsByTrackerId);
  const canAddTracker = useAppSelector(selectCanAddTracker);
  const formatOptions = useNumberFormat();
  return (
    <>
      <ScreenScrollView hasActionBar>
        {header}
        <ListSection title="Your trackers">
          {trackers.map((tracker) => (
            <TrackerRow
              key={tracker.id}
              tracker={tracker}
              readings={readingsByTrackerId[tracker.id] ?? []}
              formatOptions={formatOptions}
              onPress={() => onSelect(tracker)}
            />
          ))}
        </ListSection>
      </ScreenScrollView>
      <ActionBar>
        {canAddTracker ? (
          <Button label="New tracker" icon={Plus} onPress={onCreate} />
        ) : (
          <Text variant="control" color="textMuted" style={styles.limitMessage}>
            {TRACKER_LIMIT_MESSAGE}
          </Text>
        )}
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  limitMessage: { textAlign: 'center' },
});
