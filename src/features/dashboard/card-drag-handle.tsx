import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/icon';
import { CARD_RADIUS, PILL_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

const GRIP_HEIGHT = 16;

/**
 * Covers a card in reorder mode. Mounting it creates the native drag gesture anew, which matters on
 * iOS: with gesture-handler 2, a gesture that outlives a screen change can leave its item stuck.
 */
export function CardDragHandle(): ReactElement {
  const { accentFill } = useTheme().colors;
  return (
    <Sortable.Handle style={[styles.outline, { borderColor: accentFill }]}>
      <View style={[styles.grip, { backgroundColor: accentFill }]}>
        <Icon icon={GripHorizontal} size={GRIP_HEIGHT} color="onAccent" />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
  },
  grip: { marginTop: -GRIP_HEIGHT / 2, paddingHorizontal: 10, borderRadius: PILL_RADIUS },
});
