import type { Load } from '@dockmile/domain/load';
import type { ReactElement } from 'react';

import { Badge } from '@/components/core/Badge';

export function BillingStatusBadge({ load }: { load: Load }): ReactElement {
  if (load.status === 'paid') return <Badge label="Paid" tone="success" icon="check-circle" />;
  if (!load.invoice) return <Badge label="Not invoiced" />;
  if (!load.invoice.sentAt) return <Badge label="Invoice not sent" tone="gold" icon="schedule" />;
  if (load.invoice.daysOverdue > 0)
    return <Badge label="Overdue" tone="error" icon="error-outline" />;
  return <Badge label="Invoice sent" tone="action" icon="send" />;
}
