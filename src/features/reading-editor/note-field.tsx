import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { TextInput } from '@/components/text-input';
import { useIsShortWindow } from '@/components/use-window-layout';
import { MAX_NOTE_LENGTH } from '@/domain/trackers/reading';
import { CARD_PADDING } from '@/theme/metrics';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';

type NoteFieldProps = { note: string; onChange: (note: string) => void; onFocus: () => void };

export const NoteField = memo(function NoteField({
  note,
  onChange,
  onFocus,
}: NoteFieldProps): ReactElement {
  return (
    <View style={[styles.row, !useIsShortWindow() && styles.tallRow]}>
      <TextInput
        aria-label="Note"
        placeholder="Add a note"
        value={note}
        multiline
        scrollEnabled={false}
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={onChange}
        onFocus={onFocus}
        style={styles.input}
      />
      <Text
        aria-label={`${note.length} of ${MAX_NOTE_LENGTH} characters`}
        variant="scale"
        color={note.length < MAX_NOTE_LENGTH ? 'textMuted' : 'danger'}
        maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
        style={styles.counter}
      >
        {note.length}/{MAX_NOTE_LENGTH}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, paddingHorizontal: CARD_PADDING },
  tallRow: { paddingVertical: 4 },
  input: {
    flex: 1,
    paddingHorizontal: 0,
    paddingTop: 11,
    paddingBottom: 11,
    textAlignVertical: 'top',
  },
  counter: { paddingBottom: 14 },
});
