import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { GRID_GAP, MIN_TOUCH_SIZE, PILL_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

/** Opens a card's menu in reorder mode, where a long press starts a drag. */
export function CardMenuButton({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-label="Card menu" onPress={onPress} style={styles.target}>
      <View style={[styles.badge, { backgroundColor: colors.text }]}>
        <Icon icon={Ellipsis} size={18} color="background" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: -GRID_GAP / 2,
    right: -GRID_GAP / 2,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
  },
  badge: { padding: 4, borderRadius: PILL_RADIUS },
});
