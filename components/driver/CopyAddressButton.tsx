import type { StopKind } from '@dockmile/domain/stop';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/core/Button';
import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useAppRuntime';
import { showToast } from '@/store/toastStore';

interface CopyAddressButtonProps {
  stopKind: StopKind;
  address: string;
}

export function CopyAddressButton({ stopKind, address }: CopyAddressButtonProps): ReactElement {
  const { system } = useServices();

  async function copyAddress(): Promise<void> {
    await system.copyText(address);
    showToast('Address copied', 'success');
  }

  return (
    <Button
      isCompact
      label="Copy address"
      accessibilityLabel={`Copy address of the ${stopKind}`}
      variant="secondary"
      icon="content-copy"
      onPress={copyAddress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginVertical: spacing.xs },
});
