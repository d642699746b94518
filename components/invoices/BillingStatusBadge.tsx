import type { Load } from '@dockmile/domain/load';
import type { ReactElement } from 'react';

import { Badge } from '@/components/core/Badge';

export function BillingStatusBadge({ load }: { load: Load }): ReactElement {
  if (load.status === 'paid') return <Badge label="Paid" tone="success" icon="check-circle" />;
  if (!load.invoice) return <Badge label="Not invoiced" />;
  if (!load.invoice.sentAt) return <Badge label="Not sent yet" tone="gold" icon="schedule" />;
  return <Badge label="Sent" tone="action" icon="send" />;
}
