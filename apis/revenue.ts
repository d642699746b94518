import { type DateRange, getExportFileName, type Revenue } from '@dockmile/domain/revenue';

import type { HttpClient } from './client';

/** Without a range, the server uses the current month in the company's time zone. */
export function getRevenue(api: HttpClient, range: Partial<DateRange> = {}): Promise<Revenue> {
  return api.sendRequest((routes) => routes.revenue.$get({ query: range }));
}

/** Resolves with the URI of a CSV file in the cache directory. */
export function downloadLoadsExport(api: HttpClient, range: DateRange): Promise<string> {
  const path = `/exports/loads.csv?from=${range.from}&to=${range.to}`;
  return api.downloadFile(path, getExportFileName(range));
}
