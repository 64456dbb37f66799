import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/icon-button';
import { TrackerIllustration } from '@/components/illustrations/tracker-illustration';
import { ListRow } from '@/components/list/list-row';
import { showToast } from '@/components/toast/show-toast';
import { TrackerRow } from '@/components/tracker-row';
import { formatCount } from '@/domain/numbers/format-count';
import type { Tracker } from '@/domain/trackers/tracker';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import { useNumberFormat } from '@/hooks/use-number-format';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useTrackerDeletion } from '@/hooks/use-tracker-deletion';
import { selectTrackerReadings } from '@/store/readings-slice';
import { useAppSelector } from '@/store/store-hooks';

type TrackerListRowProps = { tracker: Tracker; isEditing: boolean };

export function TrackerListRow({ tracker, isEditing }: TrackerListRowProps): ReactElement {
  const formatOptions = useNumberFormat();
  const { openScreen } = useScreenNavigation();
  const requestDeletion = useTrackerDeletion(tracker, showToast);
  const { runTask } = useExclusiveTask();
  const readings = useAppSelector((state) => selectTrackerReadings(state, tracker.id));
  const countText = formatCount(readings.length, 'reading', formatOptions);

  if (!isEditing) {
    return (
      <TrackerRow
        tracker={tracker}
        readings={readings}
        formatOptions={formatOptions}
        onPress={() => openScreen(`/tracker/${tracker.id}`)}
      />
    );
  }
  return (
    <ListRow
      title={tracker.name}
      subtitle={countText}
      leading={<TrackerIllustration trackerType={tracker.type} color={tracker.color} size={40} />}
      trailing={
        <IconButton
          icon={Trash}
          label={`Delete ${tracker.name}`}
          variant="plain"
          color="danger"
          onPress={() => runTask(requestDeletion)}
        />
      }
    />
  );
}
