import { setImmediate } from 'node:timers/promises';

import { SHORT_PAY_REASON_LABELS } from '@dockmile/domain/payment';
import { type DateRange, getExportFileName, resolveDateRange } from '@dockmile/domain/revenue';
import { stringify } from 'csv-stringify/sync';

import type { QueryExecutor } from '../db/database';
import type { Actor } from '../http/context';
import { getLocalDate } from '../timeZones';
import { type ExportRow, findExportRows } from './exportRows';

const ROWS_PER_CHUNK = 500;
const CSV_OPTIONS = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // With CRLF as the record delimiter, a lone CR or LF is not quoted by default.
  quoted_match: /[\r\n]/,
} as const;

/** A spreadsheet drops leading zeros, rounds long numbers and reads `12E34` as an exponent. */
const LOSSY_NUMBER = /^(0\d+|\d{12,}|\d+E-?\d+)$/i;

type CellFormatter = (row: ExportRow, timeZone: string) => string | null;

const CELL_FORMATTER_BY_HEADING: Record<string, CellFormatter> = {
  'Delivery date': (row, timeZone) => getLocalDate(row.deliveredAt, timeZone),
  'Load number': (row) => formatIdentifier(row.referenceNumbers[0] ?? null),
  'Other references': (row) => formatIdentifier(row.referenceNumbers.slice(1).join(' / ')),
  Broker: (row) => row.brokerName,
  Pickup: (row) => row.pickupAddress,
  Delivery: (row) => row.deliveryAddress,
  Driver: (row) => row.driverName,
  Truck: (row) => formatIdentifier(row.truckNumber),
  Rate: (row) => formatDecimalAmount(row.rateCents),
  'Invoice number': (row) => formatIdentifier(row.invoiceNumber),
  'Invoice date': (row) => row.issuedAt,
  'Due date': (row) => row.dueAt,
  'Invoice total': (row) => formatDecimalAmount(row.invoiceTotalCents),
  'Paid date': (row, timeZone) => row.paidAt && getLocalDate(row.paidAt, timeZone),
  'Amount received': (row) => formatDecimalAmount(row.paidAmountCents),
  'Short pay': (row) => formatDecimalAmount(row.shortPayCents),
  'Short pay reason': (row) => row.shortPayReason && SHORT_PAY_REASON_LABELS[row.shortPayReason],
};

/** Returns one row for each load delivered in the range, oldest first. */
export async function exportLoads(
  executor: QueryExecutor,
  { company, now }: Actor,
  requestedRange: Partial<DateRange>,
): Promise<{ fileName: string; csv: string }> {
  const range = resolveDateRange(requestedRange, getLocalDate(now, company.timeZone));
  const rows = await findExportRows(executor, company, range);
  const cellFormatters = Object.values(CELL_FORMATTER_BY_HEADING);

  // Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
  let csv = stringify([Object.keys(CELL_FORMATTER_BY_HEADING)], { ...CSV_OPTIONS, bom: true });
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_CHUNK) {
    const records = rows
      .slice(startIndex, startIndex + ROWS_PER_CHUNK)
      .map((row) => cellFormatters.map((formatCell) => formatCell(row, company.timeZone)));
    csv += stringify(records, CSV_OPTIONS);
    // Yields to the event loop, so that a large export does not delay other requests.
    await setImmediate();
  }
  return { fileName: getExportFileName(range), csv };
}

/** Adds the apostrophe that `escape_formulas` also uses to keep a cell as text. */
function formatIdentifier(identifier: string | null): string | null {
  return identifier && LOSSY_NUMBER.test(identifier) ? `'${identifier}` : identifier;
}

function formatDecimalAmount(amountCents: number | null): string | null {
  return amountCents === null ? null : (amountCents / 100).toFixed(2);
}
