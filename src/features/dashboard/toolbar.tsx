import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollEdgeFade } from '@/components/screen/scroll-edge-fade';
import { useBottomInset } from '@/components/use-window-layout';
import { SCREEN_MARGIN } from '@/theme/metrics';

/** A row of controls below the grid. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.toolbar, { paddingBottom: useBottomInset() }]}>
      <ScrollEdgeFade />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 6,
  },
});
