import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import {
  changeTrackerType,
  getTrackerNameError,
  normalizeTracker,
} from '@/domain/trackers/edit-tracker';
import {
  MAX_TRACKER_NAME_LENGTH,
  MAX_UNIT_LABEL_LENGTH,
  type Tracker,
} from '@/domain/trackers/tracker';

import { Button } from '../button';
import { ActionBar } from '../screen/action-bar';
import { ScreenScrollView } from '../screen/screen-scroll-view';
import { TextField } from '../text-field';
import { ColorChoices } from './color-choices';
import { TrackerTypeGrid } from './tracker-type-grid';
import { TrackerUnitSection } from './tracker-unit-section';

type TrackerFormProps = {
  tracker: Tracker;
  /** The type and category of a saved tracker are fixed, so that its readings keep their meaning. */
  isNew: boolean;
  regionCode: string;
  /** Shown above the fields. */
  header?: ReactNode;
  submitLabel: string;
  onChange: (tracker: Tracker) => void;
  /** Called only with a valid, normalized tracker. */
  onSubmit: (tracker: Tracker) => void;
};

export function TrackerForm({
  tracker,
  isNew,
  regionCode,
  header,
  submitLabel,
  onChange,
  onSubmit,
}: TrackerFormProps): ReactElement {
  const nameInputRef = useRef<TextInput>(null);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const nameError = getTrackerNameError(tracker.name);

  function handleSubmit(): void {
    if (nameError === null) {
      onSubmit(normalizeTracker(tracker));
    } else {
      setIsErrorVisible(true);
      // Focusing also scrolls the field and its error into view.
      nameInputRef.current?.focus();
    }
  }

  return (
    <>
      <ScreenScrollView hasActionBar>
        {header}
        {isNew && (
          <TrackerTypeGrid
            selectedType={tracker.type}
            selectedColor={tracker.color}
            onSelect={(type) => onChange(changeTrackerType(tracker, type, regionCode))}
          />
        )}
        <TextField
          ref={nameInputRef}
          label="Name"
          value={tracker.name}
          placeholder={tracker.type === 'custom' ? 'Body fat, resting pulse…' : undefined}
          maxLength={MAX_TRACKER_NAME_LENGTH}
          errorMessage={isErrorVisible ? nameError : null}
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
      </ScreenScrollView>
      <ActionBar>
        <Button label={submitLabel} onPress={handleSubmit} />
      </ActionBar>
    </>
  );
}
