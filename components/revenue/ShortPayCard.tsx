import { formatTotal } from '@/lib/revenue/revenueText';
import { SHORT_PAY_REASON_LABELS } from '@dockmile/domain/payment';
import type { ShortPayTotal } from '@dockmile/domain/revenue';
import type { ReactElement } from 'react';

import { Card } from '@/components/core/Card';
import { DetailRow } from '@/components/core/DetailRow';
import { formatCount } from '@/lib/formatCount';

export function ShortPayCard({ totals }: { totals: ShortPayTotal[] }): ReactElement {
  return (
    <Card title="Taken out of payments">
      {totals.map(({ reason, differenceCents, loadCount }) => (
        <DetailRow
          key={reason}
          label={`${SHORT_PAY_REASON_LABELS[reason]} · ${formatCount(loadCount, 'load')}`}
          value={formatTotal(differenceCents)}
          valueColor="gold"
        />
      ))}
    </Card>
  );
}
