import { confirmAction } from '@/store/dialogStore';

export function confirmDiscard(
  message = "What you entered here hasn't been saved.",
): Promise<boolean> {
  return confirmAction({
    title: 'Discard changes?',
    message,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
