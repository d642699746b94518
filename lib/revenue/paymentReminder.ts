import type { Company } from '@dockmile/domain/company';
import { formatCents } from '@dockmile/domain/money';
import type { OverdueInvoice } from '@dockmile/domain/revenue';

import type { MailDraft } from '@/services/mail';

import { formatCount } from '../formatCount';
import { formatFullDate } from '../formatDates';

export function buildPaymentReminder(
  invoice: OverdueInvoice,
  company: Pick<Company, 'name' | 'billingEmail'>,
): MailDraft {
  const { number, recipientEmail } = invoice;
  return {
    recipients: recipientEmail ? [recipientEmail] : [],
    subject: `Past due: invoice ${number} from ${company.name}`,
    body: [
      'Hello,',
      '',
      `Our records show that invoice ${number} is ${formatCount(invoice.daysOverdue, 'day')} past due.`,
      '',
      `Amount: ${formatCents(invoice.totalCents)}`,
      `Billed to: ${invoice.brokerName}`,
      `Reference: ${invoice.referenceNumbers.join(', ')}`,
      `Issued: ${formatFullDate(invoice.issuedAt)}`,
      `Due: ${formatFullDate(invoice.dueAt)}`,
      '',
      'Please let us know when we can expect payment, or send the details if it has been paid.',
      '',
      'Thank you,',
      company.name,
      company.billingEmail,
    ].join('\n'),
  };
}
