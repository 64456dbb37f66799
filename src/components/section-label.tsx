import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './text';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="label" color="textMuted" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: 8, marginHorizontal: 2 },
});
