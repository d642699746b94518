import type { Load } from '@dockmile/domain/load';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';

import { MarkPaidButton } from './MarkPaidButton';

/** The next step of a delivered load: create its invoice, send it, then mark it paid. */
export function LoadBillingAction({ load }: { load: Load }): ReactElement | null {
  if (load.status !== 'delivered') return null;
  if (load.invoice?.sentAt) return <MarkPaidButton isMainAction load={load} />;
  return (
    <Button
      label={load.invoice ? 'Send invoice' : 'Create invoice'}
      icon={load.invoice ? 'send' : 'receipt-long'}
      onPress={() => router.push(`/loads/${load.id}/invoice`)}
    />
  );
}
