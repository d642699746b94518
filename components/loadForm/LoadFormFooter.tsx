import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import type { LoadEditor } from '@/hooks/useLoadForm';
import { useDuplicateLoad } from '@/hooks/useLoadLookups';
import { formatCount } from '@/lib/formatCount';
import type { FieldName } from '@/lib/loadForm/formSchema';

import { useHighlightedFieldCount } from './fieldReview';

/** The fields that can be invalid, in screen order. */
const FIELD_LABELS: [FieldName, string][] = [
  ['brokerName', 'Broker'],
  ['brokerEmail', 'Broker email'],
  ['rateCents', 'Rate'],
  ['referenceNumbers', 'Reference numbers'],
  ['pickup.facilityName', 'Pickup facility'],
  ['pickup.address', 'Pickup address'],
  ['pickup.localDate', 'Pickup date'],
  ['delivery.facilityName', 'Delivery facility'],
  ['delivery.address', 'Delivery address'],
  ['delivery.localDate', 'Delivery date'],
  ['detentionHourlyRateCents', 'Detention hourly rate'],
  ['detentionFreeMinutes', 'Detention free time'],
];

export function LoadFormFooter({ editor }: { editor: LoadEditor }): ReactElement {
  return (
    <>
      <FooterMessage editor={editor} />
      <Button label="Save" onPress={editor.saveLoad} />
    </>
  );
}

/**
 * Repeats the most important error or warning, because its field can be off screen: a failed
 * submit scrolls only to a text field, by focusing it.
 */
function FooterMessage({ editor }: { editor: LoadEditor }): ReactElement | null {
  const { control, getFieldState } = editor.form;
  const formState = useFormState({ control });
  const duplicateLoad = useDuplicateLoad(editor.loadId);
  const highlightedFieldCount = useHighlightedFieldCount();
  const [firstError] = FIELD_LABELS.flatMap(([name, fieldLabel]) => {
    const { error } = getFieldState(name, formState);
    return error ? [`${fieldLabel}: ${error.message}`] : [];
  });

  if (firstError !== undefined) {
    return (
      <Text role="alert" variant="small" color="error" isCentered>
        {firstError}
      </Text>
    );
  }
  if (!duplicateLoad && highlightedFieldCount === 0) return null;
  return (
    <Text variant="small" color="goldTint" isCentered>
      {duplicateLoad
        ? 'Another load has this load number.'
        : `${formatCount(highlightedFieldCount, 'highlighted field')} to check before saving.`}
    </Text>
  );
}
