// Also a worker's entry, which Node runs without a loader, so it imports only packages.
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

export type PdfInspection = { pageCount: number } | { error: Pick<Error, 'name' | 'message'> };

/** Blocks its thread while pdf.js parses, for seconds when a large file is damaged. */
export default async function inspectPdf(bytes: Uint8Array): Promise<PdfInspection> {
  // pdf.js detaches the buffer that it is given, so it gets a copy.
  const loadingTask = getDocument({
    data: new Uint8Array(bytes),
    verbosity: VerbosityLevel.ERRORS,
  });
  const inspection = await loadingTask.promise.then(
    ({ numPages }) => ({ pageCount: numPages }),
    ({ name, message }: Error) => ({ error: { name, message } }),
  );
  await loadingTask.destroy();
  return inspection;
}
