import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';

import { useValueInput, type ValueInput } from '@/components/value-input/use-value-input';
import { isFutureTime } from '@/domain/trackers/edit-reading-time';
import { createReadingTime } from '@/domain/trackers/local-time';
import type { Reading, ReadingTime } from '@/domain/trackers/reading';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { useHaptics } from '@/hooks/use-haptics';

import { useReadingActions } from './use-reading-actions';

type ReadingForm = {
  input: ValueInput;
  readingTime: ReadingTime;
  timeErrorMessage: string | null;
  note: string;
  changeReadingTime: (readingTime: ReadingTime) => void;
  setNote: (note: string) => void;
  submitForm: () => void;
  requestDeletion: (reading: Reading) => void;
};

/** A `reading` of null starts a new one, with the last value and the current time. */
export function useReadingForm(
  { tracker, readings }: TrackerDisplay,
  reading: Reading | null,
): ReadingForm {
  const playHaptic = useHaptics();
  const input = useValueInput(tracker, (reading ?? readings.at(-1))?.valueBase ?? null, playHaptic);
  const [initialTime] = useState<ReadingTime>(() => reading ?? createReadingTime(new Date()));
  const [readingTime, setReadingTime] = useState(initialTime);
  const isTimeEdited = readingTime.takenAt !== initialTime.takenAt;
  const [isFuture, setIsFuture] = useState(false);
  const initialNote = reading?.note ?? '';
  const [note, setNote] = useState(initialNote);
  const { saveReading, requestDeletion } = useReadingActions(
    input.isEdited || isTimeEdited || note !== initialNote,
  );

  function changeReadingTime(nextTime: ReadingTime): void {
    setReadingTime(nextTime);
    setIsFuture(isFutureTime(nextTime, new Date()));
  }

  function submitForm(): void {
    const valueBase = input.submitValue();
    if (valueBase === null) {
      return;
    }
    const now = new Date();
    // A time that is left as it was stays valid after the device's clock is set back.
    if (isTimeEdited && isFutureTime(readingTime, now)) {
      setIsFuture(true);
      playHaptic('error');
      return;
    }
    const savedReading = {
      id: reading?.id ?? nanoid(),
      trackerId: tracker.id,
      valueBase,
      takenAt: readingTime.takenAt,
      utcOffsetMinutes: readingTime.utcOffsetMinutes,
      note: note.trim(),
      createdAt: reading?.createdAt ?? now.toISOString(),
      updatedAt: now.toISOString(),
    };
    saveReading(savedReading, { isNew: reading === null });
  }

  return {
    input,
    readingTime,
    timeErrorMessage: isFuture ? 'A reading can’t be in the future' : null,
    note,
    changeReadingTime,
    setNote,
    submitForm,
    requestDeletion,
  };
}
