import type { FactoringSettings } from '@dockmile/domain/company';
import { calculateDetention } from '@dockmile/domain/detention';
import {
  buildLineItems,
  calculateTotalCents,
  type CreateInvoiceInput,
  type Invoice,
  type InvoiceLineItem,
} from '@dockmile/domain/invoice';
import {
  type InvoiceBlocker,
  listBilledDetentions,
  listInvoiceBlockers,
  suggestLineItems,
  sumDetentionCents,
} from '@dockmile/domain/invoiceDraft';
import type { Load } from '@dockmile/domain/load';
import { STOP_KINDS } from '@dockmile/domain/stop';
import { useState } from 'react';

import {
  applySuggestions,
  copyInvoiceCharges,
  type DraftCharge,
  listUnbilledSuggestions,
} from '@/lib/invoices/draftCharges';

import { useServices } from './useAppRuntime';
import { useCurrentTime } from './useCurrentTime';
import { useMember } from './useSession';
import { useQueueItems } from './useWriteQueue';

interface DraftEdits {
  charges?: DraftCharge[];
  useFactoring?: boolean;
  allowPartialPod?: boolean;
}

export interface InvoiceDraft {
  /** The linehaul, then `charges`. */
  lineItems: InvoiceLineItem[];
  charges: DraftCharge[];
  unbilledSuggestions: InvoiceLineItem[];
  totalCents: number;
  factoring: FactoringSettings | null;
  blockers: InvoiceBlocker[];
  hasUnconfirmedDeparture: boolean;
  hasEditedCharges: boolean;
  /** The request that issues exactly this draft. */
  input: CreateInvoiceInput;
  editDraft: (edits: DraftEdits) => void;
}

/** A draft that replaces `voidInvoice` starts with its extra charges and factoring choice. */
export function useInvoiceDraft(load: Load, voidInvoice: Invoice | undefined): InvoiceDraft {
  const { company } = useMember();
  const { generateId } = useServices();
  const now = useCurrentTime();
  // A retry repeats the id. An edit changes it, so that it cannot match an earlier attempt's invoice.
  const [edits, setEdits] = useState<DraftEdits & { id: string }>(() => ({ id: generateId() }));
  const { id, allowPartialPod = false } = edits;
  const useFactoring = edits.useFactoring ?? voidInvoice?.snapshot.useFactoring ?? true;

  const suggestions = suggestLineItems(load, company, now);
  const initialCharges = voidInvoice ? copyInvoiceCharges(voidInvoice) : [];
  const charges = applySuggestions(edits.charges ?? initialCharges, suggestions);
  const extraLineItems = charges.map(({ followsSuggestion, ...lineItem }) => lineItem);
  const lineItems = buildLineItems(load.rateCents ?? 0, extraLineItems);
  const totalCents = calculateTotalCents(lineItems);
  const factoring = useFactoring ? company.factoring : null;
  const blockers = useInvoiceBlockers(load);

  return {
    lineItems,
    charges,
    unbilledSuggestions: listUnbilledSuggestions(charges, suggestions),
    totalCents,
    factoring,
    blockers: blockers.filter((blocker) => blocker !== 'pod_incomplete' || !allowPartialPod),
    hasUnconfirmedDeparture: STOP_KINDS.some(
      (stopKind) => calculateDetention(load, stopKind, company, now)?.needsConfirmation,
    ),
    hasEditedCharges: edits.charges !== undefined,
    input: {
      id,
      loadId: load.id,
      extraLineItems,
      allowPartialPod,
      useFactoring,
      expectedTotalCents: totalCents,
      expectedDetentionCents: sumDetentionCents(listBilledDetentions(charges, load, company, now)),
    },
    editDraft: (newEdits) => setEdits({ ...edits, ...newEdits, id: generateId() }),
  };
}

/** Counts the files in this phone's queue as uploaded, because issuing waits for the queue. */
function useInvoiceBlockers(load: Load): InvoiceBlocker[] {
  const queuedDocumentIds = useQueueItems().flatMap(({ write, refusalCode }) =>
    write.type === 'add_document' && !refusalCode ? write.input.id : [],
  );
  const documents = load.documents.map((document) =>
    queuedDocumentIds.includes(document.id) ? { ...document, uploaded: true } : document,
  );
  return listInvoiceBlockers({ ...load, documents });
}
