import { type ReactElement, useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useBackButton } from '@/hooks/useBackButton';
import {
  closeDialog,
  type ConfirmationRequest,
  type OptionRequest,
  useDialogStore,
} from '@/store/dialogStore';

import { Button } from './Button';
import { ListRow } from './ListRow';
import { ListSection } from './ListSection';
import { SheetSurface } from './SheetSurface';
import { Text } from './Text';

/**
 * Shows the dialogs of `confirmAction` and `chooseOption`. It is an overlay and not a native modal,
 * because iOS cannot present a picker or a share sheet while a modal is closing.
 */
export function DialogHost(): ReactElement | null {
  const dialog = useDialogStore((state) => state.dialog);

  useBackButton(dialog && dismissDialog);
  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  if (!dialog) return null;
  return (
    <Animated.View entering={FadeIn.duration(150)} style={StyleSheet.absoluteFill}>
      <SheetSurface
        title={dialog.title}
        onClose={dismissDialog}
        footer={dialog.kind === 'confirmation' && <ConfirmationButtons {...dialog} />}
      >
        {dialog.message !== undefined && <Text color="textSecondary">{dialog.message}</Text>}
        {dialog.kind === 'options' && <OptionRows options={dialog.options} />}
      </SheetSurface>
    </Animated.View>
  );
}

function dismissDialog(): void {
  closeDialog(null);
}

function ConfirmationButtons({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
}: ConfirmationRequest): ReactElement {
  return (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => closeDialog(true)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => closeDialog(false)} />
    </>
  );
}

function OptionRows({ options }: Pick<OptionRequest<unknown>, 'options'>): ReactElement {
  return (
    <ListSection>
      {options.map(({ value, isDestructive, ...rowProps }, index) => (
        <ListRow
          key={index}
          tone={isDestructive ? 'error' : 'action'}
          onPress={() => closeDialog(value)}
          {...rowProps}
        />
      ))}
    </ListSection>
  );
}
