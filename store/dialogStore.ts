import { create } from 'zustand';

import type { IconName } from '@/constants/icons';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface OptionRequest<Value> {
  title: string;
  message?: string;
  options: {
    value: Value;
    label: string;
    description?: string;
    icon: IconName;
    isDestructive?: boolean;
  }[];
}

type DialogContent =
  ({ kind: 'confirmation' } & ConfirmationRequest) | ({ kind: 'options' } & OptionRequest<unknown>);

interface DialogState {
  dialog: (DialogContent & { resolveAnswer: (answer: unknown) => void }) | null;
}

export const useDialogStore = create<DialogState>(() => ({ dialog: null }));

/** Asks the user a question, and resolves with true when they confirm. */
export async function confirmAction(request: ConfirmationRequest): Promise<boolean> {
  return (await openDialog({ kind: 'confirmation', ...request })) === true;
}

/** Shows a bottom sheet of options. Resolves with null when the user dismisses it. */
export async function chooseOption<const Value>(
  request: OptionRequest<Value>,
): Promise<Value | null> {
  return (await openDialog({ kind: 'options', ...request })) as Value | null;
}

export function closeDialog(answer: unknown): void {
  const { dialog } = useDialogStore.getState();
  useDialogStore.setState({ dialog: null });
  dialog?.resolveAnswer(answer);
}

function openDialog(content: DialogContent): Promise<unknown> {
  closeDialog(null);
  return new Promise((resolveAnswer) => {
    useDialogStore.setState({ dialog: { ...content, resolveAnswer } });
  });
}
