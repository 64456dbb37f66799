import { useCallback } from 'react';

import type { HapticEffect } from '@/services/services';
import { useServices } from '@/services/use-services';
import { selectSettings } from '@/store/settings-slice';
import { useAppSelector } from '@/store/store-hooks';

/** Returns a function that plays an effect unless the user has switched haptics off. */
export function useHaptics(): (effect: HapticEffect) => void {
  const { haptics } = useServices();
  const isHapticsEnabled = useAppSelector((state) => selectSettings(state).isHapticsEnabled);
  return useCallback(
    (effect) => {
      if (isHapticsEnabled) {
        haptics.playEffect(effect);
      }
    },
    [haptics, isHapticsEnabled],
  );
}
