import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tracker } from '@/domain/trackers/tracker';
import { getTintColor } from '@/theme/get-tint-color';
import { PILL_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { Icon } from '../icon';
import { Touchable } from '../touchable';

type AddReadingButtonProps = { tracker: Tracker; onPress?: () => void };

/** The width by which the button overlaps a card's content. */
export const ADD_BUTTON_CLEARANCE = 30;
const TARGET_SIZE = 54;
const DISC_SIZE = 34;

/** The "+" in the corner of a tracker card. Without `onPress` it is not interactive. */
export function AddReadingButton({ tracker, onPress }: AddReadingButtonProps): ReactElement {
  const theme = useTheme();
  const disc = (
    <View style={[styles.disc, { backgroundColor: getTintColor(theme, tracker.color) }]}>
      <Icon icon={Plus} size={18} color={tracker.color} />
    </View>
  );
  if (onPress === undefined) {
    return <View style={[styles.target, styles.inactive]}>{disc}</View>;
  }
  return (
    <Touchable
      aria-label={`Add reading to ${tracker.name}`}
      onPress={() => onPress()}
      style={styles.target}
    >
      {disc}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inactive: { pointerEvents: 'none' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
  },
});
