import type { InvoiceLineItem } from '@dockmile/domain/invoice';
import { formatCents } from '@dockmile/domain/money';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/core/Button';
import { ChipTabs } from '@/components/core/ChipTabs';
import { FormSheet } from '@/components/core/FormSheet';
import { FormTextField } from '@/components/core/FormTextField';
import { AMOUNT_INPUT } from '@/components/core/inputPresets';
import { SwitchRow } from '@/components/core/SwitchRow';
import { chargeFormSchema } from '@/lib/invoices/draftCharges';

interface ChargeSheetProps {
  /** Undefined for a new charge. */
  charge?: InvoiceLineItem;
  onSave: (values: InvoiceLineItem) => void;
  onRemove?: () => void;
  onClose: () => void;
}

const COMMON_LABELS = ['Fuel surcharge', 'Extra stop', 'Layover', 'Driver assist', 'Tarp'];

export function ChargeSheet({ charge, onSave, onRemove, onClose }: ChargeSheetProps): ReactElement {
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(chargeFormSchema),
    defaultValues: {
      label: charge?.label ?? '',
      amountCents: charge ? formatCents(Math.abs(charge.amountCents)) : '',
      isCredit: charge !== undefined && charge.amountCents < 0,
    },
  });
  const { field: creditField } = useController({ control, name: 'isCredit' });
  const currentLabel = useWatch({ control, name: 'label' });

  function selectLabel(label: string): void {
    setValue('label', label, { shouldDirty: true, shouldValidate: true });
    setFocus('amountCents');
  }

  return (
    <FormSheet
      title={charge ? 'Edit charge' : 'New charge'}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save charge" onPress={handleSubmit(onSave)} />}
    >
      {!charge && (
        <ChipTabs
          tabs={COMMON_LABELS.map((label) => ({ value: label, label }))}
          selectedValue={currentLabel}
          onSelect={selectLabel}
        />
      )}
      <FormTextField
        control={control}
        name="label"
        label="Description"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('amountCents')}
      />
      <FormTextField {...AMOUNT_INPUT} control={control} name="amountCents" label="Amount" />
      <SwitchRow
        label="Subtract from the total"
        description="For an advance or a discount."
        value={creditField.value}
        onValueChange={creditField.onChange}
      />
      {onRemove && (
        <Button isCompact variant="destructive" label="Remove charge" onPress={onRemove} />
      )}
    </FormSheet>
  );
}
