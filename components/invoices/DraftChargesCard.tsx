import type { InvoiceLineItem } from '@dockmile/domain/invoice';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/core/Button';
import type { InvoiceDraft } from '@/hooks/useInvoiceDraft';
import { editCharge } from '@/lib/invoices/draftCharges';

import { ChargesCard } from './ChargesCard';
import { ChargeSheet } from './ChargeSheet';

export function DraftChargesCard({ draft }: { draft: InvoiceDraft }): ReactElement {
  const { lineItems, charges, editDraft } = draft;
  const [isAdding, setIsAdding] = useState(false);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedCharge = charges.find((_, index) => index === editedIndex);

  function addCharge(values: InvoiceLineItem): void {
    editDraft({ charges: [...charges, { ...values, followsSuggestion: false }] });
    setIsAdding(false);
  }

  function updateCharge(values: InvoiceLineItem): void {
    editDraft({
      charges: charges.map((charge) =>
        charge === editedCharge ? editCharge(charge, values) : charge,
      ),
    });
    setEditedIndex(null);
  }

  function removeCharge(): void {
    editDraft({ charges: charges.filter((charge) => charge !== editedCharge) });
    setEditedIndex(null);
  }

  return (
    <>
      <ChargesCard
        lineItems={lineItems}
        onEditCharge={setEditedIndex}
        footer={
          <Button
            isCompact
            variant="secondary"
            icon="add"
            label="Add a charge"
            onPress={() => setIsAdding(true)}
          />
        }
      />
      {isAdding && <ChargeSheet onSave={addCharge} onClose={() => setIsAdding(false)} />}
      {editedCharge && (
        <ChargeSheet
          charge={editedCharge}
          onSave={updateCharge}
          onRemove={removeCharge}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
