import { Alert } from 'react-native';

import type { ConfirmationRequest, DialogService } from '@/services/services';

import { dropConcurrentCalls } from './drop-concurrent-calls';

function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      request.title,
      request.message,
      [
        { text: request.cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: request.confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ],
      // On Android, the back button or a tap outside closes the dialog with no button press.
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export const deviceDialogs: DialogService = {
  requestConfirmation: dropConcurrentCalls(requestConfirmation, false),
};
