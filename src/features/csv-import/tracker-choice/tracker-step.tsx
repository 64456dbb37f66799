import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { TrackerIllustration } from '@/components/illustrations/tracker-illustration';
import { ListSection } from '@/components/list/list-section';
import { Text } from '@/components/text';
import { TrackerRow } from '@/components/tracker-row';
import { detectTrackerTypes } from '@/domain/csv/detect-tracker-types';
import { createTrackerDraft, getDefaultTrackerColor } from '@/domain/trackers/create-tracker';
import { TRACKER_LIMIT_MESSAGE, type Tracker } from '@/domain/trackers/tracker';
import { TRACKER_TYPE_NAMES } from '@/domain/trackers/tracker-type';
import { useLocale } from '@/hooks/use-locale';
import { useNumberFormat } from '@/hooks/use-number-format';
import { selectReadingsByTrackerId } from '@/store/readings-slice';
import { useAppSelector } from '@/store/store-hooks';
import { selectCanAddTracker, selectTrackers } from '@/store/trackers-slice';

import { describeFileError } from '../file-messages';
import { LinkRow } from '../link-row';
import { MessageStep } from '../message-step';
import { QuestionLayout } from '../questions/question-layout';

type TrackerStepProps = {
  csvText: string;
  onSelect: (tracker: Tracker, isSuggested: boolean) => void;
  onCreate: (draft: Tracker) => void;
  onPickFile: () => void;
};

export function TrackerStep({
  csvText,
  onSelect,
  onCreate,
  onPickFile,
}: TrackerStepProps): ReactElement {
  const { regionCode } = useLocale();
  const formatOptions = useNumberFormat();
  const trackers = useAppSelector(selectTrackers);
  const canAddTracker = useAppSelector(selectCanAddTracker);
  const readingsByTrackerId = useAppSelector(selectReadingsByTrackerId);
  const detection = useMemo(() => detectTrackerTypes(csvText), [csvText]);
  if (detection.status === 'error') {
    return <MessageStep {...describeFileError(detection, formatOptions)} onPickFile={onPickFile} />;
  }
  const { trackerTypes } = detection;
  const matchingTrackers = trackers.filter(({ type }) => trackerTypes.includes(type));
  const otherTrackers = trackers.filter(({ type }) => !trackerTypes.includes(type));
  const newTypes = trackerTypes.filter(
    (type) => canAddTracker && !trackers.some((tracker) => tracker.type === type),
  );

  function renderTrackerRow(tracker: Tracker): ReactElement {
    return (
      <TrackerRow
        key={tracker.id}
        tracker={tracker}
        readings={readingsByTrackerId[tracker.id] ?? []}
        formatOptions={formatOptions}
        onPress={() => onSelect(tracker, false)}
      />
    );
  }

  return (
    <QuestionLayout
      title="Which tracker?"
      message="A tracker keeps the history of one measurement, and charts it."
    >
      {matchingTrackers.length + newTypes.length > 0 && (
        <ListSection title="Matches this file">
          {matchingTrackers.map(renderTrackerRow)}
          {newTypes.map((type) => (
            <LinkRow
              key={type}
              title={TRACKER_TYPE_NAMES[type]}
              subtitle="New tracker"
              leading={
                <TrackerIllustration
                  trackerType={type}
                  color={getDefaultTrackerColor(type)}
                  size={40}
                />
              }
              onPress={() => onSelect(createTrackerDraft(type, regionCode), true)}
            />
          ))}
        </ListSection>
      )}
      {otherTrackers.length > 0 && (
        <ListSection title="Your trackers">{otherTrackers.map(renderTrackerRow)}</ListSection>
      )}
      {canAddTracker ? (
        <Button
          label="Set up a tracker"
          variant="secondary"
          icon={Plus}
          onPress={() => onCreate(createTrackerDraft('custom', regionCode))}
        />
      ) : (
        <Text variant="caption" color="textMuted">
          {TRACKER_LIMIT_MESSAGE}
        </Text>
      )}
    </QuestionLayout>
  );
}
