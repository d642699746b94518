import type { Load } from '@dockmile/domain/load';
import type { ReactElement } from 'react';

import { Notice } from '@/components/core/Notice';
import { useDocumentActions } from '@/hooks/useDocumentActions';
import type { InvoiceDraft } from '@/hooks/useInvoiceDraft';

import { BlockerNotice } from './BlockerNotice';
import { MissingEmailNotice } from './MissingEmailNotice';

interface DraftNoticesProps {
  load: Load;
  draft: InvoiceDraft;
}

/** Everything that the draft lacks, starting with what blocks it. */
export function DraftNotices({ load, draft }: DraftNoticesProps): ReactElement {
  const { addDocument } = useDocumentActions(load);
  const hasRateConfirmation = load.documents.some(({ type }) => type === 'rate_con');
  return (
    <>
      {draft.blockers.map((blocker) => (
        <BlockerNotice
          key={blocker}
          load={load}
          blocker={blocker}
          onAllowPartialPod={() => draft.editDraft({ allowPartialPod: true })}
        />
      ))}
      {!draft.factoring && !load.brokerEmail && <MissingEmailNotice load={load} />}
      {draft.factoring && !hasRateConfirmation && (
        <Notice
          tone="gold"
          icon="description"
          message="Factoring companies ask for the rate con, and this load has none."
          action={{ label: 'Add document', onPress: addDocument }}
        />
      )}
      {draft.hasUnconfirmedDeparture && (
        <Notice
          tone="gold"
          icon="timer"
          message="You may be owed detention. Confirm below when the truck left."
        />
      )}
    </>
  );
}
