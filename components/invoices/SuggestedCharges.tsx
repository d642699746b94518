import type { InvoiceLineItem } from '@dockmile/domain/invoice';
import { formatCents } from '@dockmile/domain/money';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { ListRow } from '@/components/core/ListRow';
import { ListSection } from '@/components/core/ListSection';
import type { InvoiceDraft } from '@/hooks/useInvoiceDraft';

/** The detention and receipts that the draft does not bill. */
export function SuggestedCharges({ draft }: { draft: InvoiceDraft }): ReactElement | null {
  if (draft.unbilledSuggestions.length === 0) return null;

  function addSuggestion(suggestion: InvoiceLineItem): void {
    draft.editDraft({ charges: [...draft.charges, { ...suggestion, followsSuggestion: true }] });
  }

  return (
    <ListSection title="You can also bill">
      {draft.unbilledSuggestions.map((suggestion) => (
        <ListRow
          key={suggestion.receiptDocumentId ?? suggestion.detentionStopKind}
          tone="gold"
          icon={suggestion.detentionStopKind ? 'timer' : 'receipt'}
          label={suggestion.label}
          description={formatCents(suggestion.amountCents)}
          accessory={
            <Button
              isCompact
              variant="secondary"
              label="Add"
              accessibilityLabel={`Add ${suggestion.label}, ${formatCents(suggestion.amountCents)}`}
              onPress={() => addSuggestion(suggestion)}
            />
          }
        />
      ))}
    </ListSection>
  );
}
