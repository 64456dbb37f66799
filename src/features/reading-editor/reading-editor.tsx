import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { ListSection } from '@/components/list/list-section';
import { SheetScreen } from '@/components/sheet/sheet-screen';
import { useStableCallback } from '@/components/use-stable-callback';
import { ValueFormLayout } from '@/components/value-input/value-form-layout';
import { ValueKeypad } from '@/components/value-input/value-keypad';
import { ValuePanel } from '@/components/value-input/value-panel';
import type { ReadingTimePart } from '@/domain/trackers/edit-reading-time';
import { formatReadingValue } from '@/domain/trackers/format-tracker-value';
import type { Reading } from '@/domain/trackers/reading';
import { describeLastReading } from '@/domain/trackers/summarize-readings';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { getDisplayText } from '@/domain/units/formatted-quantity';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

import { DateTimeRow } from './date-time-row';
import { NoteField } from './note-field';
import { ReadingTimePicker } from './reading-time-picker';
import { useReadingForm } from './use-reading-form';

/** `reading` is null for a new reading. */
type ReadingEditorProps = { display: TrackerDisplay; reading: Reading | null };

/** Below this height, the value, date and note fit above the keypad only in a compact form. */
const COMPACT_WINDOW_HEIGHT = 660;

function getCaption({ display, reading }: ReadingEditorProps): string {
  if (reading === null) {
    return describeLastReading(display);
  }
  const quantity = formatReadingValue(reading.valueBase, display.tracker, display.formatOptions);
  return `Saved as ${getDisplayText(quantity)}`;
}

export function ReadingEditor({ display, reading }: ReadingEditorProps): ReactElement {
  const form = useReadingForm(display, reading);
  const { closeScreen } = useScreenNavigation();
  const [openPart, setOpenPart] = useState<ReadingTimePart | null>(null);
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  // Android's picker is a dialog. On iOS it replaces the keypad.
  const isKeypadVisible = openPart === null || Platform.OS === 'android';

  function changeOpenPart(part: ReadingTimePart | null): void {
    Keyboard.dismiss();
    setOpenPart(part);
  }

  // Stable, so that a key press or ruler step renders neither the date nor the note.
  const togglePicker = useStableCallback((part: ReadingTimePart) => {
    changeOpenPart(part === openPart ? null : part);
  });
  const closePicker = useStableCallback(() => setOpenPart(null));

  return (
    <SheetScreen
      title={reading === null ? 'New reading' : 'Edit reading'}
      onClose={closeScreen}
      headerAction={
        reading && (
          <IconButton
            icon={Trash}
            label="Delete reading"
            color="danger"
            onPress={() => form.requestDeletion(reading)}
          />
        )
      }
    >
      <ValueFormLayout
        onSave={form.submitForm}
        keypad={
          <>
            {isKeypadVisible && (
              <ValueKeypad
                input={form.input}
                decimalSeparator={display.formatOptions.decimalSeparator}
              />
            )}
            {openPart !== null && (
              <ReadingTimePicker
                key={openPart}
                part={openPart}
                readingTime={form.readingTime}
                onChange={form.changeReadingTime}
                onClose={closePicker}
              />
            )}
          </>
        }
      >
        <ValuePanel
          input={form.input}
          display={display}
          caption={getCaption({ display, reading })}
          isCompact={isCompact}
          isRulerVisible={isKeypadVisible || !isCompact}
          onFocus={() => changeOpenPart(null)}
        />
        <ListSection>
          <DateTimeRow
            readingTime={form.readingTime}
            display={display}
            openPart={openPart}
            errorMessage={form.timeErrorMessage}
            onPress={togglePicker}
          />
          <NoteField note={form.note} onChange={form.setNote} onFocus={closePicker} />
        </ListSection>
      </ValueFormLayout>
    </SheetScreen>
  );
}
