import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { useServices } from '@/services/use-services';

/**
 * Asks before a screen with unsaved changes closes, whether by button, swipe or Android's back.
 * Returns `allowClosing`, to call after saving and before closing.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const isClosingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canClose =
      isClosingAllowed.current ||
      (await dialogs.requestConfirmation({
        title: 'Discard changes?',
        message: 'What you entered isn’t saved yet.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (canClose) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isClosingAllowed.current = true;
  }, []);
}
