import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { CARD_PADDING } from '@/theme/metrics';

/** A label and its `DropdownChip`, which moves to a line of its own where the two do not fit. */
export function ChipRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <Text aria-hidden>{label}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingLeft: CARD_PADDING,
    paddingRight: 12,
    paddingVertical: 8,
  },
});
