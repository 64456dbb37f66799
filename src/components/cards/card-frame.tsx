import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { CardSize } from '@/domain/dashboards/card';
import { CARD_PADDING } from '@/theme/metrics';

import { getAccessibilityActionProps, type AccessibilityAction } from '../accessibility-actions';
import { Surface } from '../surface';
import { useCardDimensions } from './use-card-dimensions';

/** A card with no handlers, as in a preview or in reorder mode, does not respond to touch. */
export type CardInteraction = {
  onPress?: () => void;
  onLongPress?: () => void;
  /** Offered by a screen reader. */
  accessibilityActions?: readonly AccessibilityAction[];
};

type CardFrameProps = CardInteraction & {
  size: CardSize;
  /** The whole card as one sentence. */
  spokenText: string;
  children: ReactNode;
  /** Controls of their own, such as a ruler. They follow the pressable area and do not trigger it. */
  controls?: ReactNode;
};

export const LONG_PRESS_DELAY_MS = 350;

export function CardFrame({
  size,
  spokenText,
  children,
  controls,
  onPress,
  onLongPress,
  accessibilityActions = [],
}: CardFrameProps): ReactElement {
  const { width, height } = useCardDimensions(size);
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Surface style={[{ width, height }, isPressed && styles.pressed]}>
      <Pressable
        role={onPress ? 'button' : undefined}
        // TalkBack offers to activate any focusable Pressable.
        focusable={onPress !== undefined}
        aria-label={spokenText}
        {...getAccessibilityActionProps(accessibilityActions)}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onPress={onPress}
        onLongPress={onLongPress}
        onPressIn={() => setIsPressed(onPress !== undefined)}
        onPressOut={() => setIsPressed(false)}
        style={styles.content}
      >
        {children}
      </Pressable>
      {controls}
    </Surface>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    paddingHorizontal: CARD_PADDING,
    paddingTop: CARD_PADDING,
    paddingBottom: 12,
  },
  pressed: { transform: [{ scale: 0.975 }] },
});
