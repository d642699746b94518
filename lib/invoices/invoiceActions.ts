import { RuleViolationError } from '@dockmile/domain/errors';
import type { CreateInvoiceInput, Invoice } from '@dockmile/domain/invoice';

import { NetworkError } from '@/apis/errors';
import { createInvoice, getInvoice, markInvoiceSent, voidInvoice } from '@/apis/invoices';
import { findLoad } from '@/apis/loads';
import type { MailOutcome } from '@/services/mail';
import type { Services } from '@/services/services';
import { confirmAction } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';

import type { MemberRuntime } from '../session/memberRuntime';
import { cacheInvoice } from './invoiceCache';
import {
  type InvoiceWithDocuments,
  PDF_MIME,
  prepareInvoicePdf,
  prepareMailAttachments,
  prepareMergedPdf,
} from './invoiceFiles';
import { buildInvoiceEmail } from './invoiceText';

export interface InvoiceDependencies extends MemberRuntime {
  services: Services;
}

type InvoiceTarget = Pick<Invoice, 'id' | 'loadId'>;

export async function issueAndSendInvoice(
  dependencies: InvoiceDependencies,
  input: CreateInvoiceInput,
): Promise<void> {
  await waitForQueuedWrites(dependencies, input.loadId);
  const invoice = await createInvoice(dependencies.api, input);
  await cacheInvoice(dependencies, invoice);
  await sendInvoice(dependencies, invoice);
}

/** Starts from the server's state, so it resumes an attempt that failed on any phone. */
export async function sendInvoice(
  dependencies: InvoiceDependencies,
  target: InvoiceTarget,
): Promise<void> {
  const source = await fetchCurrentInvoice(dependencies, target);
  const { recipientEmail } = source.invoice;
  if (!recipientEmail) {
    await prepareInvoicePdf(dependencies, source);
    return showToast("The PDF is ready. Add the broker's email to send it.");
  }

  const outcome = (await dependencies.services.mail.isAvailable())
    ? await openMailComposer(dependencies, source, recipientEmail)
    : await shareWithRecipient(dependencies, source, recipientEmail);
  await recordOutcome(dependencies, source.invoice, outcome);
}

export async function shareMergedPdf(
  dependencies: InvoiceDependencies,
  target: InvoiceTarget,
): Promise<void> {
  const source = await fetchCurrentInvoice(dependencies, target);
  await recordOutcome(dependencies, source.invoice, await openShareSheet(dependencies, source));
}

export async function viewInvoicePdf(
  dependencies: InvoiceDependencies,
  target: InvoiceTarget,
): Promise<void> {
  const source = await fetchCurrentInvoice(dependencies, target);
  const uri = await prepareInvoicePdf(dependencies, source);
  await dependencies.services.sharing.previewFile(uri, PDF_MIME);
}

export async function recordInvoiceSent(
  dependencies: InvoiceDependencies,
  { id }: InvoiceTarget,
): Promise<void> {
  const invoice = await markInvoiceSent(dependencies.api, id);
  await cacheInvoice(dependencies, invoice);
  dependencies.services.haptics.playSuccess();
  showToast(`Invoice ${invoice.number} sent`, 'success');
}

export async function confirmAndVoidInvoice(
  dependencies: InvoiceDependencies,
  { id, loadId, number, sentAt }: Invoice,
): Promise<void> {
  const explanation =
    "Its number stays on record and is never used again. You'll get a new draft with the same charges.";
  const isConfirmed = await confirmAction({
    title: `Void invoice ${number}?`,
    message: sentAt ? `${explanation} Tell whoever received it that it is void.` : explanation,
    confirmLabel: 'Void invoice',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await waitForQueuedWrites(dependencies, loadId);
  await cacheInvoice(dependencies, await voidInvoice(dependencies.api, id));
}

async function openMailComposer(
  dependencies: InvoiceDependencies,
  source: InvoiceWithDocuments,
  recipientEmail: string,
): Promise<MailOutcome> {
  const attachments = await prepareMailAttachments(dependencies, source);
  if (!attachments) return 'not_sent';
  return dependencies.services.mail.composeMail({
    ...buildInvoiceEmail(source.invoice),
    recipients: [recipientEmail],
    attachments,
  });
}

/** The share sheet takes no recipient, so the address goes to the clipboard. */
async function shareWithRecipient(
  dependencies: InvoiceDependencies,
  source: InvoiceWithDocuments,
  recipientEmail: string,
): Promise<MailOutcome> {
  await dependencies.services.system.copyText(recipientEmail);
  showToast(`Copied ${recipientEmail}. Paste it into your email app.`);
  return openShareSheet(dependencies, source);
}

async function openShareSheet(
  dependencies: InvoiceDependencies,
  source: InvoiceWithDocuments,
): Promise<MailOutcome> {
  const uri = await prepareMergedPdf(dependencies, source);
  if (!uri) return 'not_sent';
  await dependencies.services.sharing.shareFile(uri, PDF_MIME);
  return 'unknown';
}

async function recordOutcome(
  dependencies: InvoiceDependencies,
  invoice: Invoice,
  outcome: MailOutcome,
): Promise<void> {
  if (invoice.sentAt || outcome === 'not_sent') return;
  if (outcome === 'unknown' && !(await confirmSent(invoice))) return;
  try {
    await recordInvoiceSent(dependencies, invoice);
  } catch (error) {
    if (!(error instanceof NetworkError)) throw error;
    // The usual "try again" would make the user email the invoice twice.
    showToast('Your email is on its way. Tap "Mark as sent" when you have a connection.');
  }
}

function confirmSent({ number }: Invoice): Promise<boolean> {
  return confirmAction({
    title: 'Did you send it?',
    message: `Your phone doesn't tell Dockmile whether invoice ${number} went out.`,
    confirmLabel: 'Yes, I sent it',
    cancelLabel: 'Not yet',
  });
}

async function fetchCurrentInvoice(
  dependencies: InvoiceDependencies,
  { id, loadId }: InvoiceTarget,
): Promise<InvoiceWithDocuments> {
  const { api } = dependencies;
  await waitForQueuedWrites(dependencies, loadId);
  const [invoice, load] = await Promise.all([getInvoice(api, id), findLoad(api, loadId)]);
  if (load?.invoiceId !== id) {
    throw new RuleViolationError(
      'invoice_not_current',
      `Invoice is not its load's current one: id=${id}`,
    );
  }
  return { invoice, loadDocuments: load.documents };
}

/** The screen shows queued writes as applied, so the server must have them before it acts. */
async function waitForQueuedWrites(
  { writeQueue }: InvoiceDependencies,
  loadId: string,
): Promise<void> {
  // flushAll ends any retry backoff. Only this load's writes are awaited.
  void writeQueue.sender.flushAll();
  await writeQueue.sender.flushLoad(loadId);
  if (writeQueue.storage.getLoadItems(loadId).some((item) => !item.refusalCode)) {
    throw new NetworkError(`Queued writes could not be sent: loadId=${loadId}`);
  }
}
