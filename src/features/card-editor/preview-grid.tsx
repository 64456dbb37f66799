import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardDimensions } from '@/components/cards/use-card-dimensions';
import { useColumnCount } from '@/components/cards/use-column-count';
import { CARD_RADIUS, GRID_GAP } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

/** Shows a card over the outlines of two grid rows, so that its share of a dashboard is clear. */
export function PreviewGrid({ children }: { children: ReactNode }): ReactElement {
  const borderColor = useTheme().colors.border;
  const { width, height } = useCardDimensions('small');
  const cellCount = 2 * useColumnCount();
  return (
    <View style={styles.grid}>
      {Array.from({ length: cellCount }, (_, cellIndex) => (
        <View key={cellIndex} style={[styles.emptyCell, { width, height, borderColor }]} />
      ))}
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  emptyCell: { borderWidth: 1.5, borderStyle: 'dashed', borderRadius: CARD_RADIUS },
  card: { position: 'absolute' },
});
