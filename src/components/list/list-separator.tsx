import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

export function ListSeparator(): ReactElement {
  return <View style={[styles.separator, { backgroundColor: useTheme().colors.border }]} />;
}

const styles = StyleSheet.create({
  separator: { height: 1, marginHorizontal: CARD_PADDING },
});
