import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDialogStore } from '@/store/dialogStore';
import { registerOverlayHost, useOverlayHostStore } from '@/store/overlayHostStore';

import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

/**
 * Draws dialogs and toasts above `children`. A native modal covers the app's host, so each modal
 * has its own, and only the host that mounted last draws.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const hostId = useId();
  const isTopmost = useOverlayHostStore((state) => state.hostIds.at(-1) === hostId);
  const hasDialog = useDialogStore((state) => state.dialog !== null);
  useEffect(() => registerOverlayHost(hostId), [hostId]);

  return (
    <View style={styles.container}>
      <View aria-hidden={isTopmost && hasDialog} collapsable={false} style={styles.container}>
        {children}
      </View>
      {isTopmost && <DialogHost />}
      {isTopmost && <ToastHost />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
