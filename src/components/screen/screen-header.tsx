import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/theme/metrics';

import { useIsShortWindow } from '../use-window-layout';

type ScreenHeaderProps = {
  leading: ReactNode;
  trailing?: ReactNode;
  /** Centered; usually a `HeaderTitle`. */
  children: ReactNode;
};

export function ScreenHeader({ leading, trailing, children }: ScreenHeaderProps): ReactElement {
  return (
    <View style={[styles.header, useIsShortWindow() && styles.shortHeader]}>
      <View style={styles.side}>{leading}</View>
      <View style={styles.center}>{children}</View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 11,
  },
  shortHeader: { paddingVertical: 4 },
  side: { minWidth: MIN_TOUCH_SIZE },
  center: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
});
