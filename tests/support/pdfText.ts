import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Returns each page's text, with every run of white space and line breaks as one space. */
export async function readPageTexts(bytes: Uint8Array) {
  const loadingTask = getDocument({ data: bytes, verbosity: VerbosityLevel.ERRORS });
  const pdf = await loadingTask.promise;
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    const text = items.map((item) => (item.hasEOL ? `${item.str} ` : item.str)).join('');
    pageTexts.push(text.replace(/\s+/g, ' ').trim());
  }
  await loadingTask.destroy();
  return pageTexts;
}
