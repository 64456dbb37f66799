import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { CARD_RADIUS, PILL_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

const GRIP_HEIGHT = 16;

/** Marks a card as movable. It also covers the card, so that no touch reaches a control. */
export function DragGrip(): ReactElement {
  const { accentFill } = useTheme().colors;
  return (
    <View aria-hidden style={[styles.outline, { borderColor: accentFill }]}>
      <View style={[styles.grip, { backgroundColor: accentFill }]}>
        <Icon icon={GripHorizontal} size={GRIP_HEIGHT} color="onAccent" />
      </View>
    </View>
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
