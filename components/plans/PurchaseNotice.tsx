import { PLAN_NAMES } from '@dockmile/domain/plan';
import type { ReactElement } from 'react';

import { Notice } from '@/components/core/Notice';
import type { PlanPurchase } from '@/hooks/useBilling';
import { getErrorMessage } from '@/lib/errorMessages';

/** The outcome of the latest purchase on this screen. */
export function PurchaseNotice({ purchase }: { purchase: PlanPurchase }): ReactElement | null {
  if (purchase.isError) {
    const message = `Couldn't change your plan. ${getErrorMessage(purchase.error)}`;
    return <Notice tone="error" icon="error-outline" message={message} />;
  }
  if (!purchase.isSuccess) return null;

  const planName = PLAN_NAMES[purchase.variables];
  switch (purchase.data) {
    case 'success':
      return <Notice tone="success" icon="check-circle" message={`You're now on ${planName}.`} />;
    case 'pending':
      return <Notice icon="mail-outline" message={`We have your request for ${planName}.`} />;
    case 'cancelled':
      return <Notice tone="neutral" message="Purchase cancelled. Your plan hasn't changed." />;
  }
}
