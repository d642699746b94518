import type { ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { confirmDiscard } from '@/lib/confirmDiscard';
import { closeDialog, useDialogStore } from '@/store/dialogStore';

import { OverlayHost } from './OverlayHost';
import { type SheetProps, SheetSurface } from './SheetSurface';

interface FormSheetProps extends SheetProps {
  hasUnsavedChanges?: boolean;
}

/**
 * A modal bottom sheet for a short form, open for as long as it is mounted. Do not open a picker,
 * the share sheet or the mail composer while it closes: iOS drops that presentation.
 */
export function FormSheet({
  hasUnsavedChanges,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  // A modal takes Android's back button from BackHandler, so DialogHost does not receive it.
  function handleBackButton(): void {
    if (useDialogStore.getState().dialog) closeDialog(null);
    else void requestClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={handleBackButton}
    >
      <OverlayHost>
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <SheetSurface {...sheetProps} onClose={() => void requestClose()} />
        </KeyboardAvoidingView>
      </OverlayHost>
    </Modal>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
