import { type DateRange, dateRangeSchema } from '@dockmile/domain/revenue';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/core/Button';
import { FormDateTimeField } from '@/components/core/FormDateTimeField';
import { FormSheet } from '@/components/core/FormSheet';

interface CustomRangeSheetProps {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

export function CustomRangeSheet({
  initialRange,
  onApply,
  onClose,
}: CustomRangeSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(dateRangeSchema),
    defaultValues: initialRange,
  });
  const submitRange = handleSubmit((values) => {
    onApply({ ...initialRange, ...values });
    onClose();
  });

  return (
    <FormSheet
      title="Date range"
      onClose={onClose}
      footer={<Button label="Show revenue" onPress={submitRange} />}
    >
      <FormDateTimeField
        control={control}
        name="from"
        dependentName="to"
        mode="date"
        label="From"
      />
      <FormDateTimeField control={control} name="to" mode="date" label="To" />
    </FormSheet>
  );
}
