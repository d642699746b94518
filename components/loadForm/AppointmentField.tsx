import type { StopKind } from '@dockmile/domain/stop';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { DateTimeField } from '@/components/core/DateTimeField';
import { useLoadFormContext } from '@/hooks/useLoadForm';

import { useReviewProps } from './fieldReview';

interface AppointmentFieldProps {
  name: `${StopKind}.${'localDate' | 'localStartTime' | 'localEndTime'}`;
  mode: 'date' | 'time';
  label: string;
  accessibilityLabel: string;
  suggestedValue?: string;
}

// An error on either date can be resolved by changing another appointment field.
const RULES = { deps: ['pickup.localDate' as const, 'delivery.localDate' as const] };

export function AppointmentField({ name, ...props }: AppointmentFieldProps): ReactElement {
  const { control } = useLoadFormContext();
  const { field, fieldState } = useController({ control, name, rules: RULES });
  const reviewProps = useReviewProps(name);
  return (
    <DateTimeField
      {...props}
      {...reviewProps}
      isOptional
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
