import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { ANIMATION_DURATION_MS } from '@/theme/metrics';

import { useBottomInset } from '../use-window-layout';
import { presentActiveToast, type ToastContent } from './show-toast';
import { ToastMessage } from './toast-message';

const TOP_MARGIN = 10;
const ACTION_BAR_CLEARANCE = 68;

const TOAST_CONFIG: ToastConfig = {
  // Until the first toast, the library renders this with empty `props`.
  message: ({ props, isVisible }: ToastConfigParams<Partial<ToastContent>>) =>
    props.message === undefined ? null : (
      <ToastMessage content={{ ...props, message: props.message }} isVisible={isVisible} />
    ),
};

/** A native modal covers the root view, so the focused screen mounts the only host. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isMotionReduced = useReducedMotion();
  useEffect(presentActiveToast, []);

  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      topOffset={top + TOP_MARGIN}
      bottomOffset={bottomInset + ACTION_BAR_CLEARANCE}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS }}
    />
  );
}
