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

/**
 * Absent when neither the company nor the load has detention terms. Stays expanded once opened, so
 * that a field with an error is never hidden.
 */
export function DetentionTerms(): ReactElement | null {
  const { company } = useMember();
  const { control } = useLoadFormContext();
  const terms = useWatch({ control, name: ['detentionFreeMinutes', 'detentionHourlyRateCents'] });
  const [isExpanded, setIsExpanded] = useState(false);

  if (!isExpanded) {
    const hasOwnTerms = terms.some(Boolean);
    if (!hasOwnTerms && company.detentionHourlyRateCents === null) return null;
    return (
      <ListSection>
        <ListRow
          icon="timer"
          tone="gold"
          label="Detention terms"
          description={hasOwnTerms ? 'Set for this load' : 'Company defaults'}
          onPress={() => setIsExpanded(true)}
        />
      </ListSection>
    );
  }
  return (
    <Card title="Detention terms">
      <LoadTextField
        {...AMOUNT_INPUT}
        name="detentionHourlyRateCents"
        label="Hourly rate"
        placeholder={formatOptionalCents(company.detentionHourlyRateCents) || 'Not billed'}
      />
      <LoadTextField
        name="detentionFreeMinutes"
        label="Free time (hours)"
        keyboardType="decimal-pad"
        placeholder={formatFreeHours(company.detentionFreeMinutes)}
      />
      <Text variant="small" color="textMuted">
        For this load only. An empty field uses your company default.
      </Text>
    </Card>
  );
}
