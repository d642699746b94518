import type { ReactElement } from 'react';

import { Card } from '@/components/core/Card';
import { SwitchRow } from '@/components/core/SwitchRow';
import type { InvoiceDraft } from '@/hooks/useInvoiceDraft';

export function FactoringCard({ draft }: { draft: InvoiceDraft }): ReactElement {
  return (
    <Card>
      <SwitchRow
        label="Factor this invoice"
        description={`The broker pays ${draft.factoring?.factorName ?? 'you directly'}`}
        value={draft.factoring !== null}
        onValueChange={(useFactoring) => draft.editDraft({ useFactoring })}
      />
    </Card>
  );
}
