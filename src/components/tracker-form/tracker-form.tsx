import type { ReactElement } from 'react';

import { changeTrackerType } from '@/domain/trackers/edit-tracker';
import {
  MAX_TRACKER_NAME_LENGTH,
  MAX_UNIT_LABEL_LENGTH,
  type Tracker,
} from '@/domain/trackers/tracker';

import { TextField } from '../text-field';
import { ColorChoices } from './color-choices';
import { TrackerTypeGrid } from './tracker-type-grid';
import { TrackerUnitSection } from './tracker-unit-section';

type TrackerFormProps = {
  /** The draft. Check it with `getTrackerNameError`, and save it through `normalizeTracker`. */
  tracker: Tracker;
  /** The type and category of a saved tracker are fixed, so that its readings keep their meaning. */
  isNew: boolean;
  regionCode: string;
  nameErrorMessage: string | null;
  onChange: (tracker: Tracker) => void;
};

/** Renders sections of a `ScreenScrollView`. */
export function TrackerForm({
  tracker,
  isNew,
  regionCode,
  nameErrorMessage,
  onChange,
}: TrackerFormProps): ReactElement {
  return (
    <>
      {isNew && (
        <TrackerTypeGrid
          selectedType={tracker.type}
          selectedColor={tracker.color}
          onSelect={(type) => onChange(changeTrackerType(tracker, type, regionCode))}
        />
      )}
      <TextField
        label="Name"
        value={tracker.name}
        placeholder={tracker.type === 'custom' ? 'Body fat, resting pulse…' : undefined}
        maxLength={MAX_TRACKER_NAME_LENGTH}
        errorMessage={nameErrorMessage}
        onChangeText={(name) => onChange({ ...tracker, name })}
      />
      <TrackerUnitSection
        tracker={tracker}
        canChangeCategory={isNew && tracker.type === 'custom'}
        onChange={onChange}
      />
      {tracker.categoryId === null && (
        <TextField
          label="Unit label"
          value={tracker.unitLabel}
          placeholder="%, bpm, steps…"
          maxLength={MAX_UNIT_LABEL_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={(unitLabel) => onChange({ ...tracker, unitLabel })}
        />
      )}
      <ColorChoices
        selectedColor={tracker.color}
        onSelect={(color) => onChange({ ...tracker, color })}
      />
    </>
  );
}
