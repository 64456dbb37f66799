import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { ListSection } from '@/components/list/list-section';
import { selectCards } from '@/store/cards-slice';
import { useAppSelector } from '@/store/store-hooks';
import { selectTrackers } from '@/store/trackers-slice';

import { EmptyTrackerList } from './empty-tracker-list';
import { SettingsLayout } from './settings-layout';
import { TrackerListRow } from './tracker-list-row';

export function TrackerListScreen(): ReactElement {
  const trackers = useAppSelector(selectTrackers);
  const cards = useAppSelector(selectCards);
  const [isEditing, setIsEditing] = useState(false);

  if (trackers.length === 0) {
    return (
      <SettingsLayout title="Trackers">
        <EmptyTrackerList />
      </SettingsLayout>
    );
  }

  const idsWithCard = new Set(
    cards.flatMap((card) => (card.kind === 'tracker' ? card.trackerId : [])),
  );
  const sections = [
    { title: 'On a dashboard', trackers: trackers.filter(({ id }) => idsWithCard.has(id)) },
    { title: 'With no card', trackers: trackers.filter(({ id }) => !idsWithCard.has(id)) },
  ].filter((section) => section.trackers.length > 0);

  return (
    <SettingsLayout
      title="Trackers"
      headerAction={
        <Button
          variant="text"
          label={isEditing ? 'Done' : 'Edit'}
          onPress={() => setIsEditing(!isEditing)}
        />
      }
    >
      {sections.map((section) => (
        <ListSection key={section.title} title={section.title}>
          {section.trackers.map((tracker) => (
            <TrackerListRow key={tracker.id} tracker={tracker} isEditing={isEditing} />
          ))}
        </ListSection>
      ))}
    </SettingsLayout>
  );
}
