import type { Load } from '@dockmile/domain/load';
import type { ReactElement } from 'react';

import { Card } from '@/components/core/Card';
import { AMOUNT_INPUT, EMAIL_INPUT, IDENTIFIER_INPUT } from '@/components/core/inputPresets';
import { hasLockedBillingTerms } from '@/lib/loadForm/loadUpdate';

import { BrokerSuggestions } from './BrokerSuggestions';
import { DuplicateLoadNotice } from './DuplicateLoadNotice';
import { LoadTextField } from './LoadTextField';
import { LockedBillingTerms } from './LockedBillingTerms';

interface BrokerCardProps {
  loadId: string;
  savedLoad?: Load;
}

export function BrokerCard({ loadId, savedLoad }: BrokerCardProps): ReactElement {
  return (
    <Card title="Broker and rate">
      <LoadTextField name="brokerName" label="Broker" autoCapitalize="words" />
      <BrokerSuggestions />
      <LoadTextField
        {...EMAIL_INPUT}
        name="brokerEmail"
        label="Broker email"
        placeholder="Where invoices go"
      />
      {savedLoad && hasLockedBillingTerms(savedLoad) ? (
        <LockedBillingTerms load={savedLoad} />
      ) : (
        <LoadTextField {...AMOUNT_INPUT} name="rateCents" label="Rate" />
      )}
      <LoadTextField
        {...IDENTIFIER_INPUT}
        multiline
        name="referenceNumbers"
        label="Reference numbers"
        hint="Load number first, separated by commas."
      />
      <DuplicateLoadNotice loadId={loadId} />
    </Card>
  );
}
