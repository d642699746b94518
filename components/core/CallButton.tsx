import { formatPhoneNumber } from '@dockmile/domain/phoneNumber';
import type { ReactElement } from 'react';

import { useServices } from '@/hooks/useAppRuntime';
import { showToast } from '@/store/toastStore';

import { IconButton } from './IconButton';

/** Opens the dialer. `phone` is in E.164. */
export function CallButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const { system } = useServices();

  function startCall(): void {
    system
      .openUrl(`tel:${phone}`)
      .catch(() => showToast(`The call didn't start. The number is ${formatPhoneNumber(phone)}.`));
  }

  return <IconButton icon="call" color="success" label={`Call ${name}`} onPress={startCall} />;
}
