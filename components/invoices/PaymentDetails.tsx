import type { Load } from '@dockmile/domain/load';
import { formatCents } from '@dockmile/domain/money';
import { getAmountDueCents, SHORT_PAY_REASON_LABELS } from '@dockmile/domain/payment';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { DetailRow } from '@/components/core/DetailRow';
import { useSaveChanges } from '@/hooks/useWriteQueue';
import { formatFullDate } from '@/lib/formatDates';
import { confirmAction } from '@/store/dialogStore';

/** The rows of a card that describe a paid load's payment. Null for an unpaid load. */
export function PaymentDetails({ load }: { load: Load }): ReactElement | null {
  const saveChanges = useSaveChanges();
  const { paidAt, paidAmountCents, shortPayReason } = load;
  if (!paidAt || paidAmountCents === null) return null;

  async function undoPayment(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Undo this payment?',
      message: 'The load goes back to Delivered, and no longer counts as paid.',
      confirmLabel: 'Undo payment',
      isDestructive: true,
    });
    if (isConfirmed) await saveChanges(load, { type: 'undo_paid' });
  }

  return (
    <>
      <DetailRow label="Paid on" value={formatFullDate(paidAt)} />
      <DetailRow label="Received" value={formatCents(paidAmountCents)} valueColor="success" />
      {shortPayReason && (
        <DetailRow
          label={SHORT_PAY_REASON_LABELS[shortPayReason]}
          value={formatCents(getAmountDueCents(load) - paidAmountCents)}
        />
      )}
      <Button
        isCompact
        variant="secondary"
        icon="undo"
        label="Undo payment"
        onPress={undoPayment}
      />
    </>
  );
}
