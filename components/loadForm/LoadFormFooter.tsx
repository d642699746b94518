import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { useLoadFormContext } from '@/hooks/useLoadForm';
import type { FieldName } from '@/lib/loadForm/fieldReadings';

/** The fields that can be invalid, in screen order. */
const FIELD_LABELS: [FieldName, string][] = [
  ['brokerName', 'Broker'],
  ['brokerEmail', 'Broker email'],
  ['referenceNumbers', 'Reference numbers'],
  ['rateCents', 'Rate'],
  ['pickup.facilityName', 'Pickup facility'],
  ['pickup.address', 'Pickup address'],
  ['pickup.localDate', 'Pickup date'],
  ['delivery.facilityName', 'Delivery facility'],
  ['delivery.address', 'Delivery address'],
  ['delivery.localDate', 'Delivery date'],
  ['detentionFreeMinutes', 'Free time'],
  ['detentionHourlyRateCents', 'Detention per hour'],
];

/** Repeats the first error, because only a text field can take the focus and scroll into view. */
export function LoadFormFooter({ onSave }: { onSave: () => Promise<unknown> }): ReactElement {
  const { control, getFieldState } = useLoadFormContext();
  const formState = useFormState({ control });
  const [firstError] = FIELD_LABELS.flatMap(([name, fieldLabel]) => {
    const { error } = getFieldState(name, formState);
    return error ? [`${fieldLabel}: ${error.message}`] : [];
  });
  return (
    <>
      {firstError !== undefined && (
        <Text role="alert" variant="small" color="error" isCentered>
          {firstError}
        </Text>
      )}
      <Button label="Save" onPress={onSave} />
    </>
  );
}
