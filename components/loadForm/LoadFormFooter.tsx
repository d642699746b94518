import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import type { LoadEditor } from '@/hooks/useLoadForm';
import { useDuplicateLoad } from '@/hooks/useLoadLookups';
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

/**
 * Repeats the first error or the duplicate warning beside Save, because its field can be off
 * screen: a failed submit scrolls only to a text field, by focusing it.
 */
export function LoadFormFooter({ editor }: { editor: LoadEditor }): ReactElement {
  const { control, getFieldState } = editor.form;
  const duplicateLoad = useDuplicateLoad(editor.loadId);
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
      {firstError === undefined && duplicateLoad && (
        <Text variant="small" color="goldTint" isCentered>
          Another load has this load number.
        </Text>
      )}
      <Button label="Save" onPress={editor.saveLoad} />
    </>
  );
}
