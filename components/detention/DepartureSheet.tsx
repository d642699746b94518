import type { DepartureRange } from '@dockmile/domain/departure';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/core/Button';
import { FormDateTimeField } from '@/components/core/FormDateTimeField';
import { FormSheet } from '@/components/core/FormSheet';
import {
  createDepartureSchema,
  getDepartureValues,
  type StopZone,
} from '@/lib/detention/departureForm';

interface DepartureSheetProps {
  title: string;
  initialDepartedAt: string;
  range: DepartureRange;
  zone: StopZone;
  onSave: (departedAt: string) => Promise<void>;
  onClose: () => void;
}

export function DepartureSheet({
  title,
  initialDepartedAt,
  range,
  zone,
  onSave,
  onClose,
}: DepartureSheetProps): ReactElement {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createDepartureSchema(range, zone)),
    defaultValues: getDepartureValues(initialDepartedAt, zone),
  });
  const submitDeparture = handleSubmit(({ departedAt }) => onSave(departedAt));

  return (
    <FormSheet
      title={title}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save departure" onPress={submitDeparture} />}
    >
      <FormDateTimeField
        control={control}
        name="date"
        dependentName="time"
        mode="date"
        label="Departure date"
      />
      <FormDateTimeField
        control={control}
        name="time"
        mode="time"
        label="Departure time"
        hint={`Local time at the stop (${zone.timeZoneAbbreviation}). The invoice shows it as entered manually.`}
      />
    </FormSheet>
  );
}
