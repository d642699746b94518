import { RECEIPT_KINDS } from '@dockmile/domain/document';
import type { Load } from '@dockmile/domain/load';
import { amountTextSchema } from '@dockmile/domain/money';
import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';
import * as z from 'zod';

import { getDocumentLabel } from '@/lib/documents/documentLabels';
import { goBack } from '@/lib/navigation';
import type { LocalFile } from '@/services/picker';
import { confirmAction } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';

import { useDiscardGuard } from './useDiscardGuard';
import { useSaveChanges } from './useWriteQueue';

const receiptFormSchema = z.object({
  receiptKind: z.enum(RECEIPT_KINDS),
  amountCents: amountTextSchema,
  file: z.custom<LocalFile>(Boolean, 'Add a photo of the receipt'),
});
type Receipt = z.output<typeof receiptFormSchema>;
export type ReceiptControl = Control<z.input<typeof receiptFormSchema>, unknown, Receipt>;

export function useReceiptForm(load: Load): {
  control: ReceiptControl;
  submitForm: () => Promise<void>;
} {
  const saveChanges = useSaveChanges();
  const form = useForm({
    resolver: zodResolver(receiptFormSchema),
    defaultValues: { receiptKind: 'lumper', amountCents: '' },
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  async function saveReceipt({ file, ...fields }: Receipt): Promise<void> {
    if (!(await confirmIfDuplicate(load, fields))) return;
    if (!(await saveChanges(load, { type: 'receipt', ...fields, files: [file] }))) return;
    showToast('Receipt saved', 'success');
    allowLeaving();
    goBack();
  }

  return { control: form.control, submitForm: form.handleSubmit(saveReceipt) };
}

/** A second photo of one receipt would be offered as a second invoice line. */
async function confirmIfDuplicate(load: Load, receipt: Omit<Receipt, 'file'>): Promise<boolean> {
  const duplicate = load.documents.find(
    ({ receiptKind, amountCents }) =>
      receiptKind === receipt.receiptKind && amountCents === receipt.amountCents,
  );
  if (!duplicate) return true;
  return confirmAction({
    title: 'Is this a second receipt?',
    message: `This load already has "${getDocumentLabel(duplicate)}". Add this one only if you paid twice.`,
    confirmLabel: 'Yes, I paid twice',
  });
}
