import type { FactoringSettings } from '@dockmile/domain/company';
import { getInvoiceRecipient, type InvoiceSnapshot } from '@dockmile/domain/invoice';
import type { Load } from '@dockmile/domain/load';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/core/ListRow';
import { ListSection } from '@/components/core/ListSection';
import { useMember } from '@/hooks/useSession';

import { LoadFieldSheet } from './LoadFieldSheet';

interface BillToSectionProps {
  load: Load;
  factoring: FactoringSettings | null;
  /** Given for an issued invoice, whose broker and references are fixed. */
  snapshot?: InvoiceSnapshot;
}

export function BillToSection({ load, factoring, snapshot }: BillToSectionProps): ReactElement {
  const { company } = useMember();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { referenceNumbers } = snapshot ?? load;
  const openLoadForm = snapshot ? undefined : () => router.push(`/loads/${load.id}/edit`);

  return (
    <>
      <ListSection title="Bill to">
        <ListRow
          icon="business"
          label={snapshot?.broker.name ?? load.brokerName}
          onPress={openLoadForm}
        />
        <ListRow
          icon="tag"
          label="Reference numbers"
          description={referenceNumbers.join('\n') || 'None yet'}
          onPress={openLoadForm}
        />
        <ListRow
          icon="mail-outline"
          label={`Email to ${factoring?.factorName ?? 'the broker'}`}
          description={getInvoiceRecipient(factoring, load, company) ?? 'No email yet'}
          onPress={factoring ? undefined : () => setIsSheetOpen(true)}
        />
      </ListSection>
      {isSheetOpen && (
        <LoadFieldSheet load={load} field="email" onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
