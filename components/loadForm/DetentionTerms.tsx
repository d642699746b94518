import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/core/Card';
import { AMOUNT_INPUT } from '@/components/core/inputPresets';
import { ListRow } from '@/components/core/ListRow';
import { ListSection } from '@/components/core/ListSection';
import { Text } from '@/components/core/Text';
import { useLoadFormContext } from '@/hooks/useLoadForm';
import { useMember } from '@/hooks/useSession';
import { formatFreeHours } from '@/lib/freeHours';
import { formatOptionalCents } from '@/lib/loadForm/formValues';

import { LoadTextField } from './LoadTextField';

/** Stays expanded once opened, so that a field with an error is never hidden. */
export function DetentionTerms(): ReactElement {
  const { company } = useMember();
  const { control } = useLoadFormContext();
  const terms = useWatch({ control, name: ['detentionFreeMinutes', 'detentionHourlyRateCents'] });
  const [isExpanded, setIsExpanded] = useState(false);

  if (!isExpanded) {
    return (
      <ListSection>
        <ListRow
          icon="timer"
          tone="gold"
          label="Detention terms"
          description={terms.some(Boolean) ? 'Set for this load' : 'Company defaults'}
          onPress={() => setIsExpanded(true)}
        />
      </ListSection>
    );
  }
  return (
    <Card title="Detention terms">
      <LoadTextField
        name="detentionFreeMinutes"
        label="Free time (hours)"
        keyboardType="decimal-pad"
        placeholder={formatFreeHours(company.detentionFreeMinutes)}
      />
      <LoadTextField
        {...AMOUNT_INPUT}
        name="detentionHourlyRateCents"
        label="Detention per hour"
        placeholder={formatOptionalCents(company.detentionHourlyRateCents) || 'Not billed'}
      />
      <Text variant="small" color="textMuted">
        For this load only. An empty field uses your company default.
      </Text>
    </Card>
  );
}
