import type { Load } from '@dockmile/domain/load';
import type { ReactElement } from 'react';

import { Badge } from '@/components/core/Badge';

interface BillingStatusBadgeProps {
  load: Load;
  daysOverdue?: number;
}

export function BillingStatusBadge({
  load,
  daysOverdue = 0,
}: BillingStatusBadgeProps): ReactElement {
  if (load.status === 'paid') return <Badge label="Paid" tone="success" icon="check-circle" />;
  if (!load.invoice) return <Badge label="Not invoiced" />;
  if (!load.invoice.sentAt) return <Badge label="Invoice not sent" tone="gold" icon="schedule" />;
  if (daysOverdue > 0) return <Badge label="Overdue" tone="error" icon="error-outline" />;
  return <Badge label="Invoice sent" tone="action" icon="send" />;
}
