import { type Load, SHORT_PAY_REASONS, type ShortPayReason } from '@dockmile/domain/load';
import { formatCents, parseAmountCents } from '@dockmile/domain/money';
import { getAmountDueCents, SHORT_PAY_REASON_LABELS } from '@dockmile/domain/payment';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/core/Button';
import { FormDateTimeField } from '@/components/core/FormDateTimeField';
import { FormSheet } from '@/components/core/FormSheet';
import { FormTextField } from '@/components/core/FormTextField';
import { AMOUNT_INPUT } from '@/components/core/inputPresets';
import { SelectField } from '@/components/core/SelectField';
import type { IconName } from '@/constants/icons';
import { useSaveChanges } from '@/hooks/useWriteQueue';
import { getDeviceDate } from '@/lib/formatDates';
import { createPaymentFormSchema } from '@/lib/invoices/paymentForm';
import { chooseOption } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';

interface MarkPaidSheetProps {
  load: Load;
  onClose: () => void;
}

const REASON_ICONS: Record<ShortPayReason, IconName> = {
  factoring_fee: 'account-balance',
  quick_pay_fee: 'bolt',
  deduction: 'remove-circle-outline',
};

const REASON_OPTIONS = SHORT_PAY_REASONS.map((reason) => ({
  value: reason,
  label: SHORT_PAY_REASON_LABELS[reason],
  icon: REASON_ICONS[reason],
}));

export function MarkPaidSheet({ load, onClose }: MarkPaidSheetProps): ReactElement {
  const saveChanges = useSaveChanges();
  const amountDueCents = getAmountDueCents(load);
  const today = getDeviceDate();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createPaymentFormSchema(amountDueCents, today)),
    defaultValues: {
      paidDate: today,
      paidAmountCents: formatCents(amountDueCents),
      shortPayReason: null,
    },
  });
  const { field: reasonField } = useController({ control, name: 'shortPayReason' });
  const amountText = useWatch({ control, name: 'paidAmountCents' });
  const differenceCents = amountDueCents - (parseAmountCents(amountText) ?? amountDueCents);

  async function chooseReason(): Promise<void> {
    const reason = await chooseOption({ title: 'Why was it paid short?', options: REASON_OPTIONS });
    if (reason) reasonField.onChange(reason);
  }

  const submitPayment = handleSubmit(async (input) => {
    if (!(await saveChanges(load, { type: 'mark_paid', input }))) return;
    onClose();
    showToast('Marked paid', 'success');
  });

  return (
    <FormSheet
      title="Record payment"
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save payment" onPress={submitPayment} />}
    >
      <FormTextField
        {...AMOUNT_INPUT}
        selectTextOnFocus
        control={control}
        name="paidAmountCents"
        label="Amount received"
        hint={`${formatCents(amountDueCents)} is due.`}
      />
      {differenceCents > 0 && (
        <SelectField
          label="Reason for the difference"
          hint={`${formatCents(differenceCents)} short. Nothing will stay outstanding.`}
          valueText={reasonField.value ? SHORT_PAY_REASON_LABELS[reasonField.value] : null}
          errorMessage={formState.errors.shortPayReason?.message}
          onPress={chooseReason}
        />
      )}
      <FormDateTimeField control={control} name="paidDate" mode="date" label="Date received" />
    </FormSheet>
  );
}
