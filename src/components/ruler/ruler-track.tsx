import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { SURFACE_BORDER_WIDTH } from '../surface';
import { RULER_HEIGHT } from './ruler-metrics';

/** The sunken strip along the bottom edge of a `Surface`. */
export function RulerTrack(viewProps: Omit<ViewProps, 'style'>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[styles.track, { backgroundColor: colors.surfaceSunken, borderColor: colors.border }]}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    height: RULER_HEIGHT,
    borderTopWidth: 1,
    borderBottomLeftRadius: CARD_RADIUS - SURFACE_BORDER_WIDTH,
    borderBottomRightRadius: CARD_RADIUS - SURFACE_BORDER_WIDTH,
    overflow: 'hidden',
  },
});
