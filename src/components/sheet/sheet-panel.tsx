import { useImperativeHandle, type ReactElement, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHEET_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { SheetHeader, type SheetHeaderProps } from './sheet-header';
import { useSheetAnimation, type CloseSheet } from './use-sheet-animation';

export type SheetPanelProps = SheetHeaderProps & {
  /** By default the sheet is as tall as its content. */
  isFullHeight?: boolean;
  /** Called once the sheet is off screen. `onClose` then waits for a call of `finishClosing`. */
  onHide?: (finishClosing: () => void) => void;
  closeSheetRef?: Ref<CloseSheet>;
  children: (closeSheet: CloseSheet) => ReactNode;
};

const TOP_MARGIN = 16;

/** A sheet over a dimmed backdrop, for a `transparentModal` route. `onClose` removes it. */
export function SheetPanel({
  isFullHeight = false,
  children,
  onClose,
  onHide = (finishClosing) => finishClosing(),
  closeSheetRef,
  ...headerProps
}: SheetPanelProps): ReactElement {
  const { colors, backdropColor } = useTheme();
  const { top } = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const { offsetY, swipeGesture, closeSheet } = useSheetAnimation(windowHeight, (afterClose) =>
    onHide(() => {
      onClose();
      afterClose?.();
    }),
  );
  useImperativeHandle(closeSheetRef, () => closeSheet);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offsetY.get() / windowHeight }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return (
    <View style={[styles.container, { paddingTop: top + TOP_MARGIN }]}>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor: backdropColor }, backdropStyle]}
      >
        <Pressable focusable={false} onPress={() => closeSheet()} style={styles.fill} />
      </Animated.View>
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={() => closeSheet()}
        style={[
          styles.panel,
          isFullHeight && styles.fill,
          { backgroundColor: colors.background, boxShadow: `0px -1px 0px ${colors.border}` },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={swipeGesture}>
          <View collapsable={false}>
            <SheetHeader {...headerProps} hasGrabber onClose={() => closeSheet()} />
          </View>
        </GestureDetector>
        {children(closeSheet)}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  fill: { flex: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: SHEET_RADIUS, borderTopRightRadius: SHEET_RADIUS },
});
