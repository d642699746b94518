import { RECEIPT_KINDS } from '@dockmile/domain/document';
import { getLoadLabel, type Load } from '@dockmile/domain/load';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { ChipTabs } from '@/components/core/ChipTabs';
import { FormTextField } from '@/components/core/FormTextField';
import { AMOUNT_INPUT } from '@/components/core/inputPresets';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { useReceiptForm } from '@/hooks/useReceiptForm';
import { RECEIPT_KIND_LABELS } from '@/lib/documents/documentLabels';

import { ReceiptPhotoField } from './ReceiptPhotoField';

const KIND_TABS = RECEIPT_KINDS.map((value) => ({ value, label: RECEIPT_KIND_LABELS[value] }));

export function ReceiptForm({ load }: { load: Load }): ReactElement {
  const { control, submitForm } = useReceiptForm(load);
  return (
    <Screen
      header={<ScreenHeader title="Add receipt" subtitle={`Load ${getLoadLabel(load)}`} />}
      footer={<Button label="Save receipt" onPress={submitForm} />}
    >
      <ReceiptPhotoField control={control} />
      <Card title="What you paid for">
        <Controller
          control={control}
          name="receiptKind"
          render={({ field }) => (
            <ChipTabs tabs={KIND_TABS} selectedValue={field.value} onSelect={field.onChange} />
          )}
        />
        <FormTextField {...AMOUNT_INPUT} control={control} name="amountCents" label="Amount" />
      </Card>
    </Screen>
  );
}
