import { useRef, useState, type ReactElement } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SheetPanel, type SheetPanelProps } from './sheet-panel';
import type { CloseSheet } from './use-sheet-animation';

type BottomSheetProps = Omit<SheetPanelProps, 'onHide' | 'closeSheetRef'>;

/** A picker or menu over the current screen. Mount it to open it, and unmount it in `onClose`. */
export function BottomSheet(panelProps: BottomSheetProps): ReactElement {
  const closeSheetRef = useRef<CloseSheet>(null);
  const [dismissal, setDismissal] = useState<{ finishClosing: () => void } | null>(null);

  // iOS cannot present a screen or a share sheet until it has dismissed the Modal.
  function dismissModal(finishClosing: () => void): void {
    setDismissal({ finishClosing });
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={dismissal === null}
      onDismiss={dismissal?.finishClosing}
      onRequestClose={() => closeSheetRef.current?.()}
    >
      {/* A Modal covers the whole window, so the insets of the screen below do not apply. */}
      <SafeAreaProvider>
        {/* On Android a Modal is a separate window, which needs its own gesture root. */}
        <GestureHandlerRootView>
          <SheetPanel
            {...panelProps}
            closeSheetRef={closeSheetRef}
            onHide={Platform.OS === 'ios' ? dismissModal : undefined}
          />
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}
