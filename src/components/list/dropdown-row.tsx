import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING } from '@/theme/metrics';

import { DropdownChip } from '../dropdown-chip';
import { Text } from '../text';

type DropdownRowProps = Omit<ComponentProps<typeof DropdownChip>, 'label'> & {
  title: string;
  /** The chip's name for a screen reader. Defaults to `title`. */
  spokenLabel?: string;
};

/** A title and its `DropdownChip`, which wraps to a second line where the two do not fit. */
export function DropdownRow({
  title,
  spokenLabel = title,
  ...chipProps
}: DropdownRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text aria-hidden>{title}</Text>
      <DropdownChip {...chipProps} label={spokenLabel} />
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
