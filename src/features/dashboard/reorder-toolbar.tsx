import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';

import { Toolbar } from './toolbar';

export function ReorderToolbar({ onDone }: { onDone: () => void }): ReactElement {
  return (
    <Toolbar>
      <Text
        variant="control"
        color="textMuted"
        maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
        style={styles.hint}
      >
        Hold a card, then&nbsp;drag&nbsp;it.
      </Text>
      <Button label="Done" onPress={onDone} style={styles.button} />
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1, paddingLeft: 4, paddingRight: 12 },
  button: { minWidth: 112 },
});
