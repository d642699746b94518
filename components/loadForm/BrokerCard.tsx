import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/core/Card';
import { EMAIL_INPUT, IDENTIFIER_INPUT } from '@/components/core/inputPresets';

import { BrokerSuggestions } from './BrokerSuggestions';
import { LoadTextField } from './LoadTextField';

/** `children` follow the reference numbers. */
export function BrokerCard({ children }: { children: ReactNode }): ReactElement {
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
      <LoadTextField
        {...IDENTIFIER_INPUT}
        multiline
        name="referenceNumbers"
        label="Reference numbers"
        hint="Load number first. Use commas."
      />
      {children}
    </Card>
  );
}
