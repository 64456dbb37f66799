import { useCallback } from 'react';

import { getClipboardText, type FormattedQuantity } from '@/domain/units/formatted-quantity';
import { useServices } from '@/services/use-services';

import type { Notice } from './notice';
import { useHaptics } from './use-haptics';

/** Returns a function that copies a quantity and resolves to the content for `showToast`. */
export function useCopyQuantity(): (quantity: FormattedQuantity) => Promise<Notice> {
  const { clipboard } = useServices();
  const playHaptic = useHaptics();
  return useCallback(
    async (quantity) => {
      try {
        await clipboard.writeText(getClipboardText(quantity));
      } catch {
        return { message: 'Couldn’t copy. Try again.', isError: true };
      }
      playHaptic('success');
      return { message: 'Copied' };
    },
    [clipboard, playHaptic],
  );
}
