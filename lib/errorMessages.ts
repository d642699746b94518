import {
  MAX_FILE_MEGABYTES,
  MAX_IMAGE_MEGAPIXELS,
  MAX_MERGED_PDF_MEGABYTES,
  MAX_PAGE_COUNT,
} from '@dockmile/domain/document';
import { RuleViolationError } from '@dockmile/domain/errors';
import { RATE_LIMIT_WINDOW_MINUTES } from '@dockmile/domain/session';

import { ApiError, NetworkError } from '@/apis/errors';
import { showToast } from '@/store/toastStore';

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';
const NO_CONNECTION_MESSAGE = 'This needs a connection. Check your signal and try again.';

const MESSAGE_BY_ERROR_CODE: Record<string, string> = {
  // Any request
  invalid_input: "Something you entered isn't valid. Check it and try again.",
  body_too_large: "That's too much to send at once.",

  // Accounts
  invalid_code: 'Invalid code',
  rate_limited: `Too many tries. Wait ${RATE_LIMIT_WINDOW_MINUTES} minutes and try again.`,
  daily_limit_reached: 'Too many codes were sent to this email today. Try again tomorrow.',
  mail_unavailable: "We couldn't send the email. Try again in a minute.",
  unauthenticated: 'You were signed out. Sign in again to continue.',
  forbidden: 'Only a dispatcher can do that.',
  company_required: "You're no longer part of this company.",
  already_member: 'This email already belongs to a company.',
  invalid_invite: 'This code is wrong, already used or expired. Ask your dispatcher for a new one.',
  last_admin: 'A company needs at least one dispatcher.',
  driver_has_active_load: 'This driver has an active load. Deliver or unassign it first.',
  company_deletion_not_confirmed:
    "You're now the only dispatcher, so this would delete the company. Go back and start again.",
  plan_limit_reached:
    "All of the plan's driver seats are in use. Upgrade the plan to add a driver.",
  plan_too_small: 'That plan has fewer driver seats than you use. Free up seats first.',
  plan_already_active: "You're already on this plan.",
  invalid_receipt: "We couldn't confirm the purchase. Your plan hasn't changed.",

  // Loads
  not_found: 'It was removed, or is no longer assigned to you.',
  invalid_status_transition: "Its status changed in the meantime, so your change wasn't applied.",
  not_assigned_driver: 'It is no longer assigned to you.',
  driver_unavailable: 'That driver is no longer active. Choose another.',
  load_not_deletable: 'Only a new load can be deleted. Cancel it instead.',
  load_has_pod: "It has a POD, so it can't be deleted. Cancel it instead.",
  load_invoiced: 'It is already invoiced. Void the invoice to make this change.',
  load_paid: 'It is already paid. Undo the payment to make this change.',
  tracking_expired: 'Tracking has ended for this load.',
  stop_not_departed: "The truck hasn't left this stop yet.",
  departure_out_of_range: 'The departure must be after the arrival and before the next step.',

  // Files
  unsupported_file_type: 'Use a JPEG, PNG or PDF file.',
  file_too_large: `The file is larger than ${MAX_FILE_MEGABYTES} MB.`,
  image_too_large: `The photo is larger than ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
  too_many_pages: `The PDF has more than ${MAX_PAGE_COUNT} pages.`,
  corrupt_file: 'The file is damaged or incomplete.',
  password_protected_file: 'The PDF needs a password. Use an unlocked copy.',
  file_missing: 'The file is no longer on this phone.',
  pod_not_deletable: "An uploaded POD can't be removed.",
  extraction_timeout: 'Reading took too long.',
  extraction_busy: 'Too many documents are being read right now.',

  // Invoices
  load_not_delivered: 'A load can be invoiced once it is delivered.',
  load_already_paid: 'This load is already marked paid. Undo the payment to invoice it.',
  already_invoiced: 'This load already has an invoice. Check it before you send it.',
  reference_required: 'Add a reference number, so the broker can match this invoice to the load.',
  pod_required: "The invoice needs a signed POD, and it hasn't been uploaded yet.",
  pod_incomplete: "Some POD pages haven't been uploaded yet.",
  total_changed: "The load's rate just changed. Check the new total and try again.",
  invoice_pdf_required: "The invoice's PDF is missing. Try again to create it.",
  attachments_pending: 'Some documents are still uploading. Try again in a moment.',
  document_not_mergeable:
    "One of this load's PDFs is damaged and can't be merged. Share the documents one by one.",
  merged_pdf_too_large: `Together the documents are larger than ${MAX_MERGED_PDF_MEGABYTES} MB. Share them one by one.`,
  invoice_not_current: 'This invoice was voided.',
  invoice_voided: 'This invoice was voided.',
  invoice_paid: 'This invoice is paid. Undo the payment before you void it.',

  // Payments. The form checks both rules, so a refusal means that the amount due has changed.
  payment_exceeds_amount_due: 'The payment is more than the amount now due. Record it again.',
  short_pay_reason_required: 'The payment is less than the amount now due. Record it again.',
};

export function getErrorCodeMessage(code: string): string {
  return MESSAGE_BY_ERROR_CODE[code] ?? FALLBACK_MESSAGE;
}

/** Describes any error in the user's words. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return NO_CONNECTION_MESSAGE;
  if (error instanceof RuleViolationError) return getErrorCodeMessage(error.code);
  if (!(error instanceof ApiError)) return FALLBACK_MESSAGE;
  return Object.values(error.fields)[0] ?? getErrorCodeMessage(error.code);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}
