import type { DepartureRange } from '@dockmile/domain/departure';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '@/components/core/Button';
import { DateTimeField } from '@/components/core/DateTimeField';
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
      <Controller
        control={control}
        name="date"
        rules={{ deps: 'time' }}
        render={({ field: { value, onChange }, fieldState }) => (
          <DateTimeField
            mode="date"
            label="Departure date"
            errorMessage={fieldState.error?.message}
            {...{ value, onChange }}
          />
        )}
      />
      <Controller
        control={control}
        name="time"
        render={({ field: { value, onChange }, fieldState }) => (
          <DateTimeField
            mode="time"
            label="Departure time"
            hint={`Local time at the stop (${zone.timeZoneAbbreviation}). The invoice shows it as entered manually.`}
            errorMessage={fieldState.error?.message}
            {...{ value, onChange }}
          />
        )}
      />
    </FormSheet>
  );
}
